import { useRef, useState, type ReactNode } from 'react';
import { SWITCHES, type Switch } from '../switches';
import { useSwitch } from '../useSwitch';
import { Outbox } from './Outbox';
import { Choice, Section, SwitchBox } from './parts';
import { Mailbox, Model, StandIns, useServerStatus } from './server';
import { Store } from './Store';
import { usePolled } from './usePolled';

const SIZE_NAMES = { small: 'Small phone', phone: 'Phone', tablet: 'Tablet' };
const SIZES = { small: [320, 568], phone: [390, 844], tablet: [820, 1180] };
const SIZE_KEY = 'sayslip-dev.size';

type Size = keyof typeof SIZES;

export function Panel(): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const app = usePolled(async () => frame.current?.contentWindow?.sayslipDev);
  const status = useServerStatus();
  const [size, setSize] = useState(
    (localStorage.getItem(SIZE_KEY) ?? 'phone') as Size,
  );
  const [width, height] = useSwitch('rotated')
    ? SIZES[size].toReversed()
    : SIZES[size];

  function chooseSize(next: Size): void {
    localStorage.setItem(SIZE_KEY, next);
    setSize(next);
  }

  return (
    <>
      <main>
        <iframe
          ref={frame}
          title="Sayslip"
          src="/app.html"
          width={width}
          height={height}
        />
        <a href="#panel">Dev panel ↓</a>
      </main>
      <aside id="panel" aria-label="Dev panel">
        <header>
          <h1>Dev panel</h1>
          <a href="/app.html">Open the app alone</a>
        </header>
        <Mailbox />
        <Section title="Device">
          <Choice
            label="Size"
            options={SIZE_NAMES}
            value={size}
            onChange={chooseSize}
          />
          <div className="pairs">
            {(Object.keys(SWITCHES) as Switch[]).map(name => (
              <SwitchBox key={name} name={name} />
            ))}
          </div>
        </Section>
        <Outbox app={app} />
        {status && <Model mode={status.modelMode} />}
        {app && <Store app={app} />}
        <StandIns status={status} />
      </aside>
    </>
  );
}
