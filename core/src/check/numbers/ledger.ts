import { evidentPrice } from '../../quantities/prices';
import { groupBy, nearby } from '../lists';
import { isFirm, type DraftMention, type Mention } from './mentions';
import { keyOf, type Pair } from './pairing';

/** Which numbers of the note and the draft are still to be accounted for. */
export interface Ledger {
  settle(pairs: Pair[]): Pair[];
  /** The note's open numbers, with any that may be prices. */
  said(): Mention[];
  /** The note's open numbers that the draft has to carry. */
  owed(): Mention[];
  wrote(): DraftMention[];
}

export function openLedger(said: Mention[], wrote: DraftMention[]): Ledger {
  const settled = new Set<Mention>();
  const isOpen = (mention: Mention): boolean =>
    isFirm(mention) && !settled.has(mention);
  return {
    settle(pairs) {
      pairs.forEach(pair => settled.add(pair.said).add(pair.wrote));
      return pairs;
    },
    said: () => said.filter(isOpen),
    owed: () =>
      said.filter(
        mention =>
          isOpen(mention) &&
          !evidentPrice(mention.passage.tokens, mention.figure),
      ),
    wrote: () => wrote.filter(isOpen),
  };
}

/** For each mention, a pair of the same value that it says over again, if there is one. */
export function echoes<Each extends Mention>(
  mentions: Each[],
  pairs: Pair[],
  saysAgain: (mention: Each, pair: Pair) => boolean,
): Map<Each, Pair> {
  const byValue = groupBy(mentions.length > 0 ? pairs : [], pair =>
    keyOf(pair.said),
  );
  const found = new Map<Each, Pair>();
  for (const mention of mentions) {
    const position = mention.part.from / mention.passage.tokens.length;
    const pair = nearby(byValue.get(keyOf(mention)) ?? [], position).find(
      each => saysAgain(mention, each),
    );
    if (pair) found.set(mention, pair);
  }
  return found;
}
