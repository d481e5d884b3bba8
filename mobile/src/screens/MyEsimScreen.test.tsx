import { CodedError, DAY_MS, type Esim, HOUR_MS } from '@farhop/core';
import { createTestEsim, createTestStop, TEST_NOW } from '@farhop/core/test/createTestEsim';
import { onlineManager } from '@tanstack/react-query';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

import { createFakeServices, type FakeServices, linkTestEsim } from '../../test/fakeServices';
import { launchApp } from '../../test/renderApp';
import { findButton, pressButtons } from '../../test/screenQueries';
import { actAsync } from '../../test/testEvents';
import { ConnectionError } from '../lib/backend/connectionError';
import { preferences } from '../lib/preferences';

const { DateTimeFormat } = Intl;
const CARRIER_ERROR = new CodedError('carrierUnavailable', 'down');
const activeEsim = createTestEsim({
  firstConnectedAt: TEST_NOW - DAY_MS,
  measuredAt: TEST_NOW - HOUR_MS,
  usedMb: 3600,
});
const japanEsim = createTestEsim({
  id: '33333333-3333-4333-8333-333333333333',
  stops: [createTestStop('JP')],
});

let services: FakeServices;

function setTimeZone(timeZone: string) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
}

function setNow(now: number) {
  jest.spyOn(Date, 'now').mockReturnValue(now);
}

async function launchWith(...esims: Esim[]) {
  for (const esim of esims) await linkTestEsim(services, esim);
  await launchApp(services);
  await screen.findByRole('button', { name: 'Buy another eSIM' });
}

beforeEach(() => {
  services = createFakeServices();
  setNow(TEST_NOW);
  setTimeZone('UTC');
});

it.each<[string, string, Partial<Esim>]>([
  ['Ready to install', 'Install your eSIM', {}],
  ['Installed', 'When you land', { installedAt: TEST_NOW, isProfileInstalled: true }],
  ['Active', 'Add data or days', { firstConnectedAt: TEST_NOW }],
  ['Active', 'Install your eSIM', { firstConnectedAt: TEST_NOW, isProfileInstalled: false }],
  ['Low data', 'Add data or days', { firstConnectedAt: TEST_NOW, usedMb: 8000 }],
  ['Used up', 'Add data or days', { firstConnectedAt: TEST_NOW, usedMb: 10_000 }],
  ['Expired', 'Buy this route again', { firstConnectedAt: TEST_NOW - 10 * DAY_MS }],
  ['Cancelled', 'Go to shop', { cancelledAt: TEST_NOW }],
])('shows the status "%s" with the next step "%s"', async (status, nextStep, overrides) => {
  await launchWith(createTestEsim(overrides));

  expect(screen.getByText(status)).toBeOnTheScreen();
  expect(await findButton(new RegExp(`^${nextStep}`))).toBeEnabled();
});

it('offers no balance, QR code or top-up for a cancelled eSIM', async () => {
  await launchWith(createTestEsim({ cancelledAt: TEST_NOW }));

  expect(screen.queryByText(/GB left|QR code|Add data/)).toBeNull();
});

it('tells a companion that the eSIM is shared', async () => {
  await linkTestEsim(services, activeEsim, 'companion');

  await launchWith();

  expect(await findButton('Manage eSIM, Shared with you')).toBeOnTheScreen();
});

it('shows the balance, the exact expiry and the time of measurement', async () => {
  await launchWith(activeEsim);

  for (const text of [
    '6.4 GB left',
    'of 10 GB',
    '9 days left',
    'Until 14 Jan, 12:00',
    'Usage measured 11:00',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows a change on the server without a refresh', async () => {
  await launchWith(activeEsim);

  await actAsync(() =>
    services.backend.esims.set(activeEsim.id, {
      ...activeEsim,
      usedMb: 5000,
      currentCountryCode: 'IT',
    }),
  );

  expect(await screen.findByText('5 GB left')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 · Italy, WindTre, You are here')).toBeOnTheScreen();
});

it('moves the local expiry but not the days left when the time zone changes', async () => {
  await launchWith(activeEsim);

  setTimeZone('Pacific/Auckland');
  setNow(TEST_NOW + 1);
  await actAsync(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(screen.getByText(/^Until 15 Jan, 0?1:00$/)).toBeOnTheScreen();
  expect(screen.getByText('9 days left')).toBeOnTheScreen();
});

it('leads from a forecast to a top-up of the missing data', async () => {
  const usageHistory = [{ dayIndex: 0, usedMb: 2000 }];
  await launchWith({ ...activeEsim, usedMb: 2000, usageHistory, measuredAt: TEST_NOW });
  expect(screen.getByText('At this pace it runs out around Saturday')).toBeOnTheScreen();

  await pressButtons('Add 10 GB');

  expect(await screen.findByDisplayValue('+10')).toBeOnTheScreen();
});

describe('a refresh', () => {
  it('asks the carrier when the screen is pulled', async () => {
    services.backend.functions.refreshUsage = jest.fn(() =>
      services.backend.esims.values.set(activeEsim.id, { ...activeEsim, usedMb: 4000 }),
    );
    await launchWith(activeEsim);

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('6 GB left')).toBeOnTheScreen();
  });

  it('keeps the balance and names the cause when the carrier is down', async () => {
    services.backend.functions.refreshUsage = jest.fn().mockRejectedValue(CARRIER_ERROR);
    await launchWith(activeEsim);

    await pressButtons(/^Refresh/);

    expect(await screen.findByText(/network partner isn’t answering/)).toBeOnTheScreen();
    expect(screen.getByText('6.4 GB left')).toBeOnTheScreen();
  });

  it('no longer blames the carrier once the phone is offline', async () => {
    services.backend.functions.refreshUsage = jest.fn().mockRejectedValue(CARRIER_ERROR);
    await launchWith(activeEsim);
    await pressButtons(/^Refresh/);
    await screen.findByText(/network partner/);

    await actAsync(() => onlineManager.setOnline(false));

    expect(screen.queryByText(/network partner/)).toBeNull();
  });

  it('that times out shows the offline state until the server answers again', async () => {
    services.backend.functions.refreshUsage = jest
      .fn()
      .mockRejectedValue(new ConnectionError('timeout'));
    await launchWith(activeEsim);
    services.backend.esims.values.clear();

    await pressButtons(/^Refresh/);
    expect(await screen.findByText('Offline · updated 12:00')).toBeOnTheScreen();
    await actAsync(() => services.backend.esims.set(activeEsim.id, activeEsim));

    expect(await findButton('Add data or days')).toBeEnabled();
  });
});

describe('offline', () => {
  async function launchOffline(esim: Esim, now: number) {
    await linkTestEsim(services, esim);
    services.backend.esims.values.clear();
    setNow(now);
    await launchWith();
    await actAsync(() => onlineManager.setOnline(false));
  }

  it('dates a snapshot of an earlier day and counts the days left for now', async () => {
    await launchOffline(activeEsim, TEST_NOW + 3 * DAY_MS);

    expect(screen.getByText('Offline · updated 5 Jan, 12:00')).toBeOnTheScreen();
    expect(screen.getByText('6 days left')).toBeOnTheScreen();
    expect(await findButton('Connect to add data or days')).toBeDisabled();
  });

  it('says how to get online when the data is used up', async () => {
    await launchOffline({ ...activeEsim, usedMb: 10_000 }, TEST_NOW);

    expect(screen.getByText(/join a Wi-Fi network/)).toBeOnTheScreen();
  });
});

describe('the switcher', () => {
  it('opens on the active eSIM and switches to another by its nickname', async () => {
    await preferences.update({ nicknames: { [japanEsim.id]: 'Honeymoon' } });
    await launchWith(japanEsim, activeEsim);
    expect(screen.getByRole('tab', { name: 'Portugal – Italy', selected: true })).toBeOnTheScreen();

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Honeymoon' }));

    expect(screen.getByRole('heading', { name: 'Honeymoon' })).toBeOnTheScreen();
  });

  it('starts with the tab of the eSIM that a widget opened', async () => {
    await launchWith(japanEsim, activeEsim);

    await actAsync(() => services.emitUrl(`farhop://my-esim/${japanEsim.id}`));

    expect(screen.getAllByRole('tab')[0]).toHaveAccessibleName('Japan');
  });

  it('lists an ended eSIM as a past trip, and subscribes to it only once it is selected', async () => {
    const pastEsim = createTestEsim({ firstConnectedAt: TEST_NOW - 14 * DAY_MS });
    await launchWith(japanEsim, pastEsim);
    expect(services.backend.esims.listObservers(pastEsim.id)).toHaveLength(0);

    await pressButtons('Past trips');
    await pressButtons('Portugal – Italy, Expired · 22 Dec – 1 Jan 2027');

    expect(screen.getByText('Ended 1 Jan, 12:00')).toBeOnTheScreen();
    expect(services.backend.esims.listObservers(pastEsim.id)).toHaveLength(1);
  });
});
