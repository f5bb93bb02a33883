import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/services/servicesContext';
import { useLifecycleState } from '@/components/services/useLifecycleState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { Screen, ScreenContent, ScreenFooter } from '@/components/ui/Screen';
import { useAsyncAction } from '@/components/ui/useAsyncAction';

export function LockScreen(): ReactElement {
  const { appLock, recorder } = useServices();
  const { lastFailure } = useStore(appLock.store);
  const isRecording = useStore(recorder.store, ({ status }) => status === 'recording');
  const lifecycleState = useLifecycleState();
  const removal = useAsyncAction(() => appLock.setEnabled(false), 'writeFailed');

  // Prompts on each return to the app. After a failed attempt it waits for the button instead.
  useEffect(() => {
    if (lifecycleState === 'active' && lastFailure === null) void appLock.unlock();
  }, [appLock, lastFailure, lifecycleState]);

  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          illustration={<Logo />}
          title="Ambleline is locked"
          message={
            isRecording ? 'Your walk is still recording.' : 'Your journal is for your eyes only.'
          }
        />
      </ScreenContent>
      <ScreenFooter hasSurface={false}>
        {lastFailure === 'failed' && (
          <Banner tone="error" message="Your phone could not confirm that it is you. Try again." />
        )}
        {removal.errorMessage && <Banner tone="error" message={removal.errorMessage} />}
        {lastFailure === 'noPasscode' ? (
          <>
            <Banner
              tone="warning"
              message="This phone no longer has a passcode, so app lock has nothing to ask for."
            />
            <Button label="Turn off app lock" onPress={() => removal.run()} />
          </>
        ) : (
          <Button label="Unlock" icon="lock-open-outline" onPress={appLock.unlock} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
