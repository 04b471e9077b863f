import type { Draft } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../components/AppScreen';
import { DraftsLeftChip } from '../components/DraftsLeftChip';
import { DraftCard, DraftForm } from '../components/review/DraftCard';
import { MarkedText } from '../components/review/MarkedText';
import { noteMarks } from '../components/review/marks';
import { Verdict } from '../components/review/Verdict';
import { editedSinceRequest, type TicketRecord } from '../models/ticketRecord';
import {
  Button,
  Card,
  Labeled,
  Notice,
  Panes,
  Row,
  useWindowShape,
} from '../ui';
import { useReviewViewModel } from '../viewmodels/useReviewViewModel';

export function ReviewScreen({
  record,
}: {
  record: TicketRecord;
}): ReactElement | null {
  return (
    record.local.aiDraft && (
      <Review record={record} draft={record.local.aiDraft} />
    )
  );
}

function Review({
  record,
  draft,
}: {
  record: TicketRecord;
  draft: Draft;
}): ReactElement {
  const { t } = useTranslation();
  const model = useReviewViewModel(record, draft);
  const { check, editing } = model;
  const note = record.ticket.roughNote;
  const warned = check.findings.length > 0;
  const stopEditing = (): void => model.setEditing(null);
  // On a phone the top of the screen scrolls away while typing, so the verdict moves to the form.
  const verdictAtForm = !useWindowShape().wide && editing !== null;
  const verdict = <Verdict note={note} draft={draft} check={check} />;

  const footer = (
    <Row wrap>
      <Button
        kind="secondary"
        label={t('review.discard')}
        onPress={model.discard}
      />
      <Button
        kind={warned ? 'secondary' : 'primary'}
        label={t(warned ? 'review.acceptAnyway' : 'review.accept')}
        onPress={model.accept}
      />
      {/* It keeps its place, or a double tap on Edit would land on Accept anyway. */}
      {warned && (
        <Button
          label={t(editing ? 'app.done' : 'review.edit')}
          onPress={editing ? stopEditing : model.editFirstFinding}
        />
      )}
    </Row>
  );

  return (
    <AppScreen
      twoPanes
      title={t('review.title')}
      corner={<DraftsLeftChip />}
      attempts={model.attempts}
      footer={footer}
    >
      {editedSinceRequest(record) && (
        <Notice tone="info" icon="clock" text={t('review.earlierNote')} />
      )}
      {!verdictAtForm && verdict}
      <Panes
        first={
          <>
            <Card>
              <Labeled label={t('review.yourNote')}>
                <MarkedText
                  testID="note"
                  text={note}
                  marks={noteMarks(check)}
                />
              </Labeled>
            </Card>
            {verdictAtForm && verdict}
          </>
        }
        second={
          editing ? (
            <DraftForm
              draft={draft}
              focus={editing}
              onChange={model.change}
              onDone={stopEditing}
            />
          ) : (
            <DraftCard draft={draft} check={check} onEdit={model.setEditing} />
          )
        }
      />
      {model.prices !== '' && (
        <Notice
          tone="info"
          icon="tag"
          text={t('review.prices', { prices: model.prices })}
        />
      )}
    </AppScreen>
  );
}
