import { useNavigation } from '@react-navigation/native';
import { checkMoney, readinessProblems, type MoneyHint } from '@sayslip/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { totalRows } from '../documents';
import { FIELDS, fieldNameOf, type FieldName } from '../models/fields';
import { offeredLines, type OfferedLine } from '../models/offeredLines';
import type { Navigation } from '../models/routes';
import type { TicketRecord } from '../models/ticketRecord';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { editTicket } from '../store/tickets/editing';
import { fillFields } from '../store/tickets/typing';
import { useDeleteTicket } from './shared/useDeleteTicket';

interface EditorViewModel {
  currency: string;
  saved: boolean;
  /** The wording was there when the editor opened, so pricing is the next thing to do. */
  startAtPricing: boolean;
  offers: OfferedLine[];
  /** Null while a number can't be read, since any total would then be a guess. */
  totals: ReturnType<typeof totalRows> | null;
  hints: MoneyHint[];
  /** How often the user has tried to go on. Blanks are marked from the first try. */
  attempts: number;
  needsLine: boolean;
  setNoCharge(noCharge: boolean): void;
  copyNoteToScope(): void;
  editNote(): void;
  getApproval(): void;
  remove(): void;
}

/** Only a field that the user can see here may hold up the approval. */
function isInEditor(name: FieldName, noCharge: boolean): boolean {
  const isPricing =
    FIELDS[name].amount !== undefined ||
    name === 'description' ||
    name === 'unit';
  return name !== 'roughNote' && !(noCharge && isPricing);
}

export function useEditorViewModel({
  ticket,
  local,
}: TicketRecord): EditorViewModel {
  const {
    id,
    reference,
    roughNote,
    scope,
    laborLines,
    materialLines,
    taxPercent,
    noCharge,
  } = ticket;
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const [attempts, setAttempts] = useState(0);
  const [startAtPricing] = useState(scope !== '');

  const hasLines = laborLines.length + materialLines.length > 0;
  const unreadNames = Object.keys(local.unread)
    .map(fieldNameOf)
    .filter(name => isInEditor(name, noCharge));
  const unreadAmount =
    (!noCharge && taxPercent === '') ||
    unreadNames.some(name => FIELDS[name].amount);
  const currency = useAppSelector(state => state.account.profile.currency);
  const priced = useMemo(
    () => ({ laborLines, materialLines, taxPercent, noCharge }),
    [laborLines, materialLines, taxPercent, noCharge],
  );
  const totals = useMemo(
    () => totalRows(priced, currency, t),
    [priced, currency, t],
  );
  const hints = useMemo(
    () => checkMoney({ ...priced, roughNote, scope }),
    [priced, roughNote, scope],
  );

  return {
    totals: unreadAmount ? null : totals,
    hints: !unreadAmount && (hasLines || noCharge) ? hints : [],
    currency,
    saved: useAppSelector(state => !state.sync.saveFailed),
    offers: useMemo(
      () => offeredLines({ roughNote, reference }),
      [roughNote, reference],
    ),
    attempts,
    startAtPricing,
    needsLine: attempts > 0 && !hasLines && !noCharge,
    setNoCharge: ticked => dispatch(editTicket(id, { noCharge: ticked })),
    copyNoteToScope() {
      Keyboard.dismiss();
      dispatch(fillFields(id, { scope: roughNote }));
    },
    editNote: () => navigation.navigate('Note', { id }),
    getApproval() {
      Keyboard.dismiss();
      if (
        readinessProblems(ticket).length > 0 ||
        unreadAmount ||
        unreadNames.length > 0
      )
        setAttempts(attempts + 1);
      else navigation.navigate('Approval', { id });
    },
    remove: useDeleteTicket(ticket),
  };
}
