import { photosOfKind } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalRecord } from '../components/approval/ApprovalRecord';
import { AppScreen } from '../components/AppScreen';
import { History } from '../components/History';
import { EvidenceCard } from '../components/photos/PhotoGrid';
import { TicketTerms } from '../components/TicketTerms';
import { ticketName } from '../i18n/names';
import type { TicketRecord } from '../models/ticketRecord';
import {
  Badge,
  Button,
  Card,
  Labeled,
  LinkButton,
  Notice,
  Row,
  Text,
} from '../ui';
import { useDetailViewModel } from '../viewmodels/useDetailViewModel';

const JOB_FIELDS = [
  'jobName',
  'customerName',
  'siteAddress',
  'customerPhone',
  'reference',
] as const;

export function DetailScreen({
  record: { ticket },
}: {
  record: TicketRecord;
}): ReactElement {
  const { t } = useTranslation();
  const model = useDetailViewModel(ticket);

  const footer = (
    <Row wrap>
      {ticket.status === 'approved' && (
        <Button
          kind="secondary"
          icon="unlock"
          label={t('detail.reopen')}
          onPress={model.reopen}
        />
      )}
      <Button icon="share" label={t('share.title')} onPress={model.share} />
    </Row>
  );

  return (
    <AppScreen
      title={ticketName(ticket, t)}
      corner={
        <Badge icon="lock" label={t(`ticket.statuses.${ticket.status}`)} />
      }
      footer={footer}
    >
      {ticket.status === 'voided' && (
        <Notice tone="neutral" icon="slash" text={t('detail.voided')} />
      )}
      {ticket.copyOf !== null && (
        <Notice tone="info" icon="copy" text={t('detail.copy')} />
      )}
      {ticket.business && (
        <TicketTerms ticket={ticket} business={ticket.business} />
      )}
      {ticket.approval && (
        <ApprovalRecord
          approval={ticket.approval}
          screenshots={photosOfKind(ticket, 'replyScreenshot')}
        />
      )}
      <EvidenceCard photos={photosOfKind(ticket, 'evidence')} />
      <Card title={t('note.job')} icon="briefcase">
        {JOB_FIELDS.filter(field => ticket[field]).map(field => (
          <Labeled key={field} label={t(`fields.${field}`)}>
            <Text selectable>{ticket[field]}</Text>
          </Labeled>
        ))}
      </Card>
      <History
        revisions={model.revisions}
        shownId={ticket.id}
        onOpen={model.openRevision}
      />
      {ticket.roughNote !== '' && (
        <Card
          title={t('detail.privateNote')}
          icon="lock"
          action={
            <LinkButton
              label={t(model.noteShown ? 'detail.hide' : 'detail.show')}
              onPress={model.toggleNote}
            />
          }
        >
          {model.noteShown && <Text selectable>{ticket.roughNote}</Text>}
        </Card>
      )}
      <LinkButton
        icon="trash-2"
        color="danger"
        label={t('ticket.delete')}
        onPress={model.remove}
      />
    </AppScreen>
  );
}
