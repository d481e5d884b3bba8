import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import LanguageRoot from '../components/common/LanguageRoot';
import { useLocalizer } from '../hooks/useLocalizer';
import { queryClient } from '../lib/queryClient';
import type { Services } from '../lib/services';
import { ServicesContext } from './ServicesContext';

type Props = { services: Services; children: ReactNode };

export default function AppProviders({ services, children }: Props): ReactElement {
  const { i18n, locale } = useLocalizer();
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <LanguageRoot language={locale.language}>{children}</LanguageRoot>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
