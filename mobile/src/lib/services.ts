import type { Esim, Localizer } from '@farhop/core';

import type { AppConfig } from './appConfig';
import type { Backend, Unsubscribe } from './backend/backend';
import type { PushGateway } from './notifications/pushGateway';

export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type PaymentBrowser = {
  /** Resolves when the page is closed. That says nothing about the payment's outcome. */
  open: (checkoutUrl: string) => Promise<void>;
};

export type EsimSupport = 'supported' | 'unsupported' | 'unknown';

export type EsimInstaller = {
  getSupport: () => Promise<EsimSupport>;
  install: (qrPayload: string) => Promise<void>;
};

export type ShareSheet = {
  /** Opens the system's share sheet. Also resolves if the traveller dismisses it. */
  share: (message: string) => Promise<void>;
};

export type WidgetPublisher = {
  /** Shows `esim` on the widgets and the watch, or the invitation to the shop for `null`. */
  publish: (esim: Esim | null, localizer: Localizer) => Promise<void>;
};

export type LinkSource = {
  /** The URL that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  onUrl: (listener: (url: string) => void) => Unsubscribe;
};

export type CrashReporter = { reportError: (error: unknown) => void };

/** What an entry point passes to `App`. */
export type Services = {
  config: AppConfig;
  /** Asynchronous, so that the first paint does not wait for the Firebase SDK to be evaluated. */
  loadBackend: () => Promise<Backend>;
  secureStorage: SecureStorage;
  paymentBrowser: PaymentBrowser;
  esimInstaller: EsimInstaller;
  shareSheet: ShareSheet;
  widgetPublisher: WidgetPublisher;
  pushGateway: PushGateway;
  linkSource: LinkSource;
  crashReporter: CrashReporter;
};
