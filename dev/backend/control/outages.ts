import { PAYPAL_METHODS } from '../paypal/payPalFaults';
import type { StandIns } from '../startStandIns';

export const SERVICE_NAMES = ['carrier', 'payPal', 'smtp'] as const;
export type ServiceName = (typeof SERVICE_NAMES)[number];

export const CARRIER_METHODS = [
  'create',
  'topUp',
  'usage',
  'cancelEsim',
  'cancelTopUp',
  'replaceProfile',
] as const;

/** Makes every call to a stand-in fail, or clears all its faults. */
export function setOutage(
  { carrier, payPal, smtp }: StandIns,
  service: ServiceName,
  isDown: boolean,
): void {
  switch (service) {
    case 'carrier':
      carrier.provider.clearFaults();
      if (!isDown) return;
      CARRIER_METHODS.forEach((method) =>
        carrier.provider.addFault({ method, mode: 'unavailable' }),
      );
      return;
    case 'payPal':
      payPal.clearFaults();
      if (!isDown) return;
      PAYPAL_METHODS.forEach((method) => payPal.addFault({ method, mode: 'serverError' }));
      return;
    case 'smtp':
      smtp.setAvailable(!isDown);
  }
}
