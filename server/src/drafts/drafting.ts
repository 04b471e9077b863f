import { randomUUID } from 'node:crypto';
import type { Draft, DraftReply, DraftRequest } from '@sayslip/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Deps } from '../deps';
import type { Entitlements } from '../entitlements';
import { ApiError, rateLimited, unauthorized } from '../http/errors';
import { SECOND } from '../time';
import { composeDraft } from './compose';
import { attemptWithKey, count, release, reserve, type Attempt } from './quota';

/** The lease outlasts the deadline by this much, so a draft that ends in time can be counted. */
export const LEASE_MARGIN = 5 * SECOND;

export interface Drafting extends Deps {
  entitlements: Entitlements;
  draftDeadlineMs: number;
}

export interface Order {
  userId: string;
  request: DraftRequest;
  idempotencyKey: string | undefined;
  /** Aborts at the deadline, or when the caller hangs up. */
  signal: AbortSignal;
  callerLeft(): boolean;
  log: FastifyBaseLogger;
}

function draftFailed(status: 502 | 504): ApiError {
  const message =
    'The draft could not be made, and was not counted. Try again.';
  return new ApiError(status, 'draft_failed', message);
}

function draftInFlight(): ApiError {
  const message = 'A draft is still being made. Try again in a moment.';
  return new ApiError(429, 'draft_in_flight', message, {
    retryAfterSeconds: 1,
  });
}

async function draftInReservedPlace(
  drafting: Drafting,
  { request, signal, callerLeft, log }: Order,
  attempt: Attempt,
): Promise<DraftReply> {
  try {
    const draft = await composeDraft(drafting.model, request, signal).catch(
      err => {
        if (!callerLeft()) log.warn({ err }, 'the model gave no usable draft');
        throw draftFailed(signal.aborted ? 504 : 502);
      },
    );
    const used = callerLeft() ? null : await count(drafting, attempt, draft);
    if (used === null) throw draftFailed(504);
    return { ...draft, used, allowance: attempt.allowance };
  } catch (error) {
    await release(drafting, attempt);
    throw error;
  }
}

export async function draftFor(
  drafting: Drafting,
  order: Order,
  recheck = false,
): Promise<DraftReply> {
  const { userId, request, idempotencyKey, signal } = order;
  const { entitlement, subscriptionKeys } = await drafting.entitlements.current(
    userId,
    recheck ? { recheckUntil: signal } : {},
  );
  // The store has not said that the plan is unchanged, so this is no 402.
  if (recheck && signal.aborted) throw draftFailed(504);
  const allowance = entitlement.monthlyAllowance;
  const attempt = {
    id: randomUUID(),
    userId,
    subscriptionKeys,
    allowance,
    request,
    idempotencyKey,
  };
  const reservation = await reserve(
    drafting,
    attempt,
    drafting.draftDeadlineMs + LEASE_MARGIN,
  );
  const usage = { used: reservation.used, allowance };

  switch (reservation.outcome) {
    case 'reserved':
      return draftInReservedPlace(drafting, order, attempt);
    case 'replayed':
      return { ...reservation.kept_draft, ...usage };
    case 'spent':
      // The store may know of an upgrade or a renewal that has not reached us.
      if (!recheck) return draftFor(drafting, order, true);
      throw new ApiError(
        402,
        'quota_spent',
        `This month's ${allowance} drafts are used.`,
        { details: usage },
      );
    case 'inFlight':
      throw draftInFlight();
    case 'rateLimited':
      throw rateLimited(
        'Too many drafts were started. Try again later.',
        drafting.now(),
        reservation.retry_at,
      );
    case 'keyReused':
      throw new ApiError(
        422,
        'key_reused',
        'This Idempotency-Key belongs to another note or ticket type.',
      );
    case 'noAccount':
      throw unauthorized();
  }
}

/** The draft that a key has already paid for. Unlike a replay, this never starts a new one. */
export async function keptDraft(
  deps: Deps,
  userId: string,
  idempotencyKey: string,
): Promise<Draft> {
  const { draft, inFlight } = await attemptWithKey(
    deps,
    userId,
    idempotencyKey,
  );
  if (draft) return draft;
  throw inFlight
    ? draftInFlight()
    : new ApiError(404, 'not_found', 'No draft is kept for this key.');
}
