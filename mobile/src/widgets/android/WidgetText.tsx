'use no memo';

import type { WidgetTone } from '@farhop/core';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetContext } from './widgetContext';

type Props = {
  context: WidgetContext;
  text: string;
  size: number;
  tone?: WidgetTone;
  isCaption?: boolean;
  maxLineCount?: number;
  /** Takes the free width of a row, and is truncated before its siblings are. */
  isFlexible?: boolean;
  /** Applies only with `isFlexible`. */
  isEndAligned?: boolean;
};

export default function WidgetText({
  context,
  text,
  size,
  tone = 'neutral',
  isCaption = false,
  maxLineCount = 1,
  isFlexible = false,
  isEndAligned = false,
}: Props): ReactElement {
  const { isRightToLeft, hasBrandFont } = context.entry;
  const element = (
    <TextWidget
      text={text}
      maxLines={maxLineCount}
      truncate="END"
      // The widget is a bitmap of a fixed size, which larger text would overflow.
      allowFontScaling={false}
      style={{
        fontSize: size,
        color: context.palette[isCaption ? 'muted' : tone],
        textAlign: isRightToLeft ? 'right' : 'left',
        ...(!isCaption && { fontWeight: '700' }),
        ...(!isCaption && hasBrandFont && { fontFamily: 'Urbanist_700Bold' }),
      }}
    />
  );
  if (!isFlexible) return element;
  const alignItems = isRightToLeft !== isEndAligned ? 'flex-end' : 'flex-start';
  return <FlexWidget style={{ flex: 1, width: 0, alignItems }}>{element}</FlexWidget>;
}
