import type { Network } from '@farhop/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import AppText from '../common/AppText';
import CheckRow from '../common/CheckRow';
import Chip from '../common/Chip';
import Row from '../common/Row';

type Props = {
  network: Network;
  isSelected: boolean;
  isCheapest: boolean;
  /** Null for the stop's only selected network. */
  deltaCents: number | null;
  currency: string;
  onPress: () => void;
};

export default function NetworkRow({
  network,
  isSelected,
  isCheapest,
  deltaCents,
  currency,
  onPress,
}: Props): ReactElement {
  const { t, formatter } = useLocalizer();

  function describeDelta(): string | null {
    if (deltaCents === null) return null;
    if (deltaCents === 0) return isCheapest ? null : t('route.noExtraCost');
    const price = formatter.formatCompactMoney(deltaCents, currency);
    return t(isSelected ? 'route.includedPrice' : 'route.extraPrice', { price });
  }

  const deltaText = describeDelta();
  const labelParts = [
    network.name,
    network.technology,
    isCheapest ? t('route.cheapest') : null,
    deltaText,
  ];

  return (
    <CheckRow
      label={formatter.formatList(labelParts.filter((part) => part !== null))}
      isChecked={isSelected}
      onPress={onPress}
    >
      <Row isSpread>
        <Row style={styles.group}>
          <AppText variant="label">{network.name}</AppText>
          <Chip label={network.technology} tone="accent" />
        </Row>
        <Row style={styles.group}>
          {isCheapest && <Chip label={t('route.cheapest')} tone="success" />}
          {deltaText !== null && (
            <AppText variant="caption" color="mutedText">
              {deltaText}
            </AppText>
          )}
        </Row>
      </Row>
    </CheckRow>
  );
}

const styles = StyleSheet.create({ group: { flexShrink: 1, flexWrap: 'wrap' } });
