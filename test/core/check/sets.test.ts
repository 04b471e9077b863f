import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readQuantities } from '@sayslip/core';
import { readLabelledFile } from '../../../scripts/eval/labelledFile';
import { scoreCheck } from '../../../scripts/eval/scores';
import { findingsOf } from './support';

const FOLDER = join(__dirname, '../../data');
const SETS = readdirSync(FOLDER)
  .filter(name => name.endsWith('.jsonl'))
  .map(name => ({ name, rows: readLabelledFile(join(FOLDER, name)).drafts }));
const ALL = SETS.flatMap(set => set.rows);
const rate = ({ count, of }) => count / of;

// The check was not tuned on this set, so it is held to the product's targets and no tighter.
const UNSEEN = 'everyday-extras.jsonl';

test.each(SETS)('$name meets the targets', ({ name, rows }) => {
  const [caught, falseAlarms] = name === UNSEEN ? [0.9, 0.05] : [0.93, 0.03];
  const score = scoreCheck(rows);
  expect(rate(score.caught)).toBeGreaterThanOrEqual(caught);
  expect(score.byKind.filter(([, share]) => rate(share) < 0.7)).toEqual([]);
  expect(rate(score.falseAlarms)).toBeLessThanOrEqual(falseAlarms);
});

test('the sets together hold their score, and no faithful draft would be refused', () => {
  const score = scoreCheck(ALL);
  expect(rate(score.caught)).toBeGreaterThanOrEqual(0.98);
  expect(rate(score.rightKind)).toBeGreaterThanOrEqual(0.99);
  expect(rate(score.falseAlarms)).toBeLessThanOrEqual(0.005);
  expect(score.falseRefusals.count).toBe(0);
});

test('a note with no correction, copied word for word, has no fault but its prices', () => {
  const faulted = [...new Set(ALL.map(row => row.note))]
    .filter(note => !readQuantities(note).some(quantity => quantity.retracted))
    .flatMap(note =>
      findingsOf(note, note).filter(([kind]) => kind !== 'price'),
    );
  expect(faulted).toEqual([]);
});
