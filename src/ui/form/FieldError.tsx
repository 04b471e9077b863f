import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { FormContext } from './FormContext';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  const host = use(FormContext);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View
      role="alert"
      aria-live="polite"
      collapsable={false}
      ref={view => (view ? host?.errorShown(view) : undefined)}
    >
      <Text variant="label" color="danger">
        {message}
      </Text>
    </View>
  );
}
