import { createHttpEsimProvider } from '@farhop/backend/src/integrations/carrier/createHttpEsimProvider';
import { startFakeCarrier } from '@farhop/dev-backend/carrier/startFakeCarrier';
import { afterAll } from 'vitest';

import { CONTRACT_STOPS } from './contractStops';
import { describeEsimProviderContract } from './esimProviderContract';
import { createFakeEsimProvider } from '../../fakes/fakeEsimProvider';

const fakeProvider = createFakeEsimProvider();
const carrier = await startFakeCarrier();
afterAll(() => carrier.close());

describeEsimProviderContract('FakeEsimProvider', () => ({
  provider: fakeProvider,
  stops: CONTRACT_STOPS,
  install: fakeProvider.install,
  useData: fakeProvider.useData,
}));

describeEsimProviderContract('HTTP adapter', () => ({
  provider: createHttpEsimProvider(carrier.clientOptions),
  stops: CONTRACT_STOPS,
  install: carrier.provider.install,
  useData: carrier.provider.useData,
}));
