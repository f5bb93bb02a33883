import { defineTask } from 'expo-task-manager';

import { defineLocationTask, LOCATION_TASK_NAME } from '../locationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const executionInfo = { eventId: '1', taskName: LOCATION_TASK_NAME };

function defineTestTask() {
  const handleFixes = jest.fn(async () => {});
  defineLocationTask(handleFixes);
  const [, runTask] = jest.mocked(defineTask).mock.lastCall!;
  return { handleFixes, runTask };
}

describe('defineLocationTask', () => {
  it('converts each location to a fix', async () => {
    const { handleFixes, runTask } = defineTestTask();
    const coords = { latitude: 51.5, longitude: -0.16, altitude: 40, accuracy: 5, speed: -1 };

    await runTask({
      data: { locations: [{ timestamp: 1000.5, coords }] },
      error: null,
      executionInfo,
    });

    expect(handleFixes).toHaveBeenCalledWith([
      { t: 1000.5, lat: 51.5, lon: -0.16, altM: 40, accuracyM: 5, speedMps: -1 },
    ]);
  });

  it('passes a location error on as an empty delivery', async () => {
    const { handleFixes, runTask } = defineTestTask();

    await runTask({ data: null, error: { code: 0, message: 'Location unknown' }, executionInfo });

    expect(handleFixes).toHaveBeenCalledWith([]);
  });

  it('keeps the task running until the handler has finished', () => {
    const { handleFixes, runTask } = defineTestTask();

    const taskResult = runTask({ data: { locations: [] }, error: null, executionInfo });

    expect(taskResult).toBe(handleFixes.mock.results[0]!.value);
  });
});
