import type { Figure } from './figure';
import { phraseList } from './phrases';
import { textAt, type Tokens } from './tokens';
import { isContentWord, isPlural } from './wordClasses';
import { wordSet } from './wordSet';

const STREETS = wordSet(
  'street st avenue ave road rd lane ln boulevard blvd court crescent terrace',
);
const DIALLED = phraseList(
  'gate|door|alarm|lockbox|garage|entry|box code|combo|pin, code|combo|lockbox|cell|phone is, lockbox|combo|cell|phone|mobile',
);

/** A street number, a phone number or a gate code, which a draft does well to leave out. */
export function isContactDetail(tokens: Tokens, figure: Figure): boolean {
  const { from, to, parts } = figure;
  if (parts.some(part => part.unit)) return false;
  const street =
    isContentWord(tokens, to) &&
    !isPlural(textAt(tokens, to)) &&
    STREETS.has(textAt(tokens, to + 1));
  if (street || (parts[0]?.value ?? 0) < 100) return street;
  const around = tokens
    .slice(Math.max(0, from - 2), from + 5)
    .map(token => token.text)
    .join(' ');
  return (
    DIALLED.before(tokens, from) !== null ||
    /\b\d{3} - (?!\d\d00)\d{4}\b/.test(around)
  );
}
