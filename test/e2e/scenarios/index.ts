import { ESIM_SCENARIOS } from './esimScenarios';
import { MAIN_SCENARIOS } from './mainScenarios';
import { PAYMENT_SCENARIOS } from './paymentScenarios';
import { SHOP_SCENARIOS } from './shopScenarios';
import { WEB_SCENARIOS } from './webScenarios';

export { test } from './scenario';
export { MAIN_SCENARIOS, WEB_SCENARIOS };

export const APP_SCENARIOS = {
  ...MAIN_SCENARIOS,
  ...SHOP_SCENARIOS,
  ...PAYMENT_SCENARIOS,
  ...ESIM_SCENARIOS,
};
