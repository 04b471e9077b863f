import { NUMBER_WORDS } from './numberWords';
import { isOneOf, wordSet } from './wordSet';

export interface Token {
  /** Lower case, without apostrophes or dots inside a word. */
  text: string;
  kind: 'digits' | 'word' | 'mark';
  start: number;
  end: number;
  /** What stands between this token and the one before. */
  gap: 'none' | 'hyphen' | 'space';
  /** Digits, or a word that a number may start with. */
  numeric: boolean;
  capital: boolean;
  /** Written with an apostrophe, which tells "we're" from "were". */
  contracted: boolean;
  /** Written with an abbreviation's dot, as in "6 in." */
  dotted: boolean;
}

export type Tokens = readonly Token[];

/** The tokens from `from` up to, but not including, `to`. */
export interface Run {
  from: number;
  to: number;
}

const DIGITS = [
  /\d{1,3}(?:[,\u00a0\u2009\u202f]\d{3}| 0\d\d|(?<=\b1) \d\d0(?= ?mm)){1,4}(?:\.\d{1,12})?(?!\d)/,
  /\d{1,3}(?:\.\d{3}){1,4},\d\d?(?!\d)/,
  /(?<!\d,)\d{1,6},\d\d?(?![\d/]|,\d)/,
  /\d{1,15}(?:\.\d{1,12})?/,
  /(?<![\w.)"'])\.\d{1,12}/,
  /[¼-¾⅐-⅞]/,
];
const WORD = [
  /(?:[apAP]\.[mM]|[oO]\.[cC]|e\.g|i\.e)\b/,
  /(?:[kcm]?m|ft|yd)[23²³](?![\d/])/,
  /\p{L}[\p{L}\p{M}]{0,40}(?:'\p{L}{1,8})?/u,
];
const either = (patterns: RegExp[]): string =>
  patterns.map(pattern => pattern.source).join('|');
const TOKEN = new RegExp(
  `(${either(DIGITS)})|(${either(WORD)})|''|\\n|[^\\s\\u200b-\\u200f\\ufffc]`,
  'gu',
);

const ABBREVIATIONS = wordSet(`
  sq cu lin ft in yd yds lb lbs oz gal gals qt hr hrs min mins max approx no nos
  am pm oc eg ie mr mrs ms dr st apt bldg ste rm ea est dia incl excl qty vs
  jan feb mar apr aug sep sept oct nov dec`);

/** Each character becomes exactly one, so offsets hold. */
const plainPunctuation = (text: string): string =>
  text
    .replace(/[’‘′´]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[‐‑‒–−]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/⁄/g, '/')
    .replace(/×/g, 'x')
    .replace(/[０-９٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));

export function tokenize(original: string): Token[] {
  const text = /[^ -~\n]/.test(original)
    ? plainPunctuation(original)
    : original;
  const tokens: Token[] = [];
  for (let match; (match = TOKEN.exec(text));) {
    const { 0: raw, 1: digits, 2: word } = match;
    const start = match.index;
    const last = tokens.at(-1);
    const touches = last?.end === start;
    if (raw === '.' && touches && ABBREVIATIONS.has(last.text)) {
      last.dotted = true;
      if (!/^( *\n| +[A-Z]|$)/.test(text.slice(start + 1, start + 4))) continue;
    }
    const lower = raw.toLowerCase();
    const token: Token = {
      text: word && /['.]/.test(word) ? lower.replace(/['.]/, '') : lower,
      kind: digits ? 'digits' : word ? 'word' : 'mark',
      start,
      end: start + raw.length,
      gap: touches ? 'none' : 'space',
      numeric: digits !== undefined || NUMBER_WORDS.has(lower),
      capital: lower !== raw,
      contracted: word?.includes("'") ?? false,
      dotted: false,
    };
    if (touches && joinsWords(tokens.at(-2), last, token)) {
      tokens.pop();
      token.gap = 'hyphen';
    }
    tokens.push(token);
  }
  return tokens;
}

/** The hyphen of "6-inch" or "R-13" only joins. That of "3-4" or "9am-1pm" means "to". */
function joinsWords(
  left: Token | undefined,
  mark: Token,
  right: Token,
): boolean {
  if (mark.text !== '-' || mark.gap !== 'none' || !left) return false;
  if (right.kind === 'word') return true;
  return right.kind === 'digits' && left.kind === 'word' && left.gap !== 'none';
}

export const textAt = (tokens: Tokens, index: number): string =>
  index < 0 ? '' : (tokens[index]?.text ?? '');

export const spanOf = (
  tokens: Tokens,
  run: Run,
): { start: number; end: number } => ({
  start: tokens[run.from]?.start ?? 0,
  end: tokens[run.to - 1]?.end ?? 0,
});

export const covering = (runs: Run[]): Run => ({
  from: runs.reduce(
    (from, run) => Math.min(from, run.from),
    runs[0]?.from ?? 0,
  ),
  to: runs.reduce((to, run) => Math.max(to, run.to), 0),
});

export const hasAt = (tokens: Tokens, index: number, words: string): boolean =>
  isOneOf(textAt(tokens, index), words);

export const mayStartANumber = (tokens: Tokens, at: number): boolean =>
  tokens[isArticle(textAt(tokens, at)) ? at + 1 : at]?.numeric === true;

export const isArticle = (word: string): boolean =>
  word === 'a' || word === 'an';
