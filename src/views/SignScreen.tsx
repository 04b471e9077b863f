import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SignaturePad } from '../components/approval/SignaturePad';
import { AppScreen } from '../components/AppScreen';
import { CheckedField } from '../components/CheckedField';
import type { TicketRecord } from '../models/ticketRecord';
import { Button, Row, space, Stack, useWindowShape } from '../ui';
import { useSignViewModel } from '../viewmodels/useSignViewModel';

const styles = StyleSheet.create({
  beside: { flexDirection: 'row-reverse' },
  above: { flexGrow: 0, flexShrink: 0 },
  side: { flexGrow: 0, flexBasis: 220 },
  controls: { gap: space.md, padding: 1 },
});

export function SignScreen({ record }: { record: TicketRecord }): ReactElement {
  const { t } = useTranslation();
  const model = useSignViewModel(record.ticket);
  // A phone on its side has no height to spare, so the controls move beside the pad.
  const { sideways } = useWindowShape();

  const actions = (
    <Row wrap>
      <Button kind="secondary" label={t('sign.clear')} onPress={model.clear} />
      <Button
        icon="check"
        label={t('sign.accept')}
        onPress={model.accept}
        busy={model.saving}
      />
    </Row>
  );

  return (
    <AppScreen fixed twoPanes title={model.title} footer={!sideways && actions}>
      <Stack fill style={sideways && styles.beside}>
        <ScrollView
          style={sideways ? styles.side : styles.above}
          contentContainerStyle={styles.controls}
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          <CheckedField
            name="approverName"
            icon="user"
            label={t('sign.name')}
            value={model.name}
            onChangeText={model.setName}
            required={model.tried}
          />
          {sideways && actions}
        </ScrollView>
        <SignaturePad
          strokes={model.strokes}
          onChange={model.setStrokes}
          wording={model.wording}
          problem={model.problem}
        />
      </Stack>
    </AppScreen>
  );
}
