import { createHash } from 'node:crypto';

/** Every choice of a run, ids included, follows from its seed. */
export function createChance(seed) {
  let draws = 0;
  const bytes = count =>
    createHash('sha256')
      .update(`${seed}/${draws++}`)
      .digest()
      .subarray(0, count);
  const below = limit => bytes(4).readUInt32BE() % limit;
  const pick = items => items[below(items.length)];
  return {
    bytes,
    below,
    pick,
    /** One key of `weights`, each as likely as its number says. */
    weighted: weights =>
      pick(
        Object.entries(weights).flatMap(([key, weight]) =>
          Array(weight).fill(key),
        ),
      ),
  };
}
