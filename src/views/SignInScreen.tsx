import { SIGN_IN_CODE_DIGITS } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Brand } from '../components/Brand';
import {
  Button,
  Card,
  CodeInput,
  FieldError,
  LinkButton,
  Notice,
  Row,
  Screen,
  Text,
  TextField,
} from '../ui';
import { useSignInViewModel } from '../viewmodels/useSignInViewModel';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const model = useSignInViewModel();
  return (
    <Screen header={<Brand />}>
      {!model.online && (
        <Notice
          tone="warning"
          icon="wifi-off"
          title={t('signIn.offline')}
          text={t('signIn.offlineBody')}
        />
      )}
      {model.expired && <Notice tone="info" text={t('signIn.expired')} />}
      {model.sentTo === null ? (
        <Card title={t('signIn.title')}>
          <Text color="quiet">{t('signIn.intro')}</Text>
          <TextField
            kind="email"
            icon="mail"
            label={t('signIn.email')}
            value={model.email}
            onChangeText={model.setEmail}
            onSubmitEditing={model.sendCode}
            error={model.error}
          />
          <Button
            label={t('signIn.sendCode')}
            onPress={model.sendCode}
            busy={model.busy}
            disabled={!model.online}
          />
        </Card>
      ) : (
        <Card title={t('signIn.checkEmail')}>
          <Text color="quiet">
            {t('signIn.codeSent', { email: model.sentTo })}
          </Text>
          <CodeInput
            label={t('signIn.code')}
            digits={SIGN_IN_CODE_DIGITS}
            value={model.code}
            onChange={model.typeCode}
          />
          <FieldError message={model.error} />
          <Button
            label={t('signIn.submit')}
            onPress={model.submitCode}
            busy={model.busy}
            disabled={!model.online}
          />
          <Row spread wrap gap="none">
            <LinkButton
              label={t('signIn.otherEmail')}
              onPress={model.changeEmail}
            />
            {model.secondsToResend > 0 ? (
              <Text variant="small" color="quiet">
                {t('signIn.resendIn', {
                  seconds: String(model.secondsToResend).padStart(2, '0'),
                })}
              </Text>
            ) : (
              <LinkButton label={t('signIn.resend')} onPress={model.sendCode} />
            )}
          </Row>
        </Card>
      )}
    </Screen>
  );
}
