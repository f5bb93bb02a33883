import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useAsyncAction } from '@/components/ui/useAsyncAction';

import { ArtworkCanvas } from './ArtworkCanvas';
import { ArtworkMarker } from './ArtworkMarker';
import { Landscape } from './Landscape';
import { OnboardingPage } from './OnboardingPage';
import { PERMISSION_STEPS } from './permissionSteps';

interface PermissionRequestProps {
  stepIndex: number;
  isPreviousStepGranted: boolean;
  onDone(isGranted: boolean): void;
}

/** Explains one permission, asks for it, and says what a refusal means. */
export function PermissionRequest({
  stepIndex,
  isPreviousStepGranted,
  onDone,
}: PermissionRequestProps): ReactElement {
  const services = useServices();
  const step = PERMISSION_STEPS[stepIndex]!;
  const [isRefused, setIsRefused] = useState(false);
  const request = useAsyncAction(async () => {
    if ((await step.requestPermission(services)) === 'granted') onDone(true);
    else setIsRefused(true);
  }, 'unexpected');

  return (
    <OnboardingPage
      artwork={
        <ArtworkCanvas drawing={<Landscape />}>
          <ArtworkMarker x={195} y={180} size={132}>
            <Icon name={step.icon} size={60} color="primary" />
          </ArtworkMarker>
        </ArtworkCanvas>
      }
      overline={
        isPreviousStepGranted ? PERMISSION_STEPS[stepIndex - 1]!.grantedMessage : 'Your choice'
      }
      title={isRefused ? 'That’s fine' : step.title}
      message={isRefused ? step.refusedMessage : step.explanation}
      stepIndex={stepIndex}
      stepCount={PERMISSION_STEPS.length}
    >
      {request.errorMessage && <Banner tone="error" message={request.errorMessage} />}
      {isRefused ? (
        <>
          <Button label="Continue" onPress={() => onDone(false)} />
          <Button
            label="Open settings"
            variant="ghost"
            onPress={services.lifecycle.openSystemSettings}
          />
        </>
      ) : (
        <>
          <Button
            label={step.requestLabel}
            isBusy={request.isRunning}
            onPress={() => request.run()}
          />
          <Button label="Not now" variant="ghost" onPress={() => onDone(false)} />
        </>
      )}
    </OnboardingPage>
  );
}
