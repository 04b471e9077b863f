import { useNavigation } from '@react-navigation/native';
import type { Ticket } from '@sayslip/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../context/dialog';
import type { Navigation } from '../models/routes';
import type { TicketSummary } from '../models/ticketSummary';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { reopen } from '../store/tickets/lifecycle';
import { useDeleteTicket } from './shared/useDeleteTicket';
import { useTicketNavigation } from './shared/useTicketNavigation';

interface DetailViewModel {
  revisions: TicketSummary[];
  openRevision(id: string): void;
  /** The note starts hidden, since the customer may still be looking. */
  noteShown: boolean;
  toggleNote(): void;
  share(): void;
  reopen(): void;
  remove(): void;
}

export function useDetailViewModel(ticket: Ticket): DetailViewModel {
  const { id, reference } = ticket;
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const { open } = useTicketNavigation();
  const summaries = useAppSelector(state => state.tickets.summaries);
  const [noteShown, setNoteShown] = useState(false);

  return {
    revisions: useMemo(
      () =>
        summaries
          .filter(summary => summary.reference === reference)
          .sort((a, b) => b.revision - a.revision),
      [summaries, reference],
    ),
    openRevision: open,
    noteShown,
    toggleNote: () => setNoteShown(!noteShown),
    share: () => navigation.navigate('Share', { id }),
    async reopen() {
      const confirmed = await ask({
        title: t('detail.reopenTitle'),
        body: t('detail.reopenBody', { revision: ticket.revision + 1 }),
        confirmLabel: t('detail.reopenConfirm'),
        cancelLabel: t('app.cancel'),
      });
      // It fails only if another device voided or deleted it meanwhile, which the screen then shows.
      const nextId =
        confirmed && (await dispatch(reopen(id)).catch(() => null));
      if (nextId) await open(nextId);
    },
    remove: useDeleteTicket(ticket),
  };
}
