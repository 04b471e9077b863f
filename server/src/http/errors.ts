import { z } from 'zod';
import { SECOND } from '../time';

export const errorSchema = z.object({ code: z.string(), message: z.string() });

interface Extras {
  /** Sent in the body, beside `code` and `message`. */
  details?: object;
  retryAfterSeconds?: number;
}

/** Throw it from a route to answer `{code, message}` with that status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extras: Extras = {},
  ) {
    super(message);
  }
}

export function unauthorized(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

export function rateLimited(message: string, now: Date, until: Date): ApiError {
  const seconds = Math.ceil((until.getTime() - now.getTime()) / SECOND);
  return new ApiError(429, 'rate_limited', message, {
    retryAfterSeconds: Math.max(1, seconds),
  });
}
