import { calculateRemainingDays, type Esim, listUsageDays } from '@farhop/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import AppText from '../common/AppText';
import Row from '../common/Row';
import UsageChart from './UsageChart';

type Props = { esim: Esim; now: number };

export default function ValidityRow({ esim, now }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const { expiresAt } = esim;
  const count = calculateRemainingDays(esim, now);

  return (
    <Row gap="md" isSpread>
      <View accessible style={styles.text}>
        <AppText variant="title">
          {t(expiresAt === null ? 'common.days' : 'common.daysLeft', { count })}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {expiresAt === null
            ? t('common.startsAtFirstConnection')
            : t(now < expiresAt ? 'myEsim.until' : 'myEsim.endedAt', {
                time: formatter.formatDateTime(expiresAt),
              })}
        </AppText>
      </View>
      {esim.usageHistory.length > 0 && <UsageChart days={listUsageDays(esim, now)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });
