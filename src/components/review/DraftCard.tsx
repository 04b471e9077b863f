import type { Draft, DraftCheck, DraftField } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Labeled, LinkButton, Text } from '../../ui';
import { CheckedField } from '../CheckedField';
import { Marked, MarkedText } from './MarkedText';
import { draftMarks } from './marks';

const BODY_FIELDS = ['scope', 'reason', 'approvalWording'] as const;

interface ReadProps {
  draft: Draft;
  check: DraftCheck;
  onEdit(field: DraftField): void;
}

export function DraftCard({ draft, check, onEdit }: ReadProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      testID="draft"
      title={<Marked text={draft.title} marks={draftMarks(check, 'title')} />}
      action={
        <LinkButton
          icon="edit-2"
          label={t('review.edit')}
          fullLabel={t('review.editDraft')}
          onPress={() => onEdit('scope')}
        />
      }
    >
      {BODY_FIELDS.map(field => (
        <Labeled key={field} label={t(`fields.${field}`)}>
          {field === 'reason' && draft.reason.trim() === '' ? (
            <>
              <Text color="quiet">{t('review.noReason')}</Text>
              <LinkButton
                icon="plus"
                label={t('review.addReason')}
                onPress={() => onEdit('reason')}
              />
            </>
          ) : (
            <MarkedText
              testID={`draft-${field}`}
              text={draft[field]}
              marks={draftMarks(check, field)}
            />
          )}
        </Labeled>
      ))}
    </Card>
  );
}

interface EditProps {
  draft: Draft;
  focus: DraftField;
  onChange(field: DraftField, text: string): void;
  onDone(): void;
}

export function DraftForm({
  draft,
  focus,
  onChange,
  onDone,
}: EditProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      title={t('review.editDraft')}
      action={
        <LinkButton
          icon="check"
          label={t('review.doneEditing')}
          onPress={onDone}
        />
      }
    >
      {(['title', ...BODY_FIELDS] as const).map(field => (
        <CheckedField
          key={field}
          name={field}
          value={draft[field]}
          onChangeText={text => onChange(field, text)}
          autoFocus={field === focus}
          placeholder={field === 'reason' ? t('review.askReason') : undefined}
        />
      ))}
    </Card>
  );
}
