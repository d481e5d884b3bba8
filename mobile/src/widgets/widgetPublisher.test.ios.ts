import 'intl-pluralrules';

import { DAY_MS, loadLocalizer } from '@farhop/core';
import { createTestEsim, TEST_NOW } from '@farhop/core/test/createTestEsim';

import { widgetPublisher } from './widgetPublisher';

const mockUpdateTimeline = jest.fn();
const mockSendToWatch = jest.fn();
const mockCopy = jest.fn();

jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline: (entries: unknown) => mockUpdateTimeline(entries) }),
  widgetsDirectory: 'file:///group/',
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((directory, name) => ({ uri: directory + name, exists: false })),
}));
jest.mock('./loadFlagFile', () => ({
  loadFlagFile: (countryCode: string) =>
    Promise.resolve({ copy: mockCopy, base64: () => `png-${countryCode}` }),
}));
jest.mock('../../modules/farhop-device', () => ({
  getDeviceModule: () => ({ sendToWatch: mockSendToWatch }),
}));

const esim = createTestEsim({ firstConnectedAt: TEST_NOW, days: 2, usedMb: 3600 });
const loadEnglish = () => loadLocalizer({ language: 'en', countryCode: 'GB' });

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(TEST_NOW);
});

it('schedules each entry with flags from the app group directory', async () => {
  await widgetPublisher.publish(esim, await loadEnglish());

  const flagUris = ['file:///group/flag-PT.png', 'file:///group/flag-IT.png'];
  expect(mockCopy.mock.calls.map(([file]) => file.uri)).toEqual(flagUris);
  expect(mockUpdateTimeline.mock.lastCall[0]).toMatchObject([
    { date: new Date(TEST_NOW), props: { flagUris, entry: { status: 'Active' } } },
    { date: new Date(TEST_NOW + DAY_MS), props: { flagUris, entry: { status: 'Active' } } },
    { date: new Date(TEST_NOW + 2 * DAY_MS), props: { flagUris, entry: { status: 'Expired' } } },
  ]);
});

it('sends route, data, days and status to the watch', async () => {
  await widgetPublisher.publish(esim, await loadEnglish());

  expect(JSON.parse(mockSendToWatch.mock.lastCall[0])).toMatchObject({
    title: 'Portugal – Italy',
    flagImages: ['png-PT', 'png-IT'],
    entries: [
      { dataFigure: '6.4', dataColor: 0x4cd080, daysLabel: '2 days left', status: 'Active' },
      { daysLabel: '1 day left' },
      { status: 'Expired' },
    ],
  });
});

it('ends with no eSIM when a revocation follows a publication in progress', async () => {
  const localizer = await loadEnglish();

  await Promise.all([
    widgetPublisher.publish(esim, localizer),
    widgetPublisher.publish(null, localizer),
  ]);

  expect(mockUpdateTimeline.mock.lastCall[0]).toMatchObject([
    { props: { entry: { title: 'No eSIM yet' } } },
  ]);
  expect(JSON.parse(mockSendToWatch.mock.lastCall[0]).hasEsim).toBe(false);
});

it('publishes again after the watch has failed', async () => {
  const localizer = await loadEnglish();
  mockSendToWatch.mockRejectedValueOnce(new Error('ERR_WATCH_SYNC'));

  await expect(widgetPublisher.publish(esim, localizer)).rejects.toThrow('ERR_WATCH_SYNC');
  await widgetPublisher.publish(esim, localizer);

  expect(mockUpdateTimeline).toHaveBeenCalledTimes(2);
});
