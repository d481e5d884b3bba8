/** @jsxImportSource preact */
import type { Localizer, Quote, Seller } from '@farhop/core';
import type { JSX } from 'preact';

import type { IconName } from '../components/Icon';
import MessagePanel from '../components/MessagePanel';
import PageLayout from '../components/PageLayout';
import RetryPanel from '../components/RetryPanel';
import SellerFooter from '../components/SellerFooter';
import { type CheckoutConfig, RESULT_STATUSES, type ResultStatus } from './checkoutContract';
import PaymentPanel from './PaymentPanel';
import PurchaseSummary from './PurchaseSummary';

type Props = { localizer: Localizer; quote: Quote; seller: Seller; config: CheckoutConfig };

const RESULT_ICONS: Record<ResultStatus, IconName> = {
  paid: 'checkmarkCircle',
  confirming: 'time',
  declined: 'card',
  expired: 'time',
  cancelled: 'closeCircle',
  refunded: 'refund',
};

/** A payable page holds every result panel, hidden, so that showing one needs no request. */
export default function CheckoutPage({ localizer, quote, seller, config }: Props): JSX.Element {
  const { t } = localizer;
  const { status, appReturnUrl } = config;
  const resultStatuses = status === 'payable' ? RESULT_STATUSES : [status];
  const backLink = (
    <a class="text-button" href={appReturnUrl}>
      {t('paymentPage.backToApp')}
    </a>
  );

  return (
    <PageLayout localizer={localizer} title={t('paymentPage.title')} scriptName="checkout">
      <div hidden data-config={JSON.stringify(config)} />
      <PurchaseSummary localizer={localizer} quote={quote} />
      {status === 'payable' && (
        <>
          <section class="panel" data-panel="loading">
            <h1 class="visually-hidden">{t('paymentPage.title')}</h1>
            <div class="skeleton-form" role="status" aria-label={t('common.loading')}>
              <div class="skeleton" />
              <div class="skeleton" />
              <div class="skeleton" />
              <div class="skeleton" />
            </div>
            {backLink}
          </section>
          <PaymentPanel localizer={localizer} quote={quote} appReturnUrl={appReturnUrl} />
          <RetryPanel
            localizer={localizer}
            name="unavailable"
            title={t('paymentPage.unavailable.title')}
            body={t('paymentPage.unavailable.body')}
          >
            {backLink}
          </RetryPanel>
        </>
      )}
      {resultStatuses.map((resultStatus) => (
        <MessagePanel
          key={resultStatus}
          name={resultStatus}
          isHidden={resultStatus !== status}
          icon={RESULT_ICONS[resultStatus]}
          isSuccess={resultStatus === 'paid'}
          title={t(`paymentPage.${resultStatus}.title`)}
          body={t(`paymentPage.${resultStatus}.body`)}
        >
          <a class="button" href={appReturnUrl}>
            {t('paymentPage.backToApp')}
          </a>
        </MessagePanel>
      ))}
      <SellerFooter localizer={localizer} seller={seller} />
    </PageLayout>
  );
}
