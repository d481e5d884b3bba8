import { type Plan, previewPlan } from '@farhop/core';
import { type ReactElement, useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalizer } from '../../hooks/useLocalizer';
import Button from '../common/Button';
import PriceFooter from '../price/PriceFooter';
import PriceSheet from '../price/PriceSheet';

type Props = { plan: Plan; currency: string; onContinue: () => void };

export default function ShopFooter({ plan, currency, onContinue }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const preview = previewPlan(plan, currency);
  const summary = t('common.planSummary', {
    amount: formatter.formatNumber(plan.dataGb),
    count: plan.days,
  });

  return (
    <>
      <PriceFooter
        caption={isOnline ? summary : t('price.estimate')}
        totalCents={preview.price.totalCents}
        currency={currency}
        isPending={!isOnline}
        onShowDetails={() => setIsSheetVisible(true)}
      >
        <Button label={t('shop.chooseData')} onPress={onContinue} />
      </PriceFooter>
      {isSheetVisible && (
        <PriceSheet selection={preview} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
