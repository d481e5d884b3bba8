import type { Esim, GuideStepId } from '@farhop/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';
import Flag from '../artwork/Flag';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';
import CopyRow from '../delivery/CopyRow';

type Props = { stepId: GuideStepId; esim: Esim };

/** This eSIM's own values, for the steps that need them. */
export default function StepDetails({ stepId, esim }: Props): ReactElement | null {
  const { t, formatter } = useLocalizer();

  if (stepId === 'apn') {
    return (
      <Card variant="filled" style={styles.card}>
        {esim.apn ? (
          <CopyRow label={t('guide.apnLabel')} value={esim.apn} />
        ) : (
          <AppText variant="caption">{t('guide.apnAutomatic')}</AppText>
        )}
      </Card>
    );
  }
  if (stepId !== 'network') return null;

  return (
    <Card variant="filled" style={[styles.card, styles.networks]}>
      {esim.stops.map(({ countryCode, networks }) => (
        <Row key={countryCode} gap="md" accessible>
          <Flag countryCode={countryCode} size={28} />
          <View style={styles.names}>
            <AppText variant="caption" color="mutedText">
              {formatter.formatCountry(countryCode)}
            </AppText>
            <AppText variant="label">
              {formatter.formatList(networks.map(({ name }) => name))}
            </AppText>
          </View>
        </Row>
      ))}
      <AppText variant="caption" color="mutedText">
        {t('guide.routeOnly')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs },
  networks: { gap: spacing.sm, paddingVertical: spacing.md },
  names: { flex: 1 },
});
