import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaymentNotice } from '../lib/payments/paymentStatus';
import type { PendingPurchase } from '../lib/payments/pendingPurchases';

export type RouteParams = {
  Shop: undefined;
  Plan: undefined;
  Checkout: { paymentNotice?: PaymentNotice } | undefined;
  LocalePicker: undefined;
  /** Opens `checkoutUrl` if it is given; without it, resumes the purchase. */
  Payment: { purchase: PendingPurchase; checkoutUrl?: string };
  Delivery: { esimId: string; isNewPurchase?: boolean };
  MyEsim: undefined;
  TopUp: { esimId: string; suggestedGb?: number; paymentNotice?: PaymentNotice };
  OrderLink: { accessToken: string };
  InvalidLink: undefined;
  RecoverLinks: undefined;
  Notifications: undefined;
  ManageEsim: { esimId: string };
  Guide: { esimId: string; topic: 'landing' | 'noConnection' };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // React Navigation reads the route types of `useNavigation` from this namespace.
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
