import { LocaleSchema } from '@farhop/core';
import { changeLocale } from '@farhop/mobile/src/lib/localization';
import { Dimensions } from 'react-native';
import * as v from 'valibot';

import { addWindowListener } from './addWindowListener';

/** Lets the screenshots and the layout tests change two settings without leaving the screen. */
export function listenForDisplaySettings(): void {
  addWindowListener('farhop:locale', LocaleSchema, (locale) => {
    void changeLocale(locale).then(() => window.dispatchEvent(new Event('farhop:localeChanged')));
  });

  // react-native-web always reports a `fontScale` of 1. This listener runs before those of the app.
  let fontScale = 1;
  Dimensions.addEventListener('change', (metrics) => Object.assign(metrics.window, { fontScale }));
  addWindowListener('farhop:fontScale', v.number(), (requestedScale) => {
    fontScale = requestedScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
