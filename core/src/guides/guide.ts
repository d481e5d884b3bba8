import { getEsimStatus } from '../esim/status';
import type { Esim } from '../schemas/esim';

const LANDING_STEPS = ['line', 'dataLine', 'roaming', 'homeRoaming'] as const;

export const GUIDE_STEPS = {
  landing: LANDING_STEPS,
  noConnection: [...LANDING_STEPS, 'reconnect', 'apn', 'network'],
} as const;

export type GuideStepId = (typeof GUIDE_STEPS.noConnection)[number];

/** Every value except `usable` is a cause that no phone setting can fix. */
export type ConnectionState = 'usable' | 'notInstalled' | 'depleted' | 'expired' | 'cancelled';

export function getConnectionState(esim: Esim, now: number): ConnectionState {
  const status = getEsimStatus(esim, now);
  if (status === 'cancelled' || status === 'expired' || status === 'depleted') return status;
  // After a profile replacement, the status stays active while the new profile is not installed.
  return esim.isProfileInstalled ? 'usable' : 'notInstalled';
}
