import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { AttachmentTarget } from '@/lib/attachments/attachmentWrites';
import { MAX_AUDIO_DURATION_S } from '@/lib/attachments/audioCapture';
import { formatTimer } from '@/lib/format/durations';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { LevelMeter } from './LevelMeter';
import { useAudioClip, type AudioClipHandlers, type AudioProgress } from './useAudioClip';

const LIMIT_WARNING_S = 30;

interface AudioSheetProps extends AudioClipHandlers {
  /** Null while closed. */
  target: AttachmentTarget | null;
  subtitle?: string;
  onClose(): void;
}

function AudioDisplay(props: { store: StoreApi<AudioProgress>; isActive: boolean }): ReactElement {
  const styles = useStyles();
  const progress = useStore(props.store);
  const { durationS, levels } = props.isActive ? progress : { durationS: 0, levels: [] };
  const remainingS = Math.ceil(MAX_AUDIO_DURATION_S - durationS);
  const isNearLimit = remainingS <= LIMIT_WARNING_S;
  return (
    <View style={styles.display}>
      <Text role="timer" variant="timer" color={props.isActive ? 'onSurface' : 'onSurfaceVariant'}>
        {formatTimer(durationS)}
      </Text>
      <LevelMeter levels={levels} />
      <Text
        variant={isNearLimit ? 'supportingStrong' : 'supporting'}
        color={isNearLimit ? 'onWarningContainer' : 'onSurfaceVariant'}
        align="center"
      >
        {isNearLimit
          ? `Stops and saves in ${formatTimer(remainingS)}`
          : `Up to ${MAX_AUDIO_DURATION_S / 60} minutes`}
      </Text>
    </View>
  );
}

/** Dismissing it while it records saves the clip so far. */
export function AudioSheet({
  target,
  subtitle,
  onClose,
  ...handlers
}: AudioSheetProps): ReactElement {
  const styles = useStyles();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const clip = useAudioClip(handlers);
  const isActive = clip.phase === 'recording' || clip.phase === 'saving';
  const isBusy = clip.phase === 'preparing' || clip.phase === 'saving';
  // The limit or a call may end the clip while the question is on show.
  if (isConfirmingDiscard && clip.phase !== 'recording') setIsConfirmingDiscard(false);

  return (
    <>
      <Sheet
        isOpen={target !== null && !isConfirmingDiscard}
        onClose={clip.phase === 'idle' ? onClose : clip.stopClip}
        title={isActive ? 'Recording audio' : 'Record audio'}
        subtitle={subtitle}
      >
        <AudioDisplay store={clip.progressStore} isActive={isActive} />
        <View style={styles.buttons}>
          <Button
            label={isActive ? 'Stop and save' : 'Start recording'}
            icon={isActive ? 'stop' : 'mic-outline'}
            isBusy={isBusy}
            onPress={() => (isActive ? clip.stopClip() : target && clip.startClip(target))}
          />
          <Button
            label={isActive ? 'Discard clip' : 'Cancel'}
            variant="ghost"
            isDisabled={isBusy}
            onPress={isActive ? () => setIsConfirmingDiscard(true) : onClose}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title="Discard this clip?"
        message="What you have recorded so far will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep recording"
        isDestructive
        onConfirm={clip.discardClip}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  display: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceVariant,
  },
  buttons: { gap: SPACING.xs },
}));
