import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinkButton } from '../buttons';
import { FormContext } from '../form/FormContext';
import { Row } from '../layout';
import { Text } from '../Text';
import { size, space, themedStyles, useWindowShape } from '../theme';
import { AfterDoubleTap } from './AfterDoubleTap';
import { PageWidth } from './PageWidth';
import { useFormHost } from './useFormHost';

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { paddingVertical: space.md },
  fixedBody: { flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.card,
  },
  actions: {
    alignSelf: 'flex-end',
    width: '100%',
    maxWidth: size.readable,
    gap: space.sm,
    paddingVertical: space.md,
  },
}));

export interface ScreenProps {
  header: ReactNode;
  /** Stays at the bottom: the main action, and what bears on it. */
  footer?: ReactNode;
  /** Change it when a tap puts other buttons in the footer. */
  footerStep?: string;
  /** Shown in the Done bar while a keypad is open. */
  keypadText?: string;
  /** Raise it after a refused submit to scroll to the first error. */
  attempts?: number;
  twoPanes?: boolean;
  /** The body fills the screen and doesn't scroll. */
  fixed?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  footerStep,
  keypadText,
  attempts = 0,
  twoPanes,
  fixed,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { host, keypadOpen, keyboardOpen, contentRef, scrollProps } =
    useFormHost(attempts);
  // A phone on its side has room above the keyboard for a field, but not for the header too.
  const cramped = useWindowShape().sideways && keyboardOpen;
  const insets = useSafeAreaInsets();
  const clearOfHomeBar = { paddingBottom: keyboardOpen ? 0 : insets.bottom };

  const bottom =
    keypadOpen || cramped ? (
      <Row role="toolbar">
        <Text variant="strong" fill>
          {keypadText}
        </Text>
        <LinkButton label={t('app.done')} onPress={() => Keyboard.dismiss()} />
      </Row>
    ) : (
      footer && (
        <AfterDoubleTap key={footerStep} style={styles.actions}>
          {footer}
        </AfterDoubleTap>
      )
    );

  return (
    <FormContext value={host}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={[styles.page, cramped && { paddingTop: insets.top }]}
      >
        {!cramped && header}
        {fixed ? (
          <PageWidth
            twoPanes={twoPanes}
            style={[
              styles.body,
              styles.fixedBody,
              !bottom && { marginBottom: clearOfHomeBar.paddingBottom },
            ]}
          >
            {children}
          </PageWidth>
        ) : (
          <ScrollView {...scrollProps}>
            <View
              ref={contentRef}
              collapsable={false}
              style={!bottom && clearOfHomeBar}
            >
              <PageWidth twoPanes={twoPanes} style={styles.body}>
                {children}
              </PageWidth>
            </View>
          </ScrollView>
        )}
        {!!bottom && (
          <View style={[styles.footer, clearOfHomeBar]}>
            <PageWidth twoPanes={twoPanes}>{bottom}</PageWidth>
          </View>
        )}
      </KeyboardAvoidingView>
    </FormContext>
  );
}
