import type { ComponentType } from 'react';

import type { RouteParams, ScreenProps } from './routes';

type Screen<Name extends keyof RouteParams> = ComponentType<ScreenProps<Name>>;
type Module<Name extends keyof RouteParams> = { default: Screen<Name> };

/**
 * A screen's code is evaluated when it first opens, not at launch. Unlike `import()`, `require`
 * is synchronous, so the screen is complete in the first frame of its transition.
 */
export const screenLoaders: { [Name in keyof RouteParams]: () => Screen<Name> } = {
  Shop: () => require<Module<'Shop'>>('../screens/ShopScreen').default,
  Plan: () => require<Module<'Plan'>>('../screens/PlanScreen').default,
  Checkout: () => require<Module<'Checkout'>>('../screens/CheckoutScreen').default,
  LocalePicker: () => require<Module<'LocalePicker'>>('../screens/LocalePickerScreen').default,
  Payment: () => require<Module<'Payment'>>('../screens/PaymentScreen').default,
  Delivery: () => require<Module<'Delivery'>>('../screens/DeliveryScreen').default,
  MyEsim: () => require<Module<'MyEsim'>>('../screens/MyEsimScreen').default,
  OrderLink: () => require<Module<'OrderLink'>>('../screens/OrderLinkScreen').default,
  InvalidLink: () => require<Module<'InvalidLink'>>('../screens/InvalidLinkScreen').default,
  Notifications: () => require<Module<'Notifications'>>('../screens/NotificationsScreen').default,
  TopUp: () => require<Module<'TopUp'>>('../screens/TopUpScreen').default,
  ManageEsim: () => require<Module<'ManageEsim'>>('../screens/ManageEsimScreen').default,
  Guide: () => require<Module<'Guide'>>('../screens/GuideScreen').default,
  RecoverLinks: () => require<Module<'RecoverLinks'>>('../screens/RecoverLinksScreen').default,
};
