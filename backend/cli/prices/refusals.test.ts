import { COUNTRY_CODES } from '@farhop/core';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { PriceFileError } from './priceFileError';
import { parsePriceFile } from './readPriceFile';

const HEADER = 'country,network,technology,price_per_gb,base_per_day';

async function getFaults(content: string | Uint8Array, options = {}) {
  const error = await parsePriceFile(Buffer.from(content), options).catch((cause) => cause);
  expect(error).toBeInstanceOf(PriceFileError);
  return error.faults;
}

function createFault(row: number | null, column: string | null, value: unknown, text: string) {
  return { row, column, value, message: expect.stringContaining(text) };
}

function createRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => {
    return `${COUNTRY_CODES[index % COUNTRY_CODES.length]},Network ${index},4G,1,0`;
  }).join('\n');
}

describe('cells', () => {
  it.each([
    ['1,200', 'ambiguous'],
    ['1.200', 'ambiguous'],
    ['0.125', 'fraction of a cent'],
    ['-1.20', 'negative'],
    ['(1.20)', 'negative'],
    ['', 'missing'],
    ['free', 'not a price'],
    ['1.2.3', 'not a price'],
    ['1-2', 'not a price'],
    ['20%', 'not a price'],
    ['1000001', 'at most'],
  ])('refuses the price "%s" as %s', async (value, text) => {
    expect(await getFaults(`${HEADER}\nPT,NOS,5G,"${value}",0`)).toEqual([
      createFault(2, 'price_per_gb', value, text),
    ]);
  });

  it.each([
    ['1.20', 'whole cents'],
    ['€120', 'ambiguous'],
  ])('refuses %s in a cents column', async (value, text) => {
    const header = 'country,network,technology,pricePerGbCents,basePerDayCents';
    expect(await getFaults(`${header}\nPT,NOS,5G,${value},0`)).toEqual([
      createFault(2, 'pricePerGbCents', value, text),
    ]);
  });

  it.each(['Portugul', 'Congo', 'N/A', 'EU'])('refuses the country %s', async (value) => {
    expect(await getFaults(`${HEADER}\n${value},NOS,5G,1,0`)).toEqual([
      createFault(2, 'country', value, 'unknown or ambiguous country'),
    ]);
  });

  it.each([
    ['', 'missing'],
    ['#REF!', 'formula error'],
    ['TelefÃ³nica', 'garbled'],
    ['x'.repeat(61), 'at most 60'],
  ])('refuses the network name "%s"', async (value, text) => {
    expect(await getFaults(`${HEADER}\nPT,${value},5G,1,0`)).toEqual([
      createFault(2, 'network', value, text),
    ]);
  });

  it('lists every fault, with the row numbers that a spreadsheet shows', async () => {
    expect(await getFaults(`Title\n\n${HEADER}\nPT,NOS,3G,1,-1\n\nXX,MEO,5G,1,0`)).toEqual([
      createFault(4, 'technology', '3G', '4G, LTE or 5G'),
      createFault(4, 'base_per_day', '-1', 'negative'),
      createFault(6, 'country', 'XX', 'unknown'),
    ]);
  });
});

describe('conflicts between cells', () => {
  it('refuses a duplicate network in another spelling', async () => {
    expect(await getFaults(`${HEADER}\nUK,O2,5G,1,0\nGB,o2,4G,2,0`)).toEqual([
      createFault(3, 'network', 'o2', 'duplicate network: row 2'),
    ]);
  });

  it('refuses a duplicate id', async () => {
    expect(await getFaults(`${HEADER},id\nPT,NOS,5G,1,0,a\nES,Orange,4G,2,0,a`)).toEqual([
      createFault(3, 'id', 'a', 'duplicate id: row 2'),
    ]);
  });

  it('refuses a country code that contradicts the country name', async () => {
    expect(await getFaults(`${HEADER},country code\nAustria,A1,5G,1,0,AU`)).toEqual([
      createFault(2, 'country code', 'AU', 'disagree'),
    ]);
  });

  it.each([
    ['signs', `${HEADER}\nPT,NOS,5G,€1,0\nUS,Verizon,5G,$1,0`, 'price_per_gb', '$1'],
    ['codes', `${HEADER},currency\nPT,NOS,5G,1,0,EUR\nUS,Verizon,5G,1,0,USD`, 'currency', 'USD'],
  ])('refuses mixed currency %s', async (_form, text, column, value) => {
    expect(await getFaults(text)).toEqual([createFault(3, column, value, 'mixed currencies')]);
  });

  it('refuses a sign that contradicts the currency option', async () => {
    expect(await getFaults(`${HEADER}\nPT,NOS,5G,€1,0`, { currency: 'USD' })).toEqual([
      createFault(2, 'price_per_gb', '€1', '--currency has USD'),
    ]);
  });

  it('refuses a sign that several currencies share', async () => {
    expect(await getFaults(`${HEADER}\nPT,NOS,5G,12 kr,0`)).toEqual([
      createFault(2, 'price_per_gb', '12 kr', 'add a currency column'),
    ]);
  });

  it.each(['JPY', 'KWD', 'HUF'])('refuses the currency %s', async (currency) => {
    expect(await getFaults(`${HEADER},currency\nPT,NOS,5G,1,0,${currency}`)).toEqual([
      createFault(2, 'currency', currency, 'two decimals'),
    ]);
  });
});

describe('structure', () => {
  it.each([
    ['at the end of the row', `${HEADER}\nPT,NOS,5G,1,20,0,10`],
    ['before an empty column', `${HEADER},note\nPT,NOS,5G,1,20,0.10,`],
  ])('refuses an unquoted decimal comma %s', async (_form, text) => {
    expect(await getFaults(text)).toEqual([createFault(2, null, expect.any(String), 'quotes')]);
  });

  it('refuses an unclosed quote, which would hide the rows after it', async () => {
    expect(await getFaults(`${HEADER},note\nPT,NOS,5G,1,0,"new\nPT,MEO,5G,1,0,`)).toEqual([
      createFault(2, null, null, 'quote is not closed'),
    ]);
  });

  it('names a missing column', async () => {
    expect(await getFaults('country;network;technology;price_per_gb\nPT;NOS;5G;1')).toEqual([
      createFault(1, 'base_per_day', null, 'no such column'),
    ]);
  });

  it('refuses a price in two columns', async () => {
    expect(await getFaults(`${HEADER},pricePerGbCents\nPT,NOS,5G,1,0,100`)).toEqual([
      createFault(1, 'pricePerGbCents', null, 'two columns'),
    ]);
  });

  it('locates Windows-1252 text and says how to save the file', async () => {
    expect(await getFaults(Buffer.from(`${HEADER}\nTR,Türk,4G,1,0`, 'latin1'))).toEqual([
      createFault(2, 'network', 'T\uFFFDrk', 'CSV UTF-8'),
    ]);
  });

  it.each([
    ['an empty file', '', 'no header'],
    ['a header without rows', HEADER, 'no rows'],
    ['UTF-16 without a byte order mark', Buffer.from(HEADER, 'utf16le'), 'CSV UTF-8'],
    [
      'an archive that is no workbook',
      zipSync({ 'a.txt': new Uint8Array(1) }),
      'readable workbook',
    ],
  ])('refuses %s', async (_form, content, text) => {
    expect(await getFaults(content)).toEqual([createFault(null, null, null, text)]);
  });

  it('refuses a workbook with two price lists', async () => {
    const data = [HEADER.split(','), ['PT', 'NOS', '5G', 1, 0]];
    const sheets = [
      { sheet: 'Old', data },
      { sheet: 'New', data },
    ];
    expect(await getFaults(await writeXlsxFile(sheets).toBuffer())).toEqual([
      createFault(null, null, null, '--sheet'),
    ]);
  });

  it('refuses a price that the spreadsheet turned into a date', async () => {
    const date = { value: new Date('2027-02-01'), format: 'dd.mm' };
    const bytes = await writeXlsxFile([
      [],
      HEADER.split(','),
      ['PT', 'NOS', '5G', date, 0],
    ]).toBuffer();
    expect(await getFaults(bytes)).toEqual([createFault(3, 'price_per_gb', '2027-02-01', 'date')]);
  });
});

describe('limits', () => {
  it('accepts 2,800 networks', async () => {
    const { countries } = await parsePriceFile(Buffer.from(`${HEADER}\n${createRows(2800)}`));
    expect(countries.flatMap(({ networks }) => networks)).toHaveLength(2800);
  });

  it('refuses 2,801 networks', async () => {
    expect(await getFaults(`${HEADER}\n${createRows(2801)}`)).toEqual([
      createFault(null, null, null, 'limit is 2800 networks'),
    ]);
  });

  it('refuses a 21st network in a country', async () => {
    const rows = createRows(21).replace(/^../gm, 'PT');
    expect(await getFaults(`${HEADER}\n${rows}`)).toEqual([
      createFault(22, 'network', 'Network 20', 'over 20 networks'),
    ]);
  });

  it('refuses a sheet with a stray value in its last cell', async () => {
    const sheet = Buffer.from('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');
    expect(await getFaults(zipSync({ 'xl/worksheets/sheet1.xml': sheet }))).toEqual([
      createFault(null, null, null, 'column XFD and row 1048576'),
    ]);
  });

  it('refuses a workbook that unpacks to over 20 MB', async () => {
    const bytes = zipSync({ 'xl/sheet1.xml': new Uint8Array(20_000_001) }, { level: 1 });
    expect(await getFaults(bytes)).toEqual([createFault(null, null, null, 'over 20 MB')]);
  });
});
