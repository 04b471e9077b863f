import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LinkButton, Notice, Row } from '../../ui';
import { TicketField } from '../TicketField';

interface Props {
  ticketId: string;
  note: string;
  scopeIsEmpty: boolean;
  required: boolean;
  onCopyNote(): void;
  onEditNote(): void;
}

/** The ticket's wording, with the private note in view to write from. */
export function WorkCard({
  ticketId,
  note,
  scopeIsEmpty,
  required,
  onCopyNote,
  onEditNote,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      title={t('editor.work')}
      icon="edit-3"
      action={
        <LinkButton
          label={t(note ? 'editor.editNote' : 'editor.addNote')}
          onPress={onEditNote}
        />
      }
    >
      {note !== '' && (
        <Notice
          tone="neutral"
          icon="lock"
          title={t('detail.privateNote')}
          text={note}
        >
          {scopeIsEmpty && (
            <Row>
              <LinkButton
                icon="corner-down-right"
                label={t('editor.copyNote')}
                onPress={onCopyNote}
              />
            </Row>
          )}
        </Notice>
      )}
      <TicketField ticketId={ticketId} name="title" />
      <TicketField ticketId={ticketId} name="scope" required={required} />
      <TicketField
        ticketId={ticketId}
        name="reason"
        placeholder={t('review.askReason')}
      />
      <TicketField ticketId={ticketId} name="approvalWording" />
    </Card>
  );
}
