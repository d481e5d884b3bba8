import { DAY_MS, type Esim } from '@farhop/core';
import { createTestEsim, TEST_NOW } from '@farhop/core/test/createTestEsim';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices, type FakeServices, linkTestEsim } from '../../test/fakeServices';
import { launchApp } from '../../test/renderApp';
import { findButton, pressButtons } from '../../test/screenQueries';
import { actAsync, writeServerEsim } from '../../test/testEvents';

const esim = createTestEsim();
const activeEsim = createTestEsim({ firstConnectedAt: TEST_NOW });
const LAST_DAY_ID = `${esim.id}_lastDay_0`;

let services: FakeServices;

const changeEsim = (changedEsim: Esim) => actAsync(() => writeServerEsim(services, changedEsim));
const listDisplayedTitles = () =>
  services.pushGateway.display.mock.calls.map(([alert]) => alert.title);

async function launchWithEsim() {
  await launchApp(services);
  await findButton(/^Notifications/);
}

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(TEST_NOW);
  services = createFakeServices();
  await linkTestEsim(services, esim);
  writeServerEsim(services, esim);
});

describe('the list', () => {
  it('clears the dot when it is opened', async () => {
    await launchWithEsim();
    await changeEsim(activeEsim);

    await pressButtons('Notifications, some unread');
    expect(screen.getByText('Your eSIM is live')).toBeOnTheScreen();
    await pressButtons('Back');

    expect(await findButton('Notifications')).toBeOnTheScreen();
  });

  it('marks only the events that arrived since it was last open', async () => {
    const liveEsim = writeServerEsim(services, activeEsim);
    await launchWithEsim();
    await pressButtons('Notifications, some unread', 'Back');
    jest.spyOn(Date, 'now').mockReturnValue(TEST_NOW + 1);
    await changeEsim({ ...liveEsim, usedMb: 8000 });

    await pressButtons(/^Notifications/);

    expect(screen.getByText('Your eSIM is live')).toBeOnTheScreen();
    expect(screen.getAllByRole('img', { name: 'New' })).toHaveLength(1);
  });

  it('keeps its events for a launch without a connection', async () => {
    await launchWithEsim();
    await changeEsim(activeEsim);

    await launchApp({ ...services, loadBackend: () => new Promise(() => undefined) });
    await pressButtons('Notifications, some unread');

    expect(screen.getByText('Your eSIM is live')).toBeOnTheScreen();
  });

  it('leads from a data warning to the top-up', async () => {
    await launchWithEsim();
    await changeEsim({ ...activeEsim, usedMb: 8000 });
    await pressButtons(/^Notifications/);

    await pressButtons('Add data');

    expect(await screen.findByText('More data')).toBeOnTheScreen();
  });

  it('fills when push is denied, and links to the settings', async () => {
    services.pushGateway.getPermission.mockResolvedValue('denied');
    await launchWithEsim();
    await changeEsim(activeEsim);
    await pressButtons('Notifications, some unread');

    await pressButtons('Open settings');

    expect(screen.getByText('Your eSIM is live')).toBeOnTheScreen();
    expect(listDisplayedTitles()).toEqual([]);
    expect(services.pushGateway.openSettings).toHaveBeenCalled();
  });
});

describe('an alert', () => {
  it('is displayed once, for the most urgent of simultaneous events, also across launches', async () => {
    await launchWithEsim();
    await changeEsim({ ...activeEsim, usedMb: 9000 });

    await launchWithEsim();

    expect(listDisplayedTitles()).toEqual(['10% of your data is left']);
  });

  it('is not displayed for events from before the eSIM was linked', async () => {
    writeServerEsim(services, activeEsim);

    await launchWithEsim();

    expect(await findButton('Notifications, some unread')).toBeOnTheScreen();
    expect(listDisplayedTitles()).toEqual([]);
  });
});

describe('the last-day alert', () => {
  let liveEsim: Esim;

  beforeEach(async () => {
    liveEsim = writeServerEsim(services, activeEsim);
    await launchWithEsim();
    await waitFor(() => expect(services.pushGateway.schedule).toHaveBeenCalled());
  });

  it('is scheduled for 24 hours before the expiry', () => {
    expect(services.pushGateway.schedule).toHaveBeenLastCalledWith(
      expect.objectContaining({ eventId: LAST_DAY_ID, title: 'Last day of your eSIM' }),
      Date.UTC(2027, 0, 14, 12),
    );
  });

  it('is neither cancelled nor repeated when its event arrives from the server', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(TEST_NOW + 9 * DAY_MS);

    await changeEsim(liveEsim);

    await pressButtons(/^Notifications/);
    expect(screen.getByText('Last day of your eSIM')).toBeOnTheScreen();
    expect(listDisplayedTitles()).toEqual([]);
    expect(services.pushGateway.cancel).not.toHaveBeenCalled();
  });

  it('is cancelled by the toggle, which also reaches the device document', async () => {
    await pressButtons(/^Notifications/);

    await fireEventAsync.press(screen.getByRole('switch', { name: 'Push notifications' }));

    expect(services.pushGateway.cancel).toHaveBeenCalledWith(LAST_DAY_ID);
    expect(services.backend.saveDevice).toHaveBeenLastCalledWith({
      pushToken: null,
      platform: Platform.OS,
      pushEnabled: false,
      locale: { language: 'en', countryCode: 'IE' },
      lastReadAt: TEST_NOW,
    });
  });
});

it('offers the permission beside the QR code, and then registers the device token', async () => {
  services.pushGateway.getPermission.mockResolvedValue('undetermined');
  services.pushGateway.getDeviceToken.mockResolvedValue('device-token');
  await launchWithEsim();
  await pressButtons('Install your eSIM');

  await pressButtons('Allow');

  await waitFor(() =>
    expect(services.backend.saveDevice).toHaveBeenLastCalledWith(
      expect.objectContaining({ pushToken: 'device-token' }),
    ),
  );
  expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull();
});
