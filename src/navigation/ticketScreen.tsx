import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { readinessProblems } from '@sayslip/core';
import { useEffect, useState, type ComponentType } from 'react';
import { routeFor, type Routes, type TicketRoute } from '../models/routes';
import type { TicketRecord } from '../models/ticketRecord';
import { useAppSelector } from '../store/hooks';
import { useTicketNavigation } from '../viewmodels/shared/useTicketNavigation';

const NEEDS = {
  draft: ({ ticket }) => ticket.status === 'draft',
  aiDraft: record => routeFor(record) === 'Review',
  approvable: ({ ticket }) =>
    ticket.status === 'draft' && readinessProblems(ticket).length === 0,
  locked: ({ ticket }) => ticket.status !== 'draft',
} satisfies Record<string, (record: TicketRecord) => boolean>;

/**
 * Hands a screen the ticket that its route names. Sync can approve or delete that ticket at any
 * time; the screen then keeps its last fitting version while the user is led somewhere that fits.
 */
export function ticketScreen(
  View: ComponentType<{ record: TicketRecord }>,
  need: keyof typeof NEEDS,
): ComponentType<NativeStackScreenProps<Routes, TicketRoute>> {
  return function TicketScreen({ route, navigation }) {
    const { id } = route.params;
    const { show } = useTicketNavigation();
    const current = useAppSelector(state => state.tickets.records[id]);
    const fitting = current && NEEDS[need](current) ? current : undefined;
    const [shown, setShown] = useState(fitting);
    if (fitting && fitting !== shown) setShown(fitting);

    // An approval under way is never interrupted: the server keeps it whatever else has happened.
    const mustLeave =
      useIsFocused() && !fitting && !(need === 'approvable' && shown);
    const destination = current && routeFor(current);
    useEffect(() => {
      if (!mustLeave || !navigation.isFocused()) return;
      if (destination) show(id, destination);
      else navigation.popToTop();
    }, [destination, id, mustLeave, navigation, show]);

    return shown && <View record={shown} />;
  };
}
