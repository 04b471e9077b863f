import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { editTicket } from '../../store/tickets/editing';
import { useTicketNavigation } from './useTicketNavigation';

/** Goes on to the editor without a draft. The scope starts empty, because the note is private. */
export function useWriteMyself(): (id: string) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { show } = useTicketNavigation();
  return id => {
    dispatch(
      editTicket(id, ticket => ({
        title: ticket.title || ticket.jobName,
        approvalWording:
          ticket.approvalWording || t(`ticket.defaultWording.${ticket.type}`),
      })),
    );
    show(id, 'Editor');
  };
}
