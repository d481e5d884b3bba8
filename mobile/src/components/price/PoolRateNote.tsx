import { findPoolRateIncrease, type Stop } from '@farhop/core';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import InfoRow from '../common/InfoRow';

type Props = { stops: Stop[]; dataGb: number; currency: string };

export default function PoolRateNote({ stops, dataGb, currency }: Props): ReactElement | null {
  const { t, formatter } = useLocalizer();
  const increase = findPoolRateIncrease(stops, dataGb);
  if (!increase) return null;

  const { network, baseRateCents, extraCents } = increase;
  return (
    <InfoRow
      icon="trending-up"
      tone="warning"
      title={t('price.poolRate', {
        network: network.name,
        country: formatter.formatCountry(network.countryCode),
      })}
      subtitle={t('price.poolRateDetail', {
        rate: formatter.formatMoney(network.pricePerGbCents, currency),
        baseRate: formatter.formatMoney(baseRateCents, currency),
        extraPrice: formatter.formatMoney(extraCents, currency),
      })}
    />
  );
}
