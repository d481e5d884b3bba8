import { addCountries, EMPTY_CART } from '@farhop/core';
import { TEST_CATALOG } from '@farhop/core/test/testCatalog';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { createFakeServices, TEST_ACCESS_TOKEN } from '../../test/fakeServices';
import { listAnnouncements } from '../../test/listAnnouncements';
import { renderStack } from '../../test/renderApp';
import { ConnectionError } from '../lib/backend/connectionError';
import { cart } from '../lib/cart';

async function renderShop(countryCodes: string[] = [], services = createFakeServices()) {
  await cart.update({ ...EMPTY_CART, stops: addCountries(EMPTY_CART, TEST_CATALOG, countryCodes) });
  await renderStack(services, { name: 'Shop' });
  await screen.findByRole('button', { name: /^Search/ });
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function searchCountries(query: string) {
  pressButton(/^Search/);
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

function runStopAction(name: RegExp, actionName: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

const listCartCountries = () => cart.useStore.getState().stops.map((stop) => stop.countryCode);

describe('without a catalog', () => {
  it('shows a skeleton while it loads', async () => {
    const services = createFakeServices();
    services.backend.fetchCatalog.mockReturnValue(new Promise(() => undefined));

    await renderStack(services, { name: 'Shop' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads it on a retry after a failure', async () => {
    const services = createFakeServices();
    services.backend.fetchCatalog.mockRejectedValue(new ConnectionError('timeout'));
    await renderStack(services, { name: 'Shop' });
    await screen.findByText('We couldn’t load the countries');
    services.backend.fetchCatalog.mockResolvedValue(TEST_CATALOG);

    pressButton('Try again');

    expect(await screen.findByText('Search 10 countries')).toBeOnTheScreen();
  });

  it('asks for a connection while offline', async () => {
    onlineManager.setOnline(false);

    await renderStack(createFakeServices(), { name: 'Shop' });

    expect(await screen.findByText('Connect to get a price')).toBeOnTheScreen();
  });
});

describe('route', () => {
  it('starts from a suggested country', async () => {
    await renderShop();

    pressButton('Japan');

    expect(screen.getByRole('button', { name: 'Japan, SoftBank' })).toBeOnTheScreen();
    expect(screen.getByText('€13')).toBeOnTheScreen();
  });

  it('refuses a 9th country', async () => {
    await renderShop(['PT', 'ES', 'FR', 'IT', 'GR', 'DE', 'IE', 'US']);
    expect(screen.getByRole('button', { name: 'Add country' })).toBeDisabled();

    searchCountries('Japan');

    expect(screen.getByRole('button', { name: 'Japan' })).toBeDisabled();
  });

  it('moves a stop with an accessibility action', async () => {
    await renderShop(['PT', 'ES', 'FR']);

    runStopAction(/^France/, 'moveUp');

    expect(listCartCountries()).toEqual(['PT', 'FR', 'ES']);
  });

  it('announces the new position of a moved stop', async () => {
    await renderShop(['PT', 'ES', 'FR']);

    runStopAction(/^France/, 'moveUp');

    expect(listAnnouncements()).toContain('2 of 3');
  });

  it('restores a removed stop at its index', async () => {
    await renderShop(['PT', 'ES', 'FR']);
    runStopAction(/^Spain/, 'remove');
    expect(listCartCountries()).toEqual(['PT', 'FR']);

    pressButton('Undo');

    expect(listCartCountries()).toEqual(['PT', 'ES', 'FR']);
  });

  it('offers undo after the only stop is removed', async () => {
    await renderShop(['ES']);
    pressButton(/^Spain/);

    pressButton('Remove');

    expect(screen.getByText('Spain removed')).toBeOnTheScreen();
  });
});

describe('after a price import', () => {
  beforeEach(async () => {
    const stops = [
      { countryCode: 'HK', networkIds: ['hk-csl'] },
      { countryCode: 'ES', networkIds: ['es-yoigo'] },
    ];
    await cart.update({ ...EMPTY_CART, stops });
    await renderStack(createFakeServices(), { name: 'Shop' });
    await screen.findByText('We updated your route');
  });

  it('says what was removed from the saved cart', () => {
    expect(
      screen.getByText('No longer covered: Hong Kong. Networks changed: Spain.'),
    ).toBeOnTheScreen();
  });

  it('stores the repaired route when the notice is closed', () => {
    pressButton('Close');

    expect(screen.queryByText('We updated your route')).not.toBeOnTheScreen();
    expect(cart.useStore.getState().stops).toEqual([
      { countryCode: 'ES', networkIds: ['es-orange'] },
    ]);
  });
});

describe('networks', () => {
  beforeEach(async () => {
    await renderShop(['ES']);
    pressButton('Spain, Orange');
  });

  it('selects only the cheapest, and prices the others', () => {
    expect(screen.getByRole('checkbox', { name: 'Orange, 5G, Cheapest' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Movistar, 5G, +€4' })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Vodafone, 5G, +€2' })).not.toBeChecked();
  });

  it('refuses to deselect the only one, with a hint and a haptic', () => {
    fireEvent.press(screen.getByRole('checkbox', { name: /^Orange/ }));

    expect(screen.getByRole('checkbox', { name: /^Orange/ })).toBeChecked();
    expect(screen.getByText('Keep at least one network. Tick another first.')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('names the one that raises the rate of the pool', () => {
    fireEvent.press(screen.getByRole('checkbox', { name: /^Movistar/ }));

    expect(screen.getByText('Movistar (Spain) raises the GB price')).toBeOnTheScreen();
    expect(
      screen.getByText('All your data costs €1.60 per GB instead of €1.00. That adds €3.00.'),
    ).toBeOnTheScreen();
  });
});

it('says that a country has no other network when its only one is pressed', async () => {
  await renderShop(['PT']);
  pressButton('Portugal, NOS');

  fireEvent.press(screen.getByRole('checkbox', { name: /^NOS/ }));

  expect(screen.getByText('This is the only network we offer here.')).toBeOnTheScreen();
});

describe('search', () => {
  beforeEach(() => renderShop(['FR']));

  it.each([
    ['Tenerife', 'Spain, Includes Tenerife'],
    ['USA', 'United States, Matches “USA”'],
    ['Germny', 'Germany, Did you mean Germany?'],
  ])('says why "%s" matched', (query, expectedName) => {
    searchCountries(query);

    expect(screen.getByRole('button', { name: expectedName })).toBeEnabled();
  });

  it.each(['Hong Kong, Not covered', 'France, Added'])('disables the row "%s"', (name) => {
    searchCountries(name.slice(0, 6));

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('says when nothing matches', () => {
    searchCountries('qqqq');

    expect(screen.getByText('No match')).toBeOnTheScreen();
  });

  it('adds the first result with the return key', () => {
    searchCountries('Tokyo');

    fireEvent(screen.getByRole('searchbox'), 'submitEditing');

    expect(listCartCountries()).toEqual(['FR', 'JP']);
  });

  it('adds a pasted trip with one tap', () => {
    searchCountries('Lisbon, Madrid → Paris and Rome');

    pressButton('Add 3 countries');

    expect(listCartCountries()).toEqual(['FR', 'PT', 'ES', 'IT']);
  });

  it('lists the parts of a trip that it cannot add', () => {
    searchCountries('Lisbon, Narnia, Hong Kong');

    expect(screen.getByText('Narnia')).toBeOnTheScreen();
    expect(screen.getByText('Hong Kong')).toBeOnTheScreen();
  });
});

it('redeems an order link that is pasted into the search field', async () => {
  const services = createFakeServices();
  const redeemToken = jest.fn(() => new Promise(() => undefined));
  services.backend.functions.redeemToken = redeemToken;
  await renderShop([], services);
  searchCountries(`https://farhop.example/esim#${TEST_ACCESS_TOKEN}`);

  pressButton(/^Open my eSIM/);

  await waitFor(() => expect(redeemToken).toHaveBeenCalledWith({ accessToken: TEST_ACCESS_TOKEN }));
});

it('opens the language picker when it is not the home screen', async () => {
  await renderStack(createFakeServices(), { name: 'Notifications' }, { name: 'Shop' });

  fireEvent.press(await screen.findByRole('button', { name: /Language and country$/ }));

  expect(await screen.findByRole('heading', { name: 'Country' })).toBeOnTheScreen();
});

it('keeps the bell when it is not the home screen', async () => {
  await renderStack(createFakeServices(), { name: 'LocalePicker' }, { name: 'Shop' });

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});
