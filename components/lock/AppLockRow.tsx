import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useSettings } from '@/components/services/useSettings';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { getUserMessage } from '@/lib/errors/appError';

export function AppLockRow(): ReactElement {
  const { appLock } = useServices();
  const [isPasscodeSheetOpen, setIsPasscodeSheetOpen] = useState(false);
  const closePasscodeSheet = (): void => setIsPasscodeSheetOpen(false);

  async function changeAppLock(isEnabled: boolean): Promise<void> {
    try {
      const result = await appLock.setEnabled(isEnabled);
      if (result === 'noPasscode') setIsPasscodeSheetOpen(true);
      if (result === 'failed') showToast('Your phone could not confirm that it is you.', 'error');
    } catch (error) {
      showToast(getUserMessage(error, 'writeFailed'), 'error');
    }
  }

  return (
    <>
      <SwitchRow
        icon="lock-closed-outline"
        title="App lock"
        subtitle="Face, fingerprint or passcode"
        isOn={useSettings().appLock}
        onChange={changeAppLock}
      />
      <Sheet isOpen={isPasscodeSheetOpen} onClose={closePasscodeSheet} title="Set a passcode first">
        <Text color="onSurfaceVariant">
          App lock uses your phone’s own passcode. Set one in your phone’s settings, then come back.
        </Text>
        <Button label="OK" onPress={closePasscodeSheet} />
      </Sheet>
    </>
  );
}
