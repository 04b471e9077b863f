import { formatMoney, type TicketStatus } from '@sayslip/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayName, ticketName } from '../../i18n/names';
import type { TicketSummary } from '../../models/ticketSummary';
import { useAppSelector } from '../../store/hooks';
import { unsentItemOf } from '../../store/syncStatus';
import {
  Badge,
  Icon,
  Row,
  space,
  Tappable,
  Text,
  useCardStyles,
  useTheme,
  type Tone,
} from '../../ui';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  draft: 'warning',
  approved: 'good',
  voided: 'neutral',
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingLeft: 18, overflow: 'hidden' },
  strip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: space.xs + 1,
  },
});

interface Props {
  summary: TicketSummary;
  today: string;
  onOpen(id: string): void;
}

export const TicketCard = memo(function ListCard({
  summary,
  today,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const currency = useAppSelector(
    state => summary.currency ?? state.account.profile.currency,
  );
  const unsent = useAppSelector(
    state => unsentItemOf(state, summary) !== undefined,
  );
  const refusal = useAppSelector(
    state => unsentItemOf(state, summary)?.refusal,
  );
  const tone = STATUS_TONES[summary.status];
  return (
    <Tappable
      testID="ticket-card"
      onPress={() => onOpen(summary.id)}
      style={[useCardStyles().card, styles.card]}
    >
      <View
        style={[
          styles.strip,
          { backgroundColor: useTheme().tones[tone].strip },
        ]}
      />
      <Row spread wrap gap="xs">
        <Badge tone="neutral" label={ticketName(summary, t)} />
        <Row gap="xs">
          {summary.copyOf !== null && (
            <Badge tone="info" label={t('list.copy')} />
          )}
          <Badge tone={tone} label={t(`ticket.statuses.${summary.status}`)} />
        </Row>
      </Row>
      <Row top>
        <Text variant="heading" fill numberOfLines={2}>
          {summary.jobName || summary.title || t('list.untitled')}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {summary.total ? formatMoney(summary.total, currency) : '—'}
        </Text>
      </Row>
      {summary.jobName !== '' &&
        summary.title !== '' &&
        summary.title !== summary.jobName && (
          <Text variant="small" numberOfLines={1}>
            {summary.title}
          </Text>
        )}
      <Row>
        <Text variant="small" color="quiet" fill numberOfLines={1}>
          {summary.customerName || t('list.noCustomer')}
        </Text>
        {unsent && (
          <View role="img" aria-label={t('list.unsent')}>
            <Icon name="upload-cloud" size={16} color="quiet" />
          </View>
        )}
        <Text variant="small" color="quiet">
          {dayName(summary.createdAt, today, t)}
        </Text>
      </Row>
      {refusal !== undefined && (
        <Text variant="label" color="danger">
          {t('list.refused', { reason: refusal })}
        </Text>
      )}
    </Tappable>
  );
});
