import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '../../ui';
import { DraftsLeftChip } from '../DraftsLeftChip';

interface Props {
  draftCount: number;
  /** One line, for a screen with no room for it in the header. */
  compact?: boolean;
}

export function ListSummary({ draftCount, compact }: Props): ReactElement {
  const { t } = useTranslation();
  const toApprove = t('list.toApprove', { count: draftCount });
  return (
    <Row>
      <Stack fill gap="none">
        {!compact && <Text variant="display">{draftCount}</Text>}
        <Text variant="small" color="quiet">
          {compact ? `${draftCount} ${toApprove}` : toApprove}
        </Text>
      </Stack>
      <DraftsLeftChip tone="info" />
    </Row>
  );
}
