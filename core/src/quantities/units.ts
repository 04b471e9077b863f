import { phraseList, phraseTable } from './phrases';
import { textAt, type Tokens } from './tokens';
import { UNIT_SPELLINGS } from './unitTable';
import { isGrammarWord, isPlace } from './wordClasses';
import { wordSet } from './wordSet';

export type Dimension = keyof typeof UNIT_SPELLINGS;

export interface UnitRead {
  unit: string;
  to: number;
}

const UNITS = phraseTable<string>(
  Object.assign({}, ...Object.values(UNIT_SPELLINGS)),
);
const DIMENSIONS = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([dimension, units]) =>
    Object.keys(units).map(unit => [unit, dimension as Dimension] as const),
  ),
);

const BEFORE_A_UNIT = wordSet(
  'more extra additional further full whole solid total added addl xtra ish odd plus + something',
);
const WORDS_UNLESS_ATTACHED = wordSet('a w c f t');
const AFTER_INCHES = wordSet('x by of to from off above below apart on at');
const NOT_A_UNIT = phraseList(`
  bar stool+|sink|lights, square posts|columns|tiles|boxes|edge|corners|d,
  sheet metal|vinyl|rock, tube lights, box gutter+|room|vents|fans, yard drains|lights|hydrants,
  meter base+|socket+|box+, a|w|c /`);

export const dimensionOf = (unit: string | null): Dimension | undefined =>
  unit === null ? undefined : DIMENSIONS.get(unit);

/** A unit's name, with no number before it. */
export function readUnitName(tokens: Tokens, at: number): UnitRead | null {
  const word = textAt(tokens, at);
  const match = word.length > 1 && word !== 'in' && UNITS.at(tokens, at);
  return match ? { unit: match.tag, to: match.to } : null;
}

/** The unit of the number that ends at this token. */
export function readUnit(tokens: Tokens, at: number): UnitRead | null {
  const token = tokens[at];
  if (!token) return null;
  if (BEFORE_A_UNIT.has(token.text)) return readUnitName(tokens, at + 1);
  if (token.text === '#' && token.gap === 'none')
    return { unit: 'lb', to: at + 1 };
  const match = UNITS.at(tokens, at);
  if (!match) return null;
  if (token.gap === 'space') {
    if (NOT_A_UNIT.at(tokens, at) || token.text === "'") return null;
    if (
      WORDS_UNLESS_ATTACHED.has(token.text) &&
      (!token.capital ||
        (tokens[at + 1]?.kind === 'digits' &&
          tokens[at + 1]?.gap !== 'space') ||
        textAt(tokens, at + 1) === '&')
    )
      return null;
    if (token.text === 'in' && !token.dotted && !meansInches(tokens, at + 1))
      return null;
  }
  return { unit: match.tag, to: match.to };
}

/** "4 in pvc" and "6 in deep", but not "3 in the hall" or "2 in kitchen". */
function meansInches(tokens: Tokens, after: number): boolean {
  const word = textAt(tokens, after);
  if (tokens[after]?.kind === 'digits' || tokens[after - 2]?.kind !== 'digits')
    return false;
  return AFTER_INCHES.has(word) || !(isGrammarWord(word) || isPlace(word));
}

export const UNIT_OPENERS = UNITS.openers;
