import { getTextDirection, type Language } from '@farhop/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LanguageContext } from '../../theme';

type Props = { language: Language; children: ReactNode };

/**
 * Sets the fonts and the layout direction of everything inside it, modals included. Unlike
 * `I18nManager.forceRTL`, the `direction` style needs no restart.
 */
export default function LanguageRoot({ language, children }: Props): ReactElement {
  return (
    <LanguageContext value={language}>
      <View style={{ flex: 1, direction: getTextDirection(language) }}>{children}</View>
    </LanguageContext>
  );
}
