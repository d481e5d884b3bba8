import type { CheckoutConfig } from '../../checkout/checkoutContract';
import type { PaymentFlow } from './paymentFlow';
import type { PayPalSdk } from './payPalSdk';

/** What each payment method needs to mount its controls. */
export type PaymentMethodContext = PayPalSdk & { config: CheckoutConfig; flow: PaymentFlow };
