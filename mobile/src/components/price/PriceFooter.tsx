import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalizer } from '../../hooks/useLocalizer';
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
  const price = formatter.formatCompactMoney(totalCents, currency);
  useAnnouncement(isPending ? undefined : t('price.total', { price }));

  return (
    <Row gap="lg" style={styles.row}>
      <Touchable
        label={formatter.formatList([caption, price, t('price.details')])}
        aria-busy={isPending}
        onPress={onShowDetails}
        style={styles.price}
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
  price: { minWidth: 108 },
  button: { flexGrow: 1, flexBasis: 140 },
});
