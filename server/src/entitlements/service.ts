import type { Entitlement, StoreName } from '@sayslip/core';
import { spend, type Budget } from '../auth/budgets';
import { batched } from '../db/batched';
import { ApiError } from '../http/errors';
import { MINUTE } from '../time';
import type { Context } from './context';
import {
  applyReading,
  askStore,
  reread,
  waitBriefly,
  waitUntil,
} from './readings';
import { rowsOfUsers } from './records';
import { entitlementOf, subscriptionKeysOf } from './rules';
import type { SubscriptionRow } from './tables';
import { rereadDueRows } from './upkeep';

// The stores limit calls for the whole app, so no one account may use them up.
const RECEIPTS: Budget = {
  name: 'receipts',
  limit: 60,
  windowMs: MINUTE,
  refusal: 'Too many receipts. Try again in a minute.',
};
const RECHECKS: Budget = { ...RECEIPTS, name: 'rechecks', limit: 20 };

export interface Standing {
  entitlement: Entitlement;
  /** A subscription keeps its keys for life, on any account. A new id at the store adds one. */
  subscriptionKeys: string[];
}

export interface Entitlements {
  /**
   * Asks the store about records that are due, and waits briefly. With `recheckUntil` it asks
   * about all that can still change, and waits until that signal aborts.
   */
  current(
    userId: string,
    options?: { recheckUntil?: AbortSignal },
  ): Promise<Standing>;
  verify(
    userId: string,
    store: StoreName,
    receipt: string,
  ): Promise<Entitlement>;
  takeNotification(store: StoreName, signedPayload: string): Promise<void>;
  /** Run it hourly, on any number of processes. */
  maintain(): Promise<void>;
}

export function createEntitlements(context: Context): Entitlements {
  const { db, now } = context;
  const rowsOfUser = batched(userIds => rowsOfUsers(db, userIds));
  const underWay = new Map<string, Record<'whole' | 'brief', Promise<void>>>();

  /** Callers share one read and, unless they bring a deadline, its one short wait. */
  function refresh(row: SubscriptionRow, until?: AbortSignal): Promise<void> {
    const name = `${row.store}:${row.id}`;
    let read = underWay.get(name);
    if (!read) {
      const whole = reread(context, row).finally(() => underWay.delete(name));
      read = { whole, brief: waitBriefly(whole) };
      underWay.set(name, read);
    }
    return until ? waitUntil(until, read.whole) : read.brief;
  }

  function mayRecheck(userId: string): Promise<boolean> {
    return spend(db, userId, [RECHECKS], now()).then(
      () => true,
      () => false,
    );
  }

  const current: Entitlements['current'] = async (
    userId,
    { recheckUntil } = {},
  ) => {
    let rows = await rowsOfUser(userId);
    const recheck =
      recheckUntil && rows.length > 0 && (await mayRecheck(userId));
    const due = rows.filter(
      row => row.check_at && (recheck || row.check_at <= now()),
    );
    if (due.length > 0) {
      await Promise.all(due.map(row => refresh(row, recheckUntil)));
      rows = await rowsOfUser(userId);
    }
    return {
      entitlement: entitlementOf(rows, now()),
      subscriptionKeys: subscriptionKeysOf(rows),
    };
  };

  return {
    current,

    async verify(userId, store, receipt) {
      await spend(db, userId, [RECEIPTS], now());
      const reading = await askStore(context, store, adapter =>
        adapter.readReceipt(receipt),
      );
      const owner = reading && (await applyReading(context, reading, userId));
      if (owner && owner !== userId) {
        throw new ApiError(
          409,
          'receipt_owned',
          'This subscription belongs to another Sayslip account. Sign in to that account to use it.',
        );
      }
      return (await current(userId)).entitlement;
    },

    async takeNotification(store, signedPayload) {
      const reading = await askStore(context, store, adapter =>
        adapter.readNotification?.(signedPayload),
      );
      if (reading) await applyReading(context, reading);
    },

    maintain: () => rereadDueRows(context),
  };
}
