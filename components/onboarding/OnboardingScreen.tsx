import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettingsUpdate } from '@/components/settings/useSettingsUpdate';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/lib/theme/metrics';

import { Introduction } from './Introduction';
import { PermissionRequest } from './PermissionRequest';
import { BACKGROUND_LOCATION_STEP, PERMISSION_STEPS } from './permissionSteps';
import { StepIndicator } from './StepIndicator';

/** Completing it sets `onboardingCompleted`, on which the root layout opens Routes. */
export function OnboardingScreen(): ReactElement {
  const updateSettings = useSettingsUpdate();
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  if (stepIndex === null) return <Introduction onDone={() => setStepIndex(0)} />;

  const finishStep = (isGranted: boolean): void => {
    const skipsNextStep =
      !isGranted && PERMISSION_STEPS[stepIndex + 1] === BACKGROUND_LOCATION_STEP;
    const nextIndex = stepIndex + (skipsNextStep ? 2 : 1);
    if (nextIndex < PERMISSION_STEPS.length) setStepIndex(nextIndex);
    else updateSettings({ onboardingCompleted: true });
  };

  return (
    <Screen>
      <View style={styles.indicator}>
        <StepIndicator stepIndex={stepIndex} stepCount={PERMISSION_STEPS.length} />
      </View>
      <PermissionRequest key={stepIndex} step={PERMISSION_STEPS[stepIndex]!} onDone={finishStep} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', paddingTop: SPACING.md },
});
