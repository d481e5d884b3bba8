import type { Page } from '@playwright/test';

import { TEST_CARDS } from '../../../dev/backend/paypal/testCards';

const ENGLISH_LABELS = {
  cardNumber: 'Card number',
  cardExpiry: 'Expiry date',
  cardCvv: 'Security code',
};

/** Fills and submits the card form. `page` must show the checkout page. */
export async function payWithCard(
  page: Page,
  card: { number: string } = TEST_CARDS.success,
  labels = ENGLISH_LABELS,
) {
  await page.getByRole('textbox', { name: labels.cardNumber }).fill(card.number);
  await page.getByRole('textbox', { name: labels.cardExpiry }).fill('12/40');
  await page.getByRole('textbox', { name: labels.cardCvv }).fill('123');
  await page.locator('#card-submit').click();
}

/** Clicks a button of a stand-in's dialog: "3-D Secure", "PayPal", "Apple Pay" or "Google Pay". */
export async function clickDialogButton(
  page: Page,
  title: string,
  buttonName: 'Approve' | 'Cancel',
) {
  await page.getByRole('dialog', { name: title }).getByRole('button', { name: buttonName }).click();
}
