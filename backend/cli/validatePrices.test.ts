import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { readPriceFile } from './prices/readPriceFile';

const ENTRY_PATH = fileURLToPath(new URL('index.ts', import.meta.url));
const HEADER = 'country,network,technology,price_per_gb,base_per_day';

const userDirectory = mkdtempSync(join(tmpdir(), 'farhop-prices-'));
afterAll(() => rmSync(userDirectory, { recursive: true }));

/** Runs the production entry as npm does: in the repository, with INIT_CWD set. */
function runValidatePrices(content: string, environment = {}) {
  writeFileSync(join(userDirectory, 'prices.csv'), content);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', ENTRY_PATH, 'validate-prices', 'prices.csv', '--json'],
    {
      env: { ...process.env, INIT_CWD: userDirectory, ...environment },
      encoding: 'utf8',
      maxBuffer: 1e8,
    },
  );
}

describe('validate-prices', { timeout: 60_000 }, () => {
  let validRun: ReturnType<typeof runValidatePrices>;

  beforeAll(() => {
    validRun = runValidatePrices(`Title\n${HEADER}\nUK,EE,LTE,€1.20,0.10`, {
      NODE_DEBUG: 'esm,module',
    });
  }, 60_000);

  it('prints only JSON on standard output, for a path relative to the user’s directory', () => {
    const { status, stdout } = validRun;
    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toEqual({
      countries: [
        {
          code: 'GB',
          networks: [
            {
              id: 'gb-ee',
              name: 'EE',
              technology: '4G',
              pricePerGbCents: 120,
              basePerDayCents: 10,
            },
          ],
        },
      ],
    });
  });

  it('exits with 1 and prints the faults of a refused file', () => {
    const { status, stdout, stderr } = runValidatePrices(`${HEADER}\nUK,EE,LTE,-1,0.10`);
    expect(status).toBe(1);
    expect(stderr).toContain(
      'row 2, column "price_per_gb", value "-1": a price cannot be negative',
    );
    expect(JSON.parse(stdout).faults).toHaveLength(1);
  });

  it('refuses a file over 2 MB', async () => {
    const path = join(userDirectory, 'large.csv');
    writeFileSync(path, 'x'.repeat(2_000_001));
    await expect(readPriceFile(path)).rejects.toThrow('the limit is 2 MB');
  });

  it('loads no Firebase module', () => {
    const { stderr } = validRun;
    expect(stderr).toContain('node_modules/papaparse');
    expect(stderr).not.toMatch(/node_modules\/@?(firebase|google)/);
  });
});
