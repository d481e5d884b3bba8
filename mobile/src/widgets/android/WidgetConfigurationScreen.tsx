import type { Localizer, WidgetEntry, WidgetStyle } from '@farhop/core';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import LanguageRoot from '../../components/common/LanguageRoot';
import { loadFonts } from '../../theme';
import { loadPreviewEntry } from './loadPreviewEntry';
import { loadWidget, loadWidgetLocalizer } from './loadWidget';
import { readWidgetStyle, writeWidgetStyle } from './widgetStorage';
import WidgetStyleForm from './WidgetStyleForm';

type FormState = { localizer: Localizer; entry: WidgetEntry; widgetStyle: WidgetStyle };

async function loadFormState(widgetId: number): Promise<FormState> {
  const localizer = await loadWidgetLocalizer();
  const [entry, widgetStyle] = await Promise.all([
    loadPreviewEntry(localizer),
    readWidgetStyle(widgetId),
    loadFonts(localizer.locale.language),
  ]);
  return { localizer, entry, widgetStyle };
}

/** The root of its own activity, which the launcher opens to add or edit a widget. */
export default function WidgetConfigurationScreen({
  widgetInfo,
  renderWidget,
  setResult,
}: WidgetConfigurationScreenProps): ReactElement {
  const [formState, setFormState] = useState<FormState | null>(null);

  useEffect(() => {
    loadFormState(widgetInfo.widgetId).then(setFormState, () => setResult('cancel'));
  }, [widgetInfo.widgetId, setResult]);

  // Both activities share one JavaScript runtime, so the app's navigator would consume the press.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setResult('cancel');
      return true;
    });
    return () => subscription.remove();
  }, [setResult]);

  async function saveStyle(widgetStyle: WidgetStyle): Promise<void> {
    await writeWidgetStyle(widgetInfo.widgetId, widgetStyle);
    renderWidget(await loadWidget(widgetInfo));
    setResult('ok');
  }

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <StatusBar style="light" />
        {formState && (
          <I18nextProvider i18n={formState.localizer.i18n}>
            <LanguageRoot language={formState.localizer.locale.language}>
              <WidgetStyleForm
                entry={formState.entry}
                widgetWidth={widgetInfo.width}
                initialStyle={formState.widgetStyle}
                onSave={saveStyle}
                onCancel={() => setResult('cancel')}
              />
            </LanguageRoot>
          </I18nextProvider>
        )}
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
