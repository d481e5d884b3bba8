import type { AccessLevel, Esim } from '@farhop/core';

import { writeGrant, writeSnapshot } from '../src/lib/esims/esimStorage';
import type { EsimSupport, Services } from '../src/lib/services';
import { createFakeBackend } from './fakeBackend';

export const TEST_ACCESS_TOKEN = 'T'.repeat(43);

export function createFakeServices() {
  const backend = createFakeBackend();
  const secureItems = new Map<string, string>();

  const services = {
    config: {
      webOrigin: 'https://farhop.example',
      appVersion: '1.0.0',
      seller: {
        name: 'Farhop Ltd',
        address: '1 Example Street, Dublin',
        supportEmail: 'support@farhop.example',
        termsUrl: 'https://farhop.example/terms',
        privacyUrl: 'https://farhop.example/privacy',
      },
    },
    loadBackend: () => Promise.resolve(backend),
    secureStorage: {
      getItem: (key: string) => Promise.resolve(secureItems.get(key) ?? null),
      setItem: (key: string, value: string) => Promise.resolve(void secureItems.set(key, value)),
      removeItem: (key: string) => Promise.resolve(void secureItems.delete(key)),
    },
    // The page stays open unless a test resolves it.
    paymentBrowser: { open: jest.fn((_checkoutUrl: string) => new Promise<void>(() => undefined)) },
    esimInstaller: {
      getSupport: jest.fn(() => Promise.resolve<EsimSupport>('supported')),
      install: jest.fn((_qrPayload: string) => Promise.resolve()),
    },
    widgetPublisher: { publish: jest.fn(() => Promise.resolve()) },
    crashReporter: { reportError: jest.fn() },
  } satisfies Services;

  return { ...services, backend, secureItems };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Stores `esim` on the phone and on the fake server, as after an earlier run of the app. */
export async function linkTestEsim(
  services: FakeServices,
  esim: Esim,
  accessLevel: AccessLevel = 'buyer',
) {
  const grant = { accessToken: TEST_ACCESS_TOKEN, orderId: esim.orderId, accessLevel };
  await writeGrant(services.secureStorage, esim.id, grant);
  await writeSnapshot(services.secureStorage, { esim, fetchedAt: Date.now() });
  services.backend.esims.set(esim.id, esim);
}
