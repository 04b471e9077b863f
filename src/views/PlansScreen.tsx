import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppScreen } from '../components/AppScreen';
import { TierOption } from '../components/plans/TierOption';
import { UsageCard } from '../components/plans/UsageCard';
import type { Routes } from '../models/routes';
import {
  Button,
  LinkButton,
  Notice,
  Row,
  space,
  Stack,
  Text,
  useWindowShape,
  Waiting,
  type Tone,
} from '../ui';
import {
  usePlansViewModel,
  type PlanReport,
} from '../viewmodels/usePlansViewModel';

const REPORT_TONES: Partial<Record<PlanReport, Tone>> = {
  granted: 'good',
  pending: 'info',
  unconfirmed: 'info',
  notLive: 'neutral',
};

const styles = StyleSheet.create({ links: { columnGap: space.xl } });

export function PlansScreen({
  route,
}: NativeStackScreenProps<Routes, 'Plans'>): ReactElement {
  const { t } = useTranslation();
  const { short } = useWindowShape();
  const model = usePlansViewModel(route.params.noteId);
  const { entitlement, shop, billedBy, chosen, move, report, writeMyself } =
    model;
  const store = billedBy && t(`plans.stores.${billedBy}`);
  const usage = (
    <UsageCard entitlement={entitlement} noteWaiting={writeMyself !== null} />
  );

  const footer = (report || move || writeMyself) && (
    <>
      {report && (
        <Notice
          tone={REPORT_TONES[report] ?? 'warning'}
          text={t(`plans.outcomes.${report}`)}
        />
      )}
      {chosen && move && (
        <Button
          label={t(`plans.${move}`, { price: chosen.price })}
          onPress={model.buy}
          busy={model.busy}
        />
      )}
      {writeMyself && (
        <Button
          kind="secondary"
          label={t('note.writeMyself')}
          onPress={writeMyself}
        />
      )}
    </>
  );

  return (
    <AppScreen
      title={t('plans.title')}
      summary={!short && usage}
      footer={footer}
    >
      {short && usage}
      {store && entitlement?.tier === 'free' && (
        <Notice tone="warning" text={t('plans.onHold', { store })} />
      )}
      {store && shop === 'otherStore' && (
        <Notice tone="info" text={t('plans.otherStore', { store })} />
      )}
      {shop === 'loading' && <Waiting label={t('plans.loading')} />}
      {shop === 'offline' && (
        <Notice
          tone="neutral"
          icon="wifi-off"
          title={t('plans.offline')}
          text={t('plans.offlineBody')}
        />
      )}
      {shop === 'failed' && (
        <Notice
          tone="warning"
          text={t('plans.loadFailed')}
          action={{ label: t('app.retry'), onPress: model.reload }}
        />
      )}
      {shop === 'open' && (
        <Stack role="radiogroup" aria-label={t('plans.tiers')}>
          {model.offers.map(offer => (
            <TierOption
              key={offer.tier}
              offer={offer}
              chosen={offer === chosen}
              current={offer.tier === entitlement?.tier}
              onChoose={() => model.choose(offer.tier)}
            />
          ))}
        </Stack>
      )}
      <Notice tone="good" icon="check" text={t('plans.alwaysFree')} />
      <Text variant="small" color="quiet">
        {t('plans.renewal')}
      </Text>
      <Row wrap gap="none" style={styles.links}>
        <LinkButton
          label={t('plans.restore')}
          onPress={model.restore}
          disabled={model.busy || shop === 'offline'}
        />
        <LinkButton label={t('plans.terms')} onPress={model.openTerms} />
        <LinkButton label={t('plans.privacy')} onPress={model.openPrivacy} />
        {shop !== 'otherStore' && (
          <LinkButton label={t('plans.manage')} onPress={model.manage} />
        )}
      </Row>
    </AppScreen>
  );
}
