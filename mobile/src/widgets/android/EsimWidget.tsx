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
const MIN_FULL_HEIGHT = 146;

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
  const isLow = height < MIN_FULL_HEIGHT;
  const paddingVertical = isLow ? spacing.sm : spacing.lg;
  const palette = WIDGET_PALETTES[colorScheme];
  const context = {
    entry,
    palette,
    isSmall: width < MIN_MEDIUM_WIDTH,
    isLow,
    contentWidth: width - 2 * spacing.lg,
    contentHeight: height - 2 * paddingVertical,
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
        paddingVertical,
        paddingHorizontal: spacing.lg,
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
