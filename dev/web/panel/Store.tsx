import { useState, type ReactNode } from 'react';
import type { DevControls } from '../controls';
import type { BillingOutcome } from '../standIns/billing';
import { Choice, Section } from './parts';

const OUTCOMES: Record<BillingOutcome, string> = {
  succeed: 'Succeed',
  cancel: 'Cancel',
  fail: 'Fail',
  pending: 'Stay pending',
};

const EVENTS: Record<string, (app: DevControls) => Promise<void>> = {
  'Approve pending': ({ store }) => store.approvePending(),
  'Stop renewal': ({ store }) => store.cancelRenewal(),
  Expire: ({ store }) => store.expire(),
  Refund: ({ store }) => store.refund(),
  'Buy on another phone': ({ store }) => store.buyUnseen('t100'),
  'Buy in the other store': async ({ store, accountId }) => {
    const id = await accountId();
    if (!id) throw new Error('sign in first');
    await store.buyInOtherStore('t100', id);
  },
};

export function Store({ app }: { app: DevControls }): ReactNode {
  const [outcome, setOutcome] = useState(app.store.outcome);
  const [report, setReport] = useState('');

  function choose(next: BillingOutcome): void {
    app.store.setOutcome(next);
    setOutcome(next);
  }

  async function tell(name: string, event: Promise<void>): Promise<void> {
    const result = await event.then(
      () => 'done',
      (error: Error) => error.message,
    );
    setReport(`${name}: ${result}.`);
  }

  return (
    <Section title="Stand-in store">
      <Choice
        label="Purchases"
        options={OUTCOMES}
        value={outcome}
        onChange={choose}
      />
      <div className="pairs">
        {Object.entries(EVENTS).map(([name, cause]) => (
          <button key={name} onClick={() => tell(name, cause(app))}>
            {name}
          </button>
        ))}
      </div>
      {report && <p role="status">{report}</p>}
    </Section>
  );
}
