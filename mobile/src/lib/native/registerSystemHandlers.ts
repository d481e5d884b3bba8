import { registerWidgets } from '../../widgets/widgetPublisher';
import type { Services } from '../services';
import { registerBackgroundRefresh } from './backgroundRefresh';
import { registerGlobalErrorHandler } from './globalErrorHandler';

/** Registers the code that the phone calls outside the component tree. */
export function registerSystemHandlers(services: Services): void {
  registerGlobalErrorHandler(services.crashReporter);
  registerBackgroundRefresh(services);
  registerWidgets();
}
