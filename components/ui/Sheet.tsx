import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { useCallback, useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { MOTION_DURATION_MS } from '@/lib/theme/metrics';

import { SheetSurface, type SheetProps } from './SheetSurface';

const PORTAL_HOST_NAME = 'sheets';

/** In opening order, so the last is on top. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useHasOpenSheet(): boolean {
  return useOpenSheets(({ ids }) => ids.length > 0);
}

/** Lists the sheet as open while `isOpen`, and returns whether it is the top one. */
function useSheetRegistration(sheetId: string, isOpen: boolean): boolean {
  useEffect(() => {
    if (!isOpen) return undefined;
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((id) => id !== sheetId) }));
  }, [sheetId, isOpen]);
  return useOpenSheets(({ ids }) => ids.at(-1) === sheetId);
}

/**
 * A bottom sheet that fits its content and scrolls when that is too tall. Its children mount anew
 * each time it opens. They render in `SheetHost`, outside the context of the calling screen.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  const sheetId = useId();
  const isTopSheet = useSheetRegistration(sheetId, isOpen);
  const [state, setState] = useState({ isOpen: false, isMounted: false, openCount: 0 });
  if (isOpen !== state.isOpen) {
    setState({ isOpen, isMounted: true, openCount: state.openCount + Number(isOpen) });
  }
  const unmountIfClosed = useCallback(
    () => setState((current) => ({ ...current, isMounted: current.isOpen })),
    [],
  );

  // A sheet that closes before its first layout never reports the end of an animation.
  const isClosing = state.isMounted && !isOpen;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timeout = setTimeout(unmountIfClosed, MOTION_DURATION_MS.long);
    return () => clearTimeout(timeout);
  }, [isClosing, unmountIfClosed]);

  if (!state.isMounted) return null;
  // The host renders its portals as an array, so the surface needs a key of its own.
  const key = `${sheetId}-${state.openCount}`;
  return (
    <Portal key={key} name={key} hostName={PORTAL_HOST_NAME}>
      <SheetSurface key={key} {...props} isTopSheet={isTopSheet} onSlidOut={unmountIfClosed} />
    </Portal>
  );
}

/** Draws sheets above `children`, which it hides from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <PortalProvider shouldAddRootHost={false}>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
      <PortalHost name={PORTAL_HOST_NAME} />
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
