import { findPhrases } from '../quantities/phrases';
import type { Token } from '../quantities/tokens';
import { isOneOf } from '../quantities/words';
import type { Verdicts } from './verdicts';
import { FORMAL_WORDING, SPOKEN_WORDING } from './wording';

/** Legal wording or a promise of no charge that the note never raised, and any overtime rate. */
export const checkWording = (
  note: Token[],
  draft: Token[],
  { fault }: Verdicts,
): void => {
  let raised;
  for (const match of findPhrases(draft, FORMAL_WORDING)) {
    const { tag } = match;
    raised ??= new Set<string>(
      [FORMAL_WORDING, SPOKEN_WORDING].flatMap(table =>
        findPhrases<string>(note, table).map(topic => topic.tag),
      ),
    );
    if (tag && (tag === 'overtime' || !raised.has(tag)))
      fault(
        isOneOf(tag, 'overtime free') ? 'price' : 'legal',
        undefined,
        match,
      );
  }
};
