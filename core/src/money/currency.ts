import Big from 'big.js';
import symbolOf from 'currency-symbol-map';
import { z } from 'zod';

export function isCurrency(code: string): boolean {
  return /^[A-Z]{3}$/.test(code) && symbolOf(code) !== undefined;
}

export const currencySchema = z
  .string()
  .refine(isCurrency, 'must be an ISO 4217 currency code');

/** "$", "R$" or "€"; the code itself where the sign is a word or reads right to left. */
export function currencySign(code: string): string {
  const sign = symbolOf(code) ?? '';
  return /^[A-Z]*[$£¥₠-₿]$/.test(sign) ? sign : code;
}

/** Intl's output differs between phones, and a signed document must read the same on each. */
export function formatMoney(amount: string, currency: string): string {
  const sign = currencySign(currency);
  const digits = new Big(amount || 0)
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, ',');
  return sign === currency ? `${sign} ${digits}` : sign + digits;
}
