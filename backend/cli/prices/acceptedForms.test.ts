import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { parsePriceFile } from './readPriceFile';

const HEADER = 'country,network,technology,price_per_gb,base_per_day';
const CLEAN_CSV = `${HEADER}\nTR,Türk Telekom,4G,1.20,0.10\nNA,MTC,5G,7,0.45\n`;
const SEMICOLON_CSV = CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',');
const SHEET_ROWS = [
  HEADER.split(','),
  ['TR', 'Türk Telekom', '4G', 1.2, 0.1],
  ['NA', 'MTC', '5G', 7, 0.45],
];

const EXPECTED_COUNTRIES = [
  {
    code: 'TR',
    networks: [
      {
        id: 'tr-turk-telekom',
        name: 'Türk Telekom',
        technology: '4G',
        pricePerGbCents: 120,
        basePerDayCents: 10,
      },
    ],
  },
  {
    code: 'NA',
    networks: [
      { id: 'na-mtc', name: 'MTC', technology: '5G', pricePerGbCents: 700, basePerDayCents: 45 },
    ],
  },
];

const parseText = (text: string, options = {}) => parsePriceFile(Buffer.from(text), options);

async function parseNetwork(row: string) {
  const { countries } = await parseText(`${HEADER.replaceAll(',', ';')}\n${row}`);
  return { countryCode: countries[0]?.code, ...countries[0]?.networks[0] };
}

describe('text files', () => {
  it.each([
    ['commas', CLEAN_CSV],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['semicolons and decimal commas', SEMICOLON_CSV],
    ['quoted decimal commas', CLEAN_CSV.replace('1.20', '"1,20"')],
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['a title with commas above semicolons', `Prices, spring, 2027\n\n${SEMICOLON_CSV}`],
    ['a sep= line', `sep=;\n${SEMICOLON_CSV}`],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,\n')],
    ['a repeated header', CLEAN_CSV.replace('NA,', `${HEADER}\nNA,`)],
    ['a trailing separator', CLEAN_CSV.replace('0.45', '0.45,')],
    ['padded and quoted cells', CLEAN_CSV.replace('Türk Telekom', ' "Türk  Telekom" ')],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    [
      'other case and spacing in the header',
      CLEAN_CSV.replace(HEADER, ' COUNTRY,Network,Technology,Price per GB,base-per-day'),
    ],
    [
      'extra and reordered columns',
      'note,base_per_day,network,price_per_gb,technology,country\nx,0.10,Türk Telekom,1.20,4G,TR\n,0.45,MTC,7,5G,NA',
    ],
    [
      'prices in cents',
      'countryCode,network,technology,pricePerGbCents,basePerDayCents\nTR,Türk Telekom,4G,120,10\nNA,MTC,5G,700,45',
    ],
  ])('reads %s', async (_form, text) => {
    expect((await parseText(text)).countries).toEqual(EXPECTED_COUNTRIES);
  });

  it('reads UTF-16 with a byte order mark', async () => {
    const bytes = Buffer.from(`\uFEFF${CLEAN_CSV.replaceAll(',', '\t')}`, 'utf16le');
    expect((await parsePriceFile(bytes)).countries).toEqual(EXPECTED_COUNTRIES);
  });

  it('reports the rows and columns that it ignores', async () => {
    const { notes } = await parseText(`Spring prices\n${HEADER},margin\nPT,NOS,5G,1,0,20%`);
    expect(notes).toEqual([
      'Ignored row 1, above the header: "Spring prices".',
      'Ignored columns: "margin".',
    ]);
  });
});

describe('workbooks', () => {
  it('reads the sheet that has the price list', async () => {
    const bytes = await writeXlsxFile([
      { sheet: 'Notes', data: [['Agreed in May']] },
      { sheet: 'Prices', data: [['Spring prices'], [], ...SHEET_ROWS] },
    ]).toBuffer();
    const { countries, notes } = await parsePriceFile(bytes);
    expect(countries).toEqual(EXPECTED_COUNTRIES);
    expect(notes).toContain('Ignored sheets: "Notes".');
  });

  it('reads the sheet that the sheet option names', async () => {
    const bytes = await writeXlsxFile([
      { sheet: '2026', data: SHEET_ROWS.slice(0, 2) },
      { sheet: '2027', data: SHEET_ROWS },
    ]).toBuffer();
    expect((await parsePriceFile(bytes, { sheet: '2027' })).countries).toEqual(EXPECTED_COUNTRIES);
  });

  it('reads a numeric name and a formula result with floating-point error', async () => {
    const bytes = await writeXlsxFile([
      HEADER.split(','),
      ['DK', 3, '5G', 0.1 + 0.2, 0],
    ]).toBuffer();
    const { countries } = await parsePriceFile(bytes);
    expect(countries[0]?.networks[0]).toMatchObject({ name: '3', pricePerGbCents: 30 });
  });
});

describe('cells', () => {
  it.each([
    ['€1.20', 120],
    ['1,20\u00A0€', 120],
    ['EUR 1.2', 120],
    ['US$1.15', 115],
    ['.5', 50],
    ['0,200', 20],
    ['1.2000', 120],
    ['1,200.50', 120_050],
    ['1.200,50', 120_050],
    ['1 200', 120_000],
    ['１．２０', 120],
    ['0', 0],
  ])('reads the price %s as %i cents', async (text, pricePerGbCents) => {
    expect(await parseNetwork(`PT;NOS;5G;${text};0`)).toMatchObject({ pricePerGbCents });
  });

  it.each([
    ['UK', 'GB'],
    ['Turkey', 'TR'],
    ['NA', 'NA'],
    ['prt', 'PT'],
    ["cote d'ivoire", 'CI'],
  ])('reads the country %s as %s', async (text, countryCode) => {
    expect(await parseNetwork(`${text};NOS;5G;1;0`)).toMatchObject({ countryCode });
  });

  it.each(['LTE', '4g', '4G/LTE'])('reads the technology %s as 4G', async (text) => {
    expect(await parseNetwork(`PT;NOS;${text};1;0`)).toMatchObject({ technology: '4G' });
  });
});

describe('currency', () => {
  it.each([
    ['no mention', CLEAN_CSV, null],
    ['a column', `${HEADER},currency\nPT,NOS,5G,1,0,chf`, 'CHF'],
    ['a sign', `${HEADER}\nPT,NOS,5G,£1,0`, 'GBP'],
    ['a shared sign beside a code', `${HEADER},currency\nPT,NOS,5G,$1,0,CAD`, 'CAD'],
    ['a column title', `${HEADER} (€)\nPT,NOS,5G,1,0`, 'EUR'],
  ])('resolves %s', async (_form, text, expectedCurrency) => {
    expect((await parseText(text)).currency).toBe(expectedCurrency);
  });
});

describe('network ids', () => {
  it('ignores the case, accents and punctuation of the name', async () => {
    expect(await parseNetwork('Türkiye;TURK-TELEKOM;5G;9;9')).toMatchObject({
      id: 'tr-turk-telekom',
    });
  });

  it('gives different ids to names without Latin letters', async () => {
    const { countries } = await parseText(`${HEADER}\nCN,中国移动,5G,1,0\nCN,中国联通,5G,1,0`);
    expect(new Set(countries[0]?.networks.map(({ id }) => id)).size).toBe(2);
  });

  it('prefers the id column, and derives the id of an empty cell', async () => {
    const { countries } = await parseText(`${HEADER},id\nPT,NOS,5G,1,0,026803\nPT,MEO,5G,1,0,`);
    expect(countries[0]?.networks.map(({ id }) => id)).toEqual(['026803', 'pt-meo']);
  });
});
