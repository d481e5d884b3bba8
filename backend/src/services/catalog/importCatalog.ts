import { CodedError } from '@farhop/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { Actor } from '../../db/auditRecord';
import type { CatalogSummary } from '../../db/catalogVersion';
import type { Dependencies } from '../../dependencies';
import { UNCHARGED_STATES } from '../payments/paymentStates';
import { writeAuditRecord } from '../support/writeAuditRecord';
import { countNetworks, type PriceList, toCatalogCountries } from './priceList';

type CatalogDependencies = Pick<Dependencies, 'db' | 'getNow'>;

type CatalogImport = {
  priceList: PriceList;
  /** The version that the operator compared the file with, or null before the first import. */
  expectedVersion: number | null;
  /** Set if `priceList` is a copy of an earlier version. */
  restoredVersion?: number;
};

/** Top-ups combine stored and current prices, so every sale must be in one currency. */
async function assertCurrencyCanChange(
  { db, getNow }: CatalogDependencies,
  transaction: Transaction,
  currency: string,
): Promise<void> {
  const [sales, openQuotes] = await Promise.all([
    transaction.get(db.orders.where('payment.state', 'not-in', UNCHARGED_STATES).limit(1)),
    transaction.get(db.quotes.where('quote.expiresAt', '>', getNow()).limit(1)),
  ]);
  if (!sales.empty) {
    throw new CodedError('conflict', `currency must stay ${currency}: the first sale fixed it`);
  }
  if (!openQuotes.empty) {
    throw new CodedError(
      'conflict',
      `currency cannot change while a quote in ${currency} is open: retry in 15 minutes`,
    );
  }
}

/** Replaces the catalog, stores a copy of it and records the actor, all in one transaction. */
export function importCatalog(
  dependencies: CatalogDependencies,
  actor: Actor,
  { priceList, expectedVersion, restoredVersion }: CatalogImport,
): Promise<CatalogSummary> {
  const { db, getNow } = dependencies;
  return db.firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(db.catalog)).data();
    const currentVersion = current?.version ?? null;
    if (currentVersion !== expectedVersion) {
      throw new CodedError(
        'conflict',
        `expectedVersion is ${expectedVersion} but the catalog is at version ${currentVersion}: run the command again`,
      );
    }
    if (current && current.currency !== priceList.currency) {
      await assertCurrencyCanChange(dependencies, transaction, current.currency);
    }

    const version = (currentVersion ?? 0) + 1;
    const metadata = { version, currency: priceList.currency, importedAt: getNow() };
    const countries = toCatalogCountries(priceList.countries);
    const summary = {
      ...metadata,
      importedBy: actor.name,
      countryCount: countries.length,
      networkCount: countNetworks(countries),
    };
    transaction.set(db.catalog, { ...metadata, countries });
    transaction.set(db.catalogVersions.doc(String(version)), { ...summary, countries });
    writeAuditRecord(
      dependencies,
      transaction,
      restoredVersion === undefined
        ? { actor, action: 'importCatalog', detail: `version ${version}` }
        : { actor, action: 'restoreCatalog', detail: `version ${restoredVersion} as ${version}` },
    );
    return summary;
  });
}
