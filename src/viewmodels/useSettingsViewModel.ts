import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAsk } from '../context/dialog';
import { useSessionHost } from '../context/session';
import type { Navigation } from '../models/routes';
import { editProfile, pickLogo } from '../store/account/profile';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { ImportProblem } from '../store/images';
import { countUnsentTickets } from '../store/syncStatus';
import type { Question } from '../ui';
import { useDraftsLeft, type DraftsLeft } from './shared/useDraftsLeft';
import { useProfileFields } from './shared/useProfileFields';
import { useTask } from './shared/useTask';

interface SettingsViewModel {
  field: ReturnType<typeof useProfileFields>;
  currency: string;
  chooseCurrency(code: string): void;
  logoId: string | null;
  pickingLogo: boolean;
  logoProblem: ImportProblem | null | undefined;
  pickLogo(): void;
  removeLogo(): void;
  drafts: DraftsLeft | null;
  openPlans(): void;
  email: string;
  leaving: boolean;
  leaveError: string | undefined;
  signOut(): void;
  deleteAccount(): void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const host = useSessionHost();
  const { user, profile } = useAppSelector(state => state.account);
  const field = useProfileFields();
  const logo = useTask<ImportProblem | null>();
  const leaving = useTask<string | undefined>();

  async function leave(
    question: Question,
    way: () => Promise<void>,
    failure: string,
  ): Promise<void> {
    if (!(await ask({ ...question, cancelLabel: t('app.cancel') }))) return;
    await leaving.run(() =>
      way().then(
        () => undefined,
        () => failure,
      ),
    );
  }

  return {
    field,
    currency: profile.currency,
    chooseCurrency(code) {
      Keyboard.dismiss();
      field('currency').onChangeText(code);
    },
    logoId: profile.logoId,
    pickingLogo: logo.busy,
    logoProblem: logo.result,
    pickLogo: () => logo.run(() => dispatch(pickLogo())),
    removeLogo: () => dispatch(editProfile({ logoId: null })),
    drafts: useDraftsLeft(),
    openPlans: () => navigation.navigate('Plans', {}),
    email: user.email,
    leaving: leaving.busy,
    leaveError: leaving.result,
    signOut() {
      const count = dispatch((_dispatch, getState) =>
        countUnsentTickets(getState()),
      );
      const body =
        count > 0 ? t('settings.unsent', { count }) : t('settings.signOutBody');
      void leave(
        {
          title: t('settings.signOutTitle'),
          body,
          confirmLabel: t('settings.signOut'),
        },
        host.signOut,
        t('settings.signOutFailed'),
      );
    },
    deleteAccount: () =>
      leave(
        {
          title: t('settings.deleteTitle'),
          body: t('settings.deleteBody'),
          confirmLabel: t('settings.deleteConfirm'),
          destructive: true,
        },
        host.deleteAccount,
        t('settings.deleteFailed'),
      ),
  };
}
