import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LinkButton } from './buttons';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { radius, space, useTheme, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  good: 'check-circle',
  warning: 'alert-triangle',
  bad: 'alert-circle',
};

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.card },
  withAction: { paddingBottom: 0 },
});

interface Props {
  tone: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Notice({
  tone,
  icon = ICONS[tone],
  title,
  text,
  action,
  children,
}: Props): ReactElement {
  // A neutral notice is part of the page, and may hold the private note.
  useAnnouncement(tone === 'neutral' ? undefined : (title ?? text));
  const { ground } = useTheme().tones[tone];
  return (
    <Row
      top
      role={tone === 'warning' || tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        action && styles.withAction,
        { backgroundColor: ground },
      ]}
    >
      <Icon name={icon} tone={tone} />
      <Stack fill gap={action ? 'none' : 'xs'}>
        {title !== undefined && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {text !== undefined && (
          <Text variant="small" tone={tone}>
            {text}
          </Text>
        )}
        {children}
        {action && <LinkButton {...action} icon="arrow-right" tone={tone} />}
      </Stack>
    </Row>
  );
}
