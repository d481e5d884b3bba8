import { buildPriceRows, type PricedSelection } from '@farhop/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import Row from '../common/Row';

type Props = { selection: PricedSelection };

export default function PriceBreakdown({ selection }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatter } = localizer;

  return (
    <View style={styles.container}>
      {buildPriceRows(localizer, selection).map(({ id, label, amount }) => (
        <Row key={id} accessible isSpread>
          <AppText variant="caption" color="mutedText">
            {label}
          </AppText>
          <AppText variant="caption">{amount}</AppText>
        </Row>
      ))}
      <View style={styles.divider}>
        <Divider />
      </View>
      <Row accessible isSpread>
        <Row style={styles.totalLabel}>
          <AppText variant="subtitle">{t('common.total')}</AppText>
          <AppText variant="caption" color="mutedText">
            {t('common.taxIncluded')}
          </AppText>
        </Row>
        <AppText variant="title">
          {formatter.formatMoney(selection.price.totalCents, selection.currency)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  divider: { paddingVertical: spacing.xs },
  totalLabel: { flexShrink: 1, flexWrap: 'wrap', alignItems: 'baseline' },
});
