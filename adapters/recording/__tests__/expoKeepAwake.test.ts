import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { expoKeepAwake } from '../expoKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe('expoKeepAwake', () => {
  it('releases the same tag that it acquired', async () => {
    await expoKeepAwake.activate();
    await expoKeepAwake.deactivate();

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('recording');
    expect(deactivateKeepAwake).toHaveBeenCalledWith('recording');
  });
});
