import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { MOTION_DURATION_MS } from '@/lib/theme/metrics';

import { SheetSurface, type SheetProps } from './SheetSurface';

const PORTAL_HOST_NAME = 'sheets';

const useOpenSheetCount = create(() => 0);

export function useHasOpenSheet(): boolean {
  return useOpenSheetCount((count) => count > 0);
}

/**
 * A bottom sheet that fits its content and scrolls when that is too tall. Its children mount anew
 * each time it opens. They render in `SheetHost`, outside the context of the calling screen.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  const sheetId = useId();
  const [presentation, setPresentation] = useState({ isOpen: false, isMounted: false, key: 0 });
  if (isOpen !== presentation.isOpen) {
    setPresentation({ isOpen, isMounted: true, key: presentation.key + Number(isOpen) });
  }

  useEffect(() => {
    if (!isOpen) return undefined;
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, [isOpen]);

  const isClosing = presentation.isMounted && !isOpen;
  useEffect(() => {
    if (!isClosing) return undefined;
    const unmountSheet = (): void => setPresentation((state) => ({ ...state, isMounted: false }));
    const timeout = setTimeout(unmountSheet, MOTION_DURATION_MS.long);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  if (!presentation.isMounted) return null;
  // The host renders its portals as an array, so the surface needs a key of its own.
  const key = `${sheetId}-${presentation.key}`;
  return (
    <Portal key={key} name={key} hostName={PORTAL_HOST_NAME}>
      <SheetSurface key={key} {...props} />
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
