import { CodedError, type Esim } from '@farhop/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { Dependencies } from '../../dependencies';

/** Throws `notFound` if the eSIM has not been delivered. */
export async function readEsim(
  { db }: Dependencies,
  esimId: string,
  transaction?: Transaction,
): Promise<Esim> {
  const reference = db.esims.doc(esimId);
  const esim = (await (transaction?.get(reference) ?? reference.get())).data();
  if (!esim) throw new CodedError('notFound', `No eSIM has esimId ${esimId}`);
  return esim;
}
