import { useNavigation } from '@react-navigation/native';
import {
  approvalProblems,
  type Approval,
  type Business,
  type Photo,
  type Ticket,
} from '@sayslip/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAsk } from '../context/dialog';
import { approvalRequest, totalRows } from '../documents';
import { readField } from '../models/fields';
import type { Navigation } from '../models/routes';
import { NO_LOCAL_WORK, type ApprovalForm } from '../models/ticketRecord';
import { currentTime } from '../store/clock';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { ImportProblem } from '../store/images';
import { editLocalWork } from '../store/tickets/editing';
import { addScreenshots, removeScreenshot } from '../store/tickets/photos';
import { useProfileFields, type FieldBinding } from './shared/useProfileFields';
import { useSaveApproval } from './shared/useSaveApproval';
import { useTask } from './shared/useTask';
import { useTextCustomer } from './shared/useTextCustomer';

export interface ApprovalViewModel {
  business: Business;
  /** Set when the business had no name as this screen opened. */
  businessNameField: FieldBinding | null;
  form: ApprovalForm;
  change(changes: Partial<ApprovalForm>): void;
  attempts: number;
  inFuture: boolean;
  screenshots: Photo[];
  picking: boolean;
  pickProblem: ImportProblem | null | undefined;
  addScreenshot(): void;
  removeScreenshot(id: string): void;
  summaryCopied: boolean;
  /** Set when the total is no longer the one that the customer was texted. */
  repriced: string | null;
  textSummary(): void;
  saving: boolean;
  saveFailed: boolean;
  submit(): void;
}

export function useApprovalViewModel(ticket: Ticket): ApprovalViewModel {
  const { id } = ticket;
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const business = useAppSelector(state => state.account.profile);
  const { approvalForm, screenshots } = useAppSelector(
    state => state.tickets.records[id]?.local ?? NO_LOCAL_WORK,
  );
  const [askForName] = useState(business.businessName === '');
  const [attempts, setAttempts] = useState(0);
  const profileField = useProfileFields();
  const textCustomer = useTextCustomer();
  const texting = useTask<boolean>();
  const picking = useTask<ImportProblem | null>();
  const saving = useSaveApproval(ticket);

  const [form, setForm] = useState<ApprovalForm>({
    method: 'signature',
    approverName: ticket.customerName,
    channel: 'text',
    note: '',
    ...approvalForm,
  });
  const { method, approvedAt } = form;
  const inFuture =
    approvedAt !== undefined && approvedAt > dispatch(currentTime());
  const total = totalRows(ticket, business.currency, t).total.amount;
  const { textedTotal = total } = form;
  const repriced =
    method === 'writtenReply' && textedTotal !== total
      ? t('approval.repriced', { textedTotal, total })
      : null;

  function change(changes: Partial<ApprovalForm>): void {
    setForm({ ...form, ...changes });
    void dispatch(
      editLocalWork(id, { approvalForm: { ...approvalForm, ...changes } }),
    );
  }

  const confirmNewTotal = (body: string): Promise<boolean> =>
    ask({
      title: t('approval.repricedTitle', { total }),
      body,
      confirmLabel: t('approval.repricedConfirm'),
      cancelLabel: t('app.cancel'),
    });

  function readForm(): Pick<
    Approval,
    'method' | 'approverName' | 'signatureSvg' | 'channel' | 'note'
  > | null {
    const approverName = readField('approverName', form.approverName).value;
    const note = method === 'verbal' ? readField('note', form.note).value : '';
    if (approverName === undefined || note === undefined || inFuture)
      return null;
    const given = {
      method,
      approverName,
      note,
      signatureSvg: null,
      channel: method === 'writtenReply' ? form.channel : null,
    };
    return approvalProblems(given, screenshots.length).length === 0
      ? given
      : null;
  }

  return {
    business,
    form,
    attempts,
    inFuture,
    screenshots,
    businessNameField:
      askForName || business.businessName === ''
        ? profileField('businessName')
        : null,
    change,
    picking: picking.busy,
    pickProblem: picking.result,
    addScreenshot: () => picking.run(() => dispatch(addScreenshots(id))),
    removeScreenshot(photoId) {
      picking.setResult(null);
      dispatch(removeScreenshot(id, photoId));
    },
    summaryCopied: texting.result === false,
    repriced,
    textSummary() {
      change({ textedTotal: total });
      void texting.run(() =>
        textCustomer(
          ticket.customerPhone,
          approvalRequest(ticket, business, t),
        ),
      );
    },
    saving: saving.busy,
    saveFailed: saving.failed,
    async submit() {
      Keyboard.dismiss();
      const named = business.businessName !== '';
      if (named && method === 'signature')
        return navigation.navigate('Sign', { id });
      const given = readForm();
      if (!named || !given) return setAttempts(attempts + 1);
      if (repriced && !(await confirmNewTotal(repriced))) return;
      await saving.save({ ...given, approvedAt });
    },
  };
}
