import { useEffect, useEffectEvent, useState } from 'react';

const PAUSE_MS = 400;

/** The latest answer of `read`; undefined before the first, and while it fails. */
export function usePolled<Value>(
  read: () => Promise<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  const readNow = useEffectEvent(read);

  useEffect(() => {
    let polling = true;
    async function poll(): Promise<void> {
      if (!polling) return;
      setValue(await readNow().catch(() => undefined));
      setTimeout(poll, PAUSE_MS);
    }
    void poll();
    return () => {
      polling = false;
    };
  }, []);

  return value;
}
