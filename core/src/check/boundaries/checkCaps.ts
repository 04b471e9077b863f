import { findPhrases, phraseList } from '../../quantities/phrases';
import { covering, spanOf, textAt } from '../../quantities/tokens';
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

/** Whether each kept quantity also kept its "up to" or "at least". */
export function checkCaps(note: Passage, pairs: Pair[]): Verdicts {
  const verdicts: Verdicts = { findings: [], kept: [] };
  const capped = pairs
    .filter(pair => isFirm(pair.said))
    .map(pair => ({
      ...pair,
      saidCap: capOf(pair.said),
      wroteCap: capOf(pair.wrote),
    }));
  const mayAddOne = findPhrases(IMPLIES_A_CAP, note.tokens).length > 0;
  for (const group of groupBy(
    capped,
    ({ said }) => `${said.part.value} ${said.part.unit}`,
  ).values()) {
    const withCaps = group.filter(each => each.saidCap && each.wroteCap);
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

function capOf({ passage, figure }: Mention): Cap | null {
  return capOn(passage.tokens, figure);
}

const OPPOSITES = [
  ['before', 'after'],
  ['by', 'after'],
  ['until', 'after'],
  ['under', 'over'],
  ['below', 'above'],
  ['less', 'more'],
  ['under', 'more'],
  ['over', 'less'],
  ['within', 'beyond'],
  ['within', 'more'],
];

function areOpposites({
  said,
  wrote,
  saidCap,
  wroteCap,
}: Pair & Record<'saidCap' | 'wroteCap', Cap | null>): boolean {
  const one = textAt(said.passage.tokens, saidCap?.first ?? -1);
  const other = textAt(wrote.passage.tokens, wroteCap?.first ?? -1);
  return OPPOSITES.some(words => words.includes(one) && words.includes(other));
}
