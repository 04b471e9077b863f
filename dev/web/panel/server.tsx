import type { ReactNode } from 'react';
import { devServer } from '../devServer';
import { Choice, Section } from './parts';
import { usePolled } from './usePolled';

const MODEL_MODES = {
  faithful: 'Faithful',
  dropNumber: 'Drop a number',
  slow: 'Slow',
  timeout: 'Time out',
};

type ModelMode = keyof typeof MODEL_MODES;

interface ServerStatus {
  standIns: string[];
  modelMode: ModelMode;
}

function useDevRoute<Reply>(path: string): Reply | undefined {
  return usePolled(async () => (await devServer.get<Reply>(path)).data);
}

export function useServerStatus(): ServerStatus | undefined {
  return useDevRoute('/status');
}

export function Mailbox(): ReactNode {
  const mail = useDevRoute<{ email: string; code: string } | null>('/mailbox');
  return (
    <Section title="Last mailed code">
      {mail ? (
        <p>
          <output className="code">{mail.code}</output> to {mail.email}
        </p>
      ) : (
        <p>None yet. Sign in with any address.</p>
      )}
    </Section>
  );
}

export function Model({ mode }: { mode: ModelMode }): ReactNode {
  const choose = (next: ModelMode) => devServer.put('/model', { mode: next });

  return (
    <Section title="Stand-in model">
      <Choice
        label="Model mode"
        options={MODEL_MODES}
        value={mode}
        onChange={choose}
      />
    </Section>
  );
}

export function StandIns({ status }: { status?: ServerStatus }): ReactNode {
  return (
    <Section title="Stand-ins in use">
      <p>
        <b>Server:</b> {status?.standIns.join(', ') ?? 'not answering'}.
      </p>
      <p>
        <b>Device:</b> camera, photo folder, keychain, printer, PDF viewer,
        share sheet, texting, date picker, billing.
      </p>
    </Section>
  );
}
