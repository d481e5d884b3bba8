import { fakeEsimInstaller } from './preview/fakeEsimInstaller';
import { fakePaymentBrowser } from './preview/fakePaymentBrowser';
import { fakeSecureStorage } from './preview/fakeSecureStorage';

export const deviceServices = {
  secureStorage: fakeSecureStorage,
  paymentBrowser: fakePaymentBrowser,
  esimInstaller: fakeEsimInstaller,
  // A browser has no home screen. The widget gallery shows the widgets.
  widgetPublisher: { publish: () => Promise.resolve() },
};
