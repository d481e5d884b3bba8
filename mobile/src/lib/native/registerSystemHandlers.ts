import * as SplashScreen from 'expo-splash-screen';

import { registerWidgets } from '../../widgets/widgetPublisher';
import type { Services } from '../services';
import { registerBackgroundRefresh } from './backgroundRefresh';
import { registerGlobalErrorHandler } from './globalErrorHandler';

/** Registers the code that the phone calls outside the component tree, and holds the splash screen. */
export function registerSystemHandlers(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerGlobalErrorHandler(services.crashReporter);
  registerBackgroundRefresh(services);
  registerWidgets();
}
