import type { PaymentBrowser } from '@farhop/mobile/src/lib/services';

const POLL_INTERVAL_MS = 100;

function hasReturnedToApp(popup: Window): boolean {
  try {
    return popup.location.pathname === '/payment-return';
  } catch {
    // The location of the checkout page, which has another origin, is not readable.
    return false;
  }
}

/** Shows the checkout page in a popup of phone size, and closes it when it returns to the app. */
export const fakePaymentBrowser: PaymentBrowser = {
  open: (checkoutUrl) =>
    new Promise((resolve, reject) => {
      const popup = window.open(checkoutUrl, 'checkout', 'popup,width=390,height=844');
      if (!popup) return reject(new Error('window.open returned null: the popup is blocked'));

      const timer = setInterval(() => {
        if (hasReturnedToApp(popup)) popup.close();
        if (!popup.closed) return;
        clearInterval(timer);
        resolve();
      }, POLL_INTERVAL_MS);
    }),
};
