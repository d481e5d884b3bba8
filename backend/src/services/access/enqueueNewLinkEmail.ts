import { randomUUID } from 'node:crypto';

import type { Writer } from '../../db/writer';
import type { Dependencies } from '../../dependencies';
import { enqueueEmail } from '../emails/enqueueEmail';

/** The link's token is issued when the e-mail is sent. */
export function enqueueNewLinkEmail(
  dependencies: Dependencies,
  writer: Writer,
  orderId: string,
): void {
  enqueueEmail(dependencies, writer, { id: `newLink_${randomUUID()}`, orderId, kind: 'newLink' });
}
