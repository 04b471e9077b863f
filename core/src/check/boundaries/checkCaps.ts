import { findPhrases, phraseList } from '../../quantities/phrases';
import { covering, spanOf, textAt } from '../../quantities/tokens';
import { isOneOf, wordGroups } from '../../quantities/wordSet';
import { groupBy } from '../lists';
import { isFirm, type Mention } from '../numbers/mentions';
import type { Pair } from '../numbers/pairing';
import { draftSpan, type Passage } from '../passage';
import type { Verdicts } from '../types';
import { capOn, type Cap } from './caps';

/** "Three hours, then we talk" sets a cap without naming one. */
const IMPLIES_A_CAP = phraseList(`
  stop|cap|capped|limit|max|maximum|tops|minimum|least|most|exceed|reassess|regroup, then *? *? talk|call|check|see,
  more|longer than that, past|beyond|over|after that, anything more|over|past|beyond, not a * more|longer|over, thats it|all`);

const OPPOSITES = wordGroups(`
  before|after by|after until|after under|over below|above less|more under|more over|less
  within|beyond within|more`);

/** Whether each kept quantity also kept its "up to" or "at least". */
export function checkCaps(note: Passage, pairs: Pair[]): Verdicts {
  const verdicts: Verdicts = { findings: [], kept: [] };
  const capped = pairs
    .filter(pair => isFirm(pair.said))
    .map(({ said, wrote }) => ({
      said,
      wrote,
      saidCap: capOf(said),
      wroteCap: capOf(wrote),
    }));
  if (!capped.some(pair => pair.saidCap || pair.wroteCap)) return verdicts;
  const mayAddOne = findPhrases(IMPLIES_A_CAP, note.tokens).length > 0;
  for (const group of groupBy(
    capped,
    ({ said }) => `${said.part.value} ${said.part.unit}`,
  ).values()) {
    const withCaps = group.filter(each => each.saidCap && each.wroteCap);
    // Of several mentions: a plain reversal, else a cap kept, else a loose reversal, else one lost or added.
    const pair =
      withCaps.find(
        each => each.saidCap?.tag !== each.wroteCap?.tag && each.wroteCap?.firm,
      ) ??
      withCaps.find(each => each.saidCap?.tag === each.wroteCap?.tag) ??
      withCaps.find(each => each.saidCap?.firm || areOpposites(each)) ??
      group.find(
        each => each.saidCap?.firm || (each.wroteCap?.firm && !mayAddOne),
      );
    if (!pair) continue;
    const { said, wrote, saidCap, wroteCap } = pair;
    if (!saidCap || saidCap.tag !== wroteCap?.tag) {
      // A reason describes the site, so only a plain reversal counts there.
      if (
        group.every(each => each.wrote.passage.field === 'reason') &&
        !(saidCap?.firm && wroteCap?.firm)
      )
        continue;
      verdicts.findings.push({
        kind: 'boundary',
        note: saidCap && spanOf(note.tokens, covering([saidCap, said.figure])),
        draft:
          wroteCap &&
          draftSpan(wrote.passage, covering([wroteCap, wrote.figure])),
      });
    } else if (saidCap.firm) {
      verdicts.kept.push({
        kind: 'boundary',
        note: spanOf(note.tokens, saidCap),
        draft: [draftSpan(wrote.passage, wroteCap)],
      });
    }
  }
  return verdicts;
}

const capOf = ({ passage, figure }: Mention): Cap | null =>
  capOn(passage.tokens, figure);

function areOpposites({
  said,
  wrote,
  saidCap,
  wroteCap,
}: Pair & Record<'saidCap' | 'wroteCap', Cap | null>): boolean {
  const one = textAt(said.passage.tokens, saidCap?.from ?? -1);
  const other = textAt(wrote.passage.tokens, wroteCap?.from ?? -1);
  // "No saws before 9" against "before 9:00".
  const forbade =
    wrote.figure.kind === 'time' &&
    isOneOf(one, 'no not nothing') &&
    isOneOf(other, 'before after');
  return (
    forbade ||
    OPPOSITES.some(words => words.includes(one) && words.includes(other))
  );
}
