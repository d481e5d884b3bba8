import { type Esim, getEsimStatus } from '@farhop/core';
import type { ReactElement } from 'react';

import { useEsimName } from '../../hooks/useEsimName';
import { useLocalizer } from '../../hooks/useLocalizer';
import { formatTripDates } from '../../lib/esims/esimLabels';
import InfoRow from '../common/InfoRow';

type Props = { esim: Esim; now: number; onPress: () => void };

export default function PastTripRow({ esim, now, onPress }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const subtitle = [t(`status.${getEsimStatus(esim, now)}`), formatTripDates(formatter, esim)].join(
    ' · ',
  );
  return (
    <InfoRow
      icon="time-outline"
      tone="neutral"
      title={useEsimName(esim)}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
