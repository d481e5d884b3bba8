import type { Trip } from '@farhop/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';
import Flag from '../artwork/Flag';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import InfoRow from '../common/InfoRow';
import Row from '../common/Row';

type Props = { trip: Trip; onAdd: () => void };

export default function TripPreview({ trip, onAdd }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const listNames = (countryCodes: string[]): string[] => countryCodes.map(formatter.formatCountry);
  const omissions = [
    { key: 'unrecognized', icon: 'help-outline', tone: 'warning', names: trip.unrecognizedTexts },
    {
      key: 'notCovered',
      icon: 'ban-outline',
      tone: 'warning',
      names: listNames(trip.uncoveredCodes),
    },
    {
      key: 'overLimit',
      icon: 'layers-outline',
      tone: 'warning',
      names: listNames(trip.overLimitCodes),
    },
    {
      key: 'alreadyOnRoute',
      icon: 'checkmark',
      tone: 'success',
      names: listNames(trip.alreadyAddedCodes),
    },
  ] as const;

  return (
    <View style={styles.container}>
      {trip.addableCodes.length > 0 && (
        <Card style={styles.card}>
          <AppText role="heading" variant="subtitle">
            {t('search.trip')}
          </AppText>
          <View style={styles.stops}>
            {trip.addableCodes.map((countryCode, stopIndex) => (
              <Row key={countryCode} accessible>
                <AppText variant="chip" color="mutedText" style={styles.position}>
                  {formatter.formatNumber(stopIndex + 1)}
                </AppText>
                <Flag countryCode={countryCode} size={24} />
                <AppText variant="label">{formatter.formatCountry(countryCode)}</AppText>
              </Row>
            ))}
          </View>
          <Button
            label={t('search.addTrip', { count: trip.addableCodes.length })}
            onPress={onAdd}
          />
        </Card>
      )}
      {omissions
        .filter(({ names }) => names.length > 0)
        .map(({ key, icon, tone, names }) => (
          <InfoRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`search.${key}`)}
            subtitle={formatter.formatList(names)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs },
  card: { gap: spacing.md, marginBottom: spacing.md },
  stops: { gap: spacing.sm, marginBottom: spacing.xs },
  position: { flexShrink: 0, minWidth: spacing.sm },
});
