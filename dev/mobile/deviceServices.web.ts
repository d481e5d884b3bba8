import type { Services } from '@farhop/mobile/src/lib/services';

import { blockRemoteImages } from './preview/blockRemoteImages';
import { fakeEsimInstaller } from './preview/fakeEsimInstaller';
import { fakeLinkSource } from './preview/fakeLinkSource';
import { fakePaymentBrowser } from './preview/fakePaymentBrowser';
import { fakePushGateway } from './preview/fakePushGateway';
import { fakeSecureStorage } from './preview/fakeSecureStorage';
import { fakeShareSheet } from './preview/fakeShareSheet';
import { listenForDisplaySettings } from './preview/listenForDisplaySettings';

blockRemoteImages();
listenForDisplaySettings();

export { default as AppWrapper } from './preview/DocumentLanguage';

export const deviceServices = {
  secureStorage: fakeSecureStorage,
  paymentBrowser: fakePaymentBrowser,
  esimInstaller: fakeEsimInstaller,
  shareSheet: fakeShareSheet,
  pushGateway: fakePushGateway,
  linkSource: fakeLinkSource,
  // A browser has no home screen. The widget gallery shows the widgets.
  widgetPublisher: { publish: () => Promise.resolve() },
};

export function registerSystemHandlers({ crashReporter }: Services): void {
  window.addEventListener('error', (event) => crashReporter.reportError(event.error));
}
