import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../components/common/Button';
import CloseButton from '../components/common/CloseButton';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import PaymentStatusMessage from '../components/purchase/PaymentStatusMessage';
import PaymentSteps from '../components/purchase/PaymentSteps';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePaymentProgress } from '../hooks/usePaymentProgress';
import { useAddedTopUp } from '../lib/payments/addedTopUp';
import { discardPurchase, finishDeliveredPurchase } from '../lib/payments/finishPurchase';
import {
  findPaymentNotice,
  isPaid,
  isRefund,
  type PaymentNotice,
} from '../lib/payments/paymentStatus';
import { createHomeState } from '../navigation/homeState';
import type { ScreenProps } from '../navigation/routes';

export default function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>): ReactElement {
  const { purchase: pendingPurchase, checkoutUrl } = route.params;
  const { kind, esimId } = pendingPurchase;
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { purchase, browserState, isDisconnected, isDelivered } = usePaymentProgress(
    pendingPurchase,
    checkoutUrl,
  );
  const { reportError } = services.crashReporter;
  const state = purchase?.payment.state;
  const orderStep = isPaid(state) ? 4 : 3;

  const serverNotice = purchase === null ? 'cancelled' : purchase && findPaymentNotice(purchase);
  const notice = serverNotice && browserState === 'failed' ? 'browserFailed' : serverNotice;

  function returnToPayButton(paymentNotice?: PaymentNotice): void {
    discardPurchase(services, pendingPurchase).catch(reportError);
    if (kind === 'order') navigation.popTo('Checkout', { paymentNotice });
    else navigation.popTo('TopUp', { esimId, paymentNotice });
  }

  function handleClose(): void {
    if (isRefund(state)) discardPurchase(services, pendingPurchase).catch(reportError);
    navigation.reset(createHomeState());
  }

  const leaveWhenFinished = useEffectEvent(() => {
    if (notice) return returnToPayButton(notice);
    if (!isDelivered) return;
    if (purchase?.kind === 'topUp') useAddedTopUp.setState(purchase.payment.quote, true);
    navigation.reset(
      kind === 'order'
        ? createHomeState({ name: 'Delivery', params: { esimId, isNewPurchase: true } })
        : createHomeState(),
    );
    finishDeliveredPurchase(services, pendingPurchase).catch(reportError);
  });
  useEffect(() => {
    if (isFocused) leaveWhenFinished();
  }, [isFocused, notice, isDelivered]);

  return (
    <Screen
      title={isPaid(state) ? t('payment.receivedTitle') : t('payment.title')}
      startButton={<CloseButton onPress={handleClose} />}
      step={kind === 'order' ? orderStep : undefined}
      footer={
        isRefund(state) && <Button label={t('common.retry')} onPress={() => returnToPayButton()} />
      }
    >
      {(!isOnline || isDisconnected) && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('payment.offline.title')}
          message={t('payment.offline.message')}
        />
      )}
      <PaymentStatusMessage
        purchase={purchase ?? undefined}
        isBrowserOpen={browserState === 'open'}
      />
      {purchase && !isRefund(state) && <PaymentSteps purchase={purchase} />}
    </Screen>
  );
}
