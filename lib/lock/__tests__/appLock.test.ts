import { createTestDevice, launchServices } from '@/test/helpers/testDevice';

async function launchAppLock({ isEnabled }) {
  const device = await createTestDevice({ appLock: isEnabled });
  const { appLock, settings } = await launchServices(device);
  return { ...device, appLock, settings, isLocked: () => appLock.store.getState().isLocked };
}

async function launchUnlockedAppLock() {
  const context = await launchAppLock({ isEnabled: true });
  await context.appLock.unlock();
  return context;
}

describe('the app lock', () => {
  it.each([true, false])(
    'has isLocked %s at launch when the setting has that value',
    async (isEnabled) => {
      const { isLocked } = await launchAppLock({ isEnabled });

      expect(isLocked()).toBe(isEnabled);
    },
  );

  it.each(['cancelled', 'failed', 'noPasscode'])(
    'stays locked after the result %s',
    async (result) => {
      const { appLock, authenticator } = await launchAppLock({ isEnabled: true });
      authenticator.result = result;

      await appLock.unlock();

      expect(appLock.store.getState()).toEqual({ isLocked: true, lastFailure: result });
    },
  );

  it.each([
    ['background', true],
    ['inactive', false],
  ])('in lifecycle state %s has isLocked %s', async (state, expectedIsLocked) => {
    const { lifecycle, isLocked } = await launchUnlockedAppLock();

    lifecycle.setState(state);

    expect(isLocked()).toBe(expectedIsLocked);
  });

  it('does not lock when its own prompt puts the app in the background', async () => {
    const { appLock, authenticator, lifecycle, isLocked } = await launchUnlockedAppLock();
    authenticator.authenticate = async () => {
      lifecycle.setState('background');
      lifecycle.setState('active');
      return 'cancelled';
    };

    await appLock.setEnabled(false);

    expect(isLocked()).toBe(false);
  });

  it('locks when the user leaves the app from its prompt', async () => {
    const { appLock, authenticator, lifecycle, isLocked } = await launchUnlockedAppLock();
    authenticator.authenticate = async () => {
      lifecycle.setState('background');
      return 'cancelled';
    };

    await appLock.setEnabled(false);

    expect(isLocked()).toBe(true);
  });

  it.each([
    [true, 'noPasscode'],
    [true, 'cancelled'],
    [false, 'failed'],
  ])('refuses setEnabled(%s) after the result %s', async (isEnabled, result) => {
    const { appLock, authenticator, settings } = await launchAppLock({ isEnabled: !isEnabled });
    authenticator.result = result;

    await appLock.setEnabled(isEnabled);

    expect(settings.store.getState().appLock).toBe(!isEnabled);
  });
});
