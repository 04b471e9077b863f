import type { FastifyBaseLogger } from 'fastify';
import { finishPhotoRemovals } from './accounts/deletion';
import { purgeCodes } from './auth/codes';
import { purgeSessions } from './auth/sessions';
import type { Deps } from './deps';
import { purgeDrafts } from './drafts/quota';
import { createEntitlements } from './entitlements';
import { removeUnusedPhotos } from './photos';
import { HOUR } from './time';

/** Each chore may run on several servers at once, and one that fails holds up no other. */
export async function runUpkeep(
  deps: Deps,
  log: FastifyBaseLogger,
): Promise<void> {
  const chores = {
    purgeCodes,
    purgeSessions,
    purgeDrafts,
    finishPhotoRemovals,
    removeUnusedPhotos,
    rereadSubscriptions: createEntitlements({ ...deps, log }).maintain,
  };
  for (const [chore, run] of Object.entries(chores)) {
    await run(deps).catch(err => log.error({ err, chore }, 'upkeep failed'));
  }
}

/** Runs now and then hourly. The returned function stops it, and waits for a run under way. */
export function scheduleUpkeep(
  deps: Deps,
  log: FastifyBaseLogger,
): () => Promise<void> {
  let running = runUpkeep(deps, log);
  const timer = setInterval(() => {
    running = running.then(() => runUpkeep(deps, log));
  }, HOUR);
  return () => {
    clearInterval(timer);
    return running;
  };
}
