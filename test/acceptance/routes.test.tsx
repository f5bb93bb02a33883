import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';

it('acceptance 1: shows the empty state with a Start button on a fresh install', async () => {
  await renderApp(await createTestDevice({ fullUnlocked: false }));

  expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});
