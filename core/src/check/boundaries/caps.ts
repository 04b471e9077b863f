import type { Figure } from '../../quantities/figure';
import { phraseTable, type PhraseMatch } from '../../quantities/phrases';
import { textAt, type Tokens } from '../../quantities/tokens';
import { wordSet } from '../../quantities/wordSet';

export type Cap = PhraseMatch<'most' | 'least'>;

const NOT =
  'no|not|never|dont|wont|cant|cannot|doesnt|shouldnt|mustnt|nothing|without';
const BEFORE = phraseTable({
  most: `up to, upto|max|maximum|cap|capped|capping|limit|nte|within|under, at most, at the most,
    as many|much as, less|fewer than, limited|held to, stop|stops|stopping at|after,
    ${NOT} *? *? *? more|longer|higher|deeper|bigger|larger|wider|taller|further|farther|greater|later|heavier than,
    ${NOT} *? *? exceed|exceeding|over|past|above|beyond`,
  least: `at least, atleast|min|minimum, more than, in excess of,
    ${NOT} *? *? *? less|fewer|lower|smaller|shorter|closer|earlier|sooner|thinner|narrower than,
    ${NOT} *? *? under|below|before`,
});
const AFTER = phraseTable({
  most: `max|maximum|tops|cap|limit, at the? very? most|outside|latest, or less|fewer|under|below|lower,
    and|but no more, no more, is the cap|limit|max|most|ceiling`,
  least:
    'min|minimum, at the? very? least|earliest, at a? minimum, or more|longer|over|above|better|higher|greater',
});
const LINKS = wordSet(
  'a an the of at to is be it about around approximately total additional extra further another : for',
);
const REACH = 4;

/** The limit put on a quantity: "up to 4 hours", "two hours tops", "at least 5 feet". */
export function capOn(tokens: Tokens, figure: Figure): Cap | null {
  const first = figure.corrects?.first ?? figure.first;
  for (let at = first; at > first - REACH; at--) {
    const cap = BEFORE.before(tokens, at);
    if (cap) return cap;
    if (!LINKS.has(textAt(tokens, at - 1))) break;
  }
  for (
    let at = figure.next;
    at < figure.next + REACH && tokens[at]?.kind === 'word';
    at++
  ) {
    const cap = AFTER.at(tokens, at);
    if (cap) return textAt(tokens, cap.next) === 'of' ? null : cap;
  }
  return null;
}
