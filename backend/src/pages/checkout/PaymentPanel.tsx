/** @jsxImportSource preact */
import type { Localizer, Quote } from '@farhop/core';
import type { JSX } from 'preact';

import Icon from '../components/Icon';

const NUMBER_PLACEHOLDER = '1234 1234 1234 1234';
const CVV_PLACEHOLDER = '123';

type CardFieldProps = { type: string; label: string; placeholder: string; error: string };

/** The page's script mounts PayPal's hosted input in the empty container. */
function CardField({ type, label, placeholder, error }: CardFieldProps): JSX.Element {
  return (
    <div class={`field field-${type}`}>
      <span class="field-label" aria-hidden="true">
        {label}
      </span>
      <div
        class="field-input"
        id={`card-${type}`}
        data-label={label}
        data-placeholder={placeholder}
      />
      <p class="field-error" id={`card-${type}-error`} role="alert" hidden>
        <Icon name="alertCircle" />
        {error}
      </p>
    </div>
  );
}

type Props = { localizer: Localizer; quote: Quote; appReturnUrl: string };

export default function PaymentPanel({ localizer, quote, appReturnUrl }: Props): JSX.Element {
  const { t, formatter } = localizer;
  const amount = formatter.formatMoney(quote.price.totalCents, quote.currency);
  return (
    <section class="panel" data-panel="payable" hidden>
      <h1 class="visually-hidden">{t('paymentPage.title')}</h1>
      <p class="alert" id="payment-failure" role="alert" hidden>
        <Icon name="alertCircle" />
        {t('paymentPage.notApproved')}
      </p>
      <div class="card-form" id="card-form" hidden>
        <CardField
          type="number"
          label={t('paymentPage.cardNumber')}
          placeholder={NUMBER_PLACEHOLDER}
          error={t('paymentPage.numberInvalid')}
        />
        <CardField
          type="expiry"
          label={t('paymentPage.cardExpiry')}
          placeholder={t('paymentPage.cardExpiryPlaceholder')}
          error={t('paymentPage.expiryInvalid')}
        />
        <CardField
          type="cvv"
          label={t('paymentPage.cardCvv')}
          placeholder={CVV_PLACEHOLDER}
          error={t('paymentPage.cvvInvalid')}
        />
        <button class="button" id="card-submit" type="button">
          <span class="when-idle">
            <Icon name="lockClosed" />
            {t('paymentPage.pay', { amount })}
          </span>
          <span class="when-paying">
            <span class="spinner" />
            {t('paymentPage.paying')}
          </span>
        </button>
        <p class="divider caption">{t('paymentPage.otherMethods')}</p>
      </div>
      <div class="method-buttons" id="wallet-buttons" />
      <div class="method-buttons" id="paypal-buttons" />
      <p class="caption centered">{t('paymentPage.securedByPayPal')}</p>
      <a class="text-button" href={appReturnUrl}>
        {t('paymentPage.backToApp')}
      </a>
    </section>
  );
}
