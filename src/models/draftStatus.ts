const FAILURES = ['unreachable', 'rateLimited', 'failed', 'noReply'] as const;

export type DraftFailure = (typeof FAILURES)[number];
export type DraftOutcome =
  'drafted' | 'cancelled' | 'quotaSpent' | DraftFailure;
export type DraftStatus = 'drafting' | DraftOutcome;

export function failureOf(status?: DraftStatus): DraftFailure | undefined {
  return FAILURES.find(failure => failure === status);
}
