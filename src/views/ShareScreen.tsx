import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppScreen } from '../components/AppScreen';
import { usePlatform } from '../context/platform';
import type { TicketRecord } from '../models/ticketRecord';
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  Notice,
  radius,
  Row,
  themedStyles,
  useWindowShape,
  Waiting,
} from '../ui';
import {
  useShareViewModel,
  type PdfState,
} from '../viewmodels/useShareViewModel';

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    flex: 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
  waiting: { flex: 1, justifyContent: 'center' },
}));

export function ShareScreen({
  record: { ticket },
}: {
  record: TicketRecord;
}): ReactElement {
  const { t } = useTranslation();
  const model = useShareViewModel(ticket);
  const { report } = model;
  const { sideways } = useWindowShape();

  const corner = (
    <>
      <Badge icon="lock" label={t(`ticket.statuses.${ticket.status}`)} />
      <IconButton
        kind="header"
        icon="home"
        label={t('share.finish')}
        onPress={model.finish}
      />
    </>
  );

  const sharePdf = (
    <Button
      icon="share"
      label={t('share.sharePdf')}
      onPress={model.sharePdf}
      disabled={model.pdf.status !== 'ready'}
    />
  );
  const footer = (
    <>
      {report && (
        <Notice
          tone={report === 'shareFailed' ? 'bad' : 'good'}
          text={t(`share.${report}`)}
        />
      )}
      {!sideways && sharePdf}
      <Row wrap>
        <Button
          kind="secondary"
          icon="message-circle"
          label={t('share.text')}
          onPress={model.textCustomer}
        />
        <Button
          kind="secondary"
          icon="copy"
          label={t('share.copy')}
          onPress={model.copyInvoiceNote}
        />
        {sideways && sharePdf}
      </Row>
    </>
  );

  return (
    <AppScreen fixed title={t('share.title')} corner={corner} footer={footer}>
      <Preview pdf={model.pdf} onRetry={model.retry} />
    </AppScreen>
  );
}

function Preview({
  pdf,
  onRetry,
}: {
  pdf: PdfState;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfPreview } = usePlatform().views;
  if (pdf.status === 'ready') {
    return (
      <View style={styles.sheet}>
        <PdfPreview
          file={pdf.file}
          html={pdf.html}
          label={t('share.preview')}
        />
      </View>
    );
  }
  if (pdf.status === 'making') {
    return (
      <View style={styles.waiting}>
        <Waiting label={t('share.preparing')} />
      </View>
    );
  }
  const why =
    pdf.status === 'missing'
      ? ({
          icon: 'download-cloud',
          title: t('share.missing', { count: pdf.count }),
          body: t('share.missingBody'),
        } as const)
      : ({
          icon: 'alert-circle',
          title: t('share.failed'),
          body: t('share.failedBody'),
        } as const);
  return (
    <ScrollView>
      <EmptyState {...why}>
        <Button kind="secondary" label={t('app.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
