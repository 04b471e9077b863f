import { z } from 'zod';
import { LIMITS } from '../limits';
import { amountSchema } from '../money/amount';
import { currencySchema } from '../money/currency';
import { idSchema, textSchema, timeSchema } from '../text';
import { STORES } from './plans';

export const SIGN_IN_CODE_DIGITS = 6;

/** Every reply carries the server's clock in this header, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

const EMAIL_CHARS = 254;
const UNSEEN = /[\s\p{Default_Ignorable_Code_Point}\ufffc]/gu;
// Has nothing that mail software reads as a list, a name, a route (% and !) or an encoded word (?).
const ONE_MAILBOX =
  /^[\w#$&'*+/=^`{|}~-]+(?:\.[\w#$&'*+/=^`{|}~-]+)*@(?:[\p{L}\p{Nd}][\p{L}\p{M}\p{Nd}-]*\.)+\p{L}[\p{L}\p{M}\p{Nd}-]+$/u;

export const emailSchema = z
  .string()
  .overwrite(email => email.replace(UNSEEN, ''))
  // Checked twice: normalizing is slow on long text, and can lengthen it.
  .max(EMAIL_CHARS, { abort: true })
  .normalize('NFKC')
  .toLowerCase()
  .max(EMAIL_CHARS)
  .check(z.email({ pattern: ONE_MAILBOX }));

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: timeSchema,
});

export const sessionSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

/** What a document says of the business. An approved ticket keeps its own copy. */
export const businessSchema = z.object({
  businessName: textSchema(LIMITS.shortText),
  phone: textSchema(LIMITS.shortText).default(''),
  address: textSchema(LIMITS.shortText).default(''),
  licenseNumber: textSchema(LIMITS.shortText).default(''),
  /** The logo is stored and synced as a photo. */
  logoId: idSchema.nullable().default(null),
  currency: currencySchema,
});

export const profileSchema = businessSchema.extend({
  defaultRate: amountSchema('money'),
  taxPercent: amountSchema('percent'),
  updatedAt: timeSchema,
});

const tierSchema = z.enum(['free', 't25', 't100', 't300']);

export const entitlementSchema = z.object({
  tier: tierSchema,
  monthlyAllowance: z.int(),
  expiresAt: timeSchema.nullable(),
  /** The store that bills the user, also while a failed payment holds the plan back. */
  store: z.enum(STORES).nullable(),
  /** The tier after `expiresAt`: lower for a deferred downgrade, free once cancelled. */
  nextTier: tierSchema,
});

export const usageSchema = z.object({
  used: z.int(),
  allowance: z.int(),
  resetsAt: timeSchema,
});

export const accountSchema = z.object({
  user: userSchema,
  profile: profileSchema,
  entitlement: entitlementSchema,
  usage: usageSchema,
  /** Who receives notes for drafting; named when the app asks for consent. */
  aiProvider: z.string(),
});

export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Business = z.infer<typeof businessSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Usage = z.infer<typeof usageSchema>;
export type Account = z.infer<typeof accountSchema>;

/** Dated at the epoch, so any edit wins over it. */
export const BLANK_PROFILE: Profile = {
  businessName: '',
  phone: '',
  address: '',
  licenseNumber: '',
  logoId: null,
  currency: 'USD',
  defaultRate: '',
  taxPercent: '',
  updatedAt: new Date(0).toISOString(),
};
