import type { ReactNode } from 'react';
import type { DevControls, Handover } from '../controls';
import { Section } from './parts';
import { usePolled } from './usePolled';

function Handed({ item }: { item: Handover }): ReactNode {
  switch (item.kind) {
    case 'pdf':
      return (
        <p>
          Shared{' '}
          <a href={item.uri} target="_blank">
            {item.name}
          </a>
        </p>
      );
    case 'text':
    case 'copy':
      return (
        <>
          <p>{item.kind === 'text' ? `Texted ${item.phone}` : 'Copied'}</p>
          <pre tabIndex={0}>{item.text}</pre>
        </>
      );
    case 'link':
      return <p>Opened {item.url}</p>;
    case 'settings':
      return <p>Opened the phone’s settings</p>;
  }
}

/** The last of each kind, newest first. */
export function Outbox({ app }: { app?: DevControls }): ReactNode {
  const items = usePolled(async () => app?.outbox.toReversed()) ?? [];
  const latest = items.filter(
    item => item === items.find(({ kind }) => kind === item.kind),
  );
  return (
    <Section title="Sent from the app">
      {latest.length === 0 && <p>Nothing shared, texted or copied yet.</p>}
      {latest.map(item => (
        <Handed key={item.kind} item={item} />
      ))}
    </Section>
  );
}
