import { DeviceSchema } from '@farhop/core';
import * as v from 'valibot';

import { createStoredState } from '../storage/createStoredState';
import type { PushGateway } from './pushGateway';

/** Changed locally first, so that it works offline. `useDeviceDocument` uploads it. */
export const deviceSettings = createStoredState(
  'deviceSettings',
  v.pick(DeviceSchema, ['pushToken', 'pushEnabled', 'lastReadAt']),
  { pushToken: null, pushEnabled: true, lastReadAt: 0 },
);

/** Without a push vendor, a gateway registers the phone only with Farhop's own backend. */
export const deviceRegistration: Pick<PushGateway, 'register' | 'setEnabled'> = {
  register: (pushToken) => deviceSettings.update({ pushToken }),
  setEnabled: (pushEnabled) => deviceSettings.update({ pushEnabled }),
};
