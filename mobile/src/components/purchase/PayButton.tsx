import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import type { QuoteState } from '../../hooks/useQuote';
import Button from '../common/Button';

type Props = { quoteState: QuoteState; isBusy: boolean; onPay: (totalCents: number) => void };

/** Enabled only with the server's quote, so that the amount on it is the amount charged. */
export default function PayButton({
  quoteState: { quote, isOffline },
  isBusy,
  onPay,
}: Props): ReactElement {
  const { t, formatter } = useLocalizer();

  if (isOffline || !quote) {
    const label = isOffline ? t('app.connectToGetPrice') : t('payment.payWithoutAmount');
    return <Button label={label} isDisabled onPress={() => undefined} />;
  }

  const { totalCents } = quote.price;
  return (
    <Button
      icon="lock-closed"
      label={t('payment.pay', { amount: formatter.formatMoney(totalCents, quote.currency) })}
      isBusy={isBusy}
      onPress={() => onPay(totalCents)}
    />
  );
}
