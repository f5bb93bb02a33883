import type { AuthenticationResult, Authenticator } from '@/lib/lock/authenticator';

export interface FakeAuthenticator extends Authenticator {
  result: AuthenticationResult;
  isAppSwitcherProtected: boolean;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    result: 'success',
    isAppSwitcherProtected: false,
    authenticate: async () => authenticator.result,
    async setAppSwitcherProtection(isEnabled) {
      authenticator.isAppSwitcherProtected = isEnabled;
    },
  };
  return authenticator;
}
