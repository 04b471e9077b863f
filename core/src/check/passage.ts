import type { Draft, DraftField } from '../drafts';
import { markRetractions } from '../quantities/corrections';
import { unsureIf, type Figure, type Readings } from '../quantities/figure';
import { SOUNDALIKES } from '../quantities/numberWords';
import { ahead } from '../quantities/phrases';
import { scan } from '../quantities/scan';
import { tokenize } from '../quantities/tokenize';
import type { Token } from '../quantities/tokens';
import { flatMap } from './lists';
import { keyOf, mentionsIn, type Mention } from './numbers/mentions';
import { termOf } from './terms';

/** A note, or the fields of a draft, read once for all the checks. */
export type Passage = [tokens: Token[], mentions: Mention[], figures: Figure[]];

const FIELDS: DraftField[] = ['title', 'scope', 'reason', 'approvalWording'];

/** Reads each text's ambiguous words in the light of the other. */
export const readTogether = (
  note: string,
  draft: Draft,
): [note: Passage, draft: Passage] => {
  const said = tokenize(note);
  const fields = FIELDS.map(field => tokenize(draft[field], field));
  const stretches = flatMap(fields, scan);
  const spoken = markRetractions(
    choose(
      scan(said),
      flatMap(stretches, readings => readings[0]),
    ),
  );
  // A draft is not dictated, so its "to" and "for" count only as copies of the note's.
  const written = flatMap(choose(stretches, spoken), figure => {
    const dictated = ahead(figure.from, SOUNDALIKES);
    return dictated && figure.unsure ? [] : [unsureIf(dictated, figure)];
  });
  return [
    passageOf(said, spoken),
    passageOf(
      flatMap(fields, tokens => tokens),
      written,
    ),
  ];
};

const passageOf = (tokens: Token[], figures: Figure[]): Passage => {
  for (const token of tokens) token.term = termOf(token);
  return [tokens, mentionsIn(figures), figures];
};

/** Picks, from the ways to read each stretch, the first that the other text bears out. */
const choose = (stretches: Readings[], others: Figure[]): Figure[] => {
  const known = new Set<number>();
  for (const figure of others) {
    if (figure.unsure || figure.kind === 'weekday') continue;
    for (const part of figure.parts)
      known.add(keyOf(part.value)).add(keyOf(part.value, isWhen(figure)));
  }
  // A less likely reading as a time or a date needs a time or a date to bear it out.
  return flatMap(
    stretches,
    readings =>
      (readings[1] &&
        readings.find((reading, index) =>
          reading.every(
            figure =>
              figure.unsure ||
              figure.parts.every(part =>
                known.has(keyOf(part.value, index && isWhen(figure))),
              ),
          ),
        )) ??
      readings[0],
  );
};

const isWhen = ({ kind }: Figure): boolean =>
  kind === 'time' || kind === 'date';
