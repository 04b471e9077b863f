import { useNavigation } from '@react-navigation/native';
import type { TicketType } from '@sayslip/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAsk } from '../context/dialog';
import { failureOf, type DraftFailure } from '../models/draftStatus';
import type { Navigation } from '../models/routes';
import type { TicketRecord } from '../models/ticketRecord';
import { recentJobs, type JobDetails } from '../models/ticketSummary';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  cancelDraft,
  giveConsent,
  lookUpConsent,
  requestDraft,
} from '../store/tickets/drafting';
import { editTicket } from '../store/tickets/editing';
import { draftStatusChanged } from '../store/tickets/slice';
import { fillFields } from '../store/tickets/typing';
import { useDeleteTicket } from './shared/useDeleteTicket';
import { useTask } from './shared/useTask';
import { useWriteMyself } from './shared/useWriteMyself';

interface NoteViewModel {
  online: boolean;
  jobs: JobDetails[];
  chooseJob(job: JobDetails): void;
  setType(type: TicketType): void;
  attempts: number;
  noteMissing: boolean;
  drafting: boolean;
  failure: DraftFailure | undefined;
  draft(): void;
  cancel(): void;
  review(): void;
  writeMyself(): void;
  remove(): void;
}

export function useNoteViewModel({
  ticket,
  local,
}: TicketRecord): NoteViewModel {
  const { id } = ticket;
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const writeMyself = useWriteMyself();
  const [jobs] = useState(() =>
    dispatch((_dispatch, getState) =>
      recentJobs(getState().tickets.summaries, id),
    ),
  );
  const [attempts, setAttempts] = useState(0);
  const asking = useTask<void>();
  const status = useAppSelector(state => state.tickets.draftStatuses[id]);
  const review = (): void => navigation.navigate('Review', { id });

  async function mayUseAi(): Promise<boolean> {
    const consent = await dispatch(lookUpConsent());
    if (!consent) dispatch(draftStatusChanged({ id, status: 'unreachable' }));
    if (!consent || consent.given) return consent !== null;
    const agreed = await ask({
      title: t('note.consentTitle'),
      body: t('note.consentBody', { provider: consent.provider }),
      confirmLabel: t('note.consentAllow'),
      cancelLabel: t('note.consentRefuse'),
    });
    if (agreed) dispatch(giveConsent(consent.provider));
    return agreed;
  }

  async function send(): Promise<void> {
    const outcome = await dispatch(requestDraft(id));
    // If the user has gone elsewhere, the draft waits for them on the ticket.
    if (!navigation.isFocused()) return;
    if (outcome === 'drafted') review();
    else if (outcome === 'quotaSpent')
      navigation.navigate('Plans', { noteId: id });
  }

  return {
    online: useAppSelector(state => state.sync.online),
    jobs,
    chooseJob(job) {
      Keyboard.dismiss();
      dispatch(fillFields(id, job));
    },
    setType: type => dispatch(editTicket(id, { type })),
    attempts,
    noteMissing: attempts > 0 && ticket.roughNote === '',
    drafting: status === 'drafting',
    failure: failureOf(status),
    draft() {
      Keyboard.dismiss();
      if (ticket.roughNote === '' || 'roughNote' in local.unread)
        return setAttempts(attempts + 1);
      void asking.run(async () => {
        if (await mayUseAi()) await send();
      });
    },
    cancel: () => dispatch(cancelDraft(id)),
    review,
    writeMyself: () => writeMyself(id),
    remove: useDeleteTicket(ticket),
  };
}
