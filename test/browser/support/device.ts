import { expect, type Page } from '@playwright/test';
import type { PaidTier } from '@sayslip/core';
import type { Handover } from '../../../dev/web/controls';
import type { BillingOutcome } from '../../../dev/web/standIns/billing';
import { switchKey, type Switch } from '../../../dev/web/switches';
import { readPdf } from './pdf';

/** What the dev panel can do to the app in `page`. */
export function deviceOf(page: Page) {
  const outbox = () => page.evaluate(() => window.sayslipDev.outbox);
  const accountId = () => page.evaluate(() => window.sayslipDev.accountId());
  const inStore = (...call) =>
    page.evaluate(
      ([name, ...args]) => window.sayslipDev.store[name](...args),
      call,
    );

  /** Waits for the app to hand over something of this kind, and takes the oldest out of the outbox. */
  async function take<Kind extends Handover['kind']>(kind: Kind) {
    await expect
      .poll(async () => (await outbox()).map(item => item.kind))
      .toContain(kind);
    return page.evaluate(wanted => {
      const items = window.sayslipDev.outbox;
      return items.splice(
        items.findIndex(item => item.kind === wanted),
        1,
      )[0];
    }, kind) as Promise<Extract<Handover, { kind: Kind }>>;
  }

  async function takePdf() {
    const { name, uri } = await take('pdf');
    const bytes = await page.evaluate(
      async address =>
        new Uint8Array(await (await fetch(address)).arrayBuffer()),
      uri,
    );
    return { name, bytes, ...(await readPdf(bytes)) };
  }

  async function setSwitch(name: Switch, on: boolean) {
    await page.evaluate(
      ([key, value]) => {
        localStorage.setItem(key, value);
        dispatchEvent(new Event('storage'));
      },
      [switchKey(name), on ? 'on' : 'off'],
    );
  }

  return {
    page,
    accountId,
    setSwitch,
    outbox,
    take,
    takePdf,
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    store: {
      setOutcome: (outcome: BillingOutcome) => inStore('setOutcome', outcome),
      approvePending: () => inStore('approvePending'),
      expire: () => inStore('expire'),
      refund: () => inStore('refund'),
      cancelRenewal: () => inStore('cancelRenewal'),
      buyUnseen: (tier: PaidTier) => inStore('buyUnseen', tier),
      buyInOtherStore: async (tier: PaidTier) =>
        inStore('buyInOtherStore', tier, await accountId()),
    },
  };
}

export type Device = ReturnType<typeof deviceOf>;
