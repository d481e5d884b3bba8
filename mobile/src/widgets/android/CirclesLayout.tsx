'use no memo';

import type { WidgetMeter, WidgetUsage } from '@farhop/core';
import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { drawRing } from './drawings';
import RouteFlags from './RouteFlags';
import SmallHeader from './SmallHeader';
import type { WidgetContext } from './widgetContext';
import { WidgetColumn, WidgetRow, WidgetSpacer } from './WidgetStack';
import WidgetText from './WidgetText';

type Props = { context: WidgetContext; usage: WidgetUsage };
type RingProps = { context: WidgetContext; meter: WidgetMeter; diameter: number };

const RING_GAP = 8;
const MIN_DIAMETER_FOR_FULL_CAPTION = 80;

function Ring({ context, meter, diameter }: RingProps): ReactElement {
  const size = { width: diameter, height: diameter };
  const isLarge = diameter >= MIN_DIAMETER_FOR_FULL_CAPTION;
  return (
    <OverlapWidget style={size}>
      <SvgWidget svg={drawRing(context, meter)} style={size} />
      <FlexWidget style={{ ...size, padding: 7, alignItems: 'center', justifyContent: 'center' }}>
        <WidgetText context={context} text={meter.figure} size={isLarge ? 22 : 16} />
        <WidgetText
          context={context}
          text={isLarge ? meter.caption : meter.shortCaption}
          size={isLarge ? 12 : 10}
          isCaption
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

export default function CirclesLayout({ context, usage }: Props): ReactElement {
  const { entry, isSmall, contentWidth, contentHeight } = context;
  const size = { width: contentWidth, height: contentHeight };
  const headerHeight = context.isLow ? 26 : 44;
  const diameter = Math.floor(
    isSmall
      ? Math.min((contentWidth - RING_GAP) / 2, contentHeight - headerHeight)
      : Math.min(contentWidth * 0.29, contentHeight),
  );
  const rings = (
    <WidgetRow context={context} style={{ flexGap: RING_GAP }}>
      <Ring context={context} meter={usage.data} diameter={diameter} />
      <Ring context={context} meter={usage.days} diameter={diameter} />
    </WidgetRow>
  );

  if (isSmall) {
    return (
      <WidgetColumn context={context} style={size}>
        <SmallHeader context={context} countryCodes={usage.countryCodes} />
        <WidgetSpacer />
        {rings}
      </WidgetColumn>
    );
  }
  return (
    <WidgetRow context={context} style={{ ...size, flexGap: RING_GAP }}>
      <WidgetColumn context={context} style={{ flex: 1, width: 0, flexGap: 4 }}>
        <RouteFlags context={context} countryCodes={usage.countryCodes} />
        <WidgetText context={context} text={entry.title} size={15} maxLineCount={2} />
        <WidgetText context={context} text={entry.status} size={13} tone={entry.statusTone} />
        <WidgetText
          context={context}
          text={usage.updatedLabel}
          size={12}
          maxLineCount={2}
          isCaption
        />
      </WidgetColumn>
      {rings}
    </WidgetRow>
  );
}
