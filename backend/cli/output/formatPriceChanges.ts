import { getCountryName, type Network } from '@farhop/core';

import {
  BIG_CHANGE_RATIO,
  type NetworkChange,
  type PriceChanges,
} from '../prices/comparePriceLists';
import { formatAmount, formatCount, formatTable } from './format';

export const NETWORK_TABLE_HEAD = ['Country', 'Network', 'Technology', 'Per GB', 'Per day'];

export function formatNetworkCells(network: Network): string[] {
  return [
    getCountryName(network.countryCode, 'en'),
    network.name,
    network.technology,
    formatAmount(network.pricePerGbCents),
    formatAmount(network.basePerDayCents),
  ];
}

function formatChangeRow({ before, after, isBigChange }: NetworkChange): string[] {
  const previousCells = formatNetworkCells(before);
  const cells = formatNetworkCells(after).map((cell, index) =>
    cell === previousCells[index] ? cell : `${previousCells[index]} → ${cell}`,
  );
  return [isBigChange ? '! BIG CHANGE' : 'changed', ...cells];
}

function listWarnings(changes: PriceChanges): string[] {
  const { previousCurrency, currency, removedCountryCodes, changedNetworks } = changes;
  const bigChangeCount = changedNetworks.filter(({ isBigChange }) => isBigChange).length;
  const removedCountries = removedCountryCodes.map((code) => getCountryName(code, 'en'));
  const warnings: string[] = [];
  if (previousCurrency !== null && previousCurrency !== currency) {
    warnings.push(`The currency changes from ${previousCurrency} to ${currency}.`);
  }
  if (removedCountries.length > 0) warnings.push(`No longer sold: ${removedCountries.join(', ')}.`);
  if (bigChangeCount > 0) {
    const networks = formatCount(bigChangeCount, 'network');
    warnings.push(`Prices change by more than ${BIG_CHANGE_RATIO * 100} % for ${networks}.`);
  }
  return warnings.map((warning) => `! ${warning}`);
}

/** What needs most attention comes last, directly above the confirmation prompt. */
export function formatPriceChanges(changes: PriceChanges): string {
  const { addedNetworks, removedNetworks, changedNetworks, unchangedNetworkCount } = changes;
  const rows = [
    ...addedNetworks.map((network) => ['added', ...formatNetworkCells(network)]),
    ...changedNetworks.filter(({ isBigChange }) => !isBigChange).map(formatChangeRow),
    ...removedNetworks.map((network) => ['removed', ...formatNetworkCells(network)]),
    ...changedNetworks.filter(({ isBigChange }) => isBigChange).map(formatChangeRow),
  ];
  return [
    formatTable(['Change', ...NETWORK_TABLE_HEAD], rows),
    `Networks: ${addedNetworks.length} added, ${removedNetworks.length} removed, ${changedNetworks.length} changed, ${unchangedNetworkCount} unchanged. Prices are in ${changes.currency}.`,
    ...listWarnings(changes),
  ].join('\n');
}
