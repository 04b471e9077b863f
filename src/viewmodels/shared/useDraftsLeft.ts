import { draftsLeft, quotaPeriod } from '@sayslip/core';
import { currentTime } from '../../store/clock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export interface DraftsLeft {
  left: number;
  allowance: number;
  resetsAt: string;
}

/** Null until the server has first been heard from. */
export function useDraftsLeft(): DraftsLeft | null {
  const usage = useAppSelector(state => state.account.plan?.usage);
  const now = useAppDispatch()(currentTime());
  if (!usage) return null;
  const { allowance, resetsAt } = usage;
  // The month can turn while the phone is offline.
  if (now >= resetsAt)
    return {
      left: allowance,
      allowance,
      resetsAt: quotaPeriod(new Date(now)).end.toISOString(),
    };
  return { left: draftsLeft(usage), allowance, resetsAt };
}
