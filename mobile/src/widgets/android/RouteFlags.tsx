'use no memo';

import type { ReactElement } from 'react';
import { ImageWidget, SvgWidget } from 'react-native-android-widget';

import { getFlagImage } from '../../components/artwork/getFlagImage';
import { ARROW_SIZE, drawArrow } from './drawings';
import type { WidgetContext } from './widgetContext';
import { WidgetRow } from './WidgetStack';

type Props = { context: WidgetContext; countryCodes: string[] };

const FLAG_SIZE = 20;

export default function RouteFlags({ context, countryCodes }: Props): ReactElement {
  const arrow = (
    <SvgWidget svg={drawArrow(context)} style={{ width: ARROW_SIZE, height: ARROW_SIZE }} />
  );
  return (
    <WidgetRow context={context} style={{ flexGap: 6 }}>
      {countryCodes.flatMap((countryCode, index) => {
        const flag = (
          <ImageWidget
            image={getFlagImage(countryCode)}
            imageWidth={FLAG_SIZE}
            imageHeight={FLAG_SIZE}
            style={{ width: FLAG_SIZE, height: FLAG_SIZE }}
          />
        );
        return index === 0 ? [flag] : [arrow, flag];
      })}
    </WidgetRow>
  );
}
