import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import path from 'node:path';

import { AppRoot } from '@/components/root/AppRoot';
import { FakeMapView } from '@/dev/fakes/FakeMapView';
import { FakeVideoView } from '@/dev/fakes/FakeVideoView';
import type { AppServices } from '@/lib/services/appServices';

import { launchServices, type TestDevice } from './testDevice';

const routeContext = requireContext(path.resolve(__dirname, '../../app'), true, /\.tsx$/);
// Loads the screens here, so that the first test of a file does not spend its timeout on that.
routeContext.keys().forEach((key) => routeContext(key));

const views = { MapView: FakeMapView, VideoView: FakeVideoView };

/** Lets queries and other promise chains that are under way finish and render. */
export async function flushPendingWork() {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

export async function renderAppRoot(loadServices: () => Promise<AppServices>) {
  render(<AppRoot loadServices={loadServices} views={views} routeContext={routeContext} />);
  await flushPendingWork();
}

/** Launches the whole app on `device`, or mounts the screens over `services` that already run. */
export async function renderApp(
  device: TestDevice,
  { path: initialPath, services }: { path?: string; services?: AppServices } = {},
) {
  const appServices = services ?? (await launchServices(device));
  await renderAppRoot(async () => appServices);
  if (initialPath) {
    act(() => router.navigate(initialPath));
    await flushPendingWork();
  }
  return appServices;
}

/** Presses the one visible control with this role and accessible name, and awaits its effects. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPendingWork();
}
