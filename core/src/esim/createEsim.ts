import type { Esim, EsimProfile } from '../schemas/esim';
import type { Order } from '../schemas/purchase';
import { DAY_MS, MB_PER_GB } from '../units';

type EsimInput = {
  order: Order;
  profile: EsimProfile;
  cancellationPeriodDays: number;
  now: number;
};

const ARMED = { hasFired: false, rearmCount: 0 };

export function createEsim({ order, profile, cancellationPeriodDays, now }: EsimInput): Esim {
  const { quote } = order.payment;
  return {
    id: order.esimId,
    orderId: order.id,
    orderNumber: order.orderNumber,
    locale: order.locale,
    currency: quote.currency,
    ...profile,
    profileReplacementCount: 0,
    stops: quote.stops,
    totalMb: quote.dataGb * MB_PER_GB,
    usedMb: 0,
    days: quote.days,
    planRevision: 0,
    pendingTopUpId: null,
    usageHistory: [],
    currentCountryCode: null,
    thresholds: { live: ARMED, data20: ARMED, data10: ARMED, lastDay: ARMED, depleted: ARMED },
    createdAt: now,
    cancellationDeadlineAt: now + cancellationPeriodDays * DAY_MS,
    installedAt: null,
    isProfileInstalled: false,
    firstConnectedAt: null,
    expiresAt: null,
    cancelledAt: null,
    measuredAt: null,
    updatedAt: now,
  };
}
