import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Totals } from '../components/Amounts';
import { AppScreen } from '../components/AppScreen';
import { LinesCard } from '../components/editor/LinesCard';
import { PhotoStrip } from '../components/editor/PhotoStrip';
import { WorkCard } from '../components/editor/WorkCard';
import { JobFields } from '../components/JobFields';
import { TicketField } from '../components/TicketField';
import { ticketName } from '../i18n/names';
import type { TicketRecord } from '../models/ticketRecord';
import {
  Badge,
  Button,
  Card,
  Checkbox,
  FieldError,
  LinkButton,
  Notice,
  Panes,
  Text,
} from '../ui';
import { useEditorViewModel } from '../viewmodels/useEditorViewModel';

export function EditorScreen({
  record,
}: {
  record: TicketRecord;
}): ReactElement {
  const { t } = useTranslation();
  const model = useEditorViewModel(record);
  const {
    ticket,
    local: { unread },
  } = record;
  const { currency, offers, totals } = model;
  const required = model.attempts > 0;
  const lines = {
    ticketId: ticket.id,
    title: ticket.title,
    offers,
    currency,
    unread,
    required,
  };

  const wording = (
    <>
      <WorkCard
        ticketId={ticket.id}
        note={ticket.roughNote}
        scopeIsEmpty={ticket.scope === ''}
        required={required}
        onCopyNote={model.copyNoteToScope}
        onEditNote={model.editNote}
      />
      <Card title={t('note.job')} icon="briefcase">
        <JobFields ticketId={ticket.id} required={required} />
      </Card>
    </>
  );

  const pricing = (
    <>
      {!ticket.noCharge && (
        <LinesCard kind="labor" lines={ticket.laborLines} {...lines} />
      )}
      {!ticket.noCharge && (
        <LinesCard kind="materials" lines={ticket.materialLines} {...lines} />
      )}
      <Card>
        {model.needsLine && <FieldError message={t('problems.needsLine')} />}
        {!ticket.noCharge && (
          <TicketField
            ticketId={ticket.id}
            name="taxPercent"
            placeholder="0"
            error={
              ticket.taxPercent === '' ? t('editor.taxMissing') : undefined
            }
          />
        )}
        {totals ? (
          <Totals {...totals} />
        ) : (
          <Text color="quiet">{t('editor.noTotal')}</Text>
        )}
        {model.hints.map((hint, index) => (
          <Notice
            key={index}
            tone="info"
            icon="tag"
            text={
              hint.kind === 'price'
                ? t('editor.saidPrice', hint)
                : t('editor.saidHours', hint)
            }
          />
        ))}
        <Checkbox
          label={t('ticket.noCharge')}
          checked={ticket.noCharge}
          onChange={model.setNoCharge}
        />
      </Card>
      <PhotoStrip ticketId={ticket.id} photos={ticket.photos} unread={unread} />
    </>
  );

  return (
    <AppScreen
      twoPanes
      title={ticketName(ticket, t)}
      corner={model.saved && <Badge label={t('editor.saved')} />}
      attempts={model.attempts}
      keypadText={`${t('ticket.total')} ${totals?.total.amount ?? '—'}`}
      footer={
        <Button
          icon="check-circle"
          label={t('editor.getApproval')}
          onPress={model.getApproval}
        />
      }
    >
      <Panes
        first={wording}
        second={pricing}
        secondLeads={model.startAtPricing}
      />
      <LinkButton
        icon="trash-2"
        color="danger"
        label={t('ticket.deleteDraft')}
        onPress={model.remove}
      />
    </AppScreen>
  );
}
