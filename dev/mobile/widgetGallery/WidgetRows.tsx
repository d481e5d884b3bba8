import { WIDGET_STYLES, type WidgetEntry } from '@farhop/core';
import { getFlagImage } from '@farhop/mobile/src/components/artwork/getFlagImage';
import AndroidEsimWidget from '@farhop/mobile/src/widgets/android/EsimWidget';
import { buildIosWidgetProps } from '@farhop/mobile/src/widgets/ios/buildIosWidgetProps';
import type { ColorScheme } from '@farhop/mobile/src/widgets/widgetPalette';
import type { ComponentProps, ReactElement } from 'react';

import type { IosFamily, RenderIosWidget } from './loadIosWidget';
import { findColor } from './swiftUiNode';
import SwiftUiView from './SwiftUiView';

type RowProps = { entry: WidgetEntry; colorScheme: ColorScheme };

export const WIDGET_SIZES = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
};

const ANDROID_LANDSCAPE_SIZE = { width: 220, height: 112 };

const IOS_FRAMES: Record<IosFamily, { width: number; height: number; padding: number }> = {
  systemSmall: { ...WIDGET_SIZES.small, padding: 16 },
  systemMedium: { ...WIDGET_SIZES.medium, padding: 16 },
  accessoryRectangular: { width: 160, height: 72, padding: 0 },
};

const IOS_VARIANTS = [
  ['systemSmall', 'bars'],
  ['systemSmall', 'circles'],
  ['systemMedium', 'bars'],
  ['systemMedium', 'circles'],
  ['accessoryRectangular', 'bars'],
] as const;

export function AndroidWidget(props: ComponentProps<typeof AndroidEsimWidget>): ReactElement {
  return (
    <div style={{ width: props.width, height: props.height }}>
      <AndroidEsimWidget {...props} />
    </div>
  );
}

export function AndroidRow(props: RowProps): ReactElement[] {
  return [...Object.values(WIDGET_SIZES), ANDROID_LANDSCAPE_SIZE].flatMap((size) =>
    WIDGET_STYLES.map((style) => (
      <AndroidWidget key={`${size.width}${style}`} {...props} {...size} widgetStyle={style} />
    )),
  );
}

export function IosRow({
  entry,
  colorScheme,
  renderWidget,
}: RowProps & { renderWidget: RenderIosWidget }): ReactElement[] {
  // The gallery's bundle turns each image into a data URL.
  const flagUris = (entry.usage?.countryCodes ?? []).map((code) => String(getFlagImage(code)));
  const props = buildIosWidgetProps(entry, flagUris, false);
  return IOS_VARIANTS.map(([widgetFamily, style]) => {
    const node = renderWidget(props, { widgetFamily, colorScheme, configuration: { style } });
    const background = findColor(node, 'containerBackground');
    const borderRadius = widgetFamily === 'accessoryRectangular' ? 0 : 22;
    return (
      <div
        key={widgetFamily + style}
        className="ios-widget"
        style={{ ...IOS_FRAMES[widgetFamily], background, borderRadius }}
      >
        <SwiftUiView node={node} />
      </div>
    );
  });
}
