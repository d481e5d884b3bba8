import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import EmailField, { type EmailForm } from '../components/checkout/EmailField';
import PhoneCheckRow from '../components/checkout/PhoneCheckRow';
import QuoteSummary from '../components/checkout/QuoteSummary';
import BackButton from '../components/common/BackButton';
import Button from '../components/common/Button';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import LocaleRow from '../components/locale/LocaleRow';
import PayButton from '../components/purchase/PayButton';
import PaymentFailureNotice from '../components/purchase/PaymentFailureNotice';
import PendingPurchaseNotice from '../components/purchase/PendingPurchaseNotice';
import SellerDetails from '../components/purchase/SellerDetails';
import RouteChangeNotice from '../components/route/RouteChangeNotice';
import { useServices } from '../context/ServicesContext';
import { useCart } from '../hooks/useCart';
import { useCatalog } from '../hooks/useCatalog';
import { useLocalizer } from '../hooks/useLocalizer';
import { usePay } from '../hooks/usePay';
import { useQuote } from '../hooks/useQuote';
import { useScrollToNotice } from '../hooks/useScrollToNotice';
import { updateCart } from '../lib/cart';
import { preferences } from '../lib/preferences';
import type { ScreenProps } from '../navigation/routes';

export default function CheckoutScreen({
  navigation,
  route,
}: ScreenProps<'Checkout'>): ReactElement {
  const { t, formatter, locale } = useLocalizer();
  const { crashReporter } = useServices();
  const { cart: request, routeChanges } = useCart(useCatalog().catalog);
  const { stops } = request;
  const hasRoute = stops.length > 0;
  const quoteState = useQuote(request, { isEnabled: hasRoute });
  const { startPayment, isStarting, failure } = usePay(route.params?.paymentNotice);
  const scrollRef = useScrollToNotice(failure.error ?? failure.notice);
  const { control, handleSubmit } = useForm<EmailForm>({
    defaultValues: { email: preferences.useStore.getState().emailDraft },
  });
  const homeCountry = formatter.formatCountry(locale.countryCode);

  function submitPayment(displayedTotalCents: number): void {
    void handleSubmit(({ email }) => {
      Keyboard.dismiss();
      startPayment({ request, displayedTotalCents, email: email.trim() });
    })();
  }

  return (
    <Screen
      title={t('checkout.title')}
      startButton={<BackButton />}
      step={3}
      scrollRef={scrollRef}
      footer={
        hasRoute ? (
          <PayButton quoteState={quoteState} isBusy={isStarting} onPay={submitPayment} />
        ) : (
          <Button label={t('common.goToShop')} onPress={() => navigation.popTo('Shop')} />
        )
      }
    >
      <PendingPurchaseNotice />
      <PaymentFailureNotice {...failure} />
      <RouteChangeNotice changes={routeChanges} onDismiss={() => updateCart({ stops })} />
      {hasRoute && <QuoteSummary {...quoteState} />}
      <EmailField
        control={control}
        label={t('checkout.emailLabel')}
        onChange={(emailDraft) =>
          void preferences.update({ emailDraft }).catch(crashReporter.reportError)
        }
      />
      <View>
        <LocaleRow />
        <PhoneCheckRow />
      </View>
      {stops.some((stop) => stop.countryCode === locale.countryCode) && (
        <Notice
          tone="warning"
          title={t('checkout.homeCountry.title', { country: homeCountry })}
          message={t('checkout.homeCountry.message')}
        />
      )}
      <SellerDetails />
    </Screen>
  );
}
