import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { readQuantities } from '@sayslip/core';
import { readLabelledFile } from '../../../scripts/eval/labelledFile';
import { scoreCheck } from '../../../scripts/eval/scores';
import { FLOORS } from './floors';
import { findingsOf } from './support';

const FOLDER = join(__dirname, '../../data');
const SETS = readdirSync(FOLDER)
  .filter(name => name.endsWith('.jsonl'))
  .map(name => ({ name, rows: readLabelledFile(join(FOLDER, name)).drafts }));
const ALL = SETS.flatMap(set => set.rows);
const rate = ({ count, of }) => count / of;

test.each(SETS)('$name holds its score', ({ name, rows }) => {
  const [caught, weakestKind, falseAlarms] = FLOORS[basename(name, '.jsonl')];
  const score = scoreCheck(rows);
  expect(score.caught.count).toBeGreaterThanOrEqual(caught);
  expect(
    score.byKind.filter(([, share]) => 100 * rate(share) < weakestKind),
  ).toEqual([]);
  expect(score.falseAlarms.count).toBeLessThanOrEqual(falseAlarms);
});

test('faults are named as the right kind, and no faithful draft would be refused', () => {
  const score = scoreCheck(ALL);
  expect(rate(score.rightKind)).toBeGreaterThanOrEqual(0.99);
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
