import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing, useHasLargeText } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

type Props = {
  caption: string;
  totalCents: number;
  currency: string;
  /** Dims a preview that the server has not confirmed yet. */
  isPending?: boolean;
  onShowDetails: () => void;
  /** The main button. */
  children: ReactNode;
};

export default function PriceFooter({
  caption,
  totalCents,
  currency,
  isPending = false,
  onShowDetails,
  children,
}: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const hasLargeText = useHasLargeText();
  const price = formatter.formatCompactMoney(totalCents, currency);
  useAnnouncement(isPending ? undefined : t('price.total', { price }));

  return (
    <Row gap="lg" style={styles.row}>
      <Touchable
        label={formatter.formatList([caption, price, t('price.details')])}
        aria-busy={isPending}
        onPress={onShowDetails}
        style={[styles.price, hasLargeText && styles.fullWidthPrice]}
      >
        <AppText variant="caption" color="mutedText">
          {caption}
        </AppText>
        <Row gap="xs">
          <AppText variant="headline" color={isPending ? 'mutedText' : 'text'}>
            {price}
          </AppText>
          <Icon name="information-circle-outline" size={18} color="accent" />
        </Row>
      </Touchable>
      <View style={styles.button}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  // The minimum width keeps the button still while the number of digits changes.
  price: { minWidth: 92 },
  fullWidthPrice: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  button: { flexGrow: 1, flexBasis: 140 },
});
