import type { AccessLevel, Esim } from '@farhop/core';

import { fakeCrashReporter } from '../../test/fakes/fakeCrashReporter';
import { writeGrant, writeSnapshot } from '../src/lib/esims/esimStorage';
import type { EsimSupport, Services } from '../src/lib/services';
import { createFakeBackend } from './fakeBackend';
import { createEmitter, createMockPushGateway } from './mockPushGateway';

export const TEST_ACCESS_TOKEN = 'T'.repeat(43);

export function createFakeServices() {
  const backend = createFakeBackend();
  const secureItems = new Map<string, string>();
  const pushGateway = createMockPushGateway();
  const urls = createEmitter<string>();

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
    shareSheet: { share: jest.fn((_message: string) => Promise.resolve()) },
    widgetPublisher: { publish: jest.fn(() => Promise.resolve()) },
    pushGateway,
    linkSource: {
      getInitialUrl: jest.fn(() => Promise.resolve<string | null>(null)),
      onUrl: urls.addListener,
    },
    crashReporter: { reportError: jest.fn(fakeCrashReporter.reportError) },
  } satisfies Services;

  return { ...services, backend, secureItems, emitUrl: urls.emit };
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
