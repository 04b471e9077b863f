import type { Ticket } from '@sayslip/core';
import { useAppDispatch } from '../../store/hooks';
import { approve, type GivenApproval } from '../../store/tickets/lifecycle';
import { useTask } from './useTask';
import { useTicketNavigation } from './useTicketNavigation';

interface SavingApproval {
  busy: boolean;
  failed: boolean;
  save(given: GivenApproval): Promise<void>;
}

/** Locks the ticket and leads to Share. After a failed write the screen stays as it is. */
export function useSaveApproval(shown: Ticket): SavingApproval {
  const dispatch = useAppDispatch();
  const { show } = useTicketNavigation();
  const { busy, result, run } = useTask<boolean>();
  const save = (given: GivenApproval): Promise<void> =>
    run(async () => {
      const saved = await dispatch(approve(shown, given));
      if (saved) show(shown.id, 'Detail', 'Share');
      return saved;
    });
  return { busy, failed: result === false, save };
}
