'use no memo';

import type { WidgetUsage } from '@farhop/core';
import type { ReactElement } from 'react';

import Ring from './Ring';
import RouteFlags from './RouteFlags';
import SmallHeader from './SmallHeader';
import type { WidgetContext } from './widgetContext';
import { WidgetColumn, WidgetRow, WidgetSpacer } from './WidgetStack';
import WidgetText from './WidgetText';

type Props = { context: WidgetContext; usage: WidgetUsage };

const RING_GAP = 8;
/** The part of a medium widget's width that each ring takes. */
const MEDIUM_RING_FRACTION = 0.29;

export default function CirclesLayout({ context, usage }: Props): ReactElement {
  const { entry, isSmall, contentWidth, contentHeight } = context;
  const size = { width: contentWidth, height: contentHeight };
  const headerHeight = context.isLow ? 26 : 44;
  const ringSize = isSmall
    ? { width: Math.floor((contentWidth - RING_GAP) / 2), maxHeight: contentHeight - headerHeight }
    : {
        width: Math.min(Math.floor(contentWidth * MEDIUM_RING_FRACTION), contentHeight),
        maxHeight: contentHeight,
      };
  const rings = (
    <WidgetRow context={context} style={{ flexGap: RING_GAP }}>
      <Ring context={context} meter={usage.data} {...ringSize} />
      <Ring context={context} meter={usage.days} {...ringSize} />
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
