import {
  formatMoney,
  isLinePriced,
  lineTotal,
  type LaborLine,
  type MaterialLine,
} from '@sayslip/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAsk } from '../../context/dialog';
import { FIELDS, fieldKey, type FieldName } from '../../models/fields';
import { useAppDispatch } from '../../store/hooks';
import { removeLine } from '../../store/tickets/lines';
import { typeInto } from '../../store/tickets/typing';
import {
  Cell,
  Icon,
  LinkButton,
  Row,
  Rule,
  space,
  Stack,
  Tappable,
  Text,
} from '../../ui';
import { LineAmount } from '../Amounts';
import { CheckedField } from '../CheckedField';

const styles = StyleSheet.create({
  folded: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  foot: { marginVertical: -space.sm },
});

interface Props {
  ticketId: string;
  line: LaborLine | MaterialLine;
  place: number;
  currency: string;
  unread: Record<string, string>;
  required: boolean;
  /** The line was just added, so its first blank takes the keyboard. */
  fresh: boolean;
  /** In a long list, a finished line is one row of text until it is tapped. */
  foldable: boolean;
}

export const LineRow = memo(function Line({
  ticketId,
  line,
  place,
  currency,
  unread,
  required,
  fresh,
  foldable,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const isLabor = 'hours' in line;
  const isPriced = isLinePriced(line);
  const isBlank = !(isLabor ? line.hours : line.quantity);

  const [unfolded, setUnfolded] = useState(!foldable || fresh);
  if (!unfolded) {
    if (!isPriced || Object.keys(unread).some(key => key.startsWith(line.id)))
      setUnfolded(true);
    return (
      <Tappable onPress={() => setUnfolded(true)} style={styles.folded}>
        <Stack fill>
          <LineAmount line={line} currency={currency} />
        </Stack>
        <Icon name="edit-2" size={16} color="link" />
      </Tappable>
    );
  }

  const total = formatMoney(lineTotal(line), currency);

  async function remove(): Promise<void> {
    const question = {
      title: t('editor.removeLineTitle'),
      body: t('editor.removeLineBody', { amount: total }),
      confirmLabel: t('editor.removeLine'),
      cancelLabel: t('app.cancel'),
      destructive: true,
    };
    if (!isPriced || (await ask(question)))
      dispatch(removeLine(ticketId, line.id));
  }

  function field(name: FieldName, value: string): ReactElement {
    const { amount } = FIELDS[name];
    return (
      <CheckedField
        name={name}
        value={unread[fieldKey(name, line.id)] ?? value}
        onChangeText={text => dispatch(typeInto(ticketId, name, text, line.id))}
        required={required && amount !== undefined}
        currency={amount === 'money' ? currency : undefined}
        autoFocus={
          fresh &&
          (isBlank
            ? name === 'description'
            : amount === 'money' && value === '')
        }
      />
    );
  }

  return (
    <Stack
      role="group"
      aria-label={t(isLabor ? 'editor.laborLine' : 'editor.materialLine', {
        place,
      })}
      gap="sm"
    >
      {place > 1 && <Rule />}
      {field('description', line.description)}
      {isLabor ? (
        <Row top wrap>
          <Cell least={100}>{field('hours', line.hours)}</Cell>
          <Cell least={100}>{field('rate', line.rate)}</Cell>
        </Row>
      ) : (
        <Row top wrap>
          <Cell least={72}>{field('quantity', line.quantity)}</Cell>
          <Cell least={64}>{field('unit', line.unit)}</Cell>
          <Cell least={110}>{field('unitPrice', line.unitPrice)}</Cell>
        </Row>
      )}
      <Row spread wrap style={styles.foot}>
        <LinkButton
          icon="trash-2"
          color="quiet"
          label={t('editor.removeLine')}
          onPress={remove}
        />
        <Text testID="line-total" variant="heading">
          {isPriced ? total : '—'}
        </Text>
      </Row>
    </Stack>
  );
});
