import type { BrowserContext } from '@playwright/test';

function isOutsideUrl({ protocol, hostname }: URL) {
  return /^(http|ws)s?:$/.test(protocol) && !['127.0.0.1', 'localhost', '[::1]'].includes(hostname);
}

/** Aborts each request that is not to loopback, and adds its URL to `blockedUrls`. */
export async function isolateContext(context: BrowserContext, blockedUrls: string[]) {
  await context.route(isOutsideUrl, (route) => {
    blockedUrls.push(route.request().url());
    return route.abort();
  });
  // Against Expo's dev server, a saved file would otherwise reload the page during a test.
  await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => {});
}
