import type { LinkSource } from '@farhop/mobile/src/lib/services';
import * as v from 'valibot';

import { addWindowListener } from './addWindowListener';

/**
 * Reads `<preview>/esim#…`, `/my-esim/<id>` or `/shop` as a `farhop://` link, and removes it from
 * the address bar, so that a reload is a plain launch.
 */
function takeUrl(): string | null {
  const { pathname, search, hash } = window.location;
  if (pathname === '/') return null;
  window.history.replaceState(null, '', `/${search}`);
  return `farhop:/${pathname}${hash}`;
}

const initialUrl = takeUrl();

/** `dispatchEvent(new CustomEvent('farhop:url', { detail: url }))` opens a link in the running app. */
export const fakeLinkSource: LinkSource = {
  getInitialUrl: () => Promise.resolve(initialUrl),
  onUrl: (listener) => addWindowListener('farhop:url', v.string(), listener),
};
