import { isTwoDecimalCurrency } from '../../src/services/catalog/priceList';
import type { PriceFault } from './priceFileError';

/** A currency code or sign, and the cell or option that has it. */
export type CurrencyMention = Omit<PriceFault, 'message'> & { marker: string };

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

/** Many currencies share these signs. Without a code in the file, they mean the usual one. */
const DEFAULT_CURRENCY_BY_SIGN = new Map([
  ['$', 'USD'],
  ['£', 'GBP'],
]);

function getSign(currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const format = new Intl.NumberFormat('en-CA', { style: 'currency', currency, currencyDisplay });
  return format.formatToParts(0).find(({ type }) => type === 'currency')?.value ?? currency;
}

function indexCurrenciesBySign(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const code of CURRENCY_CODES) {
    // en-CA has the unambiguous US$ and A$, beside the narrow $.
    for (const sign of new Set([getSign(code, 'symbol'), getSign(code, 'narrowSymbol')])) {
      index.set(sign, [...(index.get(sign) ?? []), code]);
    }
  }
  return index;
}

let currenciesBySign: Map<string, string[]> | undefined;

function listCurrencies(marker: string): string[] {
  if (CURRENCY_CODES.has(marker.toUpperCase())) return [marker.toUpperCase()];
  // Built on first use, because most files have no sign and it takes 600 number formats.
  currenciesBySign ??= indexCurrenciesBySign();
  return currenciesBySign.get(marker) ?? [];
}

export function isCurrencyMarker(marker: string): boolean {
  return listCurrencies(marker).length > 0;
}

/** The currency that all `mentions` agree on, or null if the file names none. */
export function resolveCurrency(mentions: CurrencyMention[]): {
  currency: string | null;
  faults: PriceFault[];
} {
  const source = mentions.find(({ marker }) => listCurrencies(marker).length === 1) ?? mentions[0];
  if (!source) return { currency: null, faults: [] };

  const { marker, ...location } = source;
  const candidates = listCurrencies(marker);
  const currency = candidates.length === 1 ? candidates[0] : DEFAULT_CURRENCY_BY_SIGN.get(marker);
  if (currency === undefined) {
    const message = `${marker} can mean ${candidates.join(' or ')}: add a currency column`;
    return { currency: null, faults: [{ ...location, message }] };
  }

  const origin = source.row === null ? '--currency' : `row ${source.row}`;
  const faults = mentions
    .filter((mention) => !listCurrencies(mention.marker).includes(currency))
    .map(({ row, column, value }) => {
      return { row, column, value, message: `mixed currencies: ${origin} has ${currency}` };
    });
  if (!isTwoDecimalCurrency(currency)) {
    faults.push({ ...location, message: `${currency} is not a currency with two decimals` });
  }
  return { currency, faults };
}
