/** @jsxImportSource preact */
import { CENTS_PER_UNIT } from '@farhop/core';
import type { VNode } from 'preact';

import type { FakePayPal } from '../paypal/startFakePayPal';
import { TEST_CARDS } from '../paypal/testCards';
import ActionButton from './ActionButton';

export type PayPalOrders = ReturnType<FakePayPal['getLedger']>;

type Props = { payPalOrders: PayPalOrders };

export default function PaymentPanel({ payPalOrders }: Props): VNode {
  return (
    <section>
      <h2>Test cards</h2>
      <p>Any future expiry date and any security code work.</p>
      {Object.values(TEST_CARDS).map(({ number, description }) => (
        <div class="row">
          <span>{description}</span>
          <code>{number}</code>
        </div>
      ))}
      <div id="pending-payments" data-live>
        {payPalOrders.map(
          ({ capture, amountCents, currency }) =>
            capture?.status === 'PENDING' && (
              <div class="row">
                <strong>
                  Pending: {(amountCents / CENTS_PER_UNIT).toFixed(2)} {currency}
                </strong>
                <span class="actions">
                  <ActionButton
                    action="settleCapture"
                    input={{ captureId: capture.id, status: 'COMPLETED' }}
                  >
                    Complete
                  </ActionButton>
                  <ActionButton
                    action="settleCapture"
                    input={{ captureId: capture.id, status: 'DECLINED' }}
                  >
                    Deny
                  </ActionButton>
                </span>
              </div>
            ),
        )}
      </div>
    </section>
  );
}
