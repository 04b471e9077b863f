import { formatMoney, type Totals } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '../ui';

export function AmountRow({
  label,
  amount,
  testID,
}: {
  label: string;
  amount: string;
  testID?: string;
}): ReactElement {
  return (
    <Row top>
      <Text color="quiet" fill>
        {label}
      </Text>
      <Text testID={testID}>{amount}</Text>
    </Row>
  );
}

interface TotalsProps {
  totals: Totals;
  taxPercent: string;
  noCharge: boolean;
  currency: string;
}

export function TotalRows({
  totals,
  taxPercent,
  noCharge,
  currency,
}: TotalsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {!noCharge && (
        <AmountRow
          testID="subtotal"
          label={t('ticket.subtotal')}
          amount={formatMoney(totals.subtotal, currency)}
        />
      )}
      {!noCharge && Number(taxPercent) > 0 && (
        <AmountRow
          testID="tax"
          label={t('ticket.tax', { percent: taxPercent })}
          amount={formatMoney(totals.tax, currency)}
        />
      )}
      <Row spread wrap>
        <Text variant="heading">{t('ticket.total')}</Text>
        <Text testID="total" variant="display" maxFontSizeMultiplier={1.5}>
          {noCharge
            ? t('ticket.noCharge')
            : formatMoney(totals.total, currency)}
        </Text>
      </Row>
    </Stack>
  );
}
