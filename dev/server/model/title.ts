import { QUANTITY } from './masking';
import {
  anyOf,
  ARTICLE,
  AUXILIARY,
  HEDGE,
  JOINER,
  NOUN_TOO,
  pattern,
  PREPOSITION,
  SUBJECT,
  workVerbOf,
} from './vocabulary';

const LEAD_IN = String.raw`(?:(?:${ARTICLE}|${HEDGE}|${QUANTITY}|${anyOf("of, more, bad, extra, own, whole, old, same, customer's")}) )*`;
const NO_NOUN = `(?:${ARTICLE}|${PREPOSITION}|${JOINER}|${AUXILIARY}|${SUBJECT}|${anyOf(`it, them, there, one, too, only, also, higher, lower, back, no, front and,
  here, again, upstairs, downstairs, gone, done, got, came, comes, means, set, reading, add, use, extra, labor, workers, customer, inspector, county, movers, mom, work`)}|[a-z]{3,}ed\\b)`;
const THING = String.raw`${LEAD_IN}((?:[a-z]{3,}ed )?(?:(?!${NO_NOUN})[a-zà-ÿ][a-zà-ÿ&-]*(?: |(?=[,:])|$)){1,3})`;
const PARTICLE = anyOf('in, out, up, off, down, away');

function thingAtStart(text: string): string | undefined {
  return pattern`^${THING}`.exec(text)?.[1]?.trim();
}

/** A work verb and its object, such as "move outlets". */
function workIn(clause: string): string | undefined {
  const words = clause.split(' ');
  for (const [index, word] of words.entries()) {
    const verb = workVerbOf(word);
    const leads =
      index === 0 || /^(and|to|we|are|then)$|:$/.test(words[index - 1] ?? '');
    if (!verb || !leads || (index === 0 && word.endsWith('ing'))) continue;
    const rest = words.slice(index + 1).join(' ');
    if (
      index > 0 &&
      pattern`^${NOUN_TOO}`.test(word) &&
      !pattern`^(?:${ARTICLE}|${QUANTITY})`.test(rest)
    )
      continue;
    const [particle = ''] = pattern`^${PARTICLE} `.exec(rest) ?? [];
    const thing = thingAtStart(rest.slice(particle.length));
    if (thing && !thing.split(' ').every(workVerbOf))
      return `${verb} ${particle}${thing}`;
  }
  return undefined;
}

function thingNeeded(clause: string): string | undefined {
  return pattern`(?:^use|\bneeds|\bwants?|\btrying|\bfound|\bnoticed|^no|^matching|\bgone for) ${THING}`
    .exec(clause)?.[1]
    ?.trim();
}

/** Has no quantity in it, so it can't disagree with the scope. */
export function titleOf(clauses: string[]): string {
  const work = clauses.map(workIn).find(Boolean);
  const thing = [
    ...clauses.slice(0, 1).map(thingNeeded),
    ...clauses.slice(0, 1).map(thingAtStart),
    ...clauses.map(thingNeeded),
    ...clauses.map(thingAtStart),
  ].find(Boolean);
  return work ?? (thing ? `Extra work: ${thing}` : 'Extra work');
}
