/** @jsxImportSource preact */
import type { Localizer, Seller } from '@farhop/core';
import type { JSX } from 'preact';

type Props = { localizer: Localizer; seller: Seller };

export default function SellerFooter({ localizer: { t }, seller }: Props): JSX.Element {
  return (
    <footer class="seller">
      <p>{t('common.soldBy', { name: seller.name, address: seller.address })}</p>
      <p class="seller-links">
        <a href={seller.termsUrl} target="_blank" rel="noreferrer">
          {t('common.terms')}
        </a>
        <a href={seller.privacyUrl} target="_blank" rel="noreferrer">
          {t('common.privacy')}
        </a>
        <a href={`mailto:${seller.supportEmail}`}>{seller.supportEmail}</a>
      </p>
    </footer>
  );
}
