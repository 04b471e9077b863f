const SETTLE_MS = 1_500;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Runs one kind of background work, never twice at once, and again with backoff until it succeeds. */
export interface Lane {
  /** Runs once typing has paused, however long a failing item has made the retries. */
  runSoon(): void;
  /** Resolves when a run that began after this call has ended, well or not. */
  runNow(): Promise<void>;
  stop(): void;
}

export function createLane(
  work: () => Promise<void>,
  canRun: () => boolean,
): Lane {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  let failures = 0;
  let stopped = false;

  function schedule(delayMs: number): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(runNow, delayMs);
  }

  async function run(): Promise<void> {
    waiting = null;
    clearTimeout(timer);
    if (stopped || !canRun()) return;
    try {
      await work();
      failures = 0;
    } catch {
      // The jitter keeps phones from all returning at once after an outage.
      schedule(
        Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) *
          (0.75 + Math.random() / 2),
      );
      failures += 1;
    }
  }

  function runNow(): Promise<void> {
    waiting ??= running = running.then(run);
    return waiting;
  }

  return {
    runNow,
    runSoon: () => schedule(SETTLE_MS),
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
