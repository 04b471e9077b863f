import { POSSIBLE } from '../../quantities/certainty';
import { findPhrases } from '../../quantities/phrases';
import { covering, type Run, type Token } from '../../quantities/tokens';
import { groupBy, indexBy } from '../lists';
import { termsIn } from '../terms';
import type { Verdicts } from '../verdicts';
import { claimsOf, isInScope, isPlain } from './claims';
import { INCLUSIONS, PUTS_WORK_OFF, STATED_EXCLUSIONS } from './cues';
import { limitsIn, type Limit } from './limits';
import { subjectsOf } from './subjects';

/** Whether each limit or exclusion of the note still stands in the draft. */
export const checkLimits = (
  note: Token[],
  draft: Token[],
  { fault, keep }: Verdicts,
): void => {
  const hinted = limitsIn(note);
  // A note with no hint of a limit gives no ground for an exclusion.
  if (!hinted[0]) {
    if (findPhrases(note, PUTS_WORK_OFF)[0]) return;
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
  const wrote = limitsIn(draft).filter(
    limit => limit.kind !== 'by' || isPlain(limit) || isInScope(limit),
  );
  const needsSaying = needsSayingTest(note, draft, wrote);

  groupBy(claimsOf(said, wrote), claim => claim[0]).forEach((claims, limit) => {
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
  });
};

/** Whether a draft that states no such limit has lost something. */
const needsSayingTest = (
  note: Token[],
  draft: Token[],
  wrote: Limit[],
): ((limit: Limit, subject: string[]) => unknown) => {
  let uses: ((key: string) => Token[]) | undefined;
  const count = (term: string, field?: Token['field']): number =>
    (uses ??= indexBy([...note, ...draft], token => token.term + token.field))(
      term + field,
    ).length;
  const limitsItsScope = wrote.some(
    limit => isInScope(limit) && limit.kind !== 'by',
  );
  const excludesPlainly = wrote.some(
    limit => limit.kind === 'not' && isPlain(limit) && limit.cue !== 'except',
  );

  return (limit, subject) => {
    const { kind, cue } = limit;
    const scoped = (term: string): number => count(term, 'scope');
    if (limit.sure === POSSIBLE || limit.who.some(scoped)) return false;
    const inScope = subject.some(scoped);
    const inReason = subject.some(term => count(term, 'reason'));
    // "Walls only, no ceiling" stands if the draft has the walls and leaves the ceiling out.
    if (kind === 'only')
      return !(inScope && (isPlain(limit) ? excludesPlainly : limitsItsScope));
    // "As far as the window" is kept by "to the window".
    if (kind === 'stop' && cue === 'as') return !inScope;
    // "The shed, not the garage" may be told as the reason for the change.
    return isPlain(limit)
      ? cue !== 'not' || !inReason || inScope
      : !inReason && !subject.some(term => scoped(term) && count(term) > 1);
  };
};
