import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useIsNarrowScreen } from '../../theme';
import AppText from '../common/AppText';

export default function ShopHero(): ReactElement {
  const { t } = useTranslation();
  const variant = useIsNarrowScreen() ? 'headline' : 'hero';
  return (
    <AppText role="heading" variant={variant} color="onHeader" style={styles.hero}>
      {t('shop.hero')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The width breaks the sentence into two even lines.
  hero: { maxWidth: 300, paddingHorizontal: spacing.xl, paddingBottom: spacing.gutter },
});
