import { spanOf, type Run } from '../../quantities/tokens';
import { groupBy } from '../lists';
import { isFirm, type Mention } from '../numbers/mentions';
import type { Pair } from '../numbers/pairing';
import { draftSpan } from '../passage';
import type { Finding, Kept } from '../types';
import { capOn, type Cap } from './caps';

/** Whether each kept quantity also kept its "up to" or "at least". */
export function checkCaps(pairs: Pair[]): {
  findings: Finding[];
  kept: Kept[];
} {
  const findings: Finding[] = [];
  const kept: Kept[] = [];
  const capped = pairs
    .filter(pair => isFirm(pair.said))
    .map(pair => ({
      ...pair,
      saidCap: capOf(pair.said),
      wroteCap: capOf(pair.wrote),
    }));
  const cappedInNote = new Set(
    capped.filter(pair => pair.saidCap).map(pair => pair.said.part.value),
  );
  for (const group of groupBy(capped, pair => pair.said.figure).values()) {
    const pair =
      group.find(
        each => each.wroteCap && each.wroteCap.tag !== each.saidCap?.tag,
      ) ??
      group.find(each => each.wroteCap) ??
      group[0];
    if (!pair) continue;
    const { said, wrote, saidCap, wroteCap } = pair;
    if (saidCap && saidCap.tag === wroteCap?.tag) {
      kept.push({
        kind: 'boundary',
        note: spanOf(said.passage.tokens, saidCap),
        draft: [draftSpan(wrote.passage, wroteCap)],
      });
    } else if (saidCap || (wroteCap && !cappedInNote.has(said.part.value))) {
      findings.push({
        kind: 'boundary',
        note:
          saidCap &&
          spanOf(said.passage.tokens, together(saidCap, said.figure)),
        draft:
          wroteCap &&
          draftSpan(wrote.passage, together(wroteCap, wrote.figure)),
      });
    }
  }
  return { findings, kept };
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
