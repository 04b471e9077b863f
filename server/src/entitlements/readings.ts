import { once } from 'node:events';
import type { StoreName } from '@sayslip/core';
import { ApiError } from '../http/errors';
import { SECOND } from '../time';
import type { Context } from './context';
import {
  amendRow,
  nextReadNumber,
  rowsOfSubscription,
  saveReading,
  type Claimants,
  type Reading,
} from './records';
import { nextCheckAfterFailure } from './rules';
import { InvalidReceipt, type Store, type Subscription } from './store';
import type { SubscriptionRow } from './tables';

const PATIENCE = 2 * SECOND;
const LINKS_FOLLOWED = 10;

/** Stops waiting for a slow store; the work itself goes on. */
export function waitBriefly(work: Promise<void>): Promise<void> {
  // Unlike a plain timer, this one doesn't keep a closed server's process alive.
  return waitUntil(AbortSignal.timeout(PATIENCE), work);
}

/** Stops waiting when `signal` aborts; the work itself goes on. */
export async function waitUntil(
  signal: AbortSignal,
  work: Promise<void>,
): Promise<void> {
  if (!signal.aborted) await Promise.race([work, once(signal, 'abort')]);
}

/** Puts a question to a store, and turns its failures into the API's refusals. */
export async function askStore(
  { db, stores, log }: Context,
  store: StoreName,
  question: (adapter: Store) => Promise<Subscription | null> | undefined,
): Promise<Reading | null> {
  const readNumber = await nextReadNumber(db);
  const answer = stores[store] && question(stores[store]);
  if (!answer) {
    const message = 'This server is not set up for that store.';
    throw new ApiError(400, 'store_not_configured', message);
  }
  try {
    const subscription = await answer;
    return subscription && { store, readNumber, subscription };
  } catch (err) {
    log.warn({ err, store }, 'the store confirmed no subscription');
    if (err instanceof InvalidReceipt) {
      throw new ApiError(400, 'receipt_invalid', err.message);
    }
    const message = "The store can't confirm the purchase yet. Try again.";
    throw new ApiError(503, 'store_unreachable', message);
  }
}

/** Saves the unseen earlier ids of a subscription first, so that it inherits their owner and keys. */
async function saveWithHistory(
  context: Context,
  reading: Reading,
  claimants: Claimants,
  linksLeft = LINKS_FOLLOWED,
): Promise<string | null> {
  const { previousId, accountId } = reading.subscription;
  if (
    previousId &&
    linksLeft > 0 &&
    (await rowsOfSubscription(context.db, reading)).length === 0
  ) {
    // A paid plan does not wait for its history.
    const earlier = await askStore(context, reading.store, adapter =>
      adapter.read(previousId),
    ).catch(() => null);
    if (earlier) {
      const heirs = [accountId, ...claimants];
      await saveWithHistory(context, earlier, heirs, linksLeft - 1);
    }
  }
  return saveReading(context, reading, claimants);
}

/** Grants first and acknowledges after. Returns the owner, if any account has a claim. */
export async function applyReading(
  context: Context,
  reading: Reading,
  claimant?: string,
): Promise<string | null> {
  const owner = await saveWithHistory(context, reading, [claimant]);
  const { store, subscription } = reading;
  if (owner && subscription.acknowledge) {
    // The row falls due again soon, and each reading repeats this until the store has it.
    await waitBriefly(
      subscription.acknowledge().catch(err => {
        context.log.warn({ err, store }, 'a purchase is not yet acknowledged');
      }),
    );
  }
  return owner;
}

async function updateRow(
  context: Context,
  row: SubscriptionRow,
): Promise<void> {
  const { db, now } = context;
  try {
    const reading = await askStore(context, row.store, adapter =>
      adapter.read(row.id),
    );
    if (reading) await applyReading(context, reading);
    else await amendRow(db, row, { state: 'forgotten', check_at: null });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await amendRow(db, row, { check_at: nextCheckAfterFailure(row, now()) });
  }
}

/** Never rejects. If the store gives no answer the row stands, and falls due again. */
export function reread(context: Context, row: SubscriptionRow): Promise<void> {
  return updateRow(context, row).catch(err => {
    context.log.error({ err }, 'a subscription was not updated');
  });
}
