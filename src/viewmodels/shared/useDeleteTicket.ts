import type { Ticket } from '@sayslip/core';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../context/dialog';
import { ticketName } from '../../i18n/names';
import { useAppDispatch } from '../../store/hooks';
import { removeTicket } from '../../store/tickets/lifecycle';

export function useDeleteTicket(ticket: Ticket): () => Promise<void> {
  const { t } = useTranslation();
  const ask = useAsk();
  const dispatch = useAppDispatch();
  return async () => {
    const confirmed = await ask({
      title: t('ticket.deleteTitle', { name: ticketName(ticket, t) }),
      body: t(
        ticket.approval
          ? 'ticket.deleteApprovedBody'
          : 'ticket.deleteDraftBody',
      ),
      confirmLabel: t('ticket.deleteConfirm'),
      cancelLabel: t('app.cancel'),
      destructive: true,
    });
    // An approval that synced in while the question was open is not what the user agreed to delete.
    const approvalNow = dispatch(
      (_dispatch, getState) =>
        getState().tickets.records[ticket.id]?.ticket.approval,
    );
    if (
      confirmed &&
      approvalNow !== undefined &&
      approvalNow?.id === ticket.approval?.id
    ) {
      await dispatch(removeTicket(ticket.id));
    }
  };
}
