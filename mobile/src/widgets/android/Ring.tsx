'use no memo';

import type { WidgetMeter } from '@farhop/core';
import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { drawRing } from './drawings';
import type { WidgetContext } from './widgetContext';
import WidgetText from './WidgetText';

type Props = { context: WidgetContext; meter: WidgetMeter; width: number; maxHeight: number };

/** A smaller ring is too narrow for a caption of 12 dp, which then goes below it. */
const MIN_DIAMETER_FOR_INNER_CAPTION = 84;
const MAX_INNER_CAPTION_LENGTH = 9;
const OUTER_CAPTION_HEIGHT = 18;

export default function Ring({ context, meter, width, maxHeight }: Props): ReactElement {
  const isLarge = Math.min(width, maxHeight) >= MIN_DIAMETER_FOR_INNER_CAPTION;
  const diameter = Math.min(width, isLarge ? maxHeight : maxHeight - OUTER_CAPTION_HEIGHT);
  const size = { width: diameter, height: diameter };
  const hasFullCaption = isLarge && meter.caption.length <= MAX_INNER_CAPTION_LENGTH;
  const caption = (
    <WidgetText
      context={context}
      text={hasFullCaption ? meter.caption : meter.shortCaption}
      size={12}
      isCaption
    />
  );

  return (
    <FlexWidget style={{ width, alignItems: 'center', flexGap: 2 }}>
      <OverlapWidget style={size}>
        <SvgWidget svg={drawRing(context, meter)} style={size} />
        <FlexWidget style={{ ...size, alignItems: 'center', justifyContent: 'center' }}>
          <WidgetText context={context} text={meter.figure} size={isLarge ? 22 : 17} />
          {isLarge && caption}
        </FlexWidget>
      </OverlapWidget>
      {!isLarge && caption}
    </FlexWidget>
  );
}
