// A development build on a phone uses the production services. The browser preview has its own file.
import { esimInstaller } from '@farhop/mobile/src/lib/native/esimInstaller';
import { paymentBrowser } from '@farhop/mobile/src/lib/native/paymentBrowser';
import { secureStorage } from '@farhop/mobile/src/lib/native/secureStorage';
import { registerWidgets, widgetPublisher } from '@farhop/mobile/src/widgets/widgetPublisher';

registerWidgets();

export const deviceServices = { secureStorage, paymentBrowser, esimInstaller, widgetPublisher };
