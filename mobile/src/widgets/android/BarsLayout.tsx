'use no memo';

import type { WidgetMeter, WidgetUsage } from '@farhop/core';
import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import { BAR_HEIGHT, drawBar } from './drawings';
import RouteFlags from './RouteFlags';
import SmallHeader from './SmallHeader';
import type { WidgetContext } from './widgetContext';
import { WidgetColumn, WidgetRow, WidgetSpacer } from './WidgetStack';
import WidgetText from './WidgetText';

type Props = { context: WidgetContext; usage: WidgetUsage };
type BarProps = { context: WidgetContext; meter: WidgetMeter; note: string };

function LabelledBar({ context, meter, note }: BarProps): ReactElement {
  const { isSmall, contentWidth } = context;
  return (
    <WidgetColumn context={context} style={{ flexGap: 3 }}>
      <WidgetRow context={context} style={{ width: contentWidth, flexGap: 4 }}>
        <WidgetText context={context} text={isSmall ? meter.figure : meter.label} size={17} />
        <WidgetText
          context={context}
          text={isSmall ? meter.caption : note}
          size={12}
          isCaption
          isFlexible
          isEndAligned={!isSmall}
        />
      </WidgetRow>
      <SvgWidget
        svg={drawBar(context, meter)}
        style={{ width: contentWidth, height: BAR_HEIGHT }}
      />
    </WidgetColumn>
  );
}

export default function BarsLayout({ context, usage }: Props): ReactElement {
  const { entry, isSmall, contentWidth, contentHeight } = context;
  return (
    <WidgetColumn context={context} style={{ width: contentWidth, height: contentHeight }}>
      {isSmall ? (
        <SmallHeader context={context} countryCodes={usage.countryCodes} />
      ) : (
        <WidgetRow context={context} style={{ width: contentWidth, flexGap: 8 }}>
          <RouteFlags context={context} countryCodes={usage.countryCodes} />
          <WidgetText context={context} text={entry.title} size={15} isFlexible />
          <WidgetText context={context} text={entry.status} size={13} tone={entry.statusTone} />
        </WidgetRow>
      )}
      <WidgetSpacer />
      <WidgetColumn context={context} style={{ flexGap: isSmall ? 5 : 9 }}>
        <LabelledBar context={context} meter={usage.data} note={usage.data.caption} />
        <LabelledBar context={context} meter={usage.days} note={usage.updatedLabel} />
      </WidgetColumn>
    </WidgetColumn>
  );
}
