import { requestApproval } from './fakeControls';
import { approveOrder, getOrder } from './fakePayPalApi';

async function runApprovalPage(orderId: string): Promise<void> {
  const { amount, description, returnUrl, cancelUrl } = await getOrder(orderId);
  const isApproved = await requestApproval(
    'PayPal',
    `${description}: ${amount.value} ${amount.currency_code}`,
  );
  if (isApproved) await approveOrder(orderId, { wallet: 'paypal' });

  const url = new URL(isApproved ? returnUrl : cancelUrl);
  url.searchParams.set('token', orderId);
  if (isApproved) url.searchParams.set('PayerID', 'FAKEPAYER');
  location.assign(url);
}

runApprovalPage(new URLSearchParams(location.search).get('token') ?? '').catch((error: unknown) => {
  document.body.textContent = String(error);
});
