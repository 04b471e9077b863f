import { formatDateTime } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TicketSummary } from '../models/ticketSummary';
import { Badge, Card, LinkButton, Row, Stack, Text } from '../ui';

const EVENTS = ['createdAt', 'approvedAt', 'voidedAt'] as const;

interface Props {
  revisions: TicketSummary[];
  shownId: string;
  onOpen(id: string): void;
}

export function History({ revisions, shownId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('detail.history')} icon="clock">
      {revisions.map(({ id, revision, copyOf, ...times }) => (
        <Row key={id}>
          <Stack fill gap="none">
            <Row>
              <Text variant="strong">{t('detail.revision', { revision })}</Text>
              {copyOf !== null && <Badge tone="info" label={t('list.copy')} />}
            </Row>
            {EVENTS.map(event => {
              const time = times[event];
              return (
                time !== null && (
                  <Text key={event} variant="small" color="quiet">
                    {t(`detail.events.${event}`, {
                      time: formatDateTime(time),
                    })}
                  </Text>
                )
              );
            })}
          </Stack>
          {id !== shownId && (
            <LinkButton
              label={t('detail.open')}
              fullLabel={t('detail.openRevision', { revision })}
              onPress={() => onOpen(id)}
            />
          )}
        </Row>
      ))}
    </Card>
  );
}
