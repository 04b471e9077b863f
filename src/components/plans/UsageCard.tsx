import {
  formatDate,
  formatDateTime,
  MONTHLY_DRAFTS,
  type Entitlement,
} from '@sayslip/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Row, space, Text, themedStyles } from '../../ui';
import { useDraftsLeft } from '../../viewmodels/shared/useDraftsLeft';

const useStyles = themedStyles(({ tones }) => ({
  card: { gap: space.sm },
  track: {
    height: space.sm,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: tones.neutral.ground,
  },
  left: { height: '100%', backgroundColor: tones.info.strip },
}));

function whatComesNext(
  { tier, nextTier, expiresAt }: Entitlement,
  t: TFunction,
): string {
  if (tier === 'free' || !expiresAt) return '';
  const date = formatDate(expiresAt);
  if (nextTier === tier) return t('plans.renews', { date });
  return nextTier === 'free'
    ? t('plans.ends', { date })
    : t('plans.changes', { date, allowance: MONTHLY_DRAFTS[nextTier] });
}

export function UsageCard({
  entitlement,
  noteWaiting,
}: {
  entitlement: Entitlement | undefined;
  noteWaiting: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const drafts = useDraftsLeft();
  if (!drafts || !entitlement) return null;
  const { left, allowance, resetsAt } = drafts;
  const facts = [
    t('plans.resets', { date: formatDateTime(resetsAt) }),
    whatComesNext(entitlement, t),
    noteWaiting && t('plans.noteSaved'),
  ];
  return (
    <Card style={styles.card}>
      <Row spread wrap>
        <Text variant="heading">
          {t('app.draftsLeft', { left, allowance })}
        </Text>
        <Badge
          tone="info"
          label={
            entitlement.tier === 'free'
              ? t('plans.free')
              : t('plans.paid', { allowance })
          }
        />
      </Row>
      <View aria-hidden style={styles.track}>
        <View
          style={[styles.left, { width: `${(100 * left) / allowance}%` }]}
        />
      </View>
      <Text variant="small" color="quiet">
        {facts.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}
