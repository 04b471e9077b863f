import type { Draft, DraftField } from '../drafts';
import { checkLimits } from './boundaries/checkLimits';
import { checkLegal } from './legal';
import { namedPrices } from './lines/namedPrices';
import { checkNoCharge } from './noCharge';
import { checkNumbers } from './numbers';
import { readPassage, spokenFigures } from './passage';
import type { DraftCheck, Finding } from './types';

const FIELDS: DraftField[] = ['title', 'scope', 'reason', 'approvalWording'];

/** Compares a draft with the note that it came from. A faithful draft has no findings. */
export function checkDraft(note: string, draft: Draft): DraftCheck {
  const said = readPassage(note);
  const wrote = FIELDS.map(field =>
    Object.assign(readPassage(draft[field]), { field }),
  );
  const numbers = checkNumbers(said, wrote);
  const limits = checkLimits(said, wrote);
  return {
    findings: distinct([
      ...numbers.findings,
      ...limits.findings,
      ...checkLegal(said, wrote),
      ...checkNoCharge(said, wrote),
    ]),
    kept: [...numbers.kept, ...limits.kept].sort(
      (a, b) => a.note.start - b.note.start,
    ),
    prices: namedPrices(said.tokens, spokenFigures(said)).map(
      price => price.span,
    ),
  };
}

/** The numbers of one size or range make one finding. */
function distinct(findings: Finding[]): Finding[] {
  const place = ({ kind, note, draft }: Finding): string =>
    [kind, note?.start, draft?.field, draft?.start].join();
  return [
    ...new Map(findings.map(finding => [place(finding), finding])).values(),
  ];
}
