import { describePurchase, type Esim, MB_PER_GB } from '@farhop/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';
import Flag from '../artwork/Flag';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Row from '../common/Row';
import CopyRow from '../delivery/CopyRow';
import EsimHeading from '../esim/EsimHeading';

type Props = { esim: Esim; now: number };

export default function OrderCard({ esim, now }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { stops, totalMb, days } = esim;
  const plan = describePurchase(localizer, {
    kind: 'order',
    stops,
    dataGb: totalMb / MB_PER_GB,
    days,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <EsimHeading esim={esim} now={now} />
        <Row isSpread>
          <AppText color="mutedText">{plan.title}</AppText>
          <Row gap="xs">
            {plan.countryCodes.map((countryCode) => (
              <Flag key={countryCode} countryCode={countryCode} size={22} />
            ))}
          </Row>
        </Row>
      </View>
      <Divider />
      <CopyRow label={t('manage.orderNumber')} value={esim.orderNumber} />
      <Divider />
      <CopyRow label={t('manage.iccid')} value={esim.iccid} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  heading: { gap: spacing.sm, paddingBottom: spacing.md },
});
