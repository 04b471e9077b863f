import type { Figure } from '../../quantities/figure';
import { findPhrases, phraseList } from '../../quantities/phrases';
import { hasAt, textAt, type Run, type Tokens } from '../../quantities/tokens';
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
  guy+ man men people person+ worker+ tech techs technician+ lads blokes hands fellas helper+
  laborer+ labourer+ installers electrician+ plumber+ painter+ carpenter+ roofers fitters masons
  tilers joiners sparkies chippies apprentices journeymen mechanics flaggers engineers crew`);
const SPOKEN_TO = wordSet(
  'told called asked texted showed rang to for with at',
);
const WITH_THE_SPEAKER = phraseList(`
  me|myself and|&|+|plus, both of us`);
const NOT_WORK = wordSet(`
  dry dries drying cure~ soak+ sit+ wait notice ago old every within outage shutoff shutdown
  closed open stay+ rated rating fire battery backup timer warranty between timed failed recoat acclimate
  settle later late early ahead advance leaking running ran runs away`);
const WORK = wordSet(
  'labor labour work took take+ spent extra more additional add+ another',
);
const WAITING_BEFORE = phraseList(
  'leave it|them? for, leave it|them, leave, after, dehu+|dehumidifier+|movers for, off|down|out for about|approximately|around, off|down|out for, without water|power|heat for',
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
    crews.set(crew.from, crew);
  }
  for (const { from, to } of findPhrases(WITH_THE_SPEAKER, tokens)) {
    // "Me and Luis" are two, and "me and two guys" three.
    const others = crews.get(to);
    const companion =
      others || isContentWord(tokens, to) || hasAt(tokens, to, 'my the a an');
    if (
      textAt(tokens, from) !== 'both' &&
      (!companion || SPOKEN_TO.has(textAt(tokens, from - 1)))
    )
      continue;
    crews.delete(to);
    crews.set(from, { from, to, people: 1 + (others?.people ?? 1) });
  }
  return firm.flatMap((figure, index) => {
    const unit = figure.parts.at(-1)?.unit;
    if ((unit !== 'hr' && unit !== 'min') || !isWork(tokens, figure)) return [];
    // "45 minutes to an hour" is one stretch, counted at its longer end.
    if (
      unit === 'min' &&
      hasAt(tokens, figure.to, 'to or') &&
      firm[index + 1]?.from === figure.to + 1
    )
      return [];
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
      from: Math.min(figure.from, crew?.from ?? Infinity),
      to: Math.max(
        figure.to + (crew && textAt(tokens, figure.to) === 'each' ? 1 : 0),
        crew?.to ?? 0,
      ),
    };
  });
}

/** "2 guys", "a two-person crew", "three of us", "crew of 4". */
export function crewOf(
  tokens: Tokens,
  { kind, parts: [part], from, to }: Figure,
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
  if (WORKERS.has(textAt(tokens, to))) return { people, from, to: to + 1 };
  if (textAt(tokens, to) === 'of' && textAt(tokens, to + 1) === 'us')
    return { people, from, to: to + 2 };
  const named =
    textAt(tokens, from - 1) === 'of' && hasAt(tokens, from - 2, 'crew team');
  return named ? { people, from: from - 2, to } : null;
}

/** The nearest crew in the sentence. A crew works one stretch of hours, so it is taken. */
function takeCrew(
  tokens: Tokens,
  figure: Figure,
  crews: Map<number, Crew>,
): Crew | null {
  const places = [
    ...walk(tokens, figure.from - 1, -1, CREW_REACH, endsSentence),
    ...walk(tokens, figure.to, 1, REACH, endsSentence),
  ];
  const crew = crews.get(places.find(at => crews.has(at)) ?? -1);
  if (crew) crews.delete(crew.from);
  return crew ?? null;
}

function isTotal(tokens: Tokens, figure: Figure): boolean {
  const words = tokens.slice(figure.from, figure.to);
  return (
    ALREADY_TOTAL.at(tokens, figure.to) !== null ||
    words.some(token =>
      /^(man|manhours|mhs?|mhrs|person|total|labou?r)$/.test(token.text),
    )
  );
}

/** The nearest telling word decides between hours worked and hours of drying or waiting. */
function isWork(tokens: Tokens, figure: Figure): boolean {
  if (
    WAITING_BEFORE.before(tokens, figure.from) ||
    WAITING_AFTER.at(tokens, figure.to)
  )
    return false;
  const telling = [
    ...walk(tokens, figure.to, 1, 2, endsClause),
    ...walk(
      tokens,
      figure.to - 1,
      -1,
      REACH + figure.to - figure.from,
      endsClause,
    ),
  ]
    .map(at => textAt(tokens, at))
    .find(word => WORK.has(word) || NOT_WORK.has(word));
  return !telling || WORK.has(telling);
}

function walk(
  tokens: Tokens,
  origin: number,
  step: 1 | -1,
  reach: number,
  stops: (text: string) => boolean,
): number[] {
  const places = [];
  for (
    let at = origin;
    places.length < reach && !stops(textAt(tokens, at));
    at += step
  )
    places.push(at);
  return places;
}
