import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Navigation } from '../models/routes';
import { Badge, Tappable, type Tone } from '../ui';
import { useDraftsLeft } from '../viewmodels/shared/useDraftsLeft';

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', maxWidth: '60%' },
});

/** Opens Plans. `noteId` brings the user back to that note after buying. */
export function DraftsLeftChip({
  noteId,
  tone,
}: {
  noteId?: string;
  tone?: Tone;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const drafts = useDraftsLeft();
  if (!drafts) return null;
  return (
    <Tappable
      onPress={() => navigation.navigate('Plans', { noteId })}
      style={styles.target}
    >
      <Badge
        icon="zap"
        tone={tone}
        label={t('app.draftsLeft', { ...drafts })}
      />
    </Tappable>
  );
}
