import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { TicketStatus } from '@sayslip/core';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Navigation } from '../models/routes';
import { searchMatcher, type TicketSummary } from '../models/ticketSummary';
import { currentTime } from '../store/clock';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshEverything } from '../store/sync/triggers';
import {
  selectFirstRefusal,
  selectSyncStatus,
  type SyncStatus,
} from '../store/syncStatus';
import { startTicket } from '../store/tickets/editing';
import { useTask } from './shared/useTask';
import { useTicketNavigation } from './shared/useTicketNavigation';

export const STATUS_FILTERS = ['all', 'draft', 'approved', 'voided'] as const;
type StatusFilter = TicketStatus | 'all';

const PAGE = 30;

interface TicketListViewModel {
  businessName: string;
  syncStatus: SyncStatus;
  refusal: string | undefined;
  olderFailed: boolean;
  draftCount: number;
  shown: TicketSummary[];
  /** Why nothing is shown, if nothing is. */
  emptiness: 'loading' | 'noTickets' | 'noMatch';
  today: string;
  query: string;
  setQuery(query: string): void;
  filter: StatusFilter;
  setFilter(filter: StatusFilter): void;
  showAll(): void;
  showMore(): void;
  refreshing: boolean;
  refresh(): void;
  open(id: string): void;
  create(): void;
  openSettings(): void;
}

export function useTicketListViewModel(): TicketListViewModel {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const refreshing = useTask<void>();
  const [{ query, filter, limit }, setView] = useState({
    query: '',
    filter: 'all' as StatusFilter,
    limit: PAGE,
  });

  // While another screen covers the list, typing there must not redraw it.
  const { summaries, olderSummaries, firstSync, ...status } = useAppSelector(
    state => ({
      summaries: state.tickets.summaries,
      olderSummaries: state.tickets.olderSummaries,
      firstSync: state.sync.online && state.sync.lastRun === 'none',
      businessName: state.account.profile.businessName,
      syncStatus: selectSyncStatus(state),
      refusal: selectFirstRefusal(state),
    }),
    (before, after) => !focused || shallowEqual(before, after),
  );

  const shown = useMemo(() => {
    const matches = searchMatcher(query);
    const found: TicketSummary[] = [];
    for (const summary of summaries) {
      if ((filter === 'all' || summary.status === filter) && matches(summary))
        found.push(summary);
      if (found.length === limit) break;
    }
    return found;
  }, [summaries, query, filter, limit]);

  const showAll = (): void =>
    setView({ query: '', filter: 'all', limit: PAGE });
  const stillComing =
    summaries.length === 0 ? firstSync : olderSummaries === 'loading';
  const settledEmptiness = summaries.length === 0 ? 'noTickets' : 'noMatch';
  return {
    ...status,
    shown,
    query,
    filter,
    olderFailed: olderSummaries === 'failed',
    draftCount: useMemo(
      () => summaries.filter(summary => summary.status === 'draft').length,
      [summaries],
    ),
    emptiness: stillComing ? 'loading' : settledEmptiness,
    // Noon, so that the cards see one value all day.
    today: new Date(
      new Date(dispatch(currentTime())).setHours(12, 0, 0, 0),
    ).toISOString(),
    setQuery: text => setView({ query: text, filter, limit: PAGE }),
    setFilter: chosen => setView({ query, filter: chosen, limit: PAGE }),
    showAll,
    showMore() {
      if (shown.length === limit) setView({ query, filter, limit: limit * 2 });
    },
    refreshing: refreshing.busy,
    refresh: () => refreshing.run(() => dispatch(refreshEverything())),
    open: useTicketNavigation().open,
    create() {
      showAll();
      navigation.navigate('Note', { id: dispatch(startTicket()) });
    },
    openSettings: () => navigation.navigate('Settings'),
  };
}
