import type { Page } from '@playwright/test';
import type { Firestore } from 'firebase-admin/firestore';

import { startRoute } from './shopSteps';

/** From first launch to Checkout with 5 GB and 10 days: four taps and one typed trip. */
export async function openCheckout(page: Page, { trip = 'Lisbon, Madrid, Rome', path = '/' } = {}) {
  await startRoute(page, trip, path);
  await page.getByRole('button', { name: 'Choose data' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export function getPayButton(page: Page) {
  return page.getByRole('button', { name: /^Pay €/ });
}

/** Taps Pay and resolves with the checkout page, which the preview shows in a popup. */
export async function openPaymentPage(page: Page) {
  const popup = page.waitForEvent('popup');
  await getPayButton(page).click();
  return popup;
}

export async function startOrder(page: Page, email: string) {
  await openCheckout(page);
  await page.getByRole('textbox', { name: 'E-mail for your eSIM link' }).fill(email);
  return openPaymentPage(page);
}

/** The ids of the one order that was placed with `email`. */
export async function findOrder(firestore: Firestore, email: string) {
  const { docs } = await firestore.collection('orderContacts').where('email', '==', email).get();
  const [contact] = docs;
  if (!contact || docs.length > 1)
    throw new Error(`Expected 1 order for ${email}, found ${docs.length}`);
  return { orderId: contact.id, esimId: String(contact.get('esimId')) };
}
