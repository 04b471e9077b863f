import {
  checkDraft,
  draftSchema,
  type Draft,
  type DraftCheck,
  type DraftField,
} from '@sayslip/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../context/dialog';
import { LONGEST_KEPT_INPUT, readField } from '../models/fields';
import type { TicketRecord } from '../models/ticketRecord';
import { useAppDispatch } from '../store/hooks';
import { forgetDraft } from '../store/tickets/drafting';
import { editLocalWork } from '../store/tickets/editing';
import { fillFields } from '../store/tickets/typing';
import { useTicketNavigation } from './shared/useTicketNavigation';

interface ReviewViewModel {
  check: DraftCheck;
  /** The note's prices, quoted and listed; empty if it has none. */
  prices: string;
  /** The field where editing began, while it lasts. */
  editing: DraftField | null;
  setEditing(field: DraftField | null): void;
  editFirstFinding(): void;
  change(field: DraftField, text: string): void;
  attempts: number;
  accept(): void;
  discard(): void;
}

export function useReviewViewModel(
  { ticket }: TicketRecord,
  draft: Draft,
): ReviewViewModel {
  const { id, roughNote } = ticket;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const { show } = useTicketNavigation();
  const [editing, setEditing] = useState<DraftField | null>(null);
  const [attempts, setAttempts] = useState(0);
  const check = useMemo(() => checkDraft(roughNote, draft), [roughNote, draft]);

  const askToReplace = (): Promise<boolean> =>
    ask({
      title: t('review.replaceTitle'),
      body: t('review.replaceBody'),
      confirmLabel: t('review.replaceConfirm'),
      cancelLabel: t('app.cancel'),
    });

  return {
    check,
    editing,
    setEditing,
    attempts,
    prices: check.prices
      .map(({ start, end }) => `“${roughNote.slice(start, end)}”`)
      .join(', '),
    editFirstFinding: () =>
      setEditing(check.findings[0]?.draft?.field ?? 'scope'),
    change: (field, text) =>
      dispatch(
        editLocalWork(id, {
          aiDraft: { ...draft, [field]: text.slice(0, LONGEST_KEPT_INPUT) },
        }),
      ),
    async accept() {
      const wording: Partial<Draft> = {};
      for (const field of draftSchema.keyof().options) {
        wording[field] = readField(field, draft[field]).value;
        if (wording[field] === undefined) {
          setEditing(field);
          return setAttempts(attempts + 1);
        }
      }
      if (ticket.scope !== '' && !(await askToReplace())) return;
      dispatch(
        fillFields(id, { ...wording, reason: wording.reason || ticket.reason }),
      );
      void dispatch(forgetDraft(id));
      show(id, 'Editor');
    },
    async discard() {
      const confirmed = await ask({
        title: t('review.discardTitle'),
        body: t('review.discardBody'),
        confirmLabel: t('review.discardConfirm'),
        cancelLabel: t('app.cancel'),
        destructive: true,
      });
      if (!confirmed) return;
      void dispatch(forgetDraft(id));
      show(id, 'Note');
    },
  };
}
