import { POSSIBLE } from '../../quantities/certainty';
import { findPhrases } from '../../quantities/phrases';
import { covering, type Run, type Token } from '../../quantities/tokens';
import { groupBy } from '../lists';
import { isPlaceTerm, termsIn } from '../terms';
import type { Verdicts } from '../verdicts';
import { claimsOf, isInScope, isPlain } from './claims';
import { INCLUSIONS, STATED_EXCLUSIONS } from './cues';
import { cuesIn, limitOf, type Limit } from './limits';
import { subjectsOf } from './subjects';

/** Whether each limit or exclusion of the note still stands in the draft. */
export const checkLimits = (
  note: Token[],
  draft: Token[],
  { fault, keep }: Verdicts,
): void => {
  const hinted = cuesIn(note);
  // A note with no hint of a limit gives no ground for an exclusion.
  if (!hinted[0]) {
    for (const cue of findPhrases(draft, STATED_EXCLUSIONS))
      fault('boundary', undefined, subjectsOf(cue).reduce(covering, cue));
    return;
  }

  const included = new Map<string, Run>();
  for (const cue of findPhrases(draft, INCLUSIONS)) {
    const subjects = subjectsOf(cue);
    for (const term of subjects.flatMap(termsIn))
      included.set(term, subjects.reduce(covering, cue));
  }
  const said = hinted.filter(
    ({ kind, sure }) => kind === 'not' || sure > POSSIBLE,
  );
  if (!included.size && said.every(limit => limit.sure === POSSIBLE)) return;
  const wrote = cuesIn(draft)
    .filter(limit => limit.kind !== 'by' || isPlain(limit) || isInScope(limit))
    .map(limitOf);
  const needsSaying = needsSayingTest(draft, wrote);

  groupBy(claimsOf(said.map(limitOf), wrote), claim => claim[0]).forEach(
    (claims, limit) => {
      let keptAs;
      for (const [, subject, carrier, rewording] of claims) {
        const reversal = carrier
          ? undefined
          : subject.map(term => included.get(term)).find(Boolean);
        if (reversal || (!carrier && !rewording && needsSaying(limit, subject)))
          return fault('boundary', limit, reversal);
        keptAs = carrier ?? rewording ?? keptAs;
      }
      if (keptAs && isPlain(limit)) keep('boundary', limit, [keptAs]);
    },
  );
};

/** Whether a draft that states no such limit has lost something. */
const needsSayingTest = (
  draft: Token[],
  wrote: Limit[],
): ((limit: Limit, subject: string[]) => unknown) => {
  const fields = ['scope', 'reason'].map(
    field => new Set(draft.map(token => token.field === field && token.term)),
  );
  const limitsItsScope = wrote.some(isInScope);
  const plainKinds = new Set(
    wrote.map(limit => isPlain(limit) && limit.cue !== 'except' && limit.kind),
  );

  return (limit, subject) => {
    const { kind, cue } = limit;
    const [inScope, inReason] = fields.map(terms =>
      subject.some(term => terms.has(term)),
    );
    if (limit.sure === POSSIBLE || (limitsItsScope && limit.echoes))
      return false;
    // "Walls only, no ceiling" stands if the draft keeps either half.
    if (kind === 'only')
      return !(
        inScope && (isPlain(limit) ? plainKinds.has('not') : limitsItsScope)
      );
    if (!isPlain(limit) && inReason) return false;
    // "As far as the window" is kept by "to the window".
    if (inScope) return kind !== 'stop' || cue !== 'as';
    // "The shed, not the garage" may be told as the reason for the change.
    return (
      !(cue === 'not' && inReason) &&
      !(plainKinds.has('only') && subject.some(isPlaceTerm))
    );
  };
};
