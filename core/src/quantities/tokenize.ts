import { NUMBER_WORDS } from './numberWords';
import { ahead, behind } from './phrases';
import type { Token } from './tokens';

const DIGITS = [
  /\d{1,3}(?:[,\xa0\u2009\u202f]\d{3}| 0\d\d|(?<=\b1) \d\d0(?= ?mm)){1,4}(?:\.\d{1,12})?(?!\d)/,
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
  `(${either(DIGITS)})|(${either(WORD)})|''|\\n|[^\\s\u200b-\u200f\ufffc]`,
  'gu',
);

const ABBREVIATIONS = `
sq|cu|lin|ft|in|yd+|lb+|oz|gal+|qt|hr+|min+|max|approx|no+|am|pm|oc|eg|ie|mr+|ms|dr|st
apt|bldg|ste|rm|ea|est|dia|incl|excl|qty|vs|jan|feb|mar|apr|aug|sep|sept|oct|nov|dec`;

/** Each character becomes exactly one, so offsets hold. */
const plainPunctuation = (text: string): string =>
  text
    .replace(/[’‘′´]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[‐-–−]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/⁄/g, '/')
    .replace(/×|(?<=\S)\*(?=\d)/g, 'x')
    .replace(/[０-９٠-٩۰-۹]/g, digit => `${digit.charCodeAt(0) % 16}`);

export const tokenize = (original: string, field?: Token['field']): Token[] => {
  const text = /[^ -)+-~]/.test(original)
    ? plainPunctuation(original)
    : original;
  const all: Token[] = [];
  const append = (
    prev: Token | undefined,
    raw = '',
    start = -1,
    word = false,
    digits = false,
  ): Token => {
    const lower = raw.toLowerCase();
    const elided = word && /['.]/.test(raw);
    const plain = elided ? lower.replace(/['.]/, '') : lower;
    const token = {
      text: plain,
      word,
      digits,
      start,
      end: start + raw.length,
      gap: prev?.end === start ? '' : ' ',
      numeric: digits || NUMBER_WORDS.has(plain),
      capital: lower !== raw,
      elided,
      dotted: false,
      all,
      at: prev ? all.length : -1,
      prev,
      next: prev,
      number: undefined,
      field,
      term: '',
      figure: undefined,
      taken: false,
    } as Token;
    token.prev ??= token;
    token.prev.next = token.next = token;
    return token;
  };

  let last = append(undefined);
  for (let match; (match = TOKEN.exec(text));) {
    const { 0: raw, 1: digits, 2: word, index } = match;
    const touches = last.end === index;
    if (raw === '.' && touches && ahead(last, ABBREVIATIONS)) {
      last.dotted = true;
      if (!/^.( *\n| +[A-Z]|$)/.test(text.slice(index, index + 4))) continue;
    }
    // The hyphen of "6-inch" or "R-13" only joins. That of "3-4" or "9am-1pm" means "to".
    const joins =
      touches &&
      last.text === '-' &&
      !last.gap &&
      (word || (digits && last.prev.word && last.prev.gap));
    last = append(joins ? all.pop()?.prev : last, raw, index, !!word, !!digits);
    if (joins) last.gap = '-';
    if (word && last.numeric && behind(last, 'a|an')) last.prev.numeric = true;
    all.push(last);
  }
  append(last);
  return all;
};
