import { join } from 'node:path';
import type { StoreName } from '@sayslip/core';
import {
  InvalidReceipt,
  type Store,
  type Stores,
} from '../../../server/src/entitlements/store';
import type { App } from '../../../server/src/http/types';
import { openLedger } from './ledger';
import { storeRoutes } from './routes';

export interface StandInStore {
  stores: Stores;
  /** What the browser's stand-in billing calls, under /dev/store. */
  routes(app: App): void;
}

interface Options {
  dataDir: string;
  now?(): Date;
}

export function createStandInStore({
  dataDir,
  now = () => new Date(),
}: Options): StandInStore {
  const ledger = openLedger(join(dataDir, 'store.json'), now);

  function storeNamed(name: StoreName): Store {
    const read: Store['read'] = async id => {
      const sale = ledger.find(id);
      if (sale?.store !== name) {
        throw new InvalidReceipt('The stand-in store did not sell this.');
      }
      return {
        id,
        state: ledger.isLive(sale) ? 'live' : 'ended',
        tier: sale.tier,
        nextTier: sale.nextTier,
        expiresAt: new Date(sale.expiresAt),
        accountId: sale.accountId,
      };
    };
    return { read, readReceipt: read, readNotification: read };
  }

  return {
    stores: { apple: storeNamed('apple'), google: storeNamed('google') },
    routes: app => storeRoutes(app, ledger, now),
  };
}
