import type { EventPayload, EventState, MerchantStyleObject } from '@paypal/paypal-js';

import { getElement } from '../dom';
import type { PaymentMethodContext } from './paymentMethodContext';

const FIELD_TYPES = ['number', 'expiry', 'cvv'] as const;
type FieldType = (typeof FIELD_TYPES)[number];

/** The inputs are in PayPal's frames, which the page's style sheet and fonts do not reach. */
function buildFieldStyle(container: HTMLElement): MerchantStyleObject {
  const computedStyle = getComputedStyle(container);
  return {
    input: {
      color: computedStyle.color,
      background: computedStyle.backgroundColor,
      border: 'none',
      boxShadow: 'none',
      outline: 'none',
      direction: 'ltr',
      fontFamily: 'system-ui, sans-serif',
      fontSize: '16px',
      height: '48px',
      padding: '0 14px',
    },
    'input::placeholder': { color: computedStyle.getPropertyValue('--muted') },
  };
}

function setFieldError(type: FieldType, hasError: boolean): void {
  getElement(`#card-${type}-error`).hidden = !hasError;
}

export async function mountCardFields({
  instance,
  eligibility,
  flow,
}: PaymentMethodContext): Promise<void> {
  if (!eligibility.isEligible('advanced_cards')) return;

  const session = instance.createCardFieldsOneTimePaymentSession();
  let fieldStates: EventState | null = null;

  for (const type of FIELD_TYPES) {
    const container = getElement(`#card-${type}`);
    const { label: ariaLabel, placeholder } = container.dataset;
    const style = buildFieldStyle(container);
    container.append(session.createCardFieldsComponent({ type, ariaLabel, placeholder, style }));
  }

  function updateFieldStates({ data }: EventPayload): void {
    fieldStates = data;
    for (const type of FIELD_TYPES) {
      getElement(`#card-${type}`).classList.toggle('is-focused', data[type].isFocused);
      if (data[type].isValid) setFieldError(type, false);
    }
  }

  function submitCard(): void {
    const invalidTypes = FIELD_TYPES.filter((type) => !fieldStates?.[type].isValid);
    for (const type of invalidTypes) setFieldError(type, true);
    if (invalidTypes.length > 0) return;

    void flow.pay('card', async (payPalOrderId) => {
      // `submit` also runs the 3-D Secure challenge, whose result the server checks.
      const { state } = await session.submit(payPalOrderId);
      if (state === 'failed') throw new Error('Card submission ended in state failed');
      return state === 'succeeded';
    });
  }

  getElement('#card-submit').addEventListener('click', submitCard);
  getElement('#card-form').hidden = false;
  await Promise.all([
    session.on('change', updateFieldStates),
    session.on('validitychange', updateFieldStates),
    session.on('focus', updateFieldStates),
    session.on('blur', updateFieldStates),
    session.on('inputsubmit', submitCard),
  ]);
}
