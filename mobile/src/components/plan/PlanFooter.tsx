import { type Cart, previewPlan, type Stop } from '@farhop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useQuote } from '../../hooks/useQuote';
import Button from '../common/Button';
import QuoteFooter from '../price/QuoteFooter';
import type { DraggedAmount } from './draggedAmount';

type Props = {
  cart: Cart;
  stops: Stop[];
  currency: string;
  draggedGb: DraggedAmount;
  onContinue: () => void;
};

export default function PlanFooter({
  cart,
  stops,
  currency,
  draggedGb,
  onContinue,
}: Props): ReactElement {
  const { t } = useTranslation();
  const quoteState = useQuote(cart);
  const dataGb = useStore(draggedGb) ?? cart.dataGb;

  return (
    <QuoteFooter
      preview={previewPlan({ stops, dataGb, days: cart.days }, currency)}
      quoteState={dataGb === cart.dataGb ? quoteState : { ...quoteState, quote: undefined }}
    >
      <Button label={t('plan.continue')} onPress={onContinue} />
    </QuoteFooter>
  );
}
