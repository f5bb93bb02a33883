import { createCheckpoint } from '../checkpoint';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sets no timer within a time slice', async () => {
  const passCheckpoint = createCheckpoint();
  jest.advanceTimersByTime(15);
  await passCheckpoint();
  expect(jest.getTimerCount()).toBe(0);
});

it('waits for the event loop once the time slice has passed', () => {
  const passCheckpoint = createCheckpoint();
  jest.advanceTimersByTime(16);
  void passCheckpoint();
  expect(jest.getTimerCount()).toBe(1);
});
