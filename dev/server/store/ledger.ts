import { randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import {
  MONTHLY_DRAFTS,
  type PaidTier,
  type StoreName,
  type Tier,
} from '@sayslip/core';
import { DAY } from '../../../server/src/time';

const PERIOD = 30 * DAY;

export interface Order {
  store: StoreName;
  tier: PaidTier;
  accountId: string | null;
  /** False until Restore, for a purchase made somewhere else. */
  onDevice: boolean;
}

/** A customer has one in each store. Its id is also its receipt. */
export interface Sale extends Order {
  id: string;
  customer: string;
  nextTier: Tier;
  expiresAt: number;
}

export interface Ledger {
  find(id: string): Sale | undefined;
  salesOf(customer: string): Sale[];
  isLive(sale: Sale): boolean;
  /** A new plan or an upgrade starts at once; a downgrade waits for the renewal. */
  sell(customer: string, order: Order): Sale;
  save(sale: Sale): Sale;
}

/** What the stand-in store has sold, kept in a file. */
export function openLedger(file: string, now: () => Date): Ledger {
  const sales = new Map<string, Sale>(
    existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [],
  );
  const isLive = (sale: Sale): boolean => sale.expiresAt > now().getTime();

  function renewed(sale: Sale): Sale {
    if (isLive(sale) || sale.nextTier === 'free') return sale;
    const expiresAt = sale.expiresAt + PERIOD;
    return renewed({ ...sale, tier: sale.nextTier, expiresAt });
  }

  function salesOf(customer: string): Sale[] {
    return [...sales.values()]
      .filter(sale => sale.customer === customer)
      .map(renewed);
  }

  function save(sale: Sale): Sale {
    sales.set(sale.id, sale);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(`${file}.new`, JSON.stringify([...sales]));
    renameSync(`${file}.new`, file);
    return sale;
  }

  return {
    salesOf,
    isLive,
    save,
    find(id) {
      const sale = sales.get(id);
      return sale && renewed(sale);
    },
    sell(customer, order) {
      const last = salesOf(customer).find(sale => sale.store === order.store);
      if (
        last &&
        isLive(last) &&
        MONTHLY_DRAFTS[order.tier] <= MONTHLY_DRAFTS[last.tier]
      ) {
        return save({ ...last, nextTier: order.tier });
      }
      return save({
        ...order,
        id: last?.id ?? randomUUID(),
        customer,
        nextTier: order.tier,
        expiresAt: now().getTime() + PERIOD,
      });
    },
  };
}
