import type { Esim, Stop } from '../src';
import { DAY_MS } from '../src/units';

/** 5 January 2027, 12:00 UTC: the `createdAt` of `createTestEsim`. */
export const TEST_NOW = Date.UTC(2027, 0, 5, 12);

const ARMED = { hasFired: false, rearmCount: 0 };

export function createTestStop(countryCode: string, networkName = 'Vodafone'): Stop {
  return {
    countryCode,
    networks: [
      {
        id: `${countryCode}-${networkName}`.toLowerCase(),
        countryCode,
        name: networkName,
        technology: '5G',
        pricePerGbCents: 100,
        basePerDayCents: 10,
      },
    ],
  };
}

/**
 * An eSIM for Portugal and Italy with 10 GB and 10 days that is ready to install.
 * Overriding `firstConnectedAt` also sets the installation and the expiry that follow from it.
 */
export function createTestEsim(overrides: Partial<Esim> = {}): Esim {
  const { firstConnectedAt = null, days = 10 } = overrides;
  return {
    id: '11111111-1111-4111-8111-111111111111',
    orderId: '22222222-2222-4222-8222-222222222222',
    orderNumber: 'FH-7QX4-9MTB',
    locale: { language: 'en', countryCode: 'GB' },
    currency: 'EUR',
    iccid: '8944000000000000001',
    qrPayload: 'LPA:1$smdp.farhop.example$K2-7QX4-9MTB-41ZD',
    activationCode: 'K2-7QX4-9MTB-41ZD',
    apn: null,
    profileReplacementCount: 0,
    stops: [createTestStop('PT', 'NOS'), createTestStop('IT', 'WindTre')],
    totalMb: 10_000,
    usedMb: 0,
    days,
    planRevision: 0,
    pendingTopUpId: null,
    usageHistory: [],
    currentCountryCode: null,
    thresholds: { live: ARMED, data20: ARMED, data10: ARMED, lastDay: ARMED, depleted: ARMED },
    createdAt: TEST_NOW,
    cancellationDeadlineAt: TEST_NOW + 30 * DAY_MS,
    installedAt: firstConnectedAt,
    isProfileInstalled: firstConnectedAt !== null,
    firstConnectedAt,
    expiresAt: firstConnectedAt === null ? null : firstConnectedAt + days * DAY_MS,
    cancelledAt: null,
    measuredAt: firstConnectedAt,
    updatedAt: TEST_NOW,
    ...overrides,
  };
}
