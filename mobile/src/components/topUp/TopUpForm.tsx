import { type Esim, findTopUpErrorCode, getEsimStatus } from '@farhop/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import { usePay } from '../../hooks/usePay';
import { useQuote } from '../../hooks/useQuote';
import { useScrollToNotice } from '../../hooks/useScrollToNotice';
import { useStopRemoval } from '../../hooks/useStopRemoval';
import { useTopUpDraft } from '../../hooks/useTopUpDraft';
import type { RouteParams } from '../../navigation/routes';
import Button from '../common/Button';
import CloseButton from '../common/CloseButton';
import InfoRow from '../common/InfoRow';
import Screen from '../common/Screen';
import QuoteFooter from '../price/QuoteFooter';
import PayButton from '../purchase/PayButton';
import PaymentFailureNotice from '../purchase/PaymentFailureNotice';
import PendingPurchaseNotice from '../purchase/PendingPurchaseNotice';
import SellerDetails from '../purchase/SellerDetails';
import UndoBar from '../route/UndoBar';
import AddedCountries from './AddedCountries';
import ExpiredNotice from './ExpiredNotice';
import TopUpAmounts from './TopUpAmounts';

type Props = Omit<RouteParams['TopUp'], 'esimId'> & {
  esim: Esim;
  now: number;
  onClose: () => void;
};

export default function TopUpForm({
  esim,
  now,
  suggestedGb,
  paymentNotice,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { catalog } = useCatalog();
  const draft = useTopUpDraft({ esim, catalog, suggestedGb, now });
  const { request, additions } = draft;
  const isEmpty = findTopUpErrorCode(esim, additions, now) === 'emptyTopUp';
  // Behind the Payment screen, the server would refuse a quote with `topUpInProgress`.
  const quoteState = useQuote(request, { isEnabled: isFocused && !isEmpty });
  const { startPayment, isStarting, failure } = usePay(paymentNotice);
  const scrollRef = useScrollToNotice(failure.error ?? failure.notice);
  const { removeCountry, undo } = useStopRemoval(request.addStops, (addStops) =>
    draft.updateChoice({ addStops }),
  );

  function submitPayment(displayedTotalCents: number): void {
    Keyboard.dismiss();
    startPayment({ request, displayedTotalCents });
  }

  const footer = (
    <>
      {undo && <UndoBar {...undo} />}
      {isEmpty ? (
        <Button label={t('topUp.nothingChosen')} isDisabled onPress={() => undefined} />
      ) : (
        <QuoteFooter
          preview={{
            kind: 'topUp',
            price: draft.calculatePrice(additions.addStops),
            currency: esim.currency,
          }}
          quoteState={quoteState}
        >
          <PayButton quoteState={quoteState} isBusy={isStarting} onPay={submitPayment} />
        </QuoteFooter>
      )}
    </>
  );

  return (
    <Screen
      title={t('topUp.title')}
      startButton={<CloseButton onPress={onClose} />}
      scrollRef={scrollRef}
      footer={footer}
    >
      <PendingPurchaseNotice />
      <PaymentFailureNotice {...failure} />
      {getEsimStatus(esim, now) === 'expired' && <ExpiredNotice esim={esim} />}
      <TopUpAmounts esim={esim} draft={draft} now={now} />
      <AddedCountries esim={esim} draft={draft} onRemove={removeCountry} />
      <InfoRow
        icon="checkmark-done"
        title={t('topUp.sameEsim')}
        subtitle={t('topUp.sameEsimDetail')}
      />
      <SellerDetails />
    </Screen>
  );
}
