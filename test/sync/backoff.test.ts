import { createLane } from '../../src/store/sync/lane';

const HOUR = 3_600_000;

let startedAt, failing, online, lane;
beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  startedAt = [];
  failing = true;
  online = true;
  lane = createLane(
    async () => {
      startedAt.push(Date.now());
      if (failing) throw new Error('No signal');
    },
    () => online,
  );
});
afterEach(() => jest.useRealTimers());

const waitBefore = run => (startedAt[run] - startedAt[run - 1]) / 1000;

test('waits double from 2 seconds to 5 minutes, each within a quarter', async () => {
  await lane.runNow();
  await jest.advanceTimersByTimeAsync(HOUR);
  [2, 4, 8, 16, 32, 64, 128, 256, 300, 300].forEach((seconds, i) => {
    expect(Math.abs(waitBefore(i + 1) / seconds - 1)).toBeLessThan(0.251);
  });
});

test('a success ends the retries, and the next failure starts short again', async () => {
  await lane.runNow();
  await jest.advanceTimersByTimeAsync(HOUR);
  failing = false;
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(jest.getTimerCount()).toBe(0);

  failing = true;
  startedAt = [];
  await lane.runNow();
  await jest.advanceTimersByTimeAsync(2_500);
  expect(startedAt).toHaveLength(2);
});

test("a new change doesn't wait out the backoff of an item that keeps failing", async () => {
  await lane.runNow();
  await jest.advanceTimersByTimeAsync(HOUR);
  await lane.runNow();
  startedAt = [];
  lane.runSoon();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(startedAt).toHaveLength(1);
});

test.each([
  ['offline', () => (online = false)],
  ['stopped', () => lane.stop()],
])('nothing is tried once %s', async (_, halt) => {
  await lane.runNow();
  halt();
  lane.runSoon();
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(startedAt).toHaveLength(1);
});

test('calls during a run share one run after it', async () => {
  const slow = createLane(
    () => {
      startedAt.push(Date.now());
      return new Promise(resolve => setTimeout(resolve, 100));
    },
    () => true,
  );
  slow.runNow();
  await jest.advanceTimersByTimeAsync(10);
  slow.runNow();
  slow.runNow();
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(startedAt).toEqual([0, 100]);
});
