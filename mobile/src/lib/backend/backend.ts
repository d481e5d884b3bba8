import type {
  ApiFunctionName,
  ApiRequest,
  ApiResponse,
  Catalog,
  Device,
  Esim,
  NotificationEvent,
  Purchase,
  PurchaseKey,
  TopUp,
} from '@farhop/core';

export type Unsubscribe = () => void;

export type Observer<Value> = {
  /** Receives only values that the server has confirmed, never the SDK's cache. */
  onValue: (value: Value) => void;
  /** The connection is lost. The subscription continues, and `onValue` follows on reconnection. */
  onDisconnect: () => void;
  /** The subscription has ended. */
  onError: (error: unknown) => void;
};

/**
 * The app's only interface to Firebase. A refusal is a `CodedError`; an unreachable or unresponsive
 * server is a `ConnectionError`. A document that does not exist is null.
 */
export type Backend = {
  /** Signs in anonymously unless a user is stored. The other methods call it when they need to. */
  signIn: () => Promise<void>;
  callFunction: <Name extends ApiFunctionName>(
    name: Name,
    request: ApiRequest<Name>,
  ) => Promise<ApiResponse<Name>>;
  /** Redeems one token at a time, and signs in with the resulting claims. */
  redeemToken: (accessToken: string) => Promise<ApiResponse<'redeemToken'>>;
  fetchCatalog: () => Promise<Catalog | null>;
  fetchEsim: (esimId: string) => Promise<Esim | null>;
  fetchPurchase: (key: PurchaseKey) => Promise<Purchase | null>;
  fetchTopUps: (esimId: string) => Promise<TopUp[]>;
  fetchEvents: (esimId: string) => Promise<NotificationEvent[]>;
  saveDevice: (device: Device) => Promise<void>;
  watchEsim: (esimId: string, observer: Observer<Esim | null>) => Unsubscribe;
  watchPurchase: (key: PurchaseKey, observer: Observer<Purchase | null>) => Unsubscribe;
  watchEvents: (esimId: string, observer: Observer<NotificationEvent[]>) => Unsubscribe;
};
