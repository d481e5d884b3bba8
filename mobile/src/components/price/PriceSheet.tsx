import type { PricedSelection } from '@farhop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../common/BottomSheet';
import PriceBreakdown from '../purchase/PriceBreakdown';
import PoolRateNote from './PoolRateNote';

type Props = { selection: PricedSelection; onClose: () => void };

export default function PriceSheet({ selection, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('price.details')} isVisible onClose={onClose}>
      <PriceBreakdown selection={selection} />
      {selection.kind === 'order' && (
        <PoolRateNote
          stops={selection.stops}
          dataGb={selection.dataGb}
          currency={selection.currency}
        />
      )}
    </BottomSheet>
  );
}
