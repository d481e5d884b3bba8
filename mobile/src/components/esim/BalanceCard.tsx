import { calculateRemainingMb, type Esim, getDataLevel, hasEsimEnded } from '@farhop/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing, typography } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Row from '../common/Row';
import DataMeter from './DataMeter';
import { DATA_TONES } from './dataTones';
import ForecastRow from './ForecastRow';
import ValidityRow from './ValidityRow';

type Props = { esim: Esim; now: number; isOffline: boolean };

export default function BalanceCard({ esim, now, isOffline }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const remainingMb = calculateRemainingMb(esim);
  const hasEnded = hasEsimEnded(esim, now);
  const amount = formatter.formatGb(remainingMb);
  // The figure is enlarged wherever the language puts it in the sentence.
  const [prefix, suffix] = t('common.gbLeft', { amount }).split(amount);

  return (
    <Card style={styles.card}>
      <Row accessible isSpread style={styles.figures}>
        <AppText variant="section" color="mutedText" style={styles.remaining}>
          {prefix}
          <AppText variant="figure" color={hasEnded ? 'mutedText' : 'text'}>
            {amount}
          </AppText>
          {suffix}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {t('common.ofTotalGb', { amount: formatter.formatGb(esim.totalMb) })}
        </AppText>
      </Row>
      <DataMeter
        fraction={remainingMb / esim.totalMb}
        color={hasEnded ? 'mutedText' : DATA_TONES[getDataLevel(esim)]}
      />
      <ForecastRow esim={esim} now={now} isOffline={isOffline} />
      <Divider />
      <ValidityRow esim={esim} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  figures: { alignItems: 'baseline', marginBottom: -spacing.sm },
  // A phone clips nested text to the line height of its parent.
  remaining: { lineHeight: typography.figure.lineHeight },
});
