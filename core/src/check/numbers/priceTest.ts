import { isApiece } from '../../quantities/prices';
import { textAt } from '../../quantities/tokens';
import { wordSet } from '../../quantities/wordSet';
import { isFirm, type DraftMention, type Mention } from './mentions';
import { keyOf } from './pairing';

const LEADS_TO_A_SUM = wordSet(
  'for at ( : , — - about approximately around roughly',
);
const SMALLEST_SUM = 20;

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
    const lead = textAt(wrote.passage.tokens, wrote.figure.first - 1);
    const cued =
      written === 'likely' || (written === 'possible' && isBare(wrote));
    switch (spoken) {
      case undefined:
        return (
          isRate(wrote) &&
          (written === 'likely' || lead === 'at') &&
          !wrote.part.unit
        );
      case 'plain':
      case 'likely':
        return isBare(wrote) || written !== undefined;
      default:
        return (
          wrote.part.value >= SMALLEST_SUM &&
          (cued ||
            isRate(wrote) ||
            (isBare(wrote) &&
              (lead === 'for' ||
                (spoken === 'possible' && LEADS_TO_A_SUM.has(lead))))) &&
          !(wrote.part.unit && weighs)
        );
    }
  };
}

function isRate({ price, figure, passage }: Mention): boolean {
  return (
    price !== null &&
    (price.next > figure.next || isApiece(passage.tokens, figure))
  );
}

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
