import { randomUUID } from 'node:crypto';

import { CodedError, DAY_MS, IdSchema, type PurchaseKey } from '@farhop/core';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import type { Settings } from '../../settings';
import { findPurchase } from './findPurchase';

/** Longer than the quote's lifetime, so that a page left open can still show the outcome. */
const CHECKOUT_KEY_RETENTION_MS = 7 * DAY_MS;

export function buildCheckoutUrl({ webOrigin }: Settings, checkoutKey: string): string {
  return `${webOrigin}/checkout/${checkoutKey}`;
}

/** Stores a new checkout key for the purchase and returns its URL. Earlier keys stay valid. */
export function issueCheckoutUrl(
  { db, settings, getNow }: Dependencies,
  transaction: Transaction,
  { kind, id }: PurchaseKey,
): string {
  const checkoutKey = randomUUID();
  transaction.create(db.checkoutKeys.doc(checkoutKey), {
    purchaseKey: { kind, id },
    deleteAt: Timestamp.fromMillis(getNow() + CHECKOUT_KEY_RETENTION_MS),
  });
  return buildCheckoutUrl(settings, checkoutKey);
}

export async function findPurchaseByCheckoutKey(
  dependencies: Dependencies,
  checkoutKey: string,
): Promise<StoredPurchase | null> {
  if (!v.is(IdSchema, checkoutKey)) return null;
  const storedKey = (await dependencies.db.checkoutKeys.doc(checkoutKey).get()).data();
  return storedKey ? findPurchase(dependencies, storedKey.purchaseKey) : null;
}

export async function requirePurchaseByCheckoutKey(
  dependencies: Dependencies,
  checkoutKey: string,
): Promise<StoredPurchase> {
  const purchase = await findPurchaseByCheckoutKey(dependencies, checkoutKey);
  if (!purchase) throw new CodedError('notFound', 'checkoutKey does not exist');
  return purchase;
}
