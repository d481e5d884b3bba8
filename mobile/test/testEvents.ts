import { type Esim, fireThresholds } from '@farhop/core';
import { act } from '@testing-library/react-native';

import type { FakeServices } from './fakeServices';

/** Stores `changedEsim` and the events of its thresholds on the fake server, as the backend does. */
export function writeServerEsim({ backend }: FakeServices, changedEsim: Esim) {
  const { esim, events } = fireThresholds(changedEsim, Date.now());
  backend.esims.set(esim.id, esim);
  backend.events.set(esim.id, [...(backend.events.values.get(esim.id) ?? []), ...events]);
  return esim;
}

/** Runs `change` and the promise callbacks that follow from it inside `act`. */
export function actAsync(change: () => unknown) {
  return act(() => Promise.resolve(void change()));
}
