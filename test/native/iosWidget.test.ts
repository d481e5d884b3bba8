import { buildWidgetTimeline, DAY_MS, loadLocalizer, type WidgetStyle } from '@farhop/core';
import { createTestEsim, TEST_NOW } from '@farhop/core/test/createTestEsim';
import {
  buildIosWidgetProps,
  type IosWidgetProps,
} from '@farhop/mobile/src/widgets/ios/buildIosWidgetProps';
import { describe, expect, it } from 'vitest';

import { type IosFamily, loadIosWidget } from '../../dev/mobile/widgetGallery/loadIosWidget';
import {
  findColor,
  findModifier,
  type SwiftUiNode,
} from '../../dev/mobile/widgetGallery/swiftUiNode';

const renderWidget = loadIosWidget();
const localizer = await loadLocalizer({ language: 'en', countryCode: 'GB' });
const esim = createTestEsim({ firstConnectedAt: TEST_NOW - DAY_MS, usedMb: 3600 });
const [entry] = buildWidgetTimeline(esim, localizer, TEST_NOW);
const FLAG_URIS = ['file:///PT.png', 'file:///IT.png'];
const props = buildIosWidgetProps(entry, FLAG_URIS, false);

function renderFamily(
  widgetProps: Partial<IosWidgetProps>,
  widgetFamily: IosFamily,
  style: WidgetStyle = 'bars',
) {
  return renderWidget(widgetProps, {
    widgetFamily,
    colorScheme: 'light',
    configuration: { style },
  });
}

function listNodes(node: SwiftUiNode): SwiftUiNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}

function listTexts(root: SwiftUiNode) {
  return listNodes(root).flatMap((node) => node.text ?? []);
}

function listMeters(root: SwiftUiNode) {
  return listNodes(root).flatMap(({ type, value }) =>
    value === undefined ? [] : `${type} ${value}`,
  );
}

function listImages(root: SwiftUiNode) {
  return listNodes(root).flatMap((node) => node.uiImage ?? node.systemName ?? []);
}

describe('the iOS widget in the runtime of its extension', () => {
  it.each(['systemSmall', 'systemMedium'] as const)(
    'redraws %s with the same values when the style is switched to circles',
    (family) => {
      const [bars, circles] = [
        renderFamily(props, family, 'bars'),
        renderFamily(props, family, 'circles'),
      ];

      expect(listMeters(bars)).toEqual(['ProgressView 0.64', 'ProgressView 0.9']);
      expect(listMeters(circles)).toEqual(['GaugeView 0.64', 'GaugeView 0.9']);
      for (const widget of [bars, circles]) {
        expect(listTexts(widget).join(' ')).toMatch(/Portugal – Italy.* 6\.4 .*10 GB 9 days/);
        expect(listImages(widget)).toEqual(['file:///PT.png', 'arrow.right', 'file:///IT.png']);
      }
    },
  );

  it('has no text under 12 points in the small circles', () => {
    const textNodes = listNodes(renderFamily(props, 'systemSmall', 'circles')).filter(
      (node) => node.type === 'TextView',
    );

    expect(Math.min(...textNodes.map((node) => findModifier(node, 'font')?.size ?? 0))).toBe(12);
  });

  it('shows route, data and days on the lock screen', () => {
    expect(listTexts(renderFamily(props, 'accessoryRectangular'))).toEqual([
      'Portugal – Italy',
      '6.4',
      'of 10 GB',
      '9 days left',
    ]);
  });

  it('opens the eSIM on a tap', () => {
    expect(findModifier(renderFamily(props, 'systemSmall'), 'widgetURL')?.url).toBe(
      'farhop://my-esim/11111111-1111-4111-8111-111111111111',
    );
  });

  it('has a dark background in dark mode', () => {
    const widget = renderWidget(props, {
      widgetFamily: 'systemSmall',
      colorScheme: 'dark',
      configuration: { style: 'bars' },
    });

    expect(findColor(widget, 'containerBackground')).toBe('#1C1C21');
  });

  it('invites to the shop when there is no eSIM', () => {
    const [emptyEntry] = buildWidgetTimeline(null, localizer, TEST_NOW);

    const widget = renderFamily(buildIosWidgetProps(emptyEntry, [], false), 'systemSmall');

    expect(listTexts(widget)).toEqual(['No eSIM yet', 'Plan your trip']);
  });

  it('draws a placeholder without props', () => {
    expect(listTexts(renderFamily({}, 'systemMedium'))).toEqual(['Farhop']);
  });

  it.each([
    [false, ['file:///IT.png', 'arrow.left', 'file:///PT.png']],
    [true, ['file:///PT.png', 'arrow.left', 'file:///IT.png']],
  ])(
    'mirrors a right-to-left entry unless the system does (%s)',
    (isSystemRightToLeft, expectedImages) => {
      const mirroredProps = buildIosWidgetProps(
        { ...entry, isRightToLeft: true },
        FLAG_URIS,
        isSystemRightToLeft,
      );

      expect(listImages(renderFamily(mirroredProps, 'systemSmall'))).toEqual(expectedImages);
    },
  );
});
