import {
  Gauge,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  progressViewStyle,
  resizable,
  scaleEffect,
  tint,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetMeter, WidgetStyle, WidgetTone, WidgetUsage } from '@farhop/core';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { IosWidgetProps } from './buildIosWidgetProps';

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only
 * its arguments and the imports from `@expo/ui`, which is why its parts are nested functions.
 */
export function EsimWidget(
  props: IosWidgetProps | { entry?: undefined },
  environment: WidgetEnvironment<{ style: WidgetStyle }>,
): ReactElement {
  'widget';
  // WidgetKit draws its placeholder without props.
  if (props.entry === undefined) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Farhop</Text>;
  }

  const GAUGE_DIAMETER = 58;
  const MAX_INNER_CAPTION_LENGTH = 9;
  const { entry, flagUris, palettes, isMirrored } = props;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const isLockScreen = environment.widgetFamily === 'accessoryRectangular';
  // The lock screen and tinted home screens keep only the brightness or opacity of a color.
  const isDark = environment.colorScheme === 'dark' || isLockScreen;
  const palette = palettes[isDark ? 'dark' : 'light'];
  const start = isMirrored ? 'trailing' : 'leading';
  const spacer = <Spacer minLength={0} />;

  function renderRow(
    spacing: number,
    children: ReactElement[],
    alignment: 'center' | 'firstTextBaseline' = 'center',
  ): ReactElement {
    return (
      <HStack spacing={spacing} alignment={alignment}>
        {isMirrored ? children.reverse() : children}
      </HStack>
    );
  }

  function renderColumn(spacing: number, children: ReactElement[]): ReactElement {
    return (
      <VStack spacing={spacing} alignment={start}>
        {children}
      </VStack>
    );
  }

  function renderText(
    text: string,
    size: number,
    weight: 'regular' | 'bold',
    tone: WidgetTone,
    maxLineCount = 1,
  ): ReactElement {
    const textModifiers = [
      font({ size, weight, design: 'rounded' }),
      foregroundStyle(palette[isLockScreen ? 'neutral' : tone]),
      layoutPriority(text === entry.status ? 1 : 0),
      lineLimit(maxLineCount),
      minimumScaleFactor(0.7),
      multilineTextAlignment(start),
    ];
    return <Text modifiers={textModifiers}>{text}</Text>;
  }

  function renderFlag(uri: string): ReactElement {
    const size = frame({ width: 20, height: 20 });
    return (
      <Image
        uiImage={uri}
        modifiers={[resizable(), widgetAccentedRenderingMode('fullColor'), size]}
      />
    );
  }

  function renderBar({ fraction, tone }: WidgetMeter): ReactElement {
    const barModifiers = [
      progressViewStyle('linear'),
      tint(palette[isLockScreen ? 'neutral' : tone]),
      scaleEffect({ x: isMirrored ? -1 : 1, y: 1.75 }),
      frame({ height: 7 }),
      clipShape('capsule'),
    ];
    return <ProgressView value={fraction} modifiers={barModifiers} />;
  }

  function renderLabelledBar(meter: WidgetMeter, note: string): ReactElement {
    const labels = isSmall
      ? [
          renderText(meter.figure, 17, 'bold', 'neutral'),
          renderText(meter.caption, 12, 'regular', 'muted'),
        ]
      : [
          renderText(meter.label, 17, 'bold', 'neutral'),
          spacer,
          renderText(note, 12, 'regular', 'muted'),
        ];
    return renderColumn(3, [renderRow(4, labels, 'firstTextBaseline'), renderBar(meter)]);
  }

  // A Gauge's own labels render nothing in expo-widgets, so `labels` is an overlay.
  function renderGauge(meter: WidgetMeter, diameter: number, labels: ReactElement[]): ReactElement {
    const gaugeModifiers = [
      gaugeStyle('circularCapacity'),
      tint(palette[meter.tone]),
      scaleEffect(diameter / GAUGE_DIAMETER),
    ];
    return (
      <ZStack modifiers={[frame({ width: diameter, height: diameter })]}>
        <Gauge value={meter.fraction} modifiers={gaugeModifiers} />
        <VStack spacing={-2} modifiers={[frame({ width: diameter * 0.72 })]}>
          {labels}
        </VStack>
      </ZStack>
    );
  }

  // A small ring is too narrow for a caption of 12 points, which goes below it.
  function renderSmallRing(meter: WidgetMeter): ReactElement {
    return (
      <VStack spacing={2} modifiers={[frame({ width: GAUGE_DIAMETER })]}>
        {renderGauge(meter, 54, [renderText(meter.figure, 17, 'bold', 'neutral')])}
        {renderText(meter.shortCaption, 12, 'regular', 'muted')}
      </VStack>
    );
  }

  function renderLargeRing(meter: WidgetMeter): ReactElement {
    const caption =
      meter.caption.length <= MAX_INNER_CAPTION_LENGTH ? meter.caption : meter.shortCaption;
    return renderGauge(meter, 86, [
      renderText(meter.figure, 22, 'bold', 'neutral'),
      renderText(caption, 12, 'regular', 'muted'),
    ]);
  }

  const arrow = (
    <Image
      systemName={entry.isRightToLeft ? 'arrow.left' : 'arrow.right'}
      size={10}
      color={palette.muted}
    />
  );
  const flags = renderRow(
    6,
    flagUris.flatMap((uri, index) => (index === 0 ? [renderFlag(uri)] : [arrow, renderFlag(uri)])),
  );
  const status = renderText(entry.status, 13, 'bold', entry.statusTone);
  const statusOrTitle = entry.isStatusProminent
    ? status
    : renderText(entry.title, 13, 'bold', 'neutral');

  function renderNoEsim(): ReactElement {
    const title = renderText(entry.title, 17, 'bold', 'neutral', 2);
    const icon = <Image systemName="simcard" size={24} color={palette.accent} />;
    return renderColumn(2, isLockScreen ? [title, status] : [icon, spacer, title, status]);
  }

  function renderLockScreen({ data, days }: WidgetUsage): ReactElement {
    const figures = [
      renderText(data.figure, 17, 'bold', 'neutral'),
      renderText(data.caption, 13, 'regular', 'neutral'),
    ];
    const notes = [renderText(days.label, 13, 'regular', 'neutral')].concat(
      entry.isStatusProminent ? [spacer, status] : [],
    );
    return renderColumn(0, [
      renderText(entry.title, 13, 'bold', 'neutral'),
      renderRow(4, figures, 'firstTextBaseline'),
      renderRow(4, notes),
    ]);
  }

  function renderBars({ data, days, updatedLabel }: WidgetUsage): ReactElement {
    const header = isSmall
      ? renderColumn(3, [flags, statusOrTitle])
      : renderRow(8, [flags, renderText(entry.title, 15, 'bold', 'neutral'), spacer, status]);
    const bars = [renderLabelledBar(data, data.caption), renderLabelledBar(days, updatedLabel)];
    return renderColumn(0, [header, spacer, renderColumn(isSmall ? 5 : 9, bars)]);
  }

  function renderCircles({ data, days, updatedLabel }: WidgetUsage): ReactElement {
    if (isSmall) {
      const rings = renderRow(0, [renderSmallRing(data), spacer, renderSmallRing(days)]);
      return renderColumn(0, [renderColumn(3, [flags, statusOrTitle]), spacer, rings]);
    }
    const title = renderText(entry.title, 15, 'bold', 'neutral', 2);
    const summary = renderColumn(4, [
      flags,
      title,
      status,
      renderText(updatedLabel, 12, 'regular', 'muted', 2),
    ]);
    const rings = renderRow(8, [renderLargeRing(data), renderLargeRing(days)]);
    return renderRow(4, [summary, spacer, rings]);
  }

  function renderContent(): ReactElement {
    if (entry.usage === undefined) return renderNoEsim();
    if (isLockScreen) return renderLockScreen(entry.usage);
    return environment.configuration.style === 'circles'
      ? renderCircles(entry.usage)
      : renderBars(entry.usage);
  }

  const rootModifiers = [
    // A finite maximum fills the widget too, and unlike Infinity it can be serialised.
    frame({ maxWidth: 10000, maxHeight: 10000, alignment: start }),
    containerBackground(isLockScreen ? 'clear' : palette.background, 'widget'),
    widgetURL(entry.url),
    accessibilityElement('ignore'),
    accessibilityLabel(entry.accessibilityLabel),
  ];
  return <ZStack modifiers={rootModifiers}>{renderContent()}</ZStack>;
}
