import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { locateImage } from '../../store/images';
import {
  Icon,
  ImageViewer,
  radius,
  size,
  space,
  Tappable,
  Text,
  themedStyles,
} from '../../ui';

const useStyles = themedStyles(({ colors, tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: tones.neutral.ground,
  },
  evidence: { width: size.thumbnail, height: 112 },
  replyScreenshot: { width: 82, height: 150 },
  logo: {
    width: size.thumbnail,
    height: 74,
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: {
    padding: 6,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
}));

interface Props {
  id: string;
  label: string;
  shape: 'evidence' | 'replyScreenshot' | 'logo';
  onRemove?(): void;
}

/** An image from the app's own storage, or a note that it is still on its way. */
export function StoredImage({
  id,
  label,
  shape,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [uri, setUri] = useState<string | null>();
  const [enlarged, setEnlarged] = useState(false);
  const arrivalsWhileMissing = useAppSelector(state =>
    uri ? null : state.sync.photosArrived,
  );

  useEffect(() => {
    if (arrivalsWhileMissing !== null)
      dispatch(locateImage(id)).then(setUri, () => setUri(null));
  }, [dispatch, id, arrivalsWhileMissing]);

  return (
    <View style={[styles.frame, styles[shape]]}>
      {!!uri && (
        <Tappable
          aria-label={t('photos.enlarge', { name: label })}
          onPress={() => setEnlarged(true)}
          style={StyleSheet.absoluteFill}
        >
          <Image
            source={{ uri }}
            resizeMethod="resize"
            resizeMode={shape === 'logo' ? 'contain' : 'cover'}
            style={StyleSheet.absoluteFill}
          />
        </Tappable>
      )}
      {!!uri && enlarged && (
        <ImageViewer
          uri={uri}
          label={label}
          onClose={() => setEnlarged(false)}
        />
      )}
      {uri === null && (
        <>
          <Icon name="download-cloud" tone="neutral" />
          <Text
            variant="tag"
            tone="neutral"
            centered
            maxFontSizeMultiplier={1.2}
          >
            {t('photos.notHere')}
          </Text>
        </>
      )}
      {onRemove && (
        <Tappable
          aria-label={t('photos.remove', { name: label })}
          onPress={onRemove}
          style={styles.corner}
        >
          <View style={styles.cross}>
            <Icon name="x" size={16} color="onAction" />
          </View>
        </Tappable>
      )}
    </View>
  );
}
