import { act, screen } from '@testing-library/react-native';

import { startWalkOnScreen } from '@/test/helpers/recordingScreens';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

it('acceptance 5: opens the Paywall on Start when the free route is used', async () => {
  const device = await createTestDevice({ fullUnlocked: false });
  await insertSyntheticRoute(device.journal, { id: 'a' });
  const { recorder } = await renderApp(device);

  await pressControl('Start');

  expect(await screen.findByRole('button', { name: 'Buy · £6.99' })).toBeOnTheScreen();
  expect(recorder.store.getState().status).toBe('idle');
});

it('acceptance 11: shows Paused on the phone after Pause on the watch', async () => {
  const device = await createTestDevice();
  await startWalkOnScreen(device);

  await act(() => device.watchLink.emitCommand('pause'));

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getAllByText('Paused')).not.toHaveLength(0);
});
