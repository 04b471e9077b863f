import { FAINT, LIKELY, PLAIN, POSSIBLE, type Certainty } from './certainty';
import { answersAMeasure } from './contrasts';
import { isWhole, type Figure } from './figure';
import { readNumber, readPieces } from './numbers';
import { ahead, around, behind, type Match } from './phrases';
import {
  AFTER_A_PRICE,
  BEFORE_A_PRICE,
  LINKS,
  MEASURED,
  NEVER_BEFORE_A_PRICE,
} from './priceWords';
import { thingOf } from './things';
import { runOf, type Run, type Token } from './tokens';
import { measures, readUnitName } from './units';
import { isPlural } from './wordClasses';
import { isOneOf } from './words';

const RATES = {
  hr: 'hourly|ph',
  day: 'daily|weekly',
  '': 'more|extra? a|an|per|/ WORD',
};
const A_READING = MEASURED + ' *?';
const FARTHEST_CUE = 5;
const SMALLEST_PRICE = 5;
const SMALLEST_SPOKEN_PRICE = 10;
const SMALLEST_UNAIDED_RATE = 15;
const SMALLEST_UNAIDED_SUM = 40;

/**
 * Whether a figure is money, going by the words around it.
 * `PLAIN` can only be money. `LIKELY` is how people name a price aloud.
 * `POSSIBLE` is a price unless the draft shows it to be something else.
 * `FAINT` is the same for a large number with nothing around it to go by.
 */
export const priceSense = (figure: Figure): Certainty => {
  const { kind, unit, slip, from } = figure;
  if (kind === 'price') return PLAIN;
  if (
    figure.unsure ||
    !isOneOf(kind, 'amount range') ||
    (unit && unit !== '%' && !behind(figure.to, 'pound+'))
  )
    return 0;
  const before = cueBefore(from);
  const after = +(ahead(figure.to, AFTER_A_PRICE)?.tag ?? 0);
  if (unit === '%') {
    if (Math.max(before, after) === PLAIN) return PLAIN;
    return around(
      figure,
      'down|upfront, off !the, off the labor|total|bill|price, plus _',
    )
      ? LIKELY
      : 0;
  }
  // "Three per box" is a count.
  if (
    figure.value < SMALLEST_PRICE &&
    isWhole(figure) &&
    !before &&
    ahead(figure.to, 'per')
  )
    return 0;
  const per = rateAfter(figure)?.tag;
  const certainty = per
    ? rateCertainty(figure, before, per)
    : sumCertainty(figure, before, after);
  // A correction is the same sort of thing as what it corrects.
  return slip && certainty < LIKELY && !countsGoods(figure)
    ? priceSense(slip)
    : certainty;
};

/** Whether to take a figure for money with no draft to confirm it. A bare number then has to be set apart. */
export const isEvidentPrice = (
  figure: Figure,
  sense = priceSense(figure),
): boolean =>
  sense === FAINT
    ? !figure.to.next.text || !!behind(unhedged(figure), 'PAUSE|for')
    : sense > POSSIBLE || (sense > 0 && !readsAsACount(figure));

/** "Add 300 lattice". */
const readsAsACount = (figure: Figure): unknown =>
  around(figure, '!said|bid|total _ WORD') &&
  cueBefore(figure.from) === POSSIBLE &&
  !ahead(figure.to, AFTER_A_PRICE) &&
  !readPieces(figure.from);

/** "60 an hour" is plainly money, and "30 per box" may well be a count. Any unit here is pounds. */
const rateCertainty = (
  { value, unit, to }: Figure,
  before: Certainty,
  per: string,
): Certainty => {
  const large = value >= SMALLEST_UNAIDED_RATE;
  const byTimeOrSize = unit
    ? measures(per, 'time') || isOneOf(per, 'm m²')
    : !measures(per, 'pack layer');
  if (before === PLAIN || hasCents(to) || (byTimeOrSize && large)) return PLAIN;
  return before && !unit ? LIKELY : POSSIBLE;
};

const sumCertainty = (
  figure: Figure,
  before: Certainty,
  after: Certainty,
): Certainty => {
  const { value, unit: pounds, from, to } = figure;
  if (after === PLAIN && value >= SMALLEST_SPOKEN_PRICE) return PLAIN;
  if (countsGoods(figure) || (before < LIKELY && answersAMeasure(figure)))
    return 0;

  const cents = hasCents(to);
  const large = value >= SMALLEST_UNAIDED_SUM;
  const bare = after || ahead(to, '!WORD');
  if (before === PLAIN && value >= SMALLEST_PRICE)
    return bare && (large || !pounds) ? PLAIN : POSSIBLE;
  // Up to 24.00 it may be a time.
  if (bare && cents && isWhole(figure) && value > 24) return PLAIN;

  // "Five and a quarter" is 525.
  const small =
    value < SMALLEST_SPOKEN_PRICE &&
    !cents &&
    !(value > 1 && behind(to, 'quarter'));
  if (small || behind(from, 'a|an|the')) return 0;
  if ((before === LIKELY && bare) || after === LIKELY) return LIKELY;
  if (isRate(figure)) return large && !pounds ? LIKELY : POSSIBLE;
  // "Ten lights at 85", "900 feet at 1.25".
  const priced = cents
    ? behind(from, 'at')
    : large && behind(from, 'PLURAL at') && !from.prev.prev.elided;
  if ((before && (bare || large)) || (priced && bare)) return POSSIBLE;
  if (!large || pounds) return 0;
  if (behind(unhedged(figure), NEVER_BEFORE_A_PRICE)) return 0;
  return after ? POSSIBLE : standsAlone(figure) ? FAINT : 0;
};

const hasCents = (to: Token): boolean => /[.,]\d\d$/.test(to.prev.text);

const countsGoods = (figure: Figure): unknown =>
  ahead(figure.to, 'of') ||
  thingOf(figure)
    .slice(0, 3)
    .some(word => isPlural(word) && !ahead(word, 'parts|materials'));

const unhedged = ({ from }: Run): Token =>
  behind(from, 'HEDGE|so')?.from ?? from;

/** People often end on the bare price: "two coats, three fifty". */
const standsAlone = (figure: Figure): boolean => {
  const { from, to, value } = figure;
  const lead = unhedged(figure);
  return !(
    /^(18|19|20)\d[1-9]$/.test(from.text) ||
    !lead.at ||
    behind(to, '/ *') ||
    behind(lead, A_READING) ||
    // Prices end in 0, 5 or 9.
    (behind(lead, 'is') && /[^059]$/.test(`${value}`)) ||
    (ahead(to, 'WORD') && !readPieces(from)) ||
    ahead(to, 'is|has|needs|was|wants, in PLACE') ||
    readNumber(to)
  );
};

/** "An hour", "per square foot", "/hr". Its tag is the unit, or "" for "a door". */
const rateAfter = ({ to }: Run): Match | undefined => {
  const rate = ahead(to, RATES);
  const per = rate?.to.prev;
  return per && (readUnitName(per) ?? (readNumber(per) ? undefined : rate));
};

export const isRate = (figure: Run): unknown =>
  rateAfter(figure) ?? ahead(figure.to, 'each|ea|apiece|per');

/** A price with its "an hour". */
export const withItsRate = (price: Run): Run =>
  runOf(price.from, (rateAfter(price) ?? price).to);

/** The surest cue among the words that lead up to a token. */
const cueBefore = (token: Token, reach = FARTHEST_CUE): Certainty =>
  reach &&
  Math.max(
    +(behind(token, BEFORE_A_PRICE)?.tag ?? 0),
    behind(token, LINKS) ? cueBefore(token.prev, reach - 1) : 0,
  );
