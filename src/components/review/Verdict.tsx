import type { Draft, DraftCheck, Finding } from '@sayslip/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../ui';

interface Props {
  note: string;
  draft: Draft;
  check: DraftCheck;
}

function sentenceFor(
  finding: Finding,
  { note, draft }: Props,
  t: TFunction,
): string {
  const said = finding.note
    ? note.slice(finding.note.start, finding.note.end)
    : '';
  const wrote = finding.draft
    ? draft[finding.draft.field].slice(finding.draft.start, finding.draft.end)
    : '';
  if (finding.kind !== 'boundary')
    return t(`review.findings.${finding.kind}`, { said, wrote });
  if (!wrote) return t('review.findings.limitLost', { said });
  return said
    ? t('review.findings.changed', { said, wrote })
    : t('review.findings.invented', { wrote });
}

/** What the check found. A pass claims only what was checked. */
export function Verdict(props: Props): ReactElement {
  const { t } = useTranslation();
  const { findings, kept } = props.check;
  if (findings.length > 0) {
    const wordingOnly = findings.every(({ kind }) =>
      ['price', 'legal', 'boundary'].includes(kind),
    );
    const sentences = new Set(
      findings.map(finding => sentenceFor(finding, props, t)),
    );
    return (
      <Notice
        tone="warning"
        title={t(
          wordingOnly ? 'review.checkWording' : 'review.checkQuantities',
        )}
      >
        {[...sentences].map(sentence => (
          <Text key={sentence} variant="small" tone="warning">
            {sentence}
          </Text>
        ))}
      </Notice>
    );
  }
  const count = kept.filter(item => item.kind === 'quantity').length;
  return count > 0 ? (
    <Notice
      tone="good"
      title={t('review.allKept', { count })}
      text={t('review.readIt')}
    />
  ) : (
    <Notice
      tone="neutral"
      title={t('review.nothingToCheck')}
      text={t('review.nothingToCheckBody')}
    />
  );
}
