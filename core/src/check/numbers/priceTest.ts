import { isApiece } from '../../quantities/prices';
import { hasAt, textAt } from '../../quantities/tokens';
import { dimensionOf, readUnitName } from '../../quantities/units';
import { isOneOf, wordSet } from '../../quantities/wordSet';
import { isFirm, type DraftMention, type Mention } from './mentions';
import { keyOf } from './pairing';

const LEADS_TO_A_SUM = wordSet(
  'for at ( : , — - about approximately around roughly',
);
const SMALLEST_SUM = 20;
const SMALLEST_RATE = 5;

/** A draft's number is a price if it is plainly money, or is the price that the note named. */
export function priceTest(said: Mention[]): (wrote: DraftMention) => boolean {
  const named = new Map(
    said
      .filter(mention => mention.price)
      .map(mention => [keyOf(mention), mention.price?.certainty]),
  );
  const quantities = new Set(
    said.filter(mention => !mention.price && isFirm(mention)).map(keyOf),
  );
  const weighs = said.some(mention => mention.part.unit === 'lb');
  return wrote => {
    const written = wrote.price?.certainty;
    if (written === 'plain') return true;
    const spoken = named.get(keyOf(wrote));
    if (quantities.has(keyOf(wrote)))
      return spoken !== undefined && isRate(wrote);
    if (!spoken)
      return (
        isRate(wrote) &&
        (written === 'likely' || leadOf(wrote) === 'at') &&
        !wrote.part.unit
      );
    if (spoken === 'plain' || spoken === 'likely')
      return isBare(wrote) || written !== undefined;
    return !(wrote.part.unit && weighs) && bearsOutAPrice(wrote, spoken);
  };
}

/** Whether the draft treats as money a number that the note may have meant as a price. */
function bearsOutAPrice(
  wrote: DraftMention,
  spoken: 'possible' | 'unexplained',
): boolean {
  const lead = leadOf(wrote);
  if (wrote.part.value < SMALLEST_SUM) {
    const per =
      readUnitName(wrote.passage.tokens, wrote.figure.to + 1)?.unit ?? null;
    return (
      isRate(wrote) &&
      wrote.part.value >= SMALLEST_RATE &&
      isOneOf(lead, 'at is') &&
      (isOneOf(dimensionOf(per), 'length area duration') ||
        (lead === 'at' &&
          !wrote.part.unit &&
          hasAt(wrote.passage.tokens, wrote.figure.to, 'each apiece')))
    );
  }
  if (isRate(wrote) || wrote.price?.certainty === 'likely') return true;
  return (
    isBare(wrote) &&
    (wrote.price?.certainty === 'possible' ||
      lead === 'for' ||
      (spoken === 'possible' && LEADS_TO_A_SUM.has(lead)))
  );
}

const leadOf = ({ passage, figure }: Mention): string =>
  textAt(passage.tokens, figure.from - 1);

const isRate = ({ price, figure, passage }: Mention): boolean =>
  price !== null && (price.to > figure.to || isApiece(passage.tokens, figure));

/** A number of nothing, or of pounds. */
function isBare(mention: Mention): boolean {
  const { figure, part, thing } = mention;
  return (
    figure.kind === 'amount' &&
    isFirm(mention) &&
    (part.unit ?? 'lb') === 'lb' &&
    thing.length === 0
  );
}
