import { spanOf, type Run } from '../quantities/tokens';
import type { DraftSpan, Finding, FindingKind, Kept } from './types';

/** Where each part of the check writes what it finds. */
export interface Verdicts {
  fault(kind: FindingKind, said?: Run, wrote?: Run): void;
  keep(kind: Kept['kind'], said: Run, wrote: Run[]): void;
}

const draftSpan = (run: Run): DraftSpan =>
  ({ field: run.from.field, ...spanOf(run) }) as DraftSpan;

export const verdictsInto = (findings: Finding[], kept: Kept[]): Verdicts => ({
  fault: (kind, said, wrote) =>
    findings.push({
      kind,
      note: said ? spanOf(said) : null,
      draft: wrote ? draftSpan(wrote) : null,
    }),
  keep: (kind, said, wrote) =>
    kept.push({ kind, note: spanOf(said), draft: wrote.map(draftSpan) }),
});
