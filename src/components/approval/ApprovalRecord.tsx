import { readSignature, type Approval, type Photo } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, radius, space, Text, themedStyles } from '../../ui';
import { PhotoGrid } from '../photos/PhotoGrid';
import { SignatureInk } from './SignaturePad';

const useStyles = themedStyles(({ colors }) => ({
  signature: {
    height: 110,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.paper,
  },
}));

export function ApprovalRecord({
  approval,
  screenshots,
}: {
  approval: Approval;
  screenshots: Photo[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const signature = readSignature(approval.signatureSvg ?? '');
  return (
    <Card title={t('detail.approval')} icon="check-circle">
      <Text variant="strong">{approval.approvalLine}</Text>
      {approval.note !== '' && <Text>{approval.note}</Text>}
      {signature && (
        <View
          role="img"
          accessible
          aria-label={t('detail.signature', { name: approval.approverName })}
          style={styles.signature}
        >
          <SignatureInk
            path={signature.path}
            viewBox={`0 0 ${signature.width} ${signature.height}`}
          />
        </View>
      )}
      <PhotoGrid photos={screenshots} />
    </Card>
  );
}
