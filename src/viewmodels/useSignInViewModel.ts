import { cleanText, emailSchema, SIGN_IN_CODE_DIGITS } from '@sayslip/core';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/platform';
import { useSessionHost, useSessionState } from '../context/session';
import { isUnreachable, refusalOf } from '../services/http';
import { useTask } from './shared/useTask';

const RESEND_SECONDS = 30;

interface SignInViewModel {
  online: boolean;
  expired: boolean;
  email: string;
  setEmail(email: string): void;
  /** The address that a code went to, once one has. */
  sentTo: string | null;
  code: string;
  typeCode(code: string): void;
  secondsToResend: number;
  busy: boolean;
  error: string | undefined;
  sendCode(): void;
  submitCode(): void;
  changeEmail(): void;
}

function explain(error: unknown, t: TFunction): string {
  const refusal = refusalOf(error);
  switch (refusal?.code) {
    case 'wrong_code':
    case 'code_expired':
    case 'mail_failed':
      return t(`signIn.errors.${refusal.code}`);
    case 'rate_limited':
      return t('signIn.errors.rate_limited', {
        minutes: Math.ceil((refusal.retryAfterSeconds ?? 60) / 60),
      });
    default:
      return t(
        isUnreachable(error)
          ? 'signIn.errors.unreachable'
          : 'signIn.errors.failed',
      );
  }
}

export function useSignInViewModel(): SignInViewModel {
  const { t } = useTranslation();
  const host = useSessionHost();
  const session = useSessionState();
  const { network } = usePlatform().devices;
  const expiredEmail =
    session.status === 'signedOut' ? session.expiredEmail : undefined;
  const [online, setOnline] = useState(true);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const [secondsToResend, setSecondsToResend] = useState(0);
  const task = useTask<string | undefined>();

  useEffect(() => network.watch(setOnline), [network]);

  useEffect(() => {
    if (secondsToResend === 0) return;
    const timer = setTimeout(
      () => setSecondsToResend(secondsToResend - 1),
      1000,
    );
    return () => clearTimeout(timer);
  }, [secondsToResend]);

  function attempt(work: () => Promise<void>): void {
    void task.run(() =>
      work()
        .then(
          () => undefined,
          error => explain(error, t),
        )
        .finally(() => setCode('')),
    );
  }

  function submit(digits: string): void {
    if (digits.length < SIGN_IN_CODE_DIGITS)
      task.setResult(t('signIn.errors.shortCode'));
    else if (sentTo) attempt(() => host.signIn(sentTo, digits));
  }

  return {
    online,
    email,
    setEmail,
    sentTo,
    code,
    secondsToResend,
    expired: expiredEmail !== undefined,
    busy: task.busy,
    error: task.result,
    sendCode() {
      const address = emailSchema.safeParse(cleanText(email)).data;
      if (!address) return task.setResult(t('signIn.errors.badEmail'));
      attempt(async () => {
        await host.requestCode(address);
        setSentTo(address);
        setSecondsToResend(RESEND_SECONDS);
      });
    },
    typeCode(digits) {
      setCode(digits);
      if (digits.length === SIGN_IN_CODE_DIGITS) submit(digits);
    },
    submitCode: () => submit(code),
    changeEmail() {
      setSentTo(null);
      task.setResult(undefined);
    },
  };
}
