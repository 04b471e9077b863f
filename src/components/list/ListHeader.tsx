import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SyncStatus } from '../../store/syncStatus';
import {
  Card,
  HeaderBand,
  Icon,
  IconButton,
  radius,
  Row,
  size,
  Tappable,
  Text,
  themedStyles,
  useWindowShape,
  type IconName,
} from '../../ui';
import { SaveFailedNotice } from '../AppScreen';
import { ListSummary } from './ListSummary';

const SYNC_ICONS: Record<SyncStatus, IconName> = {
  synced: 'cloud',
  syncing: 'refresh-cw',
  offline: 'cloud-off',
  failed: 'cloud-off',
  refused: 'alert-circle',
};

const useStyles = themedStyles(({ colors }) => ({
  initial: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.action,
  },
  name: { flex: 1, justifyContent: 'center' },
}));

interface Props {
  businessName: string;
  syncStatus: SyncStatus;
  draftCount: number;
  onSync(): void;
  onSettings(): void;
}

export function ListHeader({
  businessName,
  syncStatus,
  draftCount,
  onSync,
  onSettings,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { short } = useWindowShape();
  const name = businessName || t('app.name');
  return (
    <HeaderBand gradient="home">
      <Row gap="md">
        {!short && (
          <View aria-hidden style={styles.initial}>
            <Text variant="title" color="onAction" allowFontScaling={false}>
              {[...name][0]?.toUpperCase()}
            </Text>
          </View>
        )}
        <Tappable
          accessibilityHint={t('list.syncNow')}
          onPress={onSync}
          style={styles.name}
        >
          <Text
            variant="title"
            color="onAction"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
          <Row gap="xs">
            <Icon name={SYNC_ICONS[syncStatus]} size={14} color="onAction" />
            <Text
              variant="small"
              color="onAction"
              fill
              maxFontSizeMultiplier={1.3}
            >
              {t(`list.sync.${syncStatus}`)}
            </Text>
          </Row>
        </Tappable>
        <IconButton
          kind="header"
          icon="settings"
          label={t('list.settings')}
          onPress={onSettings}
        />
      </Row>
      {!short && (
        <Card>
          <ListSummary draftCount={draftCount} />
        </Card>
      )}
      <SaveFailedNotice />
    </HeaderBand>
  );
}
