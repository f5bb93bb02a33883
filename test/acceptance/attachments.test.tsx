import { act, screen } from '@testing-library/react-native';

import { computeDistanceM } from '@/lib/track/geodesy';
import { chooseFromAddMenu, startAttachmentWalk, stopWalk } from '@/test/helpers/attachmentWalk';
import { pressControl } from '@/test/helpers/renderApp';

it('acceptance 6: opens the paywall for Audio on the free tier, while Photo and Mood work', async () => {
  const { listRouteAttachments } = await startAttachmentWalk({ fullUnlocked: false });

  await chooseFromAddMenu('Audio');
  expect(await screen.findByText('Keep the sound of your walk')).toBeOnTheScreen();
  await pressControl('Not now');

  await pressControl(/^Photo,/);
  await chooseFromAddMenu('Mood');
  await pressControl('Calm', 'radio');
  await pressControl('Save mood');
  expect(await listRouteAttachments()).toMatchObject([{ kind: 'photo' }, { kind: 'mood' }]);
});

it('acceptance 7: shows a system camera photo in the Timeline as auto-added, at its location', async () => {
  const { lifecycle, photoLibrary, clock, walker, walkFor, listRouteAttachments } =
    await startAttachmentWalk();
  const photoPosition = walker.position;

  act(() => lifecycle.setState('background'));
  await photoLibrary.takeSystemPhoto({ takenAt: clock.getTimeMs() });
  await walkFor(120);
  await act(async () => lifecycle.setState('active'));
  await stopWalk();
  await pressControl('Save');
  await pressControl('Timeline', 'tab');

  expect(
    await screen.findByRole('button', { name: /^Photo, Auto-added, 0?8:13 · 0\.08 km$/ }),
  ).toBeOnTheScreen();
  const [photo] = await listRouteAttachments();
  expect(computeDistanceM({ lat: photo!.lat!, lon: photo!.lon! }, photoPosition)).toBeLessThan(5);
});
