import { type ReactElement, useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '../../../theme';

type Props = { path: string; dotSpacing: number; fadeHeight: number };

const DASH_LENGTH = 0.01;
const DOT_DIAMETER_RATIO = 0.52;

export default function LandDots({ path, dotSpacing, fadeHeight }: Props): ReactElement {
  const { onHeader } = useColors();
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={fadeHeight - 32}
          x2={0}
          y2={fadeHeight + 16}
        >
          <Stop offset={0} stopColor={onHeader} stopOpacity={0.05} />
          <Stop offset={1} stopColor={onHeader} stopOpacity={0.34} />
        </LinearGradient>
      </Defs>
      <Path
        d={path}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={dotSpacing * DOT_DIAMETER_RATIO}
        strokeLinecap="round"
        strokeDasharray={[DASH_LENGTH, dotSpacing - DASH_LENGTH]}
      />
    </G>
  );
}
