import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { save } from '../store/saving';
import { HeaderBand, Notice, Screen, TitleBar, type ScreenProps } from '../ui';

export function SaveFailedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!useAppSelector(state => state.sync.saveFailed)) return null;
  return (
    <Notice
      tone="bad"
      title={t('app.saveFailed')}
      text={t('app.saveFailedBody')}
      action={{ label: t('app.retry'), onPress: () => dispatch(save()) }}
    />
  );
}

interface Props extends Omit<ScreenProps, 'header'> {
  title: string;
  corner?: ReactNode;
  /** A card inside the header. */
  summary?: ReactNode;
}

/** A signed-in screen that leads back. */
export function AppScreen({
  title,
  corner,
  summary,
  ...screen
}: Props): ReactElement {
  const { goBack } = useNavigation();
  return (
    <Screen
      {...screen}
      header={
        <HeaderBand gradient="header" twoPanes={screen.twoPanes}>
          <TitleBar title={title} corner={corner} onBack={goBack} />
          {summary}
          <SaveFailedNotice />
        </HeaderBand>
      }
    />
  );
}
