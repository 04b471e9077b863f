import { checkDraft, readQuantities, type FindingKind } from '@sayslip/core';
import { KINDS, type DraftRow, type ValueRow } from './labelledFile';

export interface Share {
  count: number;
  of: number;
}

export interface CheckScore {
  /** Faulty drafts that drew a finding while the faithful draft of the same note drew none. */
  caught: Share;
  byKind: [FindingKind, Share][];
  rightKind: Share;
  falseAlarms: Share;
  /** Faithful drafts that the server would refuse for a price or legal wording. */
  falseRefusals: Share;
}

export function shareOf<Item>(
  items: Item[],
  test: (item: Item) => boolean,
): Share {
  return { count: items.filter(test).length, of: items.length };
}

export function scoreCheck(rows: DraftRow[]): CheckScore {
  const checked = rows.map(row => ({
    ...row,
    kinds: checkDraft(row.note, row.draft).findings.map(
      finding => finding.kind,
    ),
  }));
  const faithful = checked.filter(row => row.expect === 'ok');
  const faulty = checked.filter(row => row.expect !== 'ok');
  const noisy = new Set(
    faithful.filter(row => row.kinds.length > 0).map(row => row.note),
  );
  const isCaught = (row: (typeof checked)[number]): boolean =>
    row.kinds.length > 0 && !noisy.has(row.note);
  return {
    caught: shareOf(faulty, isCaught),
    byKind: KINDS.map(kind => [
      kind,
      shareOf(
        faulty.filter(row => row.expect === kind),
        isCaught,
      ),
    ]),
    rightKind: shareOf(faulty.filter(isCaught), row =>
      row.kinds.some(kind => kind === row.expect),
    ),
    falseAlarms: shareOf(faithful, row => row.kinds.length > 0),
    falseRefusals: shareOf(
      faithful,
      row => row.kinds.includes('price') || row.kinds.includes('legal'),
    ),
  };
}

/** The texts whose values are all read exactly, in any order. */
export function scoreValues(rows: ValueRow[]): Share {
  const key = (values: number[]): string =>
    values
      .map(value => value.toPrecision(10))
      .sort()
      .join();
  return shareOf(
    rows,
    row =>
      key(readQuantities(row.text).flatMap(quantity => quantity.values)) ===
      key(row.values),
  );
}
