import type { Figure } from '../../quantities/figure';
import { SOUNDALIKES } from '../../quantities/numberWords';
import { spanOf, textAt, type Run } from '../../quantities/tokens';
import { isOneOf } from '../../quantities/wordSet';
import { checkCaps } from '../boundaries/checkCaps';
import {
  draftSpan,
  figuresOf,
  spokenFigures,
  type DraftPassage,
  type Passage,
} from '../passage';
import type { Finding, FindingKind, Kept, Verdicts } from '../types';
import { compare } from './compare';
import { dropped, invented } from './leftovers';
import {
  isFirm,
  mentionsIn,
  type DraftMention,
  type Mention,
} from './mentions';
import type { Pair } from './pairing';
import { priceTest } from './priceTest';
import { chooserFor } from './readings';

interface Fault extends Partial<Pair> {
  kind: FindingKind;
}

const RECENT_SPANS = 8;

export function checkNumbers(note: Passage, draft: DraftPassage[]): Verdicts {
  const { said, wrote } = readTogether(note, draft);
  const isPrice = priceTest(said);
  const mayBeAQuantity = ({ price }: Mention): boolean =>
    !isOneOf(price?.certainty, 'plain likely');
  const result = compare(
    said.filter(mayBeAQuantity),
    wrote.filter(mention => !isPrice(mention)),
  );

  const faults: Fault[] = [];
  for (const mention of wrote.filter(isPrice))
    faults.push({ kind: 'price', wrote: mention });
  for (const kind of ['swapped', 'changed', 'unit'] as const) {
    for (const pair of result[kind]) faults.push({ kind, ...pair });
  }
  for (const mention of dropped(result.onlySaid, draft))
    faults.push({ kind: 'dropped', said: mention });
  for (const mention of invented(result.onlyWritten, note))
    faults.push({ kind: 'invented', wrote: mention });

  const faulted = new Set(faults.map(fault => fault.said?.figure));
  const keptWhole = result.kept.filter(pair => !faulted.has(pair.said.figure));
  const caps = checkCaps(note, keptWhole);
  return {
    findings: faults.map(toFinding).concat(caps.findings),
    kept: keptQuantities(keptWhole).concat(caps.kept),
  };
}

/** Reads each text's ambiguous words in the light of the other. */
function readTogether(
  note: Passage,
  draft: DraftPassage[],
): { said: Mention[]; wrote: DraftMention[] } {
  const figures = spokenFigures(
    note,
    chooserFor(draft.map(field => figuresOf(field))),
  );
  const asInNote = chooserFor([figures]);
  const wrote: DraftMention[] = [];
  for (const field of draft) {
    // A draft is not dictated, so its "to" and "for" count only as copies of the note's.
    const written = figuresOf(field, asInNote)
      .filter(
        figure =>
          !(
            figure.tentative &&
            SOUNDALIKES.has(textAt(field.tokens, figure.from))
          ),
      )
      .map(figure =>
        SOUNDALIKES.has(textAt(field.tokens, figure.from))
          ? { ...figure, tentative: true }
          : figure,
      );
    for (const mention of mentionsIn(field, written)) wrote.push(mention);
  }
  return { said: mentionsIn(note, figures), wrote };
}

function keptQuantities(pairs: Pair[]): Kept[] {
  const kept = new Map<Figure, Kept>();
  for (const { said, wrote } of pairs) {
    if (said.figure.retracted || !(isFirm(said) || isFirm(wrote))) continue;
    const entry: Kept = kept.get(said.figure) ?? {
      kind: 'quantity',
      note: spanOf(said.passage.tokens, said.figure),
      draft: [],
    };
    const span = draftSpan(wrote.passage, wrote.figure);
    // The sides of one size share a span.
    if (
      !entry.draft
        .slice(-RECENT_SPANS)
        .some(
          ({ field, start }) => field === span.field && start === span.start,
        )
    )
      entry.draft.push(span);
    kept.set(said.figure, entry);
  }
  return [...kept.values()];
}

const toFinding = ({ kind, said, wrote }: Fault): Finding => ({
  kind,
  note: said ? spanOf(said.passage.tokens, said.figure) : null,
  draft: wrote ? draftSpan(wrote.passage, withItsRate(wrote)) : null,
});

const withItsRate = ({ figure, price }: Mention): Run => ({
  from: figure.from,
  to: price?.to ?? figure.to,
});
