import { fileURLToPath } from 'node:url';

import { readPriceFile } from '@farhop/backend/cli/prices/readPriceFile';
import { importCatalog } from '@farhop/backend/src/services/catalog/importCatalog';
import { PriceListSchema } from '@farhop/backend/src/services/catalog/priceList';
import {
  findUserByEmail,
  hasOperatorRole,
  type RoleDependencies,
  setOperatorRole,
} from '@farhop/backend/src/services/support/roles';
import * as v from 'valibot';

import { DEV_OPERATOR } from './devOperator';

const SAMPLE_PRICES_PATH = fileURLToPath(new URL('samplePrices.csv', import.meta.url));
const SEED_ACTOR = { uid: null, name: 'dev seed' };

async function seedCatalog(dependencies: RoleDependencies): Promise<void> {
  if ((await dependencies.db.catalog.get()).exists) return;
  const priceList = v.parse(PriceListSchema, await readPriceFile(SAMPLE_PRICES_PATH));
  await importCatalog(dependencies, SEED_ACTOR, { priceList, expectedVersion: null });
}

async function seedOperator(dependencies: RoleDependencies): Promise<void> {
  const user =
    (await findUserByEmail(dependencies, DEV_OPERATOR.email)) ??
    (await dependencies.auth.createUser({ ...DEV_OPERATOR, emailVerified: true }));
  if (hasOperatorRole(user)) return;
  await setOperatorRole(dependencies, SEED_ACTOR, { user, isOperator: true });
}

/** Idempotent: an existing catalog is kept. */
export async function seedDevData(dependencies: RoleDependencies): Promise<void> {
  await Promise.all([seedCatalog(dependencies), seedOperator(dependencies)]);
}
