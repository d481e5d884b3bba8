'use no memo';

import type { ReactElement } from 'react';

import RouteFlags from './RouteFlags';
import type { WidgetContext } from './widgetContext';
import { WidgetColumn } from './WidgetStack';
import WidgetText from './WidgetText';

type Props = { context: WidgetContext; countryCodes: string[] };

export default function SmallHeader({ context, countryCodes }: Props): ReactElement {
  const { isStatusProminent, status, statusTone, title } = context.entry;
  return (
    <WidgetColumn context={context} style={{ flexGap: 3 }}>
      <RouteFlags context={context} countryCodes={countryCodes} />
      {isStatusProminent ? (
        <WidgetText context={context} text={status} size={13} tone={statusTone} />
      ) : (
        <WidgetText context={context} text={title} size={13} />
      )}
    </WidgetColumn>
  );
}
