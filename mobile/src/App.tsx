import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import AppContent from './AppContent';
import ErrorBoundary from './components/crash/ErrorBoundary';
import type { Services } from './lib/services';

type Props = { services: Services };

export default function App({ services }: Props): ReactElement {
  return (
    <>
      <StatusBar style="light" />
      <ErrorBoundary crashReporter={services.crashReporter}>
        <AppContent services={services} />
      </ErrorBoundary>
    </>
  );
}
