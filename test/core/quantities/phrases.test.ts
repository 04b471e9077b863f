import {
  ahead,
  behind,
  findPhrases,
} from '../../../core/src/quantities/phrases';
import { tokenize } from '../../../core/src/quantities/tokenize';
import { spanOf } from '../../../core/src/quantities/tokens';
import { wordsAt } from '../check/support';

const matchesIn = (text, phrases) =>
  findPhrases(tokenize(text), phrases).map(match =>
    wordsAt(text, spanOf(match)),
  );

test.each([
  ['red|blue pipe, valve', 'Red pipe, pipe, valve', ['Red pipe', 'valve']],
  [
    'box+|party+|guy+',
    'boxes parties guys boxed',
    ['boxes', 'parties', 'guys'],
  ],
  ['waive~', 'waived waiving waiver', ['waived', 'waiving']],
  ['meter+|labor', 'metres of labour', ['metres', 'labour']],
  ['no *ing', 'no paint, no painting', ['no painting']],
  [
    'hold *?2 harmless',
    'hold harmless, hold us all harmless, hold all of us harmless',
    ['hold harmless', 'hold us all harmless'],
  ],
  ['hold * harmless', 'hold, harmless', []],
  ['DIGITS PLURAL', '2 doors, 1 gate', ['2 doors']],
  ['half !round', 'half round, half inch', ['half inch']],
  ['DIGITS ^a', '20a or 20 a', ['20a']],
  ['the [main] valve', 'a main valve, the Main valve, the main', ['Main']],
  ['the _ one', 'One by the one', ['one']],
])('%j in %j', (phrases, text, matches) => {
  expect(matchesIn(text, phrases)).toEqual(matches);
});

test('a table gives the tag of its longest phrase, in either direction', () => {
  const table = { most: 'no, less than', least: 'no less than' };
  const tokens = tokenize('no less than 4');
  expect(ahead(tokens[0], table).tag).toBe('least');
  expect(behind(tokens[3], table).tag).toBe('least');
});
