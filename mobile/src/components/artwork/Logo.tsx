import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { BRAND_FONT_FAMILY, useColors } from '../../theme';
import { LOGO_MARK } from './logoMark';

const WORDMARK = 'farhop';

/** One drawing, so that right-to-left layouts and large text leave it unchanged. */
export default function Logo(): ReactElement {
  const { onHeader } = useColors();
  return (
    <View accessible role="img" aria-label="Farhop">
      <Svg width={110} height={32}>
        <G transform="translate(0 8)" stroke={onHeader} strokeLinecap="round" fill="none">
          <Path d={LOGO_MARK.arcPath} strokeWidth={LOGO_MARK.arcWidth} />
          <Path d={LOGO_MARK.dotsPath} strokeWidth={LOGO_MARK.dotDiameter} />
        </G>
        {/* A centred anchor does not depend on the writing direction. */}
        <Text
          textAnchor="middle"
          x={73}
          y={24}
          fill={onHeader}
          fontFamily={BRAND_FONT_FAMILY}
          fontSize={24}
        >
          {WORDMARK}
        </Text>
      </Svg>
    </View>
  );
}
