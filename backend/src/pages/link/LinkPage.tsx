/** @jsxImportSource preact */
import type { Localizer } from '@farhop/core';
import type { JSX } from 'preact';

import type { Settings } from '../../settings';
import MessagePanel from '../components/MessagePanel';
import PageLayout from '../components/PageLayout';
import RetryPanel from '../components/RetryPanel';
import SellerFooter from '../components/SellerFooter';

type Props = { localizer: Localizer; settings: Pick<Settings, 'appUrlPrefix' | 'seller'> };

/** The same for every link: the script posts the fragment's token and fills the `found` panel. */
export default function LinkPage({ localizer, settings }: Props): JSX.Element {
  const { t } = localizer;
  const shopLink = (
    <a class="button" href={settings.appUrlPrefix}>
      {t('common.goToShop')}
    </a>
  );
  return (
    <PageLayout localizer={localizer} title={t('webPage.esimTitle')} scriptName="link">
      <section class="panel" data-panel="loading" role="status" aria-label={t('common.loading')}>
        <h1 class="visually-hidden">{t('webPage.esimTitle')}</h1>
        <div class="skeleton skeleton-title" />
        <div class="skeleton skeleton-card" />
        <div class="skeleton" />
        <div class="skeleton skeleton-card" />
      </section>
      <section data-panel="found" hidden />
      <MessagePanel
        name="invalid"
        isHidden
        icon="unlink"
        title={t('common.linkNoLongerValid')}
        body={t('webPage.invalidLinkBody')}
      >
        {shopLink}
      </MessagePanel>
      <MessagePanel
        name="preparing"
        isHidden
        icon="time"
        title={t('webPage.preparing.title')}
        body={t('webPage.preparing.body')}
      />
      <MessagePanel
        name="cancelled"
        isHidden
        icon="closeCircle"
        title={t('webPage.cancelled.title')}
        body={t('webPage.cancelled.body')}
      >
        {shopLink}
      </MessagePanel>
      <RetryPanel
        localizer={localizer}
        name="failed"
        title={t('webPage.failed.title')}
        body={t('webPage.failed.body')}
      />
      <SellerFooter localizer={localizer} seller={settings.seller} />
    </PageLayout>
  );
}
