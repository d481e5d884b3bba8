import english from '@farhop/core/locales/en.json';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useLocalizerStore } from '../../lib/localization';
import Button from '../common/Button';
import LanguageRoot from '../common/LanguageRoot';
import Screen from '../common/Screen';
import StatusMessage from '../common/StatusMessage';

type Props = { onRetry: () => void };

/** Startup itself can have failed, so this needs neither the app's providers nor a localizer. */
export default function CrashScreen({ onRetry }: Props): ReactElement {
  const { t, locale } = useLocalizerStore((state) => state.localizer) ?? {};

  useEffect(() => SplashScreen.hide(), []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <LanguageRoot language={locale?.language ?? 'en'}>
          <Screen
            footer={
              <Button label={t?.('common.retry') ?? english.common.retry} onPress={onRetry} />
            }
          >
            <StatusMessage
              icon="construct-outline"
              title={t?.('crash.title') ?? english.crash.title}
              message={t?.('crash.message') ?? english.crash.message}
            />
          </Screen>
        </LanguageRoot>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
