import {
  formatMoney,
  lineTotal,
  type LaborLine,
  type MaterialLine,
  type Totals,
} from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '../ui';

function AmountRow({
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

export function LineAmount({
  line,
  currency,
}: {
  line: LaborLine | MaterialLine;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const money = (amount: string): string => formatMoney(amount, currency);
  const [kind, detail] =
    'hours' in line
      ? [
          t('ticket.labor'),
          t('ticket.laborDetail', {
            hours: line.hours,
            rate: money(line.rate),
          }),
        ]
      : [
          t('ticket.materials'),
          `${`${line.quantity} ${line.unit}`.trim()} × ${money(line.unitPrice)}`,
        ];
  return (
    <AmountRow
      label={`${line.description || kind}, ${detail}`}
      amount={money(lineTotal(line))}
    />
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
