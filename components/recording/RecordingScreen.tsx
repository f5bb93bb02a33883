import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AddAttachmentSheets } from '@/components/attachments/AddAttachmentSheets';
import { useServices } from '@/components/services/servicesContext';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { createThemedStyles } from '@/components/ui/theme';
import { showToast } from '@/components/ui/Toast';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { getUserMessage } from '@/lib/errors/appError';
import { isActiveStatus, type UnfinishedRouteState } from '@/lib/recording/recorderState';

import { LiveMap } from './LiveMap';
import { canLocate } from './locationProblems';
import { NoPositionHint } from './NoPositionHint';
import { RecordingHeader } from './RecordingHeader';
import { RecordingPanel } from './RecordingPanel';
import { getStatusLabel } from './statusText';
import { useIsInFront } from './useIsInFront';
import { useKeepAwake } from './useKeepAwake';
import { useLastRouteState } from './useLastRouteState';
import { useNavigationHold } from './useRecordingNavigation';

const Recording = memo(function Recording({
  state,
}: {
  state: UnfinishedRouteState;
}): ReactElement {
  const { recorder } = useServices();
  const [openSheet, setOpenSheet] = useState<'add' | 'stop' | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const heightAbovePanel = useWindowDimensions().height - panelHeight;
  const isActive = isActiveStatus(state.status);
  useKeepAwake(useIsInFront() && isActive);
  useAnnouncement(getStatusLabel(state));
  useNavigationHold(openSheet === 'add');

  function togglePause(): void {
    const command = state.status === 'paused' ? recorder.resume() : recorder.pause('manual');
    command.catch((error: unknown) => showToast(getUserMessage(error, 'writeFailed'), 'error'));
  }

  return (
    <>
      <LiveMap
        routeId={state.routeId}
        utcOffsetMinutes={state.utcOffsetMinutes}
        position={state.position}
        lastPointAt={state.lastPointAt}
        topInset={headerHeight}
        bottomInset={panelHeight}
      />
      {!state.position && panelHeight > 0 && (
        <NoPositionHint
          canLocate={canLocate(state)}
          frame={{ top: headerHeight, height: heightAbovePanel - headerHeight }}
        />
      )}
      <RecordingHeader
        state={state}
        maxHeight={heightAbovePanel}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      />
      <RecordingPanel
        state={state}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        onStop={() => setOpenSheet('stop')}
        onPauseToggle={togglePause}
        onAdd={() => setOpenSheet('add')}
      />
      <AddAttachmentSheets
        routeId={state.routeId}
        isOpen={openSheet === 'add'}
        onClose={() => setOpenSheet(null)}
        getStamp={isActive ? recorder.getCurrentStamp : undefined}
      />
      <ConfirmSheet
        isOpen={openSheet === 'stop' && isActive}
        onClose={() => setOpenSheet(null)}
        title="Stop this walk?"
        message="Next you can name it and save it. A stopped walk cannot be resumed."
        confirmLabel="Stop walk"
        cancelLabel="Keep walking"
        onConfirm={recorder.stop}
      />
    </>
  );
});

export function RecordingScreen(): ReactElement {
  const styles = useStyles();
  const state = useLastRouteState();
  return (
    <View style={styles.screen}>{state && <Recording key={state.routeId} state={state} />}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.mapLand },
}));
