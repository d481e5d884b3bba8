import {
  calculateNetworkDeltaCents,
  type Catalog,
  findCheapestNetwork,
  findCountry,
  type Plan,
  type Stop,
  type StopSelection,
  toggleNetwork,
} from '@farhop/core';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playHaptic } from '../../lib/haptics';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FieldError from '../common/FieldError';
import NetworkRow from './NetworkRow';

export type RoutePricing = {
  catalog: Catalog;
  /** The editable stops, and the amounts that decide which network is the cheapest. */
  plan: Plan;
  /** The total of the purchase if its editable stops were `stops`. */
  calculateTotalCents: (stops: Stop[]) => number;
};

type Props = {
  stop: StopSelection;
  pricing: RoutePricing;
  onChange: (stop: StopSelection) => void;
};

export default function NetworkChecklist({ stop, pricing, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [refusedNetworkId, setRefusedNetworkId] = useState<string | null>(null);
  const { catalog, plan, calculateTotalCents } = pricing;
  const country = findCountry(catalog, stop.countryCode);
  if (!country) return null;

  const cheapestNetwork = findCheapestNetwork(country, plan);
  const networks = [
    cheapestNetwork,
    ...country.networks.filter((network) => network !== cheapestNetwork),
  ];
  const hasChoice = networks.length > 1;

  function handleToggle(networkId: string): void {
    const updatedStop = toggleNetwork(stop, networkId);
    setRefusedNetworkId(updatedStop ? null : networkId);
    if (updatedStop) onChange(updatedStop);
    else playHaptic('refusal');
  }

  return (
    <Card variant="filled" style={styles.card}>
      {networks.map((network) => (
        <Fragment key={network.id}>
          <NetworkRow
            network={network}
            isSelected={stop.networkIds.includes(network.id)}
            isCheapest={hasChoice && network === cheapestNetwork}
            deltaCents={calculateNetworkDeltaCents(plan.stops, network, calculateTotalCents)}
            currency={catalog.currency}
            onPress={() => handleToggle(network.id)}
          />
          {refusedNetworkId === network.id && (
            <FieldError message={hasChoice ? t('route.keepOneNetwork') : t('route.onlyNetwork')} />
          )}
        </Fragment>
      ))}
      {hasChoice && (
        <AppText variant="caption" color="mutedText">
          {t('route.strongestNetwork')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
