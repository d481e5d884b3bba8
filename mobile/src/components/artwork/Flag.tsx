import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { getFlagImage } from './getFlagImage';

type Props = { countryCode: string; size: number };

/** Hidden from screen readers: the country's name is always beside it. */
export default function Flag({ countryCode, size }: Props): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      fadeDuration={0}
      source={getFlagImage(countryCode)}
      style={{ width: size, height: size }}
    />
  );
}
