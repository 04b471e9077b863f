import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../components/AppScreen';
import { DraftsLeftChip } from '../components/DraftsLeftChip';
import { JobFields } from '../components/JobFields';
import { RecentJobs } from '../components/RecentJobs';
import { TicketField } from '../components/TicketField';
import { routeFor } from '../models/routes';
import type { TicketRecord } from '../models/ticketRecord';
import {
  Button,
  Card,
  Icon,
  LinkButton,
  Notice,
  Row,
  Segmented,
  Text,
  Waiting,
} from '../ui';
import { useNoteViewModel } from '../viewmodels/useNoteViewModel';

export function NoteScreen({ record }: { record: TicketRecord }): ReactElement {
  const { t } = useTranslation();
  const model = useNoteViewModel(record);
  const { ticket } = record;

  function footer(): ReactElement {
    if (model.drafting) {
      return (
        <>
          <Waiting label={t('note.drafting')} />
          <Button
            kind="secondary"
            label={t('app.cancel')}
            onPress={model.cancel}
          />
        </>
      );
    }
    if (record.local.aiDraft)
      return (
        <Button icon="zap" label={t('review.title')} onPress={model.review} />
      );
    return (
      <>
        {!model.online && (
          <Notice tone="neutral" icon="wifi-off" text={t('note.offline')} />
        )}
        {model.online && model.failure && (
          <Notice tone="warning" text={t(`note.failures.${model.failure}`)} />
        )}
        <Row wrap>
          <Button
            kind="secondary"
            label={t('note.writeMyself')}
            onPress={model.writeMyself}
          />
          <Button
            icon="zap"
            label={t('note.draft')}
            onPress={model.draft}
            disabled={!model.online}
          />
        </Row>
      </>
    );
  }

  return (
    <AppScreen
      title={t(routeFor(record) === 'Editor' ? 'note.editTitle' : 'note.title')}
      corner={<DraftsLeftChip noteId={ticket.id} />}
      attempts={model.attempts}
      footer={footer()}
      footerStep={model.drafting ? 'drafting' : 'writing'}
    >
      <Segmented
        label={t('note.type')}
        options={['changeOrder', 'tm']}
        labelOf={type => t(`ticket.types.${type}`)}
        value={ticket.type}
        onChange={model.setType}
      />
      <Card title={t('fields.roughNote')} icon="message-square">
        <TicketField
          ticketId={ticket.id}
          name="roughNote"
          hideLabel
          tall
          placeholder={t('note.placeholder')}
          readOnly={model.drafting}
          error={model.noteMissing ? t('note.empty') : undefined}
        />
        <Row>
          <Icon name="mic" size={16} color="quiet" />
          <Text variant="small" color="quiet" fill>
            {t('note.hint')}
          </Text>
        </Row>
      </Card>
      <Card>
        <RecentJobs
          jobs={model.jobs}
          current={ticket}
          onChoose={model.chooseJob}
        />
        <JobFields ticketId={ticket.id} />
      </Card>
      {ticket.number > 0 && (
        <LinkButton
          icon="trash-2"
          color="danger"
          label={t('ticket.deleteDraft')}
          onPress={model.remove}
          disabled={model.drafting}
        />
      )}
    </AppScreen>
  );
}
