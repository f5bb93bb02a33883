import { useState, type ReactElement } from 'react';

import { useSettingsUpdate } from '@/components/settings/useSettingsUpdate';

import { Introduction } from './Introduction';
import { PermissionRequest } from './PermissionRequest';
import { BACKGROUND_LOCATION_STEP, PERMISSION_STEPS } from './permissionSteps';

interface PermissionProgress {
  stepIndex: number;
  isPreviousStepGranted: boolean;
}

/** Completing it sets `onboardingCompleted`, on which the root layout opens Routes. */
export function OnboardingScreen(): ReactElement {
  const updateSettings = useSettingsUpdate();
  const [progress, setProgress] = useState<PermissionProgress | null>(null);
  if (!progress) {
    return (
      <Introduction onDone={() => setProgress({ stepIndex: 0, isPreviousStepGranted: false })} />
    );
  }

  const finishStep = (isGranted: boolean): void => {
    let stepIndex = progress.stepIndex + 1;
    if (!isGranted && PERMISSION_STEPS[stepIndex] === BACKGROUND_LOCATION_STEP) stepIndex++;
    if (stepIndex === PERMISSION_STEPS.length) updateSettings({ onboardingCompleted: true });
    else setProgress({ stepIndex, isPreviousStepGranted: isGranted });
  };

  return <PermissionRequest key={progress.stepIndex} {...progress} onDone={finishStep} />;
}
