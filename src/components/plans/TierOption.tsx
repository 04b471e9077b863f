import { MONTHLY_DRAFTS } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TierOffer } from '../../device';
import {
  Icon,
  Row,
  Stack,
  Tappable,
  Text,
  themedStyles,
  useCardStyles,
} from '../../ui';

const useStyles = themedStyles(({ colors }) => ({
  chosen: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  price: { alignItems: 'flex-end' },
}));

interface Props {
  offer: TierOffer;
  chosen: boolean;
  current: boolean;
  onChoose(): void;
}

export function TierOption({
  offer,
  chosen,
  current,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[useCardStyles().card, chosen && styles.chosen]}
    >
      <Row>
        <Icon
          name={chosen ? 'check-circle' : 'circle'}
          size={22}
          color={chosen ? 'link' : 'quiet'}
        />
        <Stack fill gap="none">
          <Text variant="heading">
            {t('plans.tier', { allowance: MONTHLY_DRAFTS[offer.tier] })}
          </Text>
          {current && (
            <Text variant="label" color="link">
              {t('plans.current')}
            </Text>
          )}
        </Stack>
        <Stack gap="none" style={styles.price}>
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {offer.price}
          </Text>
          <Text variant="small" color="quiet" maxFontSizeMultiplier={1.4}>
            {t('plans.perMonth')}
          </Text>
        </Stack>
      </Row>
    </Tappable>
  );
}
