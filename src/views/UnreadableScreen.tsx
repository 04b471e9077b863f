import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Brand } from '../components/Brand';
import { Button, EmptyState, Screen } from '../ui';

/** Shown instead of an empty list when the phone's own data can't be read. */
export function UnreadableScreen({
  needsUpdate,
  onRetry,
}: {
  needsUpdate: boolean;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Brand />}>
      <EmptyState
        icon="alert-circle"
        title={t('app.unreadable')}
        body={t(needsUpdate ? 'app.needsUpdateBody' : 'app.unreadableBody')}
      >
        <Button label={t('app.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
