import type { Figure } from '../../quantities/figure';
import { findPhrases, phraseList } from '../../quantities/phrases';
import { textAt, type Run, type Tokens } from '../../quantities/tokens';
import {
  endsClause,
  endsSentence,
  isContentWord,
} from '../../quantities/wordClasses';
import { wordSet } from '../../quantities/wordSet';

/** Time that someone works, as a text states it. */
export interface Labor extends Run {
  figure: Figure;
  /** Each person's hours. They differ for a range. */
  least: number;
  most: number;
  people: number;
}

interface Crew extends Run {
  people: number;
}

const WORKERS = wordSet(`
  guy guys man men people person persons worker workers tech techs technician technicians lads blokes
  hands fellas helper helpers laborer laborers labourer labourers installers electrician electricians
  plumber plumbers painter painters carpenter carpenters roofers fitters masons tilers joiners
  sparkies chippies apprentices journeymen mechanics engineers crew`);
const SPOKEN_TO = wordSet(
  'told called asked texted showed rang to for with at',
);
const WITH_THE_SPEAKER = phraseList(`
  me|myself and|&|+|plus, both of us`);
const NOT_WORK = wordSet(`
  dry dries drying cure cures curing soak soaks sit sits wait notice ago old every within
  outage shutoff shutdown closed open stay stays rated rating fire battery backup timer warranty
  between recoat acclimate settle later late early ahead advance leaking running ran runs away`);
const WORK = wordSet(
  'labor labour work took take takes spent time extra more additional add adds another',
);
const WAITING_BEFORE = phraseList(
  'leave it|them? for, leave it|them, leave, after, off|down|out for about|approximately|around, off|down|out for, without water|power|heat for',
);
const WAITING_AFTER = phraseList(
  'to dry|cure|set|harden, dry|drying|cure|curing|set time, before|apart',
);
const ALREADY_TOTAL = phraseList(
  'total|combined|altogether, in total|all, between us|them, all together',
);
const REACH = 5;
const CREW_REACH = 12;

export function laborIn(tokens: Tokens, figures: Figure[]): Labor[] {
  const firm = figures.filter(figure => !figure.tentative && !figure.retracted);
  const crews = new Map<number, Crew>();
  for (const crew of firm.flatMap(figure => crewOf(tokens, figure) ?? [])) {
    crews.set(crew.first, crew);
  }
  for (const { first, next } of findPhrases(WITH_THE_SPEAKER, tokens)) {
    // "Me and Luis" are two, and "me and two guys" three.
    const others = crews.get(next);
    const companion =
      others ||
      isContentWord(tokens, next) ||
      /^(my|the|a|an)$/.test(textAt(tokens, next));
    if (
      textAt(tokens, first) !== 'both' &&
      (!companion || SPOKEN_TO.has(textAt(tokens, first - 1)))
    )
      continue;
    crews.delete(next);
    crews.set(first, { first, next, people: 1 + (others?.people ?? 1) });
  }
  return firm.flatMap(figure => {
    const unit = figure.parts.at(-1)?.unit;
    if ((unit !== 'hr' && unit !== 'min') || !isWork(tokens, figure)) return [];
    const values = figure.parts.map(part => part.value);
    // "2 x 3 hrs" is a crew and its hours.
    const times = figure.kind === 'size' ? values.shift() : undefined;
    const hours = values.map(value => (unit === 'min' ? value / 60 : value));
    const crew =
      times || isTotal(tokens, figure) ? null : takeCrew(tokens, figure, crews);
    return {
      figure,
      least: Math.min(...hours),
      most: Math.max(...hours),
      people: times ?? crew?.people ?? 1,
      first: Math.min(figure.first, crew?.first ?? Infinity),
      next: Math.max(
        figure.next + (crew && textAt(tokens, figure.next) === 'each' ? 1 : 0),
        crew?.next ?? 0,
      ),
    };
  });
}

/** "2 guys", "a two-person crew", "three of us", "crew of 4". */
export function crewOf(
  tokens: Tokens,
  { kind, parts: [part], first, next }: Figure,
): Crew | null {
  if (
    kind !== 'amount' ||
    !part ||
    part.unit ||
    !Number.isInteger(part.value) ||
    part.value < 1
  )
    return null;
  const people = part.value;
  if (WORKERS.has(textAt(tokens, next)))
    return { people, first, next: next + 1 };
  if (textAt(tokens, next) === 'of' && textAt(tokens, next + 1) === 'us')
    return { people, first, next: next + 2 };
  const named =
    textAt(tokens, first - 1) === 'of' &&
    ['crew', 'team'].includes(textAt(tokens, first - 2));
  return named ? { people, first: first - 2, next } : null;
}

/** The nearest crew in the sentence. A crew works one stretch of hours, so it is taken. */
function takeCrew(
  tokens: Tokens,
  figure: Figure,
  crews: Map<number, Crew>,
): Crew | null {
  const places = [
    ...walk(tokens, figure.first - 1, -1, CREW_REACH, endsSentence),
    ...walk(tokens, figure.next, 1, REACH, endsSentence),
  ];
  const crew = crews.get(places.find(at => crews.has(at)) ?? -1);
  if (crew) crews.delete(crew.first);
  return crew ?? null;
}

function isTotal(tokens: Tokens, figure: Figure): boolean {
  const words = tokens.slice(figure.first, figure.next);
  return (
    ALREADY_TOTAL.at(tokens, figure.next) !== null ||
    words.some(token =>
      /^(man|manhours|mhs?|mhrs|person|total|labou?r)$/.test(token.text),
    )
  );
}

/** The nearest telling word decides between hours worked and hours of drying or waiting. */
function isWork(tokens: Tokens, figure: Figure): boolean {
  if (
    WAITING_BEFORE.before(tokens, figure.first) ||
    WAITING_AFTER.at(tokens, figure.next)
  )
    return false;
  const telling = [
    ...walk(tokens, figure.next, 1, 2, endsClause),
    ...walk(
      tokens,
      figure.next - 1,
      -1,
      REACH + figure.next - figure.first,
      endsClause,
    ),
  ]
    .map(at => textAt(tokens, at))
    .find(word => WORK.has(word) || NOT_WORK.has(word));
  return !telling || WORK.has(telling);
}

function walk(
  tokens: Tokens,
  from: number,
  step: 1 | -1,
  reach: number,
  stops: (text: string) => boolean,
): number[] {
  const places = [];
  for (
    let at = from;
    places.length < reach && !stops(textAt(tokens, at));
    at += step
  )
    places.push(at);
  return places;
}
