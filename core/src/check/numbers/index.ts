import { SOUNDALIKES } from '../../quantities/numberWords';
import { spanOf, textAt } from '../../quantities/tokens';
import { checkCaps } from '../boundaries/checkCaps';
import { groupBy } from '../lists';
import {
  draftSpan,
  spokenFigures,
  type DraftPassage,
  type Passage,
} from '../passage';
import type {
  DraftCheck,
  DraftSpan,
  Finding,
  FindingKind,
  Kept,
  Span,
} from '../types';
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

export function checkNumbers(note: Passage, draft: DraftPassage[]): DraftCheck {
  const likeliestInDraft = draft.flatMap(field =>
    field.stretches.flatMap(readings => readings[0]),
  );
  const figures = spokenFigures(note, chooserFor(likeliestInDraft));
  const said = mentionsIn(note, figures);
  const asInNote = chooserFor(figures);
  const wrote = draft.flatMap(field =>
    mentionsIn(
      field,
      field.stretches
        .flatMap(asInNote)
        .filter(
          figure =>
            !(
              figure.tentative &&
              SOUNDALIKES.has(textAt(field.tokens, figure.first))
            ),
        ),
    ),
  );

  const isPrice = priceTest(said);
  const result = compare(
    said.filter(
      ({ price }) =>
        price?.certainty !== 'plain' && price?.certainty !== 'likely',
    ),
    wrote.filter(mention => !isPrice(mention)),
  );
  const missing = dropped(result.onlySaid, draft);
  const carried = new Set(result.kept.map(pair => pair.said));
  const paired = (kind: 'changed' | 'unit' | 'swapped'): Finding[] =>
    result[kind].map(pair => finding(kind, pair.said, pair.wrote));
  const faulted = new Set(
    [
      ...missing,
      ...[...result.changed, ...result.unit, ...result.swapped].map(
        pair => pair.said,
      ),
    ].map(mention => mention.figure),
  );
  const carriedWhole = result.kept.filter(
    pair => !faulted.has(pair.said.figure),
  );
  const caps = checkCaps(note, carriedWhole);
  return {
    findings: [
      ...wrote.filter(isPrice).map(mention => finding('price', null, mention)),
      ...paired('swapped'),
      ...paired('changed'),
      ...paired('unit'),
      ...missing.map(mention => finding('dropped', mention, null)),
      ...invented(result.onlyWritten, note).map(mention =>
        finding('invented', null, mention),
      ),
      ...caps.findings,
    ],
    kept: [...keptQuantities(carriedWhole), ...caps.kept],
    prices: said
      .filter(
        mention =>
          mention.price &&
          isFirm(mention) &&
          !carried.has(mention) &&
          mention.part === mention.figure.parts[0],
      )
      .map(mention =>
        spanOf(note.tokens, {
          first: mention.figure.first,
          next: mention.price?.next ?? 0,
        }),
      ),
  };
}

function keptQuantities(pairs: Pair[]): Kept[] {
  const shown = pairs.filter(
    ({ said, wrote }) =>
      !said.figure.retracted && (isFirm(said) || isFirm(wrote)),
  );
  return [...groupBy(shown, pair => pair.said.figure).values()].flatMap(
    group => {
      const places = new Map(
        group.map(({ wrote }) => [
          wrote.figure,
          draftSpan(wrote.passage, wrote.figure),
        ]),
      );
      return group[0]
        ? [
            {
              kind: 'quantity',
              note: inNote(group[0].said),
              draft: [...places.values()],
            },
          ]
        : [];
    },
  );
}

function finding(
  kind: FindingKind,
  said: Mention | null,
  wrote: DraftMention | null,
): Finding {
  return { kind, note: said && inNote(said), draft: wrote && inDraft(wrote) };
}

function inNote({ passage, figure }: Mention): Span {
  return spanOf(passage.tokens, figure);
}

function inDraft({ passage, figure, price }: DraftMention): DraftSpan {
  return draftSpan(passage, {
    first: figure.first,
    next: price?.next ?? figure.next,
  });
}
