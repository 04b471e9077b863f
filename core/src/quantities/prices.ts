import { answersAMeasure } from './contrasts';
import { MONEY } from './currency';
import type { Figure } from './figure';
import { readHalves, readNumber } from './numbers';
import {
  AFTER_A_PRICE,
  BEFORE_A_PRICE,
  LINKS,
  NEVER_BEFORE_A_PRICE,
  type Certainty,
} from './priceWords';
import { thingOf } from './things';
import { hasAt, textAt, type Tokens } from './tokens';
import { dimensionOf, readUnitName } from './units';
import {
  endsClause,
  endsSentence,
  isContentWord,
  isPlace,
  isPlural,
} from './wordClasses';
import { isOneOf, wordSet } from './wordSet';

export interface PriceSense {
  certainty: Certainty;
  /** The token after the price, with its "an hour". */
  to: number;
}

interface Rate {
  to: number;
  /** Null for a rate by the thing, as in "40 a door". */
  unit: string | null;
}

const PER = wordSet('a an per /');
const HEDGES = wordSet('about around roughly like maybe probably so say');
export const MEASURED = wordSet(
  'pressure temp temperature voltage reading humidity moisture static height width opening water span pitch',
);
const IS_A_SUBJECT = wordSet('is has needs was wants');
const FARTHEST_CUE = 5;
const SMALLEST = { price: 5, spokenPrice: 10, unaidedRate: 15, unaidedSum: 40 };

/** Whether a figure is money, going by the words around it. */
export function priceSense(tokens: Tokens, figure: Figure): PriceSense | null {
  if (figure.tentative || !isOneOf(figure.kind, 'amount range price'))
    return null;
  const unit = figure.parts.at(-1)?.unit;
  if (unit && unit !== MONEY && unit !== '%' && !isPounds(tokens, figure))
    return null;
  const rate = readRate(tokens, figure.to);
  const certainty = certaintyOf(tokens, figure, rate);
  // A correction is the same sort of thing as what it corrects.
  const inherited =
    figure.corrects &&
    !isOneOf(certainty, 'plain likely') &&
    !countsThings(tokens, figure)
      ? priceSense(tokens, figure.corrects)?.certainty
      : certainty;
  return inherited ? { certainty: inherited, to: rate?.to ?? figure.to } : null;
}

/** The price sense to go by with no draft to confirm it. A bare number then has to be set apart. */
export function evidentPrice(
  tokens: Tokens,
  figure: Figure,
): PriceSense | null {
  const price = priceSense(tokens, figure);
  if (price?.certainty === 'possible' && readsAsACount(tokens, figure))
    return null;
  if (price?.certainty !== 'unexplained') return price;
  const lead =
    figure.from - (HEDGES.has(textAt(tokens, figure.from - 1)) ? 2 : 1);
  return figure.to >= tokens.length - 1 ||
    endsClause(textAt(tokens, lead)) ||
    textAt(tokens, lead) === 'for'
    ? price
    : null;
}

/** "Add 300 lattice", "three per box". */
function readsAsACount(tokens: Tokens, figure: Figure): boolean {
  return textAt(tokens, figure.to) === 'per'
    ? valueOf(figure) < SMALLEST.price
    : isContentWord(tokens, figure.to) &&
        cueBefore(tokens, figure) === 'possible' &&
        !hasAt(tokens, figure.from - 1, 'said bid total') &&
        !AFTER_A_PRICE.at(tokens, figure.to) &&
        !readHalves(tokens, figure.from);
}

function certaintyOf(
  tokens: Tokens,
  figure: Figure,
  rate: Rate | null,
): Certainty | null {
  const unit = figure.parts.at(-1)?.unit;
  if (unit === MONEY) return 'plain';
  if (unit === '%') return percentCertainty(tokens, figure);
  return rate?.unit
    ? rateCertainty(tokens, figure, rate.unit)
    : sumCertainty(tokens, figure, rate !== null);
}

function percentCertainty(tokens: Tokens, figure: Figure): Certainty | null {
  const money = [
    AFTER_A_PRICE.at(tokens, figure.to)?.tag,
    cueBefore(tokens, figure),
  ].includes('plain');
  return money
    ? 'plain'
    : hasAt(tokens, figure.to, 'off down upfront') ||
        textAt(tokens, figure.from - 1) === 'plus'
      ? 'likely'
      : null;
}

/** "60 an hour" is plainly money, and "3 per box" may well be a count. */
function rateCertainty(
  tokens: Tokens,
  figure: Figure,
  unit: string,
): Certainty {
  const before = cueBefore(tokens, figure);
  const pounds = isPounds(tokens, figure);
  const large = valueOf(figure) >= SMALLEST.unaidedRate;
  const byTimeOrSize =
    dimensionOf(unit) === 'duration' ||
    (!pounds && !isOneOf(dimensionOf(unit), 'pack layer'));
  if (before === 'plain' || hasCents(tokens, figure) || (byTimeOrSize && large))
    return 'plain';
  const saidLikeMoney =
    before ||
    hasAt(tokens, figure.to, 'more extra') ||
    (large && textAt(tokens, figure.to) !== 'per');
  return saidLikeMoney && !pounds ? 'likely' : 'possible';
}

function sumCertainty(
  tokens: Tokens,
  figure: Figure,
  byTheThing: boolean,
): Certainty | null {
  const value = valueOf(figure);
  const before = cueBefore(tokens, figure);
  const after = AFTER_A_PRICE.at(tokens, figure.to)?.tag;
  if (after === 'plain' && value >= SMALLEST.spokenPrice) return 'plain';
  if (countsThings(tokens, figure)) return null;
  if (
    !isOneOf(before, 'plain likely') &&
    after !== 'likely' &&
    answersAMeasure(tokens, figure)
  )
    return null;

  const [lead, last] = [
    textAt(tokens, figure.from - 1),
    textAt(tokens, figure.to - 1),
  ];
  const [cents, pounds] = [hasCents(tokens, figure), isPounds(tokens, figure)];
  const large = value >= SMALLEST.unaidedSum;
  const bare = after !== undefined || !isContentWord(tokens, figure.to);
  if (before === 'plain' && value >= SMALLEST.price)
    return bare && (large || !pounds) ? 'plain' : 'possible';
  // Up to 24.00 it may be a time.
  if (bare && last.endsWith('.00') && value > 24) return 'plain';

  // "Five and a quarter" is 525.
  const small =
    value < SMALLEST.spokenPrice &&
    !cents &&
    !(value > 1 && last === 'quarter');
  if (small || isOneOf(lead, 'a an the')) return null;
  if ((before === 'likely' && bare) || after === 'likely') return 'likely';
  if (byTheThing || isApiece(tokens, figure))
    return (large || cents) && !pounds ? 'likely' : 'possible';
  if (before && (bare || large)) return 'possible';
  if (!large || pounds) return null;
  // "Ten lights at 85".
  if (
    lead === 'at' &&
    bare &&
    isPlural(textAt(tokens, figure.from - 2)) &&
    !tokens[figure.from - 2]?.contracted
  )
    return 'possible';
  if (NEVER_BEFORE_A_PRICE.has(lead)) return null;
  return after
    ? 'possible'
    : standsAlone(tokens, figure)
      ? 'unexplained'
      : null;
}

export const isApiece = (tokens: Tokens, figure: Figure): boolean =>
  hasAt(tokens, figure.to, 'each ea apiece per');

const valueOf = (figure: Figure): number => figure.parts.at(-1)?.value ?? 0;

const hasCents = (tokens: Tokens, figure: Figure): boolean =>
  /[.,]\d\d$/.test(textAt(tokens, figure.to - 1));

const isPounds = (tokens: Tokens, figure: Figure): boolean =>
  /^pounds?$/.test(textAt(tokens, figure.to - 1));

function countsThings(tokens: Tokens, figure: Figure): boolean {
  const name = thingOf(tokens, figure).slice(0, 3);
  return (
    textAt(tokens, figure.to) === 'of' ||
    name.some(
      word => isPlural(word) && word !== 'parts' && word !== 'materials',
    )
  );
}

/** People often end on the bare price: "two coats, three fifty". */
function standsAlone(tokens: Tokens, { from, to, parts }: Figure): boolean {
  const year = /^(18|19|20)\d[1-9]$/.test(textAt(tokens, from));
  const fraction = to > from + 1 && !Number.isInteger(parts[0]?.value);
  if (year || fraction) return false;
  const lead = HEDGES.has(textAt(tokens, from - 1)) ? from - 2 : from - 1;
  if (lead < 0 || NEVER_BEFORE_A_PRICE.has(textAt(tokens, lead))) return false;
  if (
    MEASURED.has(textAt(tokens, lead)) ||
    (tokens[lead]?.kind === 'word' && MEASURED.has(textAt(tokens, lead - 1)))
  )
    return false;
  if (textAt(tokens, lead) === 'is' && (parts[0]?.value ?? 0) % 5 !== 0)
    return false;
  const saidLikeMoney =
    readHalves(tokens, from) !== null ||
    (textAt(tokens, to - 1) === 'hundred' && tokens[lead]?.kind === 'mark');
  return !(
    (isContentWord(tokens, to) && !saidLikeMoney) ||
    IS_A_SUBJECT.has(textAt(tokens, to)) ||
    (textAt(tokens, to) === 'in' && isPlace(textAt(tokens, to + 1))) ||
    readNumber(tokens, to)
  );
}

/** "An hour", "per square foot", "/hr", "a door". */
function readRate(tokens: Tokens, origin: number): Rate | null {
  const at = hasAt(tokens, origin, 'more extra') ? origin + 1 : origin;
  if (hasAt(tokens, at, 'hourly ph')) return { to: at + 1, unit: 'hr' };
  if (!PER.has(textAt(tokens, at))) return null;
  const perThing = isContentWord(tokens, at + 1) && !readNumber(tokens, at + 1);
  return (
    readUnitName(tokens, at + 1) ??
    (perThing ? { to: at + 2, unit: null } : null)
  );
}

/** The surest cue among the words that lead up to the figure. */
function cueBefore(tokens: Tokens, figure: Figure): Certainty | undefined {
  const cues: (Certainty | undefined)[] = [];
  for (let at = figure.from; at > figure.from - FARTHEST_CUE; at--) {
    cues.push(BEFORE_A_PRICE.before(tokens, at)?.tag);
    const word = textAt(tokens, at - 1);
    // The name in "told Dana 400".
    const listener = hasAt(tokens, at - 2, 'told quoted charge mr mrs ms');
    if (endsSentence(word) || !(LINKS.has(word) || listener)) break;
  }
  return (['plain', 'likely', 'possible'] as const).find(certainty =>
    cues.includes(certainty),
  );
}
