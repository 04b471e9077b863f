import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from './buttons';
import { Row, Stack } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  around: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 56,
  },
  box: {
    width: '100%',
    maxWidth: 420,
    padding: 20,
    borderRadius: radius.header,
    backgroundColor: colors.card,
  },
}));

export interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  /** Without it, the dialog only informs. */
  cancelLabel?: string;
  destructive?: boolean;
}

export function Dialog({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer(confirmed: boolean): void;
}): ReactElement {
  const styles = useStyles();
  const { title, body, confirmLabel, cancelLabel, destructive } = question;
  return (
    <Overlay label={title} onClose={() => onAnswer(false)}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.around}
        bounces={false}
      >
        <Stack gap="lg" style={styles.box}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="quiet">{body}</Text>
          <Row wrap>
            {cancelLabel !== undefined && (
              <Button
                kind="secondary"
                label={cancelLabel}
                onPress={() => onAnswer(false)}
              />
            )}
            <Button
              kind={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </Row>
        </Stack>
      </ScrollView>
    </Overlay>
  );
}
