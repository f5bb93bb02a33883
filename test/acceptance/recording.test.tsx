import { screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';

import { defineLocationTask, LOCATION_TASK_NAME } from '@/adapters/recording/locationTask';
import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createScriptedWalker } from '@/dev/fakes/scriptedWalker';
import type { LocationFix } from '@/lib/recording/locationService';
import { createServicesLoader } from '@/lib/services/appServices';
import { startWalkOnScreen, stopWalkOnScreen } from '@/test/helpers/recordingScreens';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice, type TestDevice } from '@/test/helpers/testDevice';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

/** Delivers `fixes` as Android does to a closed app: to the task, in a new runtime with no UI. */
async function runLocationTask(device: TestDevice, fixes: readonly LocationFix[]) {
  const lifecycle = createFakeAppLifecycle();
  lifecycle.setState('background');
  const loadServices = createServicesLoader({ ...device, lifecycle });
  defineLocationTask(async (taskFixes) =>
    (await loadServices()).recorder.ingestLocationFixes(taskFixes),
  );
  const locations = fixes.map(({ t, lat, lon, altM, accuracyM, speedMps }) => ({
    timestamp: t,
    coords: { latitude: lat, longitude: lon, altitude: altM, accuracy: accuracyM, speed: speedMps },
  }));
  const [, runTask] = jest.mocked(defineTask).mock.lastCall!;
  const executionInfo = { eventId: '1', taskName: LOCATION_TASK_NAME };
  await runTask({ data: { locations }, error: null, executionInfo });
}

it('acceptance 2: shows a saved 1 km walk in Route Details, coloured by speed', async () => {
  const { walker } = await startWalkOnScreen(await createTestDevice());

  await walker.walk(300, { speedMps: 1, batchSize: 100 });
  await walker.walk(200, { speedMps: 2, batchSize: 100 });
  await walker.walk(100, { speedMps: 3, batchSize: 100 });
  await stopWalkOnScreen();
  await pressControl('Save');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^map-run-/).map((run) => run.props.testID)).toEqual([
    'map-run-slow',
    'map-run-medium',
    'map-run-fast',
  ]);
});

it('acceptance 3: excludes a pause from moving time', async () => {
  const { walker } = await startWalkOnScreen(await createTestDevice());

  await walker.walk(180, { batchSize: 60 });
  await pressControl('Pause');
  await walker.stand(120, { batchSize: 60 });
  await pressControl('Resume');
  await walker.walk(120, { batchSize: 60 });
  await stopWalkOnScreen();
  await pressControl('Save');
  await pressControl('Report', 'tab');

  expect(await screen.findByLabelText('Moving: 5:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paused: 2:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: 7:00')).toBeOnTheScreen();
});

it('acceptance 4: stops a free recording at 20:00 and opens Save Route', async () => {
  const { walker } = await startWalkOnScreen(await createTestDevice({ fullUnlocked: false }));

  await walker.walk(20 * 60, { batchSize: 120 });

  expect(await screen.findByRole('heading', { name: 'Save route' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: 20:00')).toBeOnTheScreen();
});

it('acceptance 8: has the points of 500 m walked while the phone was locked', async () => {
  const device = await createTestDevice();
  await startWalkOnScreen(device);
  screen.unmount();

  const walker = createScriptedWalker(device.clock, (fixes) => runLocationTask(device, fixes));
  await walker.walk(400, { speedMps: 1.25, batchSize: 5 });
  await renderApp(device);
  await pressControl(/Return to your walk/);

  expect(await screen.findByLabelText('Distance: 0.50 km')).toBeOnTheScreen();
  expect(await screen.findByText('medium line of 80 points')).toBeOnTheScreen();
});
