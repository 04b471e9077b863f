import { findPhrases, phraseList } from '../../quantities/phrases';
import { spanOf, type Run } from '../../quantities/tokens';
import { groupBy } from '../lists';
import { isFirm, type Mention } from '../numbers/mentions';
import type { Pair } from '../numbers/pairing';
import { draftSpan, type Passage } from '../passage';
import type { Verdicts } from '../types';
import { capOn, type Cap } from './caps';

/** "Three hours, then we talk" sets a cap without naming one. */
const IMPLIES_A_CAP = phraseList(`
  stop|cap|capped|limit|max|maximum|tops|minimum|least|most|exceed|reassess|regroup, then *? *? talk|call|check|see,
  more|longer than that, past|beyond|over|after that, anything more|over|past|beyond`);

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
      withCaps[0] ??
      group.find(
        each => each.saidCap?.firm || (each.wroteCap?.firm && !mayAddOne),
      );
    if (!pair) continue;
    const { said, wrote, saidCap, wroteCap } = pair;
    if (!saidCap || saidCap.tag !== wroteCap?.tag) {
      verdicts.findings.push({
        kind: 'boundary',
        note: saidCap && spanOf(note.tokens, together(saidCap, said.figure)),
        draft:
          wroteCap &&
          draftSpan(wrote.passage, together(wroteCap, wrote.figure)),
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

function together(one: Run, other: Run): Run {
  return {
    first: Math.min(one.first, other.first),
    next: Math.max(one.next, other.next),
  };
}
