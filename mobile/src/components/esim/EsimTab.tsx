import type { Esim } from '@farhop/core';
import type { ReactElement } from 'react';

import { useEsimName } from '../../hooks/useEsimName';
import Flag from '../artwork/Flag';
import SwitcherPill from './SwitcherPill';

type Props = { esim: Esim; isSelected: boolean; onPress: () => void };

export default function EsimTab({ esim, ...props }: Props): ReactElement {
  const [firstStop] = esim.stops;
  return (
    <SwitcherPill
      {...props}
      label={useEsimName(esim)}
      icon={firstStop && <Flag countryCode={firstStop.countryCode} size={20} />}
    />
  );
}
