import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

const useStyles = themedStyles(({ tones }) => ({
  empty: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    padding: space.lg,
  },
  tile: {
    alignSelf: 'center',
    padding: 18,
    borderRadius: radius.header,
    backgroundColor: tones.info.ground,
  },
  waiting: { justifyContent: 'center', padding: space.sm },
  shrink: { flexShrink: 1 },
}));

interface EmptyProps {
  icon: IconName;
  title: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  body,
  children,
}: EmptyProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack style={styles.empty}>
      <View style={styles.tile}>
        <Icon name={icon} size={30} color="link" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      <Text color="quiet" centered>
        {body}
      </Text>
      {children}
    </Stack>
  );
}

export function Waiting({ label }: { label: string }): ReactElement {
  useAnnouncement(label);
  const styles = useStyles();
  return (
    <Row role="status" aria-live="polite" style={styles.waiting}>
      <ActivityIndicator aria-hidden color={useTheme().colors.link} />
      <Text color="quiet" style={styles.shrink}>
        {label}
      </Text>
    </Row>
  );
}
