import { LIMITS } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppScreen } from '../components/AppScreen';
import { ImportNotice } from '../components/photos/ImportNotice';
import { StoredImage } from '../components/photos/StoredImage';
import { usePlatform } from '../context/platform';
import type { TicketRecord } from '../models/ticketRecord';
import {
  Badge,
  Button,
  EmptyState,
  radius,
  Row,
  space,
  themedStyles,
} from '../ui';
import { useCameraViewModel } from '../viewmodels/useCameraViewModel';

const useStyles = themedStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.viewfinder,
  },
  // It stays mounted, to notice when access is given in the phone's settings.
  hidden: { display: 'none' },
  latest: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    padding: 3,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
}));

export function CameraScreen({
  record: { ticket },
}: {
  record: TicketRecord;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CameraView } = usePlatform().views;
  const model = useCameraViewModel(ticket.id);
  const { state } = model;
  const blocked = state === 'denied' || state === 'unavailable';
  const taken = ticket.photos.length;
  const latest = ticket.photos.at(-1);

  const footer = (
    <>
      <ImportNotice use="evidence" problem={model.problem} />
      {blocked ? (
        <Button
          icon="image"
          label={t('camera.pick')}
          onPress={model.pickFromLibrary}
          busy={model.busy}
        />
      ) : (
        <Row wrap>
          <Button
            kind="secondary"
            label={t('app.done')}
            onPress={model.finish}
          />
          <Button
            icon="camera"
            label={t('camera.take')}
            onPress={model.takePhoto}
            busy={model.busy}
            disabled={state !== 'ready'}
          />
        </Row>
      )}
    </>
  );

  return (
    <AppScreen
      fixed
      twoPanes
      title={t('camera.title')}
      corner={
        <Badge label={t('photos.count', { taken, limit: LIMITS.photos })} />
      }
      footer={footer}
    >
      <View style={[styles.viewfinder, blocked && styles.hidden]}>
        <CameraView ref={model.camera} onState={model.setState} />
        {latest && (
          <View style={styles.latest}>
            <StoredImage
              key={latest.id}
              id={latest.id}
              shape="evidence"
              label={t('photos.photo', { place: taken })}
            />
          </View>
        )}
      </View>
      {blocked && (
        <ScrollView>
          <EmptyState
            icon="camera-off"
            title={t(`camera.${state}`)}
            body={t(`camera.${state}Body`)}
          >
            {state === 'denied' && (
              <Button
                kind="secondary"
                label={t('app.openSettings')}
                onPress={model.openSettings}
              />
            )}
          </EmptyState>
        </ScrollView>
      )}
    </AppScreen>
  );
}
