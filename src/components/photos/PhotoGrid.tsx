import type { Photo } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, size, Stack, Text } from '../../ui';
import { StoredImage } from './StoredImage';

const styles = StyleSheet.create({ captioned: { maxWidth: size.thumbnail } });

export function PhotoGrid({
  photos,
  onRemove,
}: {
  photos: Photo[];
  onRemove?(id: string): void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <Row wrap top>
      {photos.map(({ id, kind, caption }, index) => (
        <Stack key={id} gap="xs" style={styles.captioned}>
          <StoredImage
            id={id}
            shape={kind}
            label={t(
              kind === 'evidence' ? 'photos.photo' : 'photos.screenshot',
              { place: index + 1 },
            )}
            onRemove={onRemove && (() => onRemove(id))}
          />
          {caption !== '' && (
            <Text variant="small" color="quiet">
              {caption}
            </Text>
          )}
        </Stack>
      ))}
    </Row>
  );
}

export function EvidenceCard({
  photos,
}: {
  photos: Photo[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <Card title={t('photos.title')} icon="image">
      <PhotoGrid photos={photos} />
    </Card>
  );
}
