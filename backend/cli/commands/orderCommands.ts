import { hasCompletedCapture, type OrderDetails } from '../../src/services/support/supportSchemas';
import type { CommandContext } from '../commandContext';
import { formatCount, formatTable, formatTotal } from '../output/format';
import { formatOrderHistory, formatOrderSummary, formatState } from '../output/formatOrder';

async function fetchOrders(context: CommandContext, query: string): Promise<OrderDetails[]> {
  const { orders, matchCount } = await context.callFunction('findOrders', { query });
  if (orders.length === 0) throw new Error(`No order matches ${query}.`);
  if (matchCount > orders.length) {
    context.printNote(`${matchCount} orders match. These are the newest ${orders.length}.`);
  }
  return orders;
}

/** Shows the order, so that the operator sees what they are about to confirm. */
async function selectOrder(context: CommandContext, query: string): Promise<OrderDetails> {
  const orders = await fetchOrders(context, query);
  const [order] = orders;
  if (!order || orders.length > 1) {
    const orderNumbers = orders.map(({ orderNumber }) => orderNumber).join(', ');
    throw new Error(`${query} matches several orders: pass one of ${orderNumbers}.`);
  }
  context.printNote(formatOrderSummary(order));
  return order;
}

export async function findOrders(context: CommandContext, query: string): Promise<void> {
  const orders = await fetchOrders(context, query);
  context.printResult({ orders }, () =>
    orders
      .map((order) => `${formatOrderSummary(order)}\n${formatOrderHistory(order)}`)
      .join('\n\n'),
  );
}

export async function revokeLinks(context: CommandContext, query: string): Promise<void> {
  const order = await selectOrder(context, query);
  await context.requireConfirmation('Revoke every link, sign out every phone and block the order?');
  const result = await context.callFunction('revokeLinks', { orderId: order.id });
  const links = formatCount(result.revokedTokenCount, 'link');
  const phones = formatCount(result.revokedGrantCount, 'phone');
  context.printResult(
    result,
    () => `Revoked ${links} and signed out ${phones}. To unblock the order, run resend-link --to.`,
  );
}

export async function resendLink(
  context: CommandContext,
  query: string,
  email?: string,
): Promise<void> {
  const order = await selectOrder(context, query);
  if (email !== undefined) {
    await context.requireConfirmation(`Revoke every link and give this eSIM to ${email}?`);
  }
  const result = await context.callFunction('resendLink', {
    orderId: order.id,
    email: email ?? null,
  });
  context.printResult(result, () => `A new link is queued for ${result.email}.`);
}

export async function refundOrder(context: CommandContext, query: string): Promise<void> {
  const order = await selectOrder(context, query);
  const totalCents = [order, ...order.topUps]
    .filter((purchase) => hasCompletedCapture(purchase) && purchase.state !== 'refunded')
    .reduce((sum, purchase) => sum + purchase.totalCents, 0);
  if (totalCents === 0) {
    throw new Error(`Order ${order.orderNumber} is ${order.state} and has nothing to refund.`);
  }
  const total = formatTotal({ totalCents, currency: order.currency });
  await context.requireConfirmation(`Cancel the eSIM and refund ${total}?`);

  const result = await context.callFunction('refundOrder', { orderId: order.id });
  const rows = result.purchases.map((purchase) => [
    purchase.id,
    formatTotal(purchase),
    formatState(purchase),
  ]);
  context.printResult(result, () => formatTable(['Payment', 'Amount', 'State'], rows));
  if (result.purchases.some(({ state }) => state !== 'refunded')) {
    context.printNote('Not every refund is confirmed yet. The server retries until it is.');
  }
}

export async function eraseCustomer(context: CommandContext, email: string): Promise<void> {
  const orders = await fetchOrders(context, email);
  context.printNote(orders.map(formatOrderSummary).join('\n\n'));
  await context.requireConfirmation(
    `Erase ${email}? No link or receipt can be e-mailed afterwards.`,
  );
  const result = await context.callFunction('eraseCustomer', { email });
  context.printResult(
    result,
    () => `Erased the address from ${formatCount(result.orderIds.length, 'order')}.`,
  );
}
