import DataLoader from 'dataloader';

/**
 * Requests that arrive together share one statement, since the round trip is most of a
 * look-up's cost. Nothing is cached: each answer is read after it was asked for.
 */
export function batched<Answer>(
  lookUp: (keys: readonly string[]) => Promise<Answer[]>,
): (key: string) => Promise<Answer> {
  const loader = new DataLoader(lookUp, {
    cache: false,
    maxBatchSize: 50,
    batchScheduleFn: dispatch => setImmediate(dispatch),
  });
  return key => loader.load(key);
}
