import { DAY_MS, loadLocalizer } from '@farhop/core';
import { createTestEsim, TEST_NOW } from '@farhop/core/test/createTestEsim';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppRegistry, BackHandler, DeviceEventEmitter, NativeModules } from 'react-native';

import { registerWidgets, widgetPublisher } from './widgetPublisher';

type WidgetTree = { props: Record<string, unknown>; children: WidgetTree[] };

// Only the native module is replaced, so the library builds the trees that Android would draw.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    drawWidgetById: jest.fn(),
    finishWidgetConfiguration: jest.fn(),
    getWidgetInfo: jest.fn(() => Promise.resolve([])),
    createPreview: jest.fn(() =>
      Promise.resolve({ base64Image: '', clickableAreas: [], collectionAreas: [] }),
    ),
  };
  return jest.requireActual('react-native-android-widget');
});
jest.mock('./watch/syncWatch', () => ({ syncWatch: jest.fn() }));
jest.mock('expo-font');

const { createPreview, drawWidgetById, finishWidgetConfiguration, getWidgetInfo } =
  NativeModules.AndroidWidget;
const SMALL_WIDGET = { widgetName: 'EsimSmall', widgetId: 1, width: 158, height: 158 };
const MEDIUM_WIDGET = { widgetName: 'EsimMedium', widgetId: 2, width: 338, height: 158 };
const esim = createTestEsim({ firstConnectedAt: TEST_NOW - DAY_MS, usedMb: 3600 });

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
registerWidgets();
const runTask = registerHeadlessTask.mock.lastCall?.[1]();
const ConfigurationScreen = registerComponent.mock.lastCall?.[1]() ?? (() => null);

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(TEST_NOW);
});

async function publishEsim() {
  await widgetPublisher.publish(esim, await loadLocalizer({ language: 'en', countryCode: 'GB' }));
}

function listProps(tree: WidgetTree, name: string): unknown[] {
  return [tree.props[name] ?? [], ...tree.children.map((child) => listProps(child, name))].flat();
}

function getLastDrawing() {
  const { light, dark } = drawWidgetById.mock.lastCall[0];
  const ringCount = listProps(light, 'svgString').filter((svg) =>
    String(svg).includes('<circle'),
  ).length;
  return { light, dark, ringCount, text: listProps(light, 'text').join(' ') };
}

async function updateWidget(widgetInfo: typeof SMALL_WIDGET) {
  await runTask?.({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });
  return getLastDrawing();
}

async function openConfiguration(widgetInfo: typeof SMALL_WIDGET) {
  await renderAsync(<ConfigurationScreen widgetInfo={widgetInfo} />);
  await screen.findByRole('heading', { name: 'Widget style' });
}

async function chooseCircles(widgetInfo: typeof SMALL_WIDGET) {
  await openConfiguration(widgetInfo);
  await userEvent.press(screen.getByRole('radio', { name: 'Circles' }));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  await waitFor(() =>
    expect(finishWidgetConfiguration).toHaveBeenCalledWith(widgetInfo.widgetId, 'ok'),
  );
}

it.each([SMALL_WIDGET, MEDIUM_WIDGET])(
  'redraws $widgetName with the same values when the style is switched to circles',
  async (widgetInfo) => {
    await publishEsim();
    const bars = await updateWidget(widgetInfo);

    await chooseCircles(widgetInfo);

    const circles = getLastDrawing();
    expect([bars.ringCount, circles.ringCount]).toEqual([0, 2]);
    expect(bars.text).toMatch(/^Portugal – Italy.* 6\.4 .*10 GB 9 days/);
    expect(circles.text).toMatch(/^Portugal – Italy.* 6\.4 .*10 GB 9 days/);
  },
);

it('keeps the style of each widget', async () => {
  await publishEsim();

  await chooseCircles(SMALL_WIDGET);

  expect((await updateWidget(SMALL_WIDGET)).ringCount).toBe(2);
  expect((await updateWidget(MEDIUM_WIDGET)).ringCount).toBe(0);
});

it('deletes the style of a removed widget', async () => {
  await chooseCircles(SMALL_WIDGET);

  await runTask?.({ ...SMALL_WIDGET, widgetAction: 'WIDGET_DELETED' });

  await expect(AsyncStorage.getAllKeys()).resolves.toEqual([]);
});

it('draws a light and a dark widget that open the eSIM when it is published', async () => {
  getWidgetInfo.mockResolvedValueOnce([SMALL_WIDGET]);

  await publishEsim();

  await waitFor(() => expect(drawWidgetById).toHaveBeenCalled());
  const clickActionData = { uri: 'farhop://my-esim/11111111-1111-4111-8111-111111111111' };
  expect(getLastDrawing()).toMatchObject({
    light: { props: { backgroundColor: '#FFFFFF', clickActionData } },
    dark: { props: { backgroundColor: '#1C1C21', clickActionData } },
  });
});

it.each([
  [8, 'Portugal – Italy 6.4 of 10 GB 1 day left'],
  [9, 'Expired 6.4 of 10 GB 0 days left'],
])('counts down for %i days without the app', async (days, expectedText) => {
  await publishEsim();

  jest.spyOn(Date, 'now').mockReturnValue(TEST_NOW + days * DAY_MS);

  expect((await updateWidget(SMALL_WIDGET)).text).toBe(expectedText);
});

it('invites to the shop before the app has published anything', async () => {
  expect((await updateWidget(SMALL_WIDGET)).text).toBe('No eSIM yet Plan your trip');
});

it('reverses its rows for a right-to-left language', async () => {
  await widgetPublisher.publish(esim, await loadLocalizer({ language: 'he', countryCode: 'IL' }));

  // Each figure follows its caption.
  expect((await updateWidget(SMALL_WIDGET)).text).toMatch(/GB.* 6\.4 .+ 9$/);
});

describe('the configuration screen', () => {
  it('previews an example trip when there is no eSIM', async () => {
    await openConfiguration(SMALL_WIDGET);

    await waitFor(() => expect(createPreview).toHaveBeenCalled());
    expect(listProps(createPreview.mock.lastCall[0], 'text')).toContain('Portugal – Italy');
  });

  it('previews the width of the widget', async () => {
    await openConfiguration(SMALL_WIDGET);

    await waitFor(() => expect(createPreview).toHaveBeenCalledWith(expect.anything(), 158, 158));
  });

  it("closes on the back button without navigating in the app's activity", async () => {
    const navigateBack = jest.fn(() => true);
    const subscription = BackHandler.addEventListener('hardwareBackPress', navigateBack);
    await openConfiguration(SMALL_WIDGET);

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(finishWidgetConfiguration).toHaveBeenCalledWith(SMALL_WIDGET.widgetId, 'cancel');
    expect(navigateBack).not.toHaveBeenCalled();
    subscription.remove();
  });

  it('stays open and shows a failed save', async () => {
    await openConfiguration(SMALL_WIDGET);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(await screen.findByText(/^Something went wrong/)).toBeVisible();
    expect(finishWidgetConfiguration).not.toHaveBeenCalled();
  });
});
