import type { CommandContext } from '../commandContext';
import { formatCode, formatTable, formatTotal, formatUtcTime } from '../output/format';
import { formatState } from '../output/formatOrder';

export async function listUnresolvedPayments(context: CommandContext): Promise<void> {
  const result = await context.callFunction('listUnresolvedPayments', {});
  const rows = result.payments.map((payment) => [
    payment.id,
    formatCode(payment.kind),
    formatTotal(payment),
    formatState(payment),
    formatUtcTime(payment.stateChangedAt),
    payment.reviewReasons.map(formatCode).join(', '),
    payment.lastError?.code ?? '',
  ]);
  const head = ['Id', 'Kind', 'Amount', 'State', 'Since (UTC)', 'Problem', 'Last error'];
  context.printResult(result, () =>
    rows.length === 0 ? 'No payment is unresolved.' : formatTable(head, rows),
  );
}

export async function dismissIncidents(context: CommandContext, id: string): Promise<void> {
  const { orders } = await context.callFunction('findOrders', { query: id });
  const purchase = orders
    .flatMap((order) => [order, ...order.topUps])
    .find((candidate) => candidate.id === id);
  if (!purchase?.incidents.length) throw new Error(`No payment with id ${id} has an incident.`);

  const { kind, incidents } = purchase;
  const incidentList = incidents.map(formatCode).join(', ');
  await context.requireConfirmation(`Mark as handled: ${incidentList}?`);
  await context.callFunction('dismissIncidents', { kind, id });
  context.printResult({ kind, id, incidents }, () => `Dismissed: ${incidentList}.`);
}

export async function listAuditRecords(context: CommandContext, limit: number): Promise<void> {
  const result = await context.callFunction('listAuditRecords', { limit });
  const rows = result.records.map((record) => [
    formatUtcTime(record.createdAt),
    record.actorName,
    formatCode(record.action),
    record.orderId ?? '',
    record.detail ?? '',
  ]);
  context.printResult(result, () =>
    formatTable(['Time (UTC)', 'By', 'Action', 'Order', 'Detail'], rows),
  );
}
