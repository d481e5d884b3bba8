// A development build on a phone uses the production services. The browser preview has its own file.
import { esimInstaller } from '@farhop/mobile/src/lib/native/esimInstaller';
import { linkSource } from '@farhop/mobile/src/lib/native/linkSource';
import { paymentBrowser } from '@farhop/mobile/src/lib/native/paymentBrowser';
import { createPushGateway } from '@farhop/mobile/src/lib/native/pushGateway';
import { secureStorage } from '@farhop/mobile/src/lib/native/secureStorage';
import { shareSheet } from '@farhop/mobile/src/lib/native/shareSheet';
import { widgetPublisher } from '@farhop/mobile/src/widgets/widgetPublisher';

export { Fragment as AppWrapper } from 'react';
export { registerSystemHandlers } from '@farhop/mobile/src/lib/native/registerSystemHandlers';

export const deviceServices = {
  secureStorage,
  paymentBrowser,
  esimInstaller,
  shareSheet,
  widgetPublisher,
  pushGateway: createPushGateway(),
  linkSource,
};
