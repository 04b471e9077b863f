import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_DIGITS } from '@sayslip/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Deps } from '../deps';
import { keyedHash } from '../hashes';
import { ApiError } from '../http/errors';
import { after, DAY, HOUR, MINUTE } from '../time';
import { refund, spend, type Budget } from './budgets';
import type { Mail } from './mailer';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

const TOO_MANY_CODES = 'Too many codes were asked for. Try again later.';
const TOO_MANY_TRIES = 'Too many wrong codes were entered. Try again later.';

// The longer window comes first, so that a refusal names the real wait.
const CODES_PER_ADDRESS: Budget[] = [
  { name: 'codes/day', limit: 20, windowMs: DAY, refusal: TOO_MANY_CODES },
  { name: 'codes', limit: 5, windowMs: 15 * MINUTE, refusal: TOO_MANY_CODES },
];
const CODES_PER_CALLER: Budget[] = [
  { name: 'codes', limit: 600, windowMs: HOUR, refusal: TOO_MANY_CODES },
];
const TRIES_PER_ADDRESS: Budget[] = [
  { name: 'tries/day', limit: 30, windowMs: DAY, refusal: TOO_MANY_TRIES },
  { name: 'tries', limit: 15, windowMs: HOUR, refusal: TOO_MANY_TRIES },
];

export function authSubjectOf(authSecret: string, email: string): string {
  return keyedHash(authSecret, 'address', email);
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Sayslip code`,
    text: [
      `Your Sayslip sign-in code is ${code}`,
      `It works once, for ${CODE_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

/** Does the same whether or not the address has an account. */
export async function sendCode(
  { db, now, authSecret, mailer }: Deps,
  { email, ip, log }: { email: string; ip: string; log: FastifyBaseLogger },
): Promise<void> {
  const subject = authSubjectOf(authSecret, email);
  await db.transaction().execute(async trx => {
    await spend(trx, keyedHash(authSecret, 'ip', ip), CODES_PER_CALLER, now());
    await spend(trx, subject, CODES_PER_ADDRESS, now());
  });

  const code = randomInt(10 ** SIGN_IN_CODE_DIGITS)
    .toString()
    .padStart(SIGN_IN_CODE_DIGITS, '0');
  try {
    await mailer.send(codeMail(email, code));
  } catch (err) {
    log.error({ err }, 'sign-in mail failed');
    await refund(db, subject, CODES_PER_ADDRESS);
    throw new ApiError(502, 'mail_failed', 'The email could not be sent.');
  }

  // Stored only now, so that a failed mail leaves the earlier code working.
  const fresh = {
    code_hash: keyedHash(authSecret, 'code', email, code),
    tries_left: TRIES_PER_CODE,
    expires_at: after(now(), CODE_MINUTES * MINUTE),
  };
  await db
    .insertInto('sign_in_codes')
    .values({ auth_subject: subject, ...fresh })
    .onConflict(conflict => conflict.column('auth_subject').doUpdateSet(fresh))
    .execute();
}

/** Uses the code up, or throws. */
export async function redeemCode(
  { db, now, authSecret }: Deps,
  email: string,
  code: string,
): Promise<void> {
  const subject = authSubjectOf(authSecret, email);
  const matched = await db.transaction().execute(async trx => {
    const live = await trx
      .selectFrom('sign_in_codes')
      .select(['code_hash', 'tries_left'])
      .where('auth_subject', '=', subject)
      .where('tries_left', '>', 0)
      .where('expires_at', '>', now())
      .forUpdate()
      .executeTakeFirst();
    if (!live) {
      const message = 'That code no longer works. Ask for a new one.';
      throw new ApiError(400, 'code_expired', message);
    }
    await spend(trx, subject, TRIES_PER_ADDRESS, now());
    const right = live.code_hash === keyedHash(authSecret, 'code', email, code);
    await trx
      .updateTable('sign_in_codes')
      .set({ tries_left: right ? 0 : live.tries_left - 1 })
      .where('auth_subject', '=', subject)
      .execute();
    return right;
  });
  if (!matched) throw new ApiError(400, 'wrong_code', 'That code is wrong.');
  await refund(db, subject, [...CODES_PER_ADDRESS, ...TRIES_PER_ADDRESS]);
}

export async function purgeCodes({ db, now }: Deps): Promise<void> {
  await db
    .deleteFrom('sign_in_codes')
    .where('expires_at', '<=', now())
    .execute();
  await db.deleteFrom('budgets').where('resets_at', '<=', now()).execute();
}
