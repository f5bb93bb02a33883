import { act, screen } from '@testing-library/react-native';

import { createScriptedWalker } from '@/dev/fakes/scriptedWalker';
import { listAttachments } from '@/lib/attachments/attachmentQueries';
import { getUnfinishedRoute } from '@/lib/routes/routeQueries';
import type { Settings } from '@/lib/settings/settings';

import { pressControl, renderApp } from './renderApp';
import { createTestDevice } from './testDevice';

/** Launches the app and walks 84 m, from 8:12 to 8:13. The Recording screen is then in front. */
export async function startAttachmentWalk(initialSettings?: Partial<Settings>) {
  const device = await createTestDevice(initialSettings);
  const services = await renderApp(device);
  const walker = createScriptedWalker(device.clock, device.location.deliverFixes);
  const walkFor = (durationS: number) => act(() => walker.walk(durationS, { batchSize: 60 }));
  await pressControl('Start');
  await screen.findByRole('button', { name: 'Add' });
  await walkFor(60);
  const route = (await getUnfinishedRoute(device.journal.database))!;
  return {
    ...device,
    device,
    services,
    route,
    walker,
    walkFor,
    listRouteAttachments: () => listAttachments(device.journal.database, route.id),
  };
}

export async function chooseFromAddMenu(title: 'Mood' | 'Note' | 'Photo' | 'Audio' | 'Video') {
  await pressControl('Add');
  await pressControl(new RegExp(`^${title},`));
}

export async function stopWalk() {
  await pressControl('Stop');
  await pressControl('Stop walk');
  await screen.findByRole('heading', { name: 'Save route' });
}
