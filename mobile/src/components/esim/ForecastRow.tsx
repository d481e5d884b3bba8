import { DAY_MS, type Esim, forecastUsage, getDataLevel } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { isSameLocalDay } from '../../lib/esims/esimLabels';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';

/** Beyond this, a weekday could mean either of two dates. */
const WEEKDAY_RANGE_MS = 6 * DAY_MS;

type Props = { esim: Esim; now: number; isOffline: boolean };

export default function ForecastRow({ esim, now, isOffline }: Props): ReactElement | null {
  const { t, formatter } = useLocalizer();
  const navigation = useNavigation();
  const forecast = forecastUsage(esim, now);
  if (!forecast) return null;

  if (forecast.kind === 'lasts') {
    return (
      <AppText variant="caption" color="mutedText">
        {t('myEsim.forecast.lasts')}
      </AppText>
    );
  }

  const { runsOutAt, suggestedAddGb } = forecast;
  const day =
    runsOutAt - now < WEEKDAY_RANGE_MS
      ? formatter.formatWeekday(runsOutAt)
      : formatter.formatDate(runsOutAt);
  const color = getDataLevel(esim) === 'critical' ? 'accent' : 'warning';
  return (
    <Row gap="md" isSpread>
      <AppText variant="caption" color={color} style={styles.text}>
        {isSameLocalDay(formatter, runsOutAt, now)
          ? t('myEsim.forecast.runsOutToday')
          : t('myEsim.forecast.runsOut', { day })}
      </AppText>
      {suggestedAddGb > 0 && !isOffline && (
        <Button
          variant="dark"
          label={t('myEsim.addGb', { amount: formatter.formatNumber(suggestedAddGb) })}
          onPress={() =>
            navigation.navigate('TopUp', { esimId: esim.id, suggestedGb: suggestedAddGb })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexBasis: '45%' },
});
