import { TEST_NOW } from '@farhop/core/test/createTestEsim';
import { createTestOrder, MARKUP, seller } from '@farhop/core/test/renderFixtures';
import { expect, it } from 'vitest';

import type { CheckoutStatus } from './checkoutContract';
import { renderCheckoutPage } from './renderCheckoutPage';

const checkout = {
  payPalClientId: 'client-id',
  payPalSdkUrl: 'https://sdk.example/paypal.js',
  applePaySdkUrl: 'https://sdk.example/applePay.js',
  googlePaySdkUrl: 'https://sdk.example/googlePay.js',
  applePayDomainAssociation: null,
  isLive: false,
};

function renderPage(status: CheckoutStatus, sellerName = seller.name) {
  return renderCheckoutPage(
    { appUrlPrefix: 'farhop://', checkout, seller: { ...seller, name: sellerName } },
    {
      purchase: createTestOrder(),
      now: TEST_NOW,
      status,
      checkoutPath: '/checkout/key',
      shouldReturnToApp: false,
    },
  );
}

it('declares the language and direction of the order', async () => {
  expect(await renderPage('payable')).toContain('<html lang="en" dir="ltr"');
});

it('shows the summary, the total with tax and the seller', async () => {
  expect(await renderPage('payable')).toMatch(
    /10 GB · 10 days.*Portugal, Italy.*Tax included.*€12\.00.*Sold by Farhop Ltd, 1 Quay Street, Dublin/,
  );
});

it('offers only the way back to the app once the order is paid', async () => {
  const html = await renderPage('paid');
  expect(html.match(/data-panel="\w+"/g)).toEqual(['data-panel="paid"']);
  expect(html).toContain('href="farhop://payment-return"');
});

it('escapes markup in the seller name, in the text and in the script configuration', async () => {
  const html = await renderPage('payable', `">${MARKUP}`);
  expect(html.match(/<script[^>]*>/g)).toEqual(['<script defer src="/assets/checkout.js">']);
});
