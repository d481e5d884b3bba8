import type { Seller } from '@farhop/core';

export type AppConfig = {
  /** Origin of the backend's `web` function. */
  webOrigin: string;
  seller: Seller;
  appVersion: string;
};
