import type { Esim } from '@farhop/core';
import type { Page } from '@playwright/test';

type SeededEsim = { esim: Esim; accessToken: string };

/** Starts the app at `path` with `records` in its storage, by storage key. */
export async function launchApp(page: Page, records: Record<string, unknown> = {}, path = '/') {
  await page.addInitScript((entries) => {
    for (const [key, data] of entries)
      localStorage.setItem(key, JSON.stringify({ schemaVersion: 1, data }));
  }, Object.entries(records));
  await page.goto(path);
}

export function createGrantRecord({ esim, accessToken }: SeededEsim) {
  return {
    [`secure.grant.${esim.id}`]: { accessToken, orderId: esim.orderId, accessLevel: 'buyer' },
  };
}

/** The records of a phone that was closed while it paid for `purchase`. */
export function createPendingRecords(
  { esim, accessToken }: SeededEsim,
  purchase = { kind: 'order', id: esim.orderId },
) {
  return {
    ...createGrantRecord({ esim, accessToken }),
    pendingPurchases: { purchases: [{ ...purchase, esimId: esim.id }] },
  };
}

/** Changes what NetInfo reports. Requests still succeed, so fonts and flags load as on a phone. */
export async function setOnline(page: Page, isOnline: boolean) {
  await page.evaluate((value) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    Reflect.get(navigator, 'connection').dispatchEvent(new Event('change'));
  }, isOnline);
}

export async function openLink(page: Page, url: string) {
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('farhop:url', { detail })), url);
}
