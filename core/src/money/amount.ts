import Big from 'big.js';
import { z } from 'zod';
import { LIMITS } from '../limits';

export type AmountKind = 'money' | 'quantity' | 'hours' | 'percent';

export type AmountProblem =
  | 'notANumber'
  | 'negative'
  | 'tooManyDecimals'
  | 'ambiguous'
  | 'tooLarge'
  | 'tooManyHours'
  | 'percentTooLarge';

/** `value` is an exact decimal such as "1250.5", or "" for a field left blank. */
export type AmountReading =
  | { value: string; problem?: undefined }
  | { value?: undefined; problem: AmountProblem };

const LABELS: Record<AmountKind, RegExp> = {
  money: /^[a-z]{0,2}\p{Sc}|\p{Sc}$|\/ ?(?:h|hr|hour|ea|each)$/giu,
  quantity: /^x|x$/gi,
  hours: /(?:h|hrs?|hours?)$/gi,
  percent: /%$/g,
};
const PLAIN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const FRACTION = /^(?:(\d+)[ -])?([1-9]\d?)\/([1-9]\d?)$/;

/** Reads a number as people type it, and refuses whatever could mean two things. */
export function readAmount(typed: string, kind: AmountKind): AmountReading {
  const text = toAscii(typed).replace(LABELS[kind], '').trim();
  if (text === '') return { value: '' };
  if (/^[-−–]/.test(text)) return { problem: 'negative' };

  // Nobody who writes dollars or pounds uses a decimal comma before three digits.
  const number = readNumber(text, /[$£]/.test(typed));
  if (typeof number === 'string') return { problem: number };
  if (!number.round(2).eq(number)) return { problem: 'tooManyDecimals' };
  const problem = rangeProblem(number.toNumber(), kind);
  return problem ? { problem } : { value: number.toFixed() };
}

function toAscii(typed: string): string {
  return typed
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[²³¹]/g, '?')
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/⁄/g, '/')
    .replace(/’/g, "'")
    .replace(/[\p{Cf}\ufffc]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function readNumber(text: string, commaGroups: boolean): Big | AmountProblem {
  const plain = PLAIN.exec(text);
  if (plain) {
    const [, whole = '', mark, decimals = ''] = plain;
    if (decimals.length === 3 && /^[1-9]\d{0,2}$/.test(whole)) {
      if (mark === ',' && commaGroups) return new Big(whole + decimals);
      if (mark === ',' || decimals.endsWith('0')) return 'ambiguous';
    }
    return new Big(`0${whole}.${decimals}0`);
  }
  const grouped = GROUPED.exec(text);
  if (grouped) {
    const [, whole = '', , decimals = ''] = grouped;
    return new Big(`${whole.replace(/\D/g, '')}.${decimals}0`);
  }
  const [, whole = '0', top = '', bottom = ''] = FRACTION.exec(text) ?? [];
  return Number(top) < Number(bottom)
    ? new Big(top).div(bottom).plus(whole)
    : 'notANumber';
}

function rangeProblem(value: number, kind: AmountKind): AmountProblem | null {
  if (kind === 'hours' && value > LIMITS.hoursPerLine) return 'tooManyHours';
  if (kind === 'percent' && value > LIMITS.taxPercent) return 'percentTooLarge';
  return value >= LIMITS.amount ? 'tooLarge' : null;
}

const RANGES: Record<AmountKind, string> = {
  money: `below ${LIMITS.amount}`,
  quantity: `below ${LIMITS.amount}`,
  hours: `at most ${LIMITS.hoursPerLine}`,
  percent: `at most ${LIMITS.taxPercent}`,
};

/** An amount on the wire. Blank is allowed, because drafts sync half filled in. */
export function amountSchema(kind: AmountKind): z.ZodString {
  return z
    .string()
    .regex(
      /^(\d{1,12}(\.\d{1,2})?)?$/,
      'must be 0 or more, with at most 2 decimals',
    )
    .refine(
      value => !rangeProblem(Number(value), kind),
      `must be ${RANGES[kind]}`,
    );
}
