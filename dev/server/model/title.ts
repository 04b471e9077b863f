import type { Clause } from './clauses';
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
  VERB,
  workVerbOf,
} from './vocabulary';

const LEAD_IN = String.raw`(?:(?:${ARTICLE}|${HEDGE}|${QUANTITY}|${anyOf("of, couple, more, bad, extra, own, whole, old, same, customer's")}) )*`;
const NO_NOUN = `(?:${ARTICLE}|${PREPOSITION}|${JOINER}|${AUXILIARY}|${SUBJECT}|${anyOf(`it, them, there, one, too, only, also, higher, lower, back, no, front and,
  here, again, upstairs, downstairs, gone, done, got, came, comes, means, set, reading, add, use, extra, labor, workers, customer, inspector, county, movers, mom, work, more, anywhere, today, tomorrow, first, me, us, leaking, burnt, broken`)}|[a-z]{3,}ed\\b)`;
const THING = String.raw`${LEAD_IN}((?:[a-z]{3,}ed )?(?:(?:can(?= lights?\b)|(?:coat|sheet|bag|roll)s? of(?= [a-z])|(?!${NO_NOUN})[a-zà-ÿ][a-zà-ÿ&-]*)(?: |(?=[,:])|$)){1,3})`;
const PARTICLE = anyOf('in, out, up, off, down, away');

function thingAtStart(text: string): string | undefined {
  return pattern`^${THING}`.exec(text)?.[1]?.trim();
}

/** A work verb and its object, such as "move outlets". */
function workIn(clause: string): string | undefined {
  // Opening something up is how the work came to light.
  if (clause.startsWith('we opened')) return undefined;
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
      return verb === 'put' && ['', 'in '].includes(particle)
        ? `install ${thing}`
        : `${verb} ${particle}${thing}`;
  }
  return undefined;
}

/** Ways to ask for work without leading with its verb, the surest first. */
const IMPLIED_WORK: [find: RegExp, verb: string][] = [
  [pattern`^use ${QUANTITY} ${THING}`, 'change'],
  [pattern`^use ${THING}`, 'change to'],
  [pattern`\bwants? ${THING}gone\b`, 'remove'],
  [pattern`(?:\bwants? (?=an? |${QUANTITY})|\bgone for )${THING}`, 'add'],
  [pattern`^${THING}(?:${PREPOSITION} the \w+ )?add(?:ed)?$`, 'add'],
  [pattern`\btrying ${THING}`, 'try'],
  [pattern`^matching ${THING}`, 'match'],
  [pattern`^the work needs ${THING}(?:and ${THING}$)?`, 'provide'],
  [pattern`^(?:${QUANTITY} )?new ${THING}`, 'install new'],
];

function impliedWorkIn(clause: string): string | undefined {
  for (const [find, verb] of IMPLIED_WORK) {
    const things = find.exec(clause)?.slice(1).filter(Boolean);
    if (things)
      return `${verb} ${things.map(thing => thing.trim()).join(' and ')}`;
  }
  return undefined;
}

const VERBS_LAST = pattern`^(?!${VERB})((?:(?!${NO_NOUN})[a-z]+ ){1,3}?)(?:${PREPOSITION} the \w+ )?((?:${VERB}|pop) and ${VERB}|upgrade\b)`;

/** "Front door strip and restain" gives "strip and restain front door". */
function workAfterThingIn(clause: string): string | undefined {
  const [, thing, verbs] = VERBS_LAST.exec(clause) ?? [];
  return thing && `${verbs} ${thing.trim()}`;
}

/** A verb and its object. It has no quantity in it, so it can't disagree with the scope. */
export function workNamedIn(clauses: Clause[]): string | undefined {
  return [workIn, impliedWorkIn, workAfterThingIn]
    .flatMap(find => clauses.map(({ text }) => find(text)))
    .find(Boolean);
}

const FAULTY_THING = pattern`(?:^|\b(?:found|noticed) )${THING}.*\b(?:rotted|rusted|cracked|leaking|seized|kinked|failed|burnt|broken|not draining)\b`;

/** With no object of its own, as in "sister those", the work is about the thing at fault. */
export function remedyIn(causes: Clause[], work: Clause[]): string | undefined {
  const thing = FAULTY_THING.exec(causes[0]?.text ?? '')?.[1];
  const verb = work
    .map(
      ({ text }) => pattern`^${VERB}(?= (?:it|them|those)\b)`.exec(text)?.[0],
    )
    .find(Boolean);
  return thing && `${verb ?? 'fix'} ${thing.trim()}`;
}

/** What an inspection turned down names the work better than its parts do. */
export function correctionIn(causes: Clause[]): string | undefined {
  const thing = causes
    .map(({ text }) => pattern`\bflagged ${THING}`.exec(text)?.[1])
    .find(Boolean);
  return thing && `correct ${thing.trim()}`;
}
