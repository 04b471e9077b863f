import { useRef, useState } from 'react';

export interface Task<Result> {
  busy: boolean;
  result: Result | undefined;
  setResult(result: Result | undefined): void;
  /** Ignored while an earlier run is going, so a double tap acts once. */
  run(work: () => Promise<Result>): Promise<void>;
}

export function useTask<Result>(): Task<Result> {
  const [busy, setBusy] = useState(false);
  const [result, setResult] = useState<Result>();
  const running = useRef(false);

  async function run(work: () => Promise<Result>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setResult(undefined);
    try {
      setResult(await work());
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, result, setResult, run };
}
