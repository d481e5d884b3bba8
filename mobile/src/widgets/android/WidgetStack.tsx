'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { WidgetContext } from './widgetContext';

type Props = { context: WidgetContext; style?: FlexWidgetStyle; children: ReactElement[] };

/** Android draws these views off screen and always left to right, so rows are mirrored here. */
export function WidgetRow({ context, style, children }: Props): ReactElement {
  const { isRightToLeft } = context.entry;
  const justifyContent = isRightToLeft ? 'flex-end' : 'flex-start';
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', justifyContent, ...style }}>
      {isRightToLeft ? [...children].reverse() : children}
    </FlexWidget>
  );
}

export function WidgetColumn({ context, style, children }: Props): ReactElement {
  const alignItems = context.entry.isRightToLeft ? 'flex-end' : 'flex-start';
  return <FlexWidget style={{ alignItems, ...style }}>{children}</FlexWidget>;
}

export function WidgetSpacer(): ReactElement {
  return <FlexWidget style={{ flex: 1 }} />;
}
