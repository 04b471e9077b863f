import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../context/dialog';
import {
  routeFor,
  type Navigation,
  type TicketRoute,
} from '../../models/routes';
import { useAppDispatch } from '../../store/hooks';
import { openTicket } from '../../store/tickets/loading';

interface TicketNavigation {
  /** Leaves only the list under these screens, so Back never returns to a finished step. */
  show(id: string, ...routes: TicketRoute[]): void;
  /** Loads a ticket and shows it where the user left off. */
  open(id: string): Promise<void>;
}

export function useTicketNavigation(): TicketNavigation {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const ask = useAsk();

  return useMemo(() => {
    function show(id: string, ...routes: TicketRoute[]): void {
      // Reusing the list's key keeps its search and scroll position.
      const list = {
        name: 'Tickets',
        key: navigation.getState().routes[0]?.key,
      } as const;
      navigation.reset({
        index: routes.length,
        routes: [list, ...routes.map(name => ({ name, params: { id } }))],
      });
    }
    async function open(id: string): Promise<void> {
      const record = await dispatch(openTicket(id)).catch(() => null);
      if (record) show(id, routeFor(record));
      else
        await ask({
          title: t('ticket.unreadable'),
          body: t('app.unreadableBody'),
          confirmLabel: t('app.ok'),
        });
    }
    return { show, open };
  }, [ask, dispatch, navigation, t]);
}
