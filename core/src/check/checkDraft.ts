import type { Draft } from '../drafts';
import { withItsRate } from '../quantities/prices';
import { spanOf } from '../quantities/tokens';
import { checkLimits } from './boundaries/checkLimits';
import { checkWording } from './checkWording';
import { distinct } from './lists';
import { namedPrices } from './namedPrices';
import { checkNumbers } from './numbers';
import { readTogether } from './passage';
import type { DraftCheck, Finding, Kept } from './types';
import { verdictsInto } from './verdicts';

/** Compares a draft with the note that it came from. A faithful draft has no findings. */
export const checkDraft = (note: string, draft: Draft): DraftCheck => {
  const [[noteWords, said, figures], [draftWords, wrote]] = readTogether(
    note,
    draft,
  );
  const findings: Finding[] = [];
  const kept: Kept[] = [];
  const verdicts = verdictsInto(findings, kept);
  checkNumbers(said, wrote, noteWords, draftWords, verdicts);
  checkLimits(noteWords, draftWords, verdicts);
  checkWording(noteWords, draftWords, verdicts);
  return {
    // The numbers of one size or range make one finding.
    findings: distinct(findings, JSON.stringify),
    kept: kept.sort((a, b) => a.note.start - b.note.start),
    prices: namedPrices(figures).map(withItsRate).map(spanOf),
  };
};
