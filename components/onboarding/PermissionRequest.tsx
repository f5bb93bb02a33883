import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContent, ScreenFooter } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useAsyncAction } from '@/components/ui/useAsyncAction';

import type { PermissionStep } from './permissionSteps';

interface PermissionRequestProps {
  step: PermissionStep;
  onDone(isGranted: boolean): void;
}

/** Explains one permission, asks for it, and says what a refusal means. */
export function PermissionRequest({ step, onDone }: PermissionRequestProps): ReactElement {
  const services = useServices();
  const [isRefused, setIsRefused] = useState(false);
  const request = useAsyncAction(async () => {
    if ((await step.requestPermission(services)) !== 'granted') {
      setIsRefused(true);
      return;
    }
    showToast(step.grantedMessage);
    onDone(true);
  }, 'unexpected');
  useAnnouncement(step.title);

  return (
    <>
      <ScreenContent>
        <EmptyState icon={step.icon} title={step.title} message={step.explanation} />
      </ScreenContent>
      <ScreenFooter hasSurface={false}>
        {request.errorMessage && <Banner tone="error" message={request.errorMessage} />}
        {isRefused ? (
          <>
            <Banner tone="warning" message={step.refusedMessage} />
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
      </ScreenFooter>
    </>
  );
}
