import type { ReactElement } from 'react';
import { Circle, G, Text } from 'react-native-svg';

import { BRAND_FONT_FAMILY, typography, useColors } from '../../../theme';
import { type Marker, NUMBERED_RADIUS } from './positionMarkers';

type Props = { marker: Marker; isCurrent: boolean };

const HALO_WIDTH = 7;
const BASELINE_OFFSET = 4.3;

export default function StopMarker({
  marker: { x, y, radius, stopNumber },
  isCurrent,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <G>
      {isCurrent && <Circle cx={x} cy={y} r={radius + HALO_WIDTH} fill={colors.headerTrack} />}
      <Circle cx={x} cy={y} r={radius} fill={colors.onHeader} />
      {radius === NUMBERED_RADIUS && (
        <Text
          x={x}
          y={y + BASELINE_OFFSET}
          textAnchor="middle"
          fill={colors.headerAccent}
          fontFamily={BRAND_FONT_FAMILY}
          fontSize={typography.chip.fontSize}
        >
          {stopNumber}
        </Text>
      )}
    </G>
  );
}
