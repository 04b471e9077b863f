import type { LaborLine, MaterialLine } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lineSummary, type AmountRow, type totalRows } from '../documents';
import { Row, Stack, Text } from '../ui';

function Amount({
  label,
  amount,
  testID,
}: AmountRow & { testID?: string }): ReactElement {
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
  return <Amount {...lineSummary(line, currency, t)} />;
}

export function Totals({
  steps,
  total,
}: ReturnType<typeof totalRows>): ReactElement {
  const [subtotal, tax] = steps;
  return (
    <Stack gap="xs">
      {subtotal && <Amount testID="subtotal" {...subtotal} />}
      {tax && <Amount {...tax} />}
      <Row spread wrap>
        <Text variant="heading">{total.label}</Text>
        <Text testID="total" variant="display" maxFontSizeMultiplier={1.5}>
          {total.amount}
        </Text>
      </Row>
    </Stack>
  );
}
