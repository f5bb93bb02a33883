import { act, screen } from '@testing-library/react-native';

import { createScriptedWalker } from '@/dev/fakes/scriptedWalker';
import type { LifecycleState } from '@/lib/device/appLifecycle';

import { flushPendingWork, pressControl, renderApp } from './renderApp';
import type { TestDevice } from './testDevice';

/** Launches the app, presses Start and waits for Recording. No fix has arrived yet. */
export async function startRecordingOnScreen(device: TestDevice) {
  const services = await renderApp(device);
  await pressControl('Start');
  await screen.findByRole('button', { name: 'Pause' });
  const walker = createScriptedWalker(device.clock, (fixes) =>
    act(() => device.location.deliverFixes(fixes)),
  );
  return { services, walker };
}

/** As `startRecordingOnScreen`, with a first fix at the starting position. */
export async function startWalkOnScreen(device: TestDevice) {
  const { services, walker } = await startRecordingOnScreen(device);
  await act(() => device.location.deliverFixes([walker.createFix()]));
  return { services, walker };
}

export async function stopWalkOnScreen() {
  await pressControl('Stop');
  await pressControl('Stop walk');
  await screen.findByRole('heading', { name: 'Save route' });
}

export async function setLifecycleState(device: TestDevice, state: LifecycleState) {
  act(() => device.lifecycle.setState(state));
  await flushPendingWork();
}
