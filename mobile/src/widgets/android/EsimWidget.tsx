'use no memo';

import type { WidgetEntry, WidgetStyle } from '@farhop/core';
import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { radii, spacing } from '../../theme/metrics';
import { type ColorScheme, WIDGET_PALETTES } from '../widgetPalette';
import BarsLayout from './BarsLayout';
import CirclesLayout from './CirclesLayout';
import { drawLogoMark } from './drawings';
import type { WidgetContext } from './widgetContext';
import { WidgetColumn, WidgetSpacer } from './WidgetStack';
import WidgetText from './WidgetText';

type Props = {
  entry: WidgetEntry;
  widgetStyle: WidgetStyle;
  colorScheme: ColorScheme;
  width: number;
  height: number;
};

/** Widgets can be resized, so the width decides the layout. */
const MIN_MEDIUM_WIDTH = 270;
const MIN_HEIGHT_FOR_FULL_PADDING = 150;

function NoEsimLayout({ context }: { context: WidgetContext }): ReactElement {
  const { entry, contentWidth, contentHeight } = context;
  return (
    <WidgetColumn
      context={context}
      style={{ width: contentWidth, height: contentHeight, flexGap: 2 }}
    >
      <SvgWidget svg={drawLogoMark(context)} style={{ width: 40, height: 20 }} />
      <WidgetSpacer />
      <WidgetText context={context} text={entry.title} size={17} maxLineCount={2} />
      <WidgetText context={context} text={entry.status} size={13} tone={entry.statusTone} />
    </WidgetColumn>
  );
}

export default function EsimWidget({
  entry,
  widgetStyle,
  colorScheme,
  width,
  height,
}: Props): ReactElement {
  const padding = height < MIN_HEIGHT_FOR_FULL_PADDING ? spacing.sm : spacing.lg;
  const palette = WIDGET_PALETTES[colorScheme];
  const context = {
    entry,
    palette,
    isSmall: width < MIN_MEDIUM_WIDTH,
    contentWidth: width - 2 * padding,
    contentHeight: height - 2 * padding,
  };
  const UsageLayout = widgetStyle === 'circles' ? CirclesLayout : BarsLayout;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.url }}
      accessibilityLabel={entry.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding,
        borderRadius: radii.card,
        backgroundColor: palette.background,
      }}
    >
      {entry.usage ? (
        <UsageLayout context={context} usage={entry.usage} />
      ) : (
        <NoEsimLayout context={context} />
      )}
    </FlexWidget>
  );
}
