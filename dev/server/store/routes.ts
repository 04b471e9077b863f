import { PAID_TIERS, STORES, type PaidTier } from '@sayslip/core';
import { z } from 'zod';
import type { App } from '../../../server/src/http/types';
import type { Purchase } from '../../../src/device/billing';
import type { Ledger, Sale } from './ledger';

const PRICES: Record<PaidTier, string> = {
  t25: '$4.99',
  t100: '$9.99',
  t300: '$19.99',
};

const params = z.object({ customer: z.string() });
const inStore = z.object({ store: z.enum(STORES) });
const orderSchema = inStore.extend({
  tier: z.enum(PAID_TIERS),
  accountId: z.string().nullable(),
  onDevice: z.boolean(),
});

const purchaseOf = ({ id }: Sale): Purchase => ({ id, receipt: id });

export function storeRoutes(app: App, ledger: Ledger, now: () => Date): void {
  /** Through the API's own route, as a real store would. */
  async function notify({ store, id }: Sale): Promise<void> {
    const reply = await app.inject({
      method: 'POST',
      url: `/entitlements/notifications/${store}`,
      body: { signedPayload: id },
    });
    if (reply.statusCode !== 204) {
      throw new Error(`The API refused a notification: ${reply.body}`);
    }
  }

  function liveSales(customer: string, store: string): Sale[] {
    return ledger
      .salesOf(customer)
      .filter(sale => sale.store === store && ledger.isLive(sale));
  }

  app.get('/dev/store/tiers', { schema: { hide: true } }, () =>
    PAID_TIERS.map(tier => ({ tier, price: PRICES[tier] })),
  );

  app.post(
    '/dev/store/:customer/buy',
    { schema: { hide: true, params, body: orderSchema } },
    async request => {
      const sale = ledger.sell(request.params.customer, request.body);
      // A purchase on this device is left for the app to report.
      if (!request.body.onDevice && request.body.accountId) await notify(sale);
      return purchaseOf(sale);
    },
  );

  app.get(
    '/dev/store/:customer/held',
    { schema: { hide: true, params, querystring: inStore } },
    request =>
      liveSales(request.params.customer, request.query.store)
        .filter(sale => sale.onDevice)
        .map(purchaseOf),
  );

  app.post(
    '/dev/store/:customer/restore',
    { schema: { hide: true, params, body: inStore } },
    request =>
      liveSales(request.params.customer, request.body.store)
        .map(sale => ledger.save({ ...sale, onDevice: true }))
        .map(purchaseOf),
  );

  app.post(
    '/dev/store/:customer/end',
    { schema: { hide: true, params, body: z.object({ atOnce: z.boolean() }) } },
    async request => {
      const sales = ledger.salesOf(request.params.customer);
      for (const sale of sales) {
        const expiresAt = request.body.atOnce
          ? now().getTime()
          : sale.expiresAt;
        await notify(ledger.save({ ...sale, nextTier: 'free', expiresAt }));
      }
      return sales.map(purchaseOf);
    },
  );
}
