import {
  cleanText,
  isCurrency,
  LIMITS,
  readAmount,
  type AmountKind,
  type AmountProblem,
} from '@sayslip/core';
import type { FieldKind } from '../ui';

// Android can't read back a stored value over 2 MB.
export const LONGEST_KEPT_INPUT = 100_000;

interface FieldRule {
  kind: FieldKind;
  amount?: AmountKind;
  /** Characters; the short limit unless given. */
  limit?: number;
}

const number = (amount: AmountKind): FieldRule => ({ kind: 'number', amount });

const rules = {
  roughNote: { kind: 'paragraph', limit: LIMITS.note },
  jobName: { kind: 'name' },
  customerName: { kind: 'name' },
  siteAddress: { kind: 'name' },
  customerPhone: { kind: 'phone' },
  title: { kind: 'text' },
  scope: { kind: 'paragraph', limit: LIMITS.longText },
  reason: { kind: 'paragraph', limit: LIMITS.longText },
  approvalWording: { kind: 'paragraph' },
  description: { kind: 'text' },
  hours: number('hours'),
  rate: number('money'),
  quantity: number('quantity'),
  unit: { kind: 'word' },
  unitPrice: number('money'),
  taxPercent: number('percent'),
  caption: { kind: 'text' },
  approverName: { kind: 'name' },
  note: { kind: 'paragraph' },
  businessName: { kind: 'name' },
  phone: { kind: 'phone' },
  address: { kind: 'name' },
  licenseNumber: { kind: 'name' },
  defaultRate: number('money'),
  currency: { kind: 'word' },
} satisfies Record<string, FieldRule>;

export type FieldName = keyof typeof rules;

/** How each input is typed and checked, for every screen that shows it. */
export const FIELDS: Record<FieldName, FieldRule> = rules;

export type FieldReading =
  | { value: string; problem?: undefined }
  | {
      value?: undefined;
      problem: AmountProblem | 'notACurrency' | 'tooLong';
      limit?: number;
      excess?: number;
    };

function readNumber(text: string, kind: AmountKind): FieldReading {
  // No tax is stored as 0, so that a blank tax always means one that is still to be entered.
  const reading = readAmount(kind === 'percent' ? text || '0' : text, kind);
  return kind === 'money' && reading.value
    ? { value: reading.value.replace(/\.\d$/, '$&0') }
    : reading;
}

export function readField(name: FieldName, typed: string): FieldReading {
  const { amount, limit = LIMITS.shortText } = FIELDS[name];
  const text = cleanText(typed).trim();
  if (text.length > limit)
    return { problem: 'tooLong', limit, excess: text.length - limit };
  if (amount) return readNumber(text, amount);
  if (name !== 'currency') return { value: text };
  return isCurrency(text.toUpperCase())
    ? { value: text.toUpperCase() }
    : { problem: 'notACurrency' };
}

/** Names a field of the ticket, or with `itemId` a field of one of its lines or photos. */
export function fieldKey(name: FieldName, itemId?: string): string {
  return itemId ? `${itemId}.${name}` : name;
}

export function fieldNameOf(key: string): FieldName {
  return key.slice(key.indexOf('.') + 1) as FieldName;
}
