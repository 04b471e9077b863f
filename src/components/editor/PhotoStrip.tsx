import { useNavigation } from '@react-navigation/native';
import { LIMITS, type Photo } from '@sayslip/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAsk } from '../../context/dialog';
import { fieldKey } from '../../models/fields';
import type { Navigation } from '../../models/routes';
import { useAppDispatch } from '../../store/hooks';
import type { ImportProblem } from '../../store/images';
import { addLibraryPhotos, removePhoto } from '../../store/tickets/photos';
import { typeInto } from '../../store/tickets/typing';
import { Button, Card, Row, size, space, Stack, Text } from '../../ui';
import { useTask } from '../../viewmodels/shared/useTask';
import { CheckedField } from '../CheckedField';
import { ImportNotice } from '../photos/ImportNotice';
import { StoredImage } from '../photos/StoredImage';

const styles = StyleSheet.create({
  strip: { gap: space.sm, padding: 1 },
  photo: { width: size.thumbnail },
});

interface Props {
  ticketId: string;
  photos: Photo[];
  unread: Record<string, string>;
}

export const PhotoStrip = memo(function Strip({
  ticketId,
  photos,
  unread,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const navigation = useNavigation<Navigation>();
  const adding = useTask<ImportProblem | null>();

  function openCamera(): void {
    const full = photos.length >= LIMITS.photos;
    adding.setResult(full ? 'full' : null);
    if (!full) navigation.navigate('Camera', { id: ticketId });
  }

  async function remove(id: string): Promise<void> {
    const question = {
      title: t('photos.removeTitle'),
      body: t('photos.removeBody'),
      confirmLabel: t('photos.removeConfirm'),
    };
    if (
      !(await ask({
        ...question,
        cancelLabel: t('app.cancel'),
        destructive: true,
      }))
    )
      return;
    adding.setResult(null);
    dispatch(removePhoto(ticketId, id));
  }

  const count = (
    <Text variant="small" color="quiet">
      {t('photos.count', { taken: photos.length, limit: LIMITS.photos })}
    </Text>
  );
  return (
    <Card title={t('photos.title')} icon="image" action={count}>
      {photos.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.strip}
        >
          {photos.map(({ id, caption }, index) => (
            <Stack key={id} gap="xs" style={styles.photo}>
              <StoredImage
                id={id}
                shape="evidence"
                label={t('photos.photo', { place: index + 1 })}
                onRemove={() => remove(id)}
              />
              <CheckedField
                name="caption"
                value={unread[fieldKey('caption', id)] ?? caption}
                onChangeText={text =>
                  dispatch(typeInto(ticketId, 'caption', text, id))
                }
              />
            </Stack>
          ))}
        </ScrollView>
      )}
      <Row wrap>
        <Button
          kind="secondary"
          icon="camera"
          label={t('photos.camera')}
          onPress={openCamera}
        />
        <Button
          kind="secondary"
          icon="image"
          label={t('photos.library')}
          busy={adding.busy}
          onPress={() => adding.run(() => dispatch(addLibraryPhotos(ticketId)))}
        />
      </Row>
      {/* Two devices' photos can add up to more than the limit. */}
      <ImportNotice
        use="evidence"
        problem={photos.length > LIMITS.photos ? 'full' : adding.result}
      />
    </Card>
  );
});
