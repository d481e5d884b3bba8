import { getTextDirection } from '@farhop/core';
import { useLocalizerStore } from '@farhop/mobile/src/lib/localization';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

type Props = { children?: ReactNode };

/**
 * On a phone the `direction` style is enough. react-native-web resolves start and end from a `dir`
 * prop instead, and its modals inherit their direction from the document.
 */
export default function DocumentLanguage({ children }: Props): ReactElement {
  const lang = useLocalizerStore((state) => state.localizer?.locale.language ?? 'en');
  const dir = getTextDirection(lang);
  useLayoutEffect(() => void Object.assign(document.documentElement, { lang, dir }), [lang, dir]);

  return (
    <View {...{ dir }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
