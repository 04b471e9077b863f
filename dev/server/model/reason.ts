import type { Clause } from './clauses';
import { anyOf, NOUN_TOO, pattern, VERB } from './vocabulary';

const FAULT =
  anyOf(`rotted, rotten, rotting, cracked, leaking, leaks, failed, failing, burnt, burned, scorched, melted, corroded, rusted,
  seized, kinked, broken, soaked, mouldy, moldy, peeling, bleeding, sagging, warped, crumbling, clogged, collapsed, crushed, pitted,
  damaged, undersized, overloaded, dinged, chewed, squishy, worn out, hard starting, not to code, not up to code, out of level`);

const CAUSES = [
  pattern`(?<!\b(?:the|an?|any|of|for|with)) ${FAULT}`,
  pattern`\b(?:is|are) (?:all |far )?(?:loose|dead|bad|soft|old|missing|blocked|packed with|too \w+)\b`,
  pattern`\b(?:found|noticed|discovered|flagged|red.tagged|we hit|turned out|came up positive|keeps \w+ing)\b`,
  pattern`\b(?:won't|doesn't|isn't|not) (?:clos|drain|hold|work|fit|seal|start|heat|cool)(?:e|ing)?\b`,
  pattern`^(?:the )?(?:inspector|county|city|code|building control|engineer) (?:wants?|requires?)\b`,
  pattern`\b(?:there is|there are|has) no\b`,
  pattern`^(?:no|more) .*(?: anywhere\b| than we thought)`,
];
const WORK_OR_LIMIT = pattern`^(?!${NOUN_TOO} (?:is|are|has|was)\b)${VERB}|\b(?:and|to|we|will|so|then) (?!${NOUN_TOO})${VERB}|\b${anyOf('the work needs, if, unless, only, anything, any, whatever, up to(?! code), so far')}`;
const GOES_ON = pattern`^(?:it (?:is|was|wasn't|runs)|we can't|the \w+ is|old|you can see|no point)\b`;

/** Which of these clauses say why the work is needed, and not what it is. */
export function causesAmong(clauses: Clause[]): Clause[] {
  let inCause = false;
  return clauses.filter(({ text }) => {
    inCause =
      !WORK_OR_LIMIT.test(text) &&
      (CAUSES.some(cause => cause.test(text)) ||
        (inCause && GOES_ON.test(text)));
    return inCause;
  });
}
