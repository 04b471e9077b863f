import { isAmount, isWhole, type Figure } from '../../quantities/figure';
import {
  ahead,
  around,
  behind,
  findPhrases,
  skip,
} from '../../quantities/phrases';
import {
  covering,
  lengthOf,
  runOf,
  tokensIn,
  walk,
  type Run,
  type Token,
} from '../../quantities/tokens';
import { endsClause, endsSentence } from '../../quantities/wordClasses';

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

const WORKERS = `
guy+|man|men|people|person+|worker+|tech|techs|technician+|lads|blokes|hands|fellas|helper+
laborer+|installers|electrician+|plumber+|painter+|carpenter+|roofers|fitters|masons
tilers|joiners|sparkies|chippies|apprentices|journeymen|mechanics|flaggers|engineers|crew
of us`;
const WITH_THE_SPEAKER = `
!told|called|asked|texted|showed|rang|to|for|with|at [me|myself and|&|+|plus] WORD|DIGITS|my|the|a|an
both of us`;
const NOT_WORK = `
dry+|drying|cure~|soak+|sit+|wait|notice|ago|old|every|within|outage|shutoff|shutdown|closed
open|stay+|rated|rating|fire|battery|backup|timer|warranty|between|timed|failed|recoat|acclimate
settle|later|late|early|ahead|advance|leaking|running|ran|runs|away`;
const WORK = 'labor|work|took|take+|spent|extra|more|additional|add+|another';
const WAITING = `
leave it|them? for? _
after _
dehu+|dehumidifier+|movers for _
off|down|out for about|approximately|around? _
without water|power|heat for _
to dry|cure|set|harden
dry|drying|cure|curing|set time
before|apart`;
const ALREADY_TOTAL =
  'total|combined|altogether, in total|all, between us|them, all together';
const REACH = 5;
const CREW_REACH = 12;

export function laborIn(tokens: Token[], figures: Figure[]): Labor[] {
  const firm = figures.filter(figure => !figure.retracted);
  const crews = new Map(
    firm.flatMap(figure => crewOf(figure) ?? []).map(crew => [crew.from, crew]),
  );
  for (const { from, to } of findPhrases(tokens, WITH_THE_SPEAKER)) {
    // "Me and Luis" are two, and "me and two guys" three.
    const others = crews.get(to);
    if (!others && ahead(from, '!both * DIGITS')) continue;
    crews.delete(to);
    crews.set(from, { from, to, people: 1 + (others?.people ?? 1) });
  }
  return firm.flatMap((figure, index) => {
    const { unit, from, to } = figure;
    if ((unit !== 'hr' && unit !== 'min') || !isWork(figure)) return [];
    // "45 minutes to an hour" is one stretch, counted at its longer end.
    if (
      unit === 'min' &&
      ahead(to, 'to|or') &&
      firm[index + 1]?.from === to.next
    )
      return [];
    const values = figure.parts.map(part => part.value);
    // "2 x 3 hrs" is a crew and its hours.
    const times = figure.kind === 'size' ? values.shift() : undefined;
    const hours = values.map(value => (unit === 'min' ? value / 60 : value));
    const crew = times || isTotal(figure) ? undefined : takeCrew(figure, crews);
    return {
      ...(crew ? covering(crew, runOf(from, skip(to, 'each'))) : { from, to }),
      figure,
      least: Math.min(...hours),
      most: Math.max(...hours),
      people: times ?? crew?.people ?? 1,
    };
  });
}

/** "2 guys", "a two-person crew", "three of us", "crew of 4". */
export function crewOf(figure: Figure): Crew | undefined {
  const { value, unit, from, to } = figure;
  const named = ahead(to, WORKERS) ?? behind(from, 'crew|team of');
  if (named && isAmount(figure) && isWhole(figure) && value && !unit)
    return { ...covering(figure, named), people: value };
}

/** The nearest crew in the sentence. A crew works one stretch of hours, so it is taken. */
function takeCrew(
  { from, to }: Figure,
  crews: Map<Token, Crew>,
): Crew | undefined {
  const crew = [
    ...walk(from.prev, 'prev', CREW_REACH, endsSentence),
    ...walk(to, 'next', REACH, endsSentence),
  ]
    .map(token => crews.get(token))
    .find(Boolean);
  if (crew) crews.delete(crew.from);
  return crew;
}

const isTotal = (figure: Figure): unknown =>
  ahead(figure.to, ALREADY_TOTAL) ||
  tokensIn(figure).some(token =>
    ahead(token, 'man|manhours|mh+|mhrs|person|total|labor'),
  );

/** The nearest telling word decides between hours worked and hours of drying or waiting. */
function isWork(figure: Figure): boolean {
  const { to } = figure;
  const telling = [
    ...walk(to, 'next', 2, endsClause),
    ...walk(to.prev, 'prev', REACH + lengthOf(figure), endsClause),
  ].find(token => ahead(token, WORK) || ahead(token, NOT_WORK));
  return !around(figure, WAITING) && !(telling && ahead(telling, NOT_WORK));
}
