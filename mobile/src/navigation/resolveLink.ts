import { findAccessToken } from '@farhop/core';

import { chooseEsim, getLinkedEsims } from '../lib/esims/linkedEsims';
import type { Services } from '../lib/services';
import { createHomeState, type StackState } from './homeState';

const MY_ESIM_URL_PATTERN = /^farhop:\/\/my-esim\/([\w-]+)/;
const MALFORMED_ORDER_LINK_PATTERN = /\/esim\/?(?:[?#]|$)/;
const SHOP_URL = 'farhop://shop';

/** Selects the eSIM of a widget or an alert. If it is no longer linked, the default one shows. */
export function openEsim(services: Services, esimId: string): StackState {
  void chooseEsim(services, esimId);
  return createHomeState();
}

export function createShopState(): StackState {
  return getLinkedEsims().length > 0 ? createHomeState({ name: 'Shop' }) : createHomeState();
}

/** The stack for an incoming URL, or null for one that opens no screen, such as a payment's return. */
export function resolveLink(services: Services, url: string): StackState | null {
  // URL parsers drop the fragment that holds the token, so the raw text is searched.
  const accessToken = findAccessToken(url);
  if (accessToken) return createHomeState({ name: 'OrderLink', params: { accessToken } });
  if (MALFORMED_ORDER_LINK_PATTERN.test(url)) return createHomeState({ name: 'InvalidLink' });

  const esimId = MY_ESIM_URL_PATTERN.exec(url)?.[1];
  if (esimId) return openEsim(services, esimId);
  return url === SHOP_URL ? createShopState() : null;
}
