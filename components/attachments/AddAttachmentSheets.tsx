import { useCallback, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { useAsyncQuery } from '@/components/ui/useAsyncQuery';
import type { AttachmentStamp } from '@/lib/attachments/attachment';
import { getRoute } from '@/lib/routes/routeQueries';

import { AddMenuSheet } from './AddMenuSheet';
import { AudioSheet } from './AudioSheet';
import { NoticeSheet } from './NoticeSheet';
import { SaveFailedSheet } from './SaveFailedSheet';
import { TextEntrySheet } from './TextEntrySheet';
import { useAddAttachmentFlow, type AddFlowOptions } from './useAddAttachmentFlow';

const ALL_KINDS = ['mood', 'note', 'photo', 'audio', 'video'] as const;
const TEXT_KINDS = ['mood', 'note'] as const;

/** `8:44 · 1.98 km into your walk`. A closing entry has no `stamp`. */
function useStampCaption(routeId: string, stamp: AttachmentStamp | undefined): string | undefined {
  const { journal } = useServices();
  const { formatTime, formatDistance } = useFormatter();
  const routeQuery = useAsyncQuery(
    useCallback(() => getRoute(journal.database, routeId), [journal, routeId]),
  );
  if (!stamp) return 'At the end of your walk';
  if (routeQuery.status !== 'ready' || !routeQuery.data) return undefined;
  const time = formatTime(stamp.t, routeQuery.data.utcOffsetMinutes);
  return stamp.distanceM ? `${time} · ${formatDistance(stamp.distanceM)} into your walk` : time;
}

/** The Add menu and every flow that it starts. Keep it mounted until it calls `onClose`. */
export function AddAttachmentSheets(props: AddFlowOptions): ReactElement {
  const { routeId, getStamp } = props;
  const { lifecycle } = useServices();
  const flow = useAddAttachmentFlow(props);
  const { step, closeFlow } = flow;
  const menuStep = step?.name === 'menu' ? step : null;
  const target = step && 'target' in step ? step.target : undefined;
  const subtitle = useStampCaption(routeId, target?.stamp);

  const permissionProps = {
    onClose: closeFlow,
    primaryAction: {
      label: 'Open settings',
      onPress() {
        flow.showMenu();
        void lifecycle.openSystemSettings();
      },
    },
    secondaryAction: { label: 'Not now', onPress: flow.showMenu },
  };

  return (
    <>
      <AddMenuSheet
        isOpen={menuStep !== null}
        onClose={closeFlow}
        progress={menuStep?.progress}
        notice={menuStep?.notice}
        // A capture that outlasts the walk keeps its row, which shows its progress.
        kinds={getStamp || menuStep?.progress ? ALL_KINDS : TEXT_KINDS}
        onChoose={flow.chooseKind}
      />
      {TEXT_KINDS.map((kind) => (
        <TextEntrySheet
          key={kind}
          kind={kind}
          isOpen={step?.name === kind}
          onClose={closeFlow}
          title={kind === 'mood' ? 'How do you feel?' : 'Write a note'}
          subtitle={subtitle}
          draftKey={`${routeId}/${kind}`}
          onSave={flow.saveTextEntry}
        />
      ))}
      <AudioSheet
        target={step?.name === 'audio' ? step.target : null}
        subtitle={subtitle}
        onClose={closeFlow}
        onFinish={flow.saveAudio}
        onError={flow.showError}
      />
      <NoticeSheet
        {...permissionProps}
        isOpen={step?.name === 'cameraDenied'}
        icon="camera-outline"
        title="Camera access is off"
        message="To add photos and videos, allow the camera for Ambleline in your phone’s settings."
      />
      <NoticeSheet
        {...permissionProps}
        isOpen={step?.name === 'microphoneDenied'}
        icon="mic-off-outline"
        title="Microphone access is off"
        message="To record audio, allow the microphone for Ambleline in your phone’s settings."
      />
      <NoticeSheet
        isOpen={step?.name === 'lowStorage'}
        onClose={closeFlow}
        icon="warning-outline"
        tone="warning"
        title="Your phone is nearly full"
        message="Less than 200 MB is free, so a video may not fit. Keep it short, or free up some space first."
        primaryAction={{
          label: 'Record anyway',
          onPress: () => target && flow.recordVideo(target),
        }}
        secondaryAction={{ label: 'Not now', onPress: flow.showMenu }}
      />
      <SaveFailedSheet
        capture={step?.name === 'saveFailed' ? step.capture : null}
        onRetry={flow.saveMedia}
        onDiscarded={closeFlow}
      />
    </>
  );
}
