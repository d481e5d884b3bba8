import type {
  CardFieldComponent,
  CardFieldOptions,
  CardFieldsOneTimePaymentSession,
  CardFieldTypes,
  EventPayload,
  FieldState,
  MerchantMessagingEvents,
  OneTimePaymentFlowResponse,
} from '@paypal/paypal-js';

import { TEST_CARDS } from '../../paypal/testCards';
import { requestApproval } from './fakeControls';
import { approveOrder } from './fakePayPalApi';

const VALUE_PATTERNS: Record<CardFieldTypes, RegExp> = {
  number: /^\d{15,16}$/,
  expiry: /^(0[1-9]|1[0-2])\/?(\d{2}|\d{4})$/,
  cvv: /^\d{3,4}$/,
  name: /./,
};

const CHALLENGED_NUMBERS = [
  TEST_CARDS.authenticationPassed.number,
  TEST_CARDS.authenticationFailed.number,
];

function addPlaceholderColor(color: string | number = 'gray'): void {
  const textContent = `input::placeholder { color: ${color} }`;
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}

export function createFakeCardFieldsSession(): CardFieldsOneTimePaymentSession {
  const inputs = new Map<CardFieldTypes, HTMLInputElement>();
  const listeners = new Map<MerchantMessagingEvents, (payload: EventPayload) => void>();

  function getValue(type: CardFieldTypes): string {
    return inputs.get(type)?.value.replaceAll(' ', '') ?? '';
  }

  function getFieldState(type: CardFieldTypes): FieldState {
    return {
      isFocused: document.activeElement === inputs.get(type),
      isValid: VALUE_PATTERNS[type].test(getValue(type)),
      isEmpty: getValue(type) === '',
      isPotentiallyValid: true,
    };
  }

  function emitEvent(eventName: MerchantMessagingEvents, sender: CardFieldTypes): void {
    const fields = {
      number: getFieldState('number'),
      expiry: getFieldState('expiry'),
      cvv: getFieldState('cvv'),
    };
    listeners.get(eventName)?.({ sender, data: { ...fields, cards: [], emittedBy: sender } });
  }

  function createField({
    type,
    ariaLabel,
    placeholder = '',
    style,
  }: CardFieldOptions): CardFieldComponent {
    const input = Object.assign(document.createElement('input'), {
      ariaLabel,
      placeholder,
      inputMode: 'numeric',
    });
    Object.assign(input.style, { width: '100%' }, style?.input);
    addPlaceholderColor(style?.['input::placeholder']?.color);
    input.oninput = () => emitEvent('change', type);
    input.onfocus = () => emitEvent('focus', type);
    input.onblur = () => emitEvent('blur', type);
    input.onkeydown = ({ key }) => {
      if (key === 'Enter') emitEvent('inputsubmit', type);
    };
    inputs.set(type, input);
    return Object.assign(input, { destroy: () => input.remove() });
  }

  async function submitCard(orderId: string): Promise<OneTimePaymentFlowResponse> {
    const cardNumber = getValue('number');
    if (
      CHALLENGED_NUMBERS.includes(cardNumber) &&
      !(await requestApproval('3-D Secure', 'Confirm this payment with your test bank.'))
    ) {
      return { state: 'canceled', data: { orderId } };
    }
    try {
      const { liabilityShift } = await approveOrder(orderId, { cardNumber });
      return { state: 'succeeded', data: { orderId, liabilityShift: liabilityShift ?? undefined } };
    } catch (error) {
      return { state: 'failed', data: { orderId, message: String(error) } };
    }
  }

  return {
    createCardFieldsComponent: createField,
    on: (eventName, listener) => {
      listeners.set(eventName, listener);
      return Promise.resolve();
    },
    submit: submitCard,
    update: () => undefined,
    destroy: () => inputs.forEach((input) => input.remove()),
  };
}
