import type { Approval } from './schema';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Minutes east of UTC on this device at that moment. */
export function localUtcOffset(time: string): number {
  return 0 - new Date(time).getTimezoneOffset();
}

const shifted = (time: string, utcOffsetMinutes: number): Date =>
  new Date(Date.parse(time) + utcOffsetMinutes * 60_000);

/** "14 Mar 2025". Month names are ours because Intl's differ between phones. */
export function formatDate(
  time: string,
  utcOffsetMinutes: number = localUtcOffset(time),
): string {
  const clock = shifted(time, utcOffsetMinutes);
  return `${clock.getUTCDate()} ${MONTHS[clock.getUTCMonth()]} ${clock.getUTCFullYear()}`;
}

/** "14 Mar 2025 9:42" */
export function formatDateTime(
  time: string,
  utcOffsetMinutes: number = localUtcOffset(time),
): string {
  const clock = shifted(time, utcOffsetMinutes);
  const minutes = String(clock.getUTCMinutes()).padStart(2, '0');
  return `${formatDate(time, utcOffsetMinutes)} ${clock.getUTCHours()}:${minutes}`;
}

export function buildApprovalLine(
  approval: Omit<Approval, 'approvalLine'>,
): string {
  const how = {
    signature: 'by signature',
    verbal: 'verbally',
    writtenReply: `in writing by ${approval.channel}`,
  }[approval.method];
  const when = formatDateTime(approval.approvedAt, approval.utcOffsetMinutes);
  return `Approved ${how} by ${approval.approverName}, ${when}`;
}
