'use no memo';

import type { ReactElement } from 'react';

import RouteFlags from './RouteFlags';
import type { WidgetContext } from './widgetContext';
import { WidgetColumn, WidgetRow } from './WidgetStack';
import WidgetText from './WidgetText';

type Props = { context: WidgetContext; countryCodes: string[] };

export default function SmallHeader({ context, countryCodes }: Props): ReactElement {
  const { isStatusProminent, status, statusTone, title } = context.entry;
  const Stack = context.isLow ? WidgetRow : WidgetColumn;
  return (
    <Stack
      context={context}
      style={{ width: context.contentWidth, flexGap: context.isLow ? 8 : 3 }}
    >
      <RouteFlags context={context} countryCodes={countryCodes} />
      <WidgetText
        context={context}
        text={isStatusProminent ? status : title}
        tone={isStatusProminent ? statusTone : 'neutral'}
        size={13}
        isFlexible={context.isLow}
      />
    </Stack>
  );
}
