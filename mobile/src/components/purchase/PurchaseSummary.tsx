import { describePurchase, type Quote } from '@farhop/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';
import Flag from '../artwork/Flag';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';
import PriceBreakdown from './PriceBreakdown';

type Props = { selection: Quote };

export default function PurchaseSummary({ selection }: Props): ReactElement {
  const { title, subtitle, countryCodes } = describePurchase(useLocalizer(), selection);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Row isSpread>
          <AppText variant="subtitle">{title}</AppText>
          <View style={styles.flags}>
            {countryCodes.map((countryCode) => (
              <Flag key={countryCode} countryCode={countryCode} size={22} />
            ))}
          </View>
        </Row>
        <AppText variant="caption" color="mutedText">
          {subtitle}
        </AppText>
      </View>
      <PriceBreakdown selection={selection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { gap: 2 },
  flags: { flexDirection: 'row', gap: 3 },
});
