import { createTimeSlicer } from '../timeSlicer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sets no timer within a time slice', async () => {
  const slicer = createTimeSlicer();
  jest.advanceTimersByTime(11);

  await slicer.yieldWhenDue();

  expect(jest.getTimerCount()).toBe(0);
});

it('waits for the event loop once the time slice has passed', () => {
  const slicer = createTimeSlicer();
  jest.advanceTimersByTime(12);

  void slicer.yieldWhenDue();

  expect(jest.getTimerCount()).toBe(1);
});

it('passes every index to exactly one batch', async () => {
  const processBatch = jest.fn();

  await createTimeSlicer().runInBatches(1001, processBatch);

  expect(processBatch.mock.calls).toEqual([
    [0, 500],
    [500, 1000],
    [1000, 1001],
  ]);
});

it('rejects after an abort', async () => {
  const controller = new AbortController();
  const slicer = createTimeSlicer(controller.signal);

  controller.abort();

  await expect(slicer.yieldWhenDue()).rejects.toThrow('aborted');
});
