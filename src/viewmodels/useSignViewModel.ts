import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  formatMoney,
  isSignature,
  LIMITS,
  signatureToSvg,
  ticketTotals,
  type Stroke,
  type Ticket,
} from '@sayslip/core';
import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../context/dialog';
import { readField } from '../models/fields';
import { useAppSelector } from '../store/hooks';
import { useSaveApproval } from './shared/useSaveApproval';

interface SignViewModel {
  title: string;
  wording: string;
  name: string;
  setName(name: string): void;
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
  tried: boolean;
  problem: string | undefined;
  saving: boolean;
  clear(): void;
  accept(): void;
}

export function useSignViewModel(opened: Ticket): SignViewModel {
  const { t } = useTranslation();
  // The customer signs what they read, even if another device edits the draft meanwhile.
  const [ticket] = useState(opened);
  const currency = useAppSelector(state => state.account.profile.currency);
  const total = useMemo(
    () => formatMoney(ticketTotals(ticket).total, currency),
    [ticket, currency],
  );
  const [name, setName] = useState(ticket.customerName);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [tried, setTried] = useState(false);
  const saving = useSaveApproval(ticket);
  const navigation = useNavigation();
  const ask = useAsk();

  // Android takes a stroke from the screen's edge for Back. A reset is our own move on to Share.
  usePreventRemove(isSignature(strokes), async ({ data: { action } }) => {
    const question = {
      title: t('sign.leaveTitle'),
      body: t('sign.leaveBody'),
      confirmLabel: t('sign.leave'),
      cancelLabel: t('sign.stay'),
      destructive: true,
    };
    if (action.type === 'RESET' || (await ask(question)))
      navigation.dispatch(action);
  });

  function inkProblem(): string | undefined {
    if (!isSignature(strokes)) return t('problems.needsSignature');
    if (signatureToSvg(strokes).length > LIMITS.signatureChars)
      return t('problems.signatureTooLarge');
  }

  return {
    name,
    setName,
    strokes,
    setStrokes,
    tried,
    title: ticket.noCharge
      ? t('sign.titleNoCharge')
      : t('sign.title', { total }),
    wording: ticket.approvalWording,
    problem:
      (tried ? inkProblem() : undefined) ??
      (saving.failed ? t('approval.notSaved') : undefined),
    saving: saving.busy,
    clear() {
      setStrokes([]);
      setTried(false);
    },
    accept() {
      setTried(true);
      const approverName = readField('approverName', name).value;
      if (approverName && !inkProblem()) {
        void saving.save({
          method: 'signature',
          approverName,
          signatureSvg: signatureToSvg(strokes),
        });
      }
    },
  };
}
