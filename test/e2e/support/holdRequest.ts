import type { Page, Route } from '@playwright/test';

/** Leaves the next request to `url` unanswered. The returned function resolves with its route. */
export async function holdRequest(page: Page, url: string) {
  let resolveRoute: (route: Route) => void;
  const heldRoute = new Promise<Route>((resolve) => (resolveRoute = resolve));
  await page.route(url, (route) => resolveRoute(route), { times: 1 });
  return () => heldRoute;
}
