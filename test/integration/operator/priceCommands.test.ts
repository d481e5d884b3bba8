import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getCatalog } from '@farhop/backend/src/services/catalog/getCatalog';
import { COUNTRY_CODES } from '@farhop/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { seedDevData } from '../../../dev/backend/seedDevData';
import { useTestBackend } from '../../support/useTestBackend';
import { OPERATOR_EMAIL, useOperatorCli } from './useOperatorCli';

const backend = await useTestBackend({ catalog: null });
const { db } = backend.dependencies;
const { callAsOperator, directory, runCommand, runJsonCommand, writeFile } =
  await useOperatorCli(backend);

const HEADER = 'country,network,technology,price_per_gb,base_per_day';
const NETWORK = {
  id: 'pt-nos',
  name: 'NOS',
  technology: '5G',
  pricePerGbCents: 100,
  basePerDayCents: 10,
};

writeFile('old.csv', `${HEADER}\nPT,NOS,5G,€1,0.10\nPT,MEO,5G,1.30,0.10\nJP,au,5G,2,0.20`);
writeFile('new.csv', `${HEADER}\nPT,NOS,5G,10,0.10\nPT,MEO,5G,1.35,0.10\nES,Orange,4G,1,0`);

const readCatalog = () => getCatalog(backend.dependencies);

async function deleteCatalog() {
  await Promise.all([db.catalog.delete(), db.firestore.recursiveDelete(db.catalogVersions)]);
}

beforeEach(async () => {
  await deleteCatalog();
  await runJsonCommand('import-prices old.csv');
});

describe('import-prices', () => {
  it('replaces the catalog and keeps its currency', async () => {
    await runJsonCommand('import-prices new.csv');
    const catalog = await readCatalog();
    expect(catalog).toMatchObject({
      version: 2,
      currency: 'EUR',
      countries: [{ code: 'PT' }, { code: 'ES' }],
    });
    expect(catalog.countries[0]?.networks[0]).toEqual({
      ...NETWORK,
      countryCode: 'PT',
      pricePerGbCents: 1000,
    });
  });

  it('shows added, removed and repriced networks, and highlights big changes', async () => {
    const { diagnostics } = await runCommand('import-prices new.csv', () => Promise.resolve(true));
    expect(diagnostics.split('\n')).toEqual([
      'Change        Country   Network  Technology  Per GB        Per day',
      '------------  --------  -------  ----------  ------------  -------',
      'added         Spain     Orange   4G          1.00          0.00',
      'changed       Portugal  MEO      5G          1.30 → 1.35   0.10',
      'removed       Japan     au       5G          2.00          0.20',
      '! BIG CHANGE  Portugal  NOS      5G          1.00 → 10.00  0.10',
      'Networks: 1 added, 1 removed, 2 changed, 0 unchanged. Prices are in EUR.',
      '! No longer sold: Japan.',
      '! Prices change by more than 30 % for 1 network.',
      '',
    ]);
  });

  it.each([
    ['the answer is no', () => Promise.resolve(false)],
    ['there is no terminal and no --yes', null],
  ])('changes nothing if %s', async (_case, askYesOrNo) => {
    expect((await runCommand('import-prices new.csv', askYesOrNo)).exitCode).toBe(1);
    expect((await readCatalog()).version).toBe(1);
  });

  it('leaves the catalog as it was if one row is refused', async () => {
    const previousCatalog = await readCatalog();
    writeFile('bad.csv', `${HEADER}\nPT,NOS,5G,9,0\nPT,MEO,5G,-1,0`);
    expect((await runCommand('import-prices bad.csv --yes')).exitCode).toBe(1);
    expect(await readCatalog()).toEqual(previousCatalog);
  });

  it('refuses to overwrite an import that happened during the review', async () => {
    writeFile('other.csv', `${HEADER}\nFR,SFR,5G,1,0`);
    const { diagnostics } = await runCommand('import-prices new.csv', async () => {
      await runJsonCommand('import-prices other.csv');
      return true;
    });
    expect(diagnostics).toContain('the catalog is at version 2');
    expect((await readCatalog()).countries).toMatchObject([{ code: 'FR' }]);
  });

  it('asks for the currency of a first import that names none', async () => {
    await deleteCatalog();
    expect((await runCommand('import-prices new.csv --yes')).diagnostics).toContain('--currency');
  });

  it('changes the currency before the first sale', async () => {
    await runJsonCommand('import-prices new.csv --currency usd');
    expect((await readCatalog()).currency).toBe('USD');
  });
});

describe('importCatalog', () => {
  const createPriceList = (networks: unknown[], code = 'PT', currency = 'EUR') => ({
    currency,
    countries: [{ code, networks }],
  });

  it.each([
    ['a negative price', createPriceList([{ ...NETWORK, pricePerGbCents: -1 }])],
    ['a fraction of a cent', createPriceList([{ ...NETWORK, basePerDayCents: 0.5 }])],
    ['a duplicate id', createPriceList([NETWORK, { ...NETWORK, name: 'MEO' }])],
    ['an unknown country', createPriceList([NETWORK], 'XX')],
    ['a currency without decimals', createPriceList([NETWORK], 'PT', 'JPY')],
    ['an empty list', { currency: 'EUR', countries: [] }],
  ])('refuses %s and keeps the catalog', async (_case, priceList) => {
    await expect(
      callAsOperator('importCatalog', { priceList, expectedVersion: 1 }),
    ).rejects.toMatchObject({
      details: { code: 'invalidRequest' },
    });
    expect((await readCatalog()).version).toBe(1);
  });

  it('stores the largest valid price list', async () => {
    const countries = COUNTRY_CODES.slice(0, 200).map((code) => ({
      code,
      networks: Array.from({ length: 14 }, (_, index) => ({
        ...NETWORK,
        id: `${code}${index}`.padEnd(64, 'x'),
        name: String.fromCharCode(0x4e00 + index).repeat(60),
      })),
    }));
    const priceList = { currency: 'EUR', countries };
    expect(await callAsOperator('importCatalog', { priceList, expectedVersion: 1 })).toMatchObject({
      networkCount: 2800,
    });
  });
});

describe('versions', () => {
  it('restore-prices imports the previous version as a new one', async () => {
    const { countries } = await readCatalog();
    await runJsonCommand('import-prices new.csv');
    await runJsonCommand('restore-prices');
    expect(await readCatalog()).toMatchObject({ version: 3, countries });
  });

  it('restore-prices refuses an unknown version', async () => {
    expect((await runCommand('restore-prices 9 --yes')).diagnostics).toContain('9 does not exist');
  });

  it('list-price-versions names who imported each', async () => {
    await runJsonCommand('import-prices new.csv');
    expect((await runJsonCommand('list-price-versions')).versions).toMatchObject([
      { version: 2, importedBy: OPERATOR_EMAIL, countryCount: 2, networkCount: 3 },
      { version: 1 },
    ]);
  });
});

describe('export-prices', () => {
  beforeEach(async () => {
    writeFile(
      'names.csv',
      `${HEADER},id\nNA,=1+1,4G,1234.5,0,@a\nTR,"Türk, ""T""",5G,1,0.05,001\nUS,''+x,5G,1,0,`,
    );
    await runJsonCommand('import-prices names.csv');
  });

  it.each(['csv', 'tsv', 'xlsx'])('round-trips through .%s', async (extension) => {
    await runJsonCommand(`export-prices export.${extension}`);
    const { output } = await runCommand(`import-prices export.${extension}`);
    expect(output).toBe('Version 2 already has these prices.\n');
  });

  it('escapes cells that a spreadsheet would run', async () => {
    await runJsonCommand('export-prices export.csv');
    const lines = readFileSync(join(directory, 'export.csv'), 'utf8').split('\n');
    expect(lines[1]).toBe(`NA,'=1+1,4G,1234.5,0,EUR,'@a`);
  });

  it('does not overwrite a file without confirmation', async () => {
    writeFile('mine.csv', 'my notes');
    await runCommand('export-prices mine.csv');
    expect(readFileSync(join(directory, 'mine.csv'), 'utf8')).toBe('my notes');
  });
});

describe('seedDevData', () => {
  it('loads the sample’s 182 countries', async () => {
    await deleteCatalog();
    await seedDevData(backend.dependencies);
    expect((await readCatalog()).countries).toHaveLength(182);
  });

  it('keeps an existing catalog', async () => {
    await seedDevData(backend.dependencies);
    expect((await readCatalog()).countries).toHaveLength(2);
  });
});
