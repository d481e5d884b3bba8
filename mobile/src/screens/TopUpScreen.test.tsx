import { CodedError, DAY_MS, type Esim } from '@farhop/core';
import { createTestEsim, createTestStop } from '@farhop/core/test/createTestEsim';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeServices, linkTestEsim } from '../../test/fakeServices';
import { renderStack } from '../../test/renderApp';
import { createTestTopUp, createTestTopUpQuote, TEST_TOP_UP_ID } from '../../test/testTopUps';
import { ConnectionError } from '../lib/backend/connectionError';
import { saveEsimSnapshot } from '../lib/esims/linkedEsims';

const ACTIVE = { firstConnectedAt: Date.now() - DAY_MS, usedMb: 3600 };
const EXPIRED = { firstConnectedAt: Date.now() - 20 * DAY_MS };

async function renderTopUp(
  overrides: Partial<Esim> = ACTIVE,
  params = {},
  services = createFakeServices(),
) {
  const esim = createTestEsim(overrides);
  const { functions } = services.backend;
  functions.createTopUpQuote ??= jest.fn((request) => createTestTopUpQuote(esim, request));
  functions.createTopUp = jest.fn(() => ({
    topUpId: TEST_TOP_UP_ID,
    checkoutUrl: 'https://farhop.example/checkout/key',
  }));
  await linkTestEsim(services, esim);
  await renderStack(services, { name: 'TopUp', params: { esimId: esim.id, ...params } });
  return { services, esim, createTopUpQuote: functions.createTopUpQuote };
}

function choosePreset(title: string, name: string) {
  const group = screen
    .getAllByLabelText(title)
    .find((element) => element.props.role === 'radiogroup');
  if (!group) throw new Error(`No radiogroup has the title ${title}`);
  fireEvent.press(within(group).getByRole('radio', { name }));
}

async function addCountry(name: string) {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add country' })).toBeEnabled());
  fireEvent.press(screen.getByRole('button', { name: 'Add country' }));
  fireEvent.changeText(screen.getByRole('searchbox'), name);
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${name}`) }));
}

async function startPayment() {
  const topUp = await renderTopUp();
  choosePreset('More data', '+5');
  fireEvent.press(await screen.findByRole('button', { name: 'Pay €5.00' }));
  await screen.findByText('Finish paying');
  return topUp;
}

it('shows the balance after the top-up and its price', async () => {
  await renderTopUp();

  choosePreset('More data', '+5');
  choosePreset('More days', '+3');

  expect(screen.getByText('11.4 GB left')).toBeOnTheScreen();
  expect(screen.getByText('12 days left')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pay €6.00' })).toBeEnabled();
});

it('starts from suggestedGb', async () => {
  await renderTopUp(ACTIVE, { suggestedGb: 7 });

  expect(await screen.findByRole('button', { name: 'Pay €7.00' })).toBeEnabled();
});

it('offers no payment while nothing is chosen', async () => {
  const { createTopUpQuote } = await renderTopUp(ACTIVE, { suggestedGb: 0 });

  expect(screen.getByRole('button', { name: 'Choose what to add' })).toBeDisabled();
  expect(createTopUpQuote).not.toHaveBeenCalled();
});

it('appends a country with its cheapest network for the balance after the top-up', async () => {
  const { createTopUpQuote, esim } = await renderTopUp();

  await addCountry('Spain');

  await screen.findByRole('button', { name: 'Pay €6.00' });
  expect(createTopUpQuote).toHaveBeenLastCalledWith({
    esimId: esim.id,
    addGb: 3,
    addDays: 0,
    addStops: [{ countryCode: 'ES', networkIds: ['es-vodafone'] }],
  });
});

it('says when an added country raises the price of the remaining data', async () => {
  await renderTopUp();

  await addCountry('Japan');

  expect(await screen.findByText('SoftBank (Japan) raises the GB price')).toBeOnTheScreen();
});

it.each([
  ['Increase: More data', 'One eSIM holds up to 100 GB in total.', { totalMb: 98_000 }],
  ['Increase: More days', 'One eSIM lasts up to 90 days in total.', { days: 90 }],
  [
    'Add country',
    'One eSIM covers up to 8 countries.',
    { stops: ['PT', 'IT', 'ES', 'FR', 'GR', 'DE', 'IE', 'US'].map((code) => createTestStop(code)) },
  ],
])('disables "%s" at the limit and says why', async (name, expectedReason, overrides) => {
  await renderTopUp(overrides);

  await screen.findByRole('button', { name: /^Pay €/ });

  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

it('lowers the amount when another phone tops up first', async () => {
  const { services, esim } = await renderTopUp();

  await act(() => saveEsimSnapshot(services, { ...esim, totalMb: 99_000, planRevision: 1 }));

  expect(await screen.findByRole('button', { name: 'Pay €1.00' })).toBeEnabled();
});

it('hints that days alone do not help a used-up eSIM', async () => {
  await renderTopUp({ ...ACTIVE, usedMb: 10_000 });

  choosePreset('More data', '0');
  choosePreset('More days', '+3');

  expect(await screen.findByText('Add data too')).toBeOnTheScreen();
});

it('requires a day for an expired eSIM, and offers the route again', async () => {
  await renderTopUp(EXPIRED);

  choosePreset('More days', '+1');

  expect(await screen.findByText('Days you add start now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Decrease: More days' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Buy this route again' })).toBeEnabled();
});

it('offers only a new purchase for a cancelled eSIM', async () => {
  await renderTopUp({ cancelledAt: 1 });

  expect(screen.getByText('This eSIM was cancelled.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy this route again' })).toBeEnabled();
});

it('sells data without the catalog', async () => {
  const services = createFakeServices();
  services.backend.fetchCatalog.mockRejectedValue(new ConnectionError('No response'));

  await renderTopUp(ACTIVE, {}, services);

  expect(await screen.findByText('We couldn’t load the countries')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pay €3.00' })).toBeEnabled();
});

it('asks for a connection while offline', async () => {
  onlineManager.setOnline(false);

  await renderTopUp();

  expect(screen.getByRole('button', { name: 'Connect to get a price' })).toBeDisabled();
});

it('explains a refused quote', async () => {
  const services = createFakeServices();
  services.backend.functions.createTopUpQuote = jest
    .fn()
    .mockRejectedValue(new CodedError('topUpInProgress', 'Pending'));

  await renderTopUp(ACTIVE, {}, services);

  expect(await screen.findByText(/^Another top-up for this eSIM/)).toBeOnTheScreen();
});

it('keeps the choice after a declined payment', async () => {
  const { services } = await startPayment();

  act(() =>
    services.backend.purchases.set(
      TEST_TOP_UP_ID,
      createTestTopUp({ state: 'declined', reason: 'declined' }),
    ),
  );

  expect(await screen.findByText('Your payment was declined')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pay €5.00' })).toBeEnabled();
});

it('confirms the top-up on My eSIM', async () => {
  const { services, esim } = await startPayment();
  const quote = createTestTopUpQuote(esim, { addGb: 5, addDays: 0, addStops: [] });

  act(() =>
    services.backend.purchases.set(
      TEST_TOP_UP_ID,
      createTestTopUp({ state: 'fulfilled', paidAt: 1, quote }),
    ),
  );

  expect(await screen.findByText('Top-up added')).toBeOnTheScreen();
  expect(screen.getByText('+5 GB')).toBeOnTheScreen();
});
