import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../components/AppScreen';
import { CheckedField } from '../components/CheckedField';
import { ImportNotice } from '../components/photos/ImportNotice';
import { StoredImage } from '../components/photos/StoredImage';
import {
  Button,
  Card,
  Cell,
  Chip,
  FieldError,
  LinkButton,
  Row,
  Text,
} from '../ui';
import { useSettingsViewModel } from '../viewmodels/useSettingsViewModel';

const COMMON_CURRENCIES = ['USD', 'CAD', 'GBP', 'EUR', 'AUD'];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const model = useSettingsViewModel();
  const { field, logoId } = model;
  return (
    <AppScreen title={t('settings.title')}>
      <Card title={t('settings.business')} icon="briefcase">
        <Text variant="small" color="quiet">
          {t('settings.businessHint')}
        </Text>
        <CheckedField {...field('businessName')} />
        <CheckedField {...field('phone')} />
        <CheckedField {...field('address')} />
        <CheckedField {...field('licenseNumber')} />
        <Row wrap>
          {logoId !== null && (
            <StoredImage
              key={logoId}
              id={logoId}
              shape="logo"
              label={t('settings.logo')}
              onRemove={model.removeLogo}
            />
          )}
          <Button
            kind="secondary"
            icon="image"
            label={t(logoId ? 'settings.changeLogo' : 'settings.addLogo')}
            onPress={model.pickLogo}
            busy={model.pickingLogo}
          />
        </Row>
        <ImportNotice use="logo" problem={model.logoProblem} />
      </Card>

      <Card title={t('settings.pricing')} icon="tag">
        <Row top wrap>
          <Cell least={125}>
            <CheckedField {...field('defaultRate')} currency={model.currency} />
          </Cell>
          <Cell least={125}>
            <CheckedField
              {...field('taxPercent')}
              label={t('settings.defaultTax')}
            />
          </Cell>
        </Row>
        <CheckedField {...field('currency')} />
        <Row
          role="radiogroup"
          aria-label={t('settings.currency')}
          wrap
          gap="xs"
        >
          {COMMON_CURRENCIES.map(code => (
            <Chip
              key={code}
              label={code}
              chosen={code === model.currency}
              onPress={() => model.chooseCurrency(code)}
            />
          ))}
        </Row>
      </Card>

      <Card
        title={t('settings.plan')}
        icon="zap"
        action={
          <LinkButton
            label={t('settings.seePlans')}
            onPress={model.openPlans}
          />
        }
      >
        {model.drafts && (
          <Text>{t('app.draftsLeft', { ...model.drafts })}</Text>
        )}
      </Card>

      <Card title={t('settings.account')} icon="user">
        <Text>{model.email}</Text>
        <FieldError message={model.leaveError} />
        <Row wrap>
          <Button
            kind="secondary"
            icon="log-out"
            label={t('settings.signOut')}
            onPress={model.signOut}
            disabled={model.leaving}
          />
          <Button
            kind="danger"
            icon="trash-2"
            label={t('settings.delete')}
            onPress={model.deleteAccount}
            disabled={model.leaving}
          />
        </Row>
      </Card>
    </AppScreen>
  );
}
