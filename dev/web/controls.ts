import type { BillingControls } from './standIns/billing';

/** Something that the app handed to the system. */
export type Handover =
  | { kind: 'pdf'; name: string; uri: string }
  | { kind: 'text'; phone: string; text: string }
  | { kind: 'copy'; text: string }
  | { kind: 'link'; url: string }
  | { kind: 'settings' };

/** What the app's page offers the dev panel and the browser tests. */
export interface DevControls {
  /** Oldest first, since the page loaded. */
  outbox: Handover[];
  store: BillingControls;
  accountId(): Promise<string | undefined>;
}

declare global {
  interface Window {
    sayslipDev?: DevControls;
  }
}
