import { findPhrases, phraseTable } from '../quantities/phrases';
import { draftSpan, type DraftPassage, type Passage } from './passage';
import type { Finding } from './types';

const PROMISES = `no|without|zero any? extra|additional|added|further? charge+|cost+|fee+,
  free of any? charge|cost, for free, gratis, at our|my own? cost|expense,
  not|wont be? billed|invoiced, not|wont be charged, not|wont charge|bill you|for, cost+ you? nothing,
  no change|increase in|to the? contract? price|cost`;
const NOT_MONEY = `for free flow|movement|drainage|air|standing,
  battery|batteries|capacitor|system|unit has|have|had|hold+|with no charge`;
const WRITTEN = phraseTable({ free: PROMISES, other: NOT_MONEY });
const SPOKEN = phraseTable({
  free: `${PROMISES}, free|freebie|foc|nc|comped|courtesy|goodwill|waive~, n / c, no chg|extra,
    on me|us, on the house, my treat|dime, same price|money|cost, no price change|difference, under warranty,
    not|wont|dont|didnt|aint|never *? *? charge|charging|bill|billing|cost,
    eat|eating|ate|absorb~ it|that|this|the, throw~|threw|thrown *? in, $|£|€ 0`,
  other: `${NOT_MONEY}, not|isnt|aint on me|us, free standing|up|flow,
    lead|maintenance|frost|dust|voc|hands|feel|came|broke free`,
});

const isFree = ({ tag }: { tag: string }): boolean => tag === 'free';

/** "No charge" is a price too, so a draft may say it only if the note does. */
export function checkNoCharge(note: Passage, draft: DraftPassage[]): Finding[] {
  const promises = draft.flatMap(field =>
    findPhrases(WRITTEN, field.tokens)
      .filter(isFree)
      .map(match => draftSpan(field, match)),
  );
  return promises.length === 0 || findPhrases(SPOKEN, note.tokens).some(isFree)
    ? []
    : promises.map(span => ({ kind: 'price', note: null, draft: span }));
}
