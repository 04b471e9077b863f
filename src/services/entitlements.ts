import type { Entitlement, StoreName } from '@sayslip/core';
import type { Api } from './api';

export function verifyReceipt(
  api: Api,
  store: StoreName,
  receipt: string,
): Promise<Entitlement> {
  return api.call({
    method: 'POST',
    url: '/entitlements/verify',
    data: { store, receipt },
  });
}
