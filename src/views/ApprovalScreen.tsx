import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeField } from '../components/approval/TimeField';
import { AppScreen } from '../components/AppScreen';
import { CheckedField } from '../components/CheckedField';
import { ImportNotice } from '../components/photos/ImportNotice';
import { EvidenceCard, PhotoGrid } from '../components/photos/PhotoGrid';
import { TicketTerms } from '../components/TicketTerms';
import type { TicketRecord } from '../models/ticketRecord';
import {
  Badge,
  Button,
  Card,
  FieldError,
  Labeled,
  Notice,
  Segmented,
  Text,
} from '../ui';
import {
  useApprovalViewModel,
  type ApprovalViewModel,
} from '../viewmodels/useApprovalViewModel';

export function ApprovalScreen({
  record: { ticket },
}: {
  record: TicketRecord;
}): ReactElement {
  const { t } = useTranslation();
  const model = useApprovalViewModel(ticket);
  const { method } = model.form;

  const footer =
    method === 'signature' ? (
      <Button icon="edit-3" label={t('approval.sign')} onPress={model.submit} />
    ) : (
      <>
        {model.saveFailed && (
          <Notice tone="bad" text={t('approval.notSaved')} />
        )}
        <Button
          icon="lock"
          label={t('approval.save')}
          onPress={model.submit}
          busy={model.saving}
        />
      </>
    );

  return (
    <AppScreen
      title={t('approval.title')}
      corner={
        <Badge
          label={t('ticket.number', {
            number: ticket.number,
            revision: ticket.revision,
          })}
        />
      }
      attempts={model.attempts}
      footer={footer}
    >
      {model.businessNameField && (
        <Card title={t('settings.business')} icon="briefcase">
          <CheckedField
            {...model.businessNameField}
            placeholder={t('approval.businessHint')}
            required={model.attempts > 0}
          />
        </Card>
      )}
      <TicketTerms ticket={ticket} business={model.business} />
      <Labeled label={t('approval.how')}>
        <Segmented
          label={t('approval.how')}
          options={['signature', 'verbal', 'writtenReply']}
          labelOf={option => t(`approval.methods.${option}`)}
          value={method}
          onChange={chosen => model.change({ method: chosen })}
        />
      </Labeled>
      {method === 'verbal' && <VerbalForm model={model} />}
      {method === 'writtenReply' && <WrittenReplyForm model={model} />}
      <EvidenceCard photos={ticket.photos} />
    </AppScreen>
  );
}

function WhoAndWhen({
  model,
  who,
  when,
}: {
  model: ApprovalViewModel;
  who: string;
  when: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CheckedField
        name="approverName"
        icon="user"
        label={who}
        value={model.form.approverName}
        onChangeText={approverName => model.change({ approverName })}
        required={model.attempts > 0}
      />
      <TimeField
        label={when}
        value={model.form.approvedAt}
        onChange={approvedAt => model.change({ approvedAt })}
        error={model.inFuture ? t('problems.inFuture') : undefined}
      />
    </>
  );
}

function VerbalForm({ model }: { model: ApprovalViewModel }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <WhoAndWhen
        model={model}
        who={t('fields.approverName')}
        when={t('approval.when')}
      />
      <CheckedField
        name="note"
        placeholder={t('approval.notePlaceholder')}
        value={model.form.note}
        onChangeText={note => model.change({ note })}
      />
      <Text variant="small" color="quiet">
        {t('approval.noteHint')}
      </Text>
    </Card>
  );
}

function WrittenReplyForm({
  model,
}: {
  model: ApprovalViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const missing = model.attempts > 0 && model.screenshots.length === 0;
  return (
    <>
      <Notice
        tone="info"
        icon="message-circle"
        text={t('approval.away')}
        action={{
          label: t('approval.textSummary'),
          onPress: model.textSummary,
        }}
      />
      {model.repriced !== null && (
        <Notice tone="warning" text={model.repriced} />
      )}
      {model.summaryCopied && (
        <Notice tone="good" text={t('share.textCopied')} />
      )}
      <Card>
        <Labeled label={t('approval.channel')}>
          <Segmented
            label={t('approval.channel')}
            options={['text', 'email']}
            labelOf={option => t(`approval.channels.${option}`)}
            value={model.form.channel}
            onChange={channel => model.change({ channel })}
          />
        </Labeled>
        <WhoAndWhen
          model={model}
          who={t('approval.sender')}
          when={t('approval.received')}
        />
        <Labeled label={t('approval.screenshots')}>
          <ImportNotice use="replyScreenshot" problem={model.pickProblem} />
          <PhotoGrid
            photos={model.screenshots}
            onRemove={model.removeScreenshot}
          />
        </Labeled>
        {missing && <FieldError message={t('problems.needsScreenshot')} />}
        <Button
          kind="secondary"
          icon="image"
          label={t('approval.addScreenshot')}
          onPress={model.addScreenshot}
          busy={model.picking}
        />
      </Card>
    </>
  );
}
