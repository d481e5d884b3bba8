import { revokeAccessTokens } from '@farhop/backend/src/services/access/revokeAccessTokens';
import { refundOrder } from '@farhop/backend/src/services/payments/refundOrder';
import { MINUTE_MS } from '@farhop/core';
import pMap from 'p-map';
import { afterAll, describe, expect, it } from 'vitest';

import { buyTestEsim } from '../../support/buyTestEsim';
import { postJson, startTestWebsite } from '../../support/startTestWebsite';
import { createUnpaidOrder } from '../../support/unpaidPurchases';

const { backend, url, close } = await startTestWebsite();
afterAll(close);

describe('static routes', () => {
  it('answers /ping with 204 to any origin', async () => {
    const { status, headers } = await fetch(`${url}/ping`, { method: 'HEAD' });
    expect([status, headers.get('access-control-allow-origin')]).toEqual([204, '*']);
  });

  it('associates only order links with the iOS app', async () => {
    const response = await fetch(`${url}/.well-known/apple-app-site-association`);
    expect(await response.json()).toEqual({
      applinks: {
        details: [{ appIDs: ['SAMPLETEAM.com.example.farhop'], components: [{ '/': '/esim' }] }],
      },
    });
  });

  it('associates the origin with the Android app', async () => {
    const response = await fetch(`${url}/.well-known/assetlinks.json`);
    expect(await response.json()).toMatchObject([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: 'com.example.farhop' },
      },
    ]);
  });

  it("serves the operator's Apple Pay file unchanged", async () => {
    const response = await fetch(
      `${url}/.well-known/apple-developer-merchantid-domain-association`,
    );
    expect(await response.text()).toBe('7B227073');
  });

  it.each(['checkout.js', 'link.js', 'pages.css', 'flags/fr.svg'])(
    'serves the asset %s',
    async (name) => {
      expect((await fetch(`${url}/assets/${name}`)).status).toBe(200);
    },
  );

  it.each(['/', '/checkout/unknown-key', '/assets/missing.js'])(
    'answers %s with the 404 page',
    async (path) => {
      const response = await fetch(`${url}${path}`);
      expect(response.status).toBe(404);
      expect(await response.text()).toContain('Page not found');
    },
  );
});

describe('/esim', () => {
  async function resolveLink(accessToken: string, userAgent = 'Desktop') {
    return (await postJson(`${url}/esim`, { accessToken }, { 'User-Agent': userAgent })).json();
  }

  it('allows no other origin, no caching and no referrer', async () => {
    const { headers } = await fetch(`${url}/esim`);
    expect(headers.get('content-security-policy')).toBe(
      "default-src 'none';script-src 'self';style-src 'self';font-src 'self';img-src 'self' data:;connect-src 'self';base-uri 'none';form-action 'none';frame-ancestors 'none'",
    );
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  });

  it('links to the app with the same token', async () => {
    const { accessToken } = await buyTestEsim(backend);
    expect((await resolveLink(accessToken)).html).toContain(`href="farhop://esim#${accessToken}"`);
  });

  it.each([
    ['Mozilla/5.0 (iPhone)', 'esimsetup.apple.com'],
    ['Mozilla/5.0 (Linux; Android 15)', 'esimsetup.android.com'],
    ['Mozilla/5.0 (Windows NT 10.0)', undefined],
  ])('gives %s the install host %s', async (userAgent, expectedHost) => {
    const { accessToken } = await buyTestEsim(backend);
    const { html } = await resolveLink(accessToken, userAgent);
    expect(/esimsetup\.\w+\.com/.exec(html)?.[0]).toBe(expectedHost);
  });

  it.each(['', 'a/b', 'A'.repeat(43)])('reports the token "%s" as invalid', async (accessToken) => {
    expect(await resolveLink(accessToken)).toEqual({ status: 'invalid' });
  });

  it('reports a revoked token as invalid', async () => {
    const { accessToken, esimId } = await buyTestEsim(backend);
    await revokeAccessTokens(backend.dependencies, { esimId });
    expect(await resolveLink(accessToken)).toEqual({ status: 'invalid' });
  });

  it('reports an order without an eSIM as preparing', async () => {
    const { accessToken } = await createUnpaidOrder(backend);
    expect(await resolveLink(accessToken)).toEqual({ status: 'preparing' });
  });

  it('withholds the codes of a cancelled eSIM', async () => {
    const { accessToken, orderId } = await buyTestEsim(backend);
    await refundOrder(backend.dependencies, { orderId, reason: 'cancelledByOperator' });
    expect(await resolveLink(accessToken)).toEqual({ status: 'cancelled' });
  });
});

describe('limits', () => {
  it('refuses a body above 4 KB', async () => {
    expect((await postJson(`${url}/esim`, { accessToken: 'A'.repeat(5000) })).status).toBe(413);
  });

  it('refuses the 1,201st request of a minute from one address only', async () => {
    const postFrom = async (address: string) =>
      (await postJson(`${url}/esim`, {}, { 'X-Forwarded-For': address })).status;
    await pMap(Array(1199).fill('192.0.2.1'), postFrom, { concurrency: 20 });

    expect([
      await postFrom('192.0.2.1'),
      await postFrom('192.0.2.1'),
      await postFrom('192.0.2.2'),
    ]).toEqual([400, 429, 400]);
    backend.clock.advance(MINUTE_MS);
    expect(await postFrom('192.0.2.1')).toBe(400);
  });
});
