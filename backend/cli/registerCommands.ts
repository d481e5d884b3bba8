import { MAX_NETWORKS_PER_COUNTRY } from '@farhop/core';
import type { Command } from 'commander';

import { MAX_NETWORK_COUNT } from '../src/services/catalog/priceList';
import type { CommandContext } from './commandContext';
import { exportOrders, type ExportOrdersOptions } from './commands/exportOrders';
import { importPrices, restorePrices } from './commands/importPrices';
import {
  eraseCustomer,
  findOrders,
  refundOrder,
  resendLink,
  revokeLinks,
} from './commands/orderCommands';
import { exportPrices, listPriceVersions, validatePrices } from './commands/priceCommands';
import {
  dismissIncidents,
  listAuditRecords,
  listUnresolvedPayments,
} from './commands/reviewCommands';
import { grantRole, revokeRole } from './commands/roleCommands';
import {
  parseCurrencyArgument,
  parseDateArgument,
  parseEmailArgument,
  parseIntegerArgument,
} from './parseArguments';
import { MAX_FILE_MB, type PriceFileOptions } from './prices/readPriceFile';

const ORDER_ARGUMENT = 'order number, order id or ICCID';
const OUTPUT_ARGUMENT = 'a .csv, .tsv or .xlsx file (default: CSV on standard output)';
const PRICE_FILE_HELP = `
A price file has one network a row, under this header:

  country,network,technology,price_per_gb,base_per_day,currency
  Portugal,NOS,5G,1.10,0.10,EUR

The columns id and currency are optional. pricePerGbCents and basePerDayCents take cents.
Limits: ${MAX_FILE_MB} MB, ${MAX_NETWORK_COUNT} networks, ${MAX_NETWORKS_PER_COUNTRY} networks a country.`;

function addPriceFileCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .argument('<file>', 'a CSV, TSV or XLSX price list')
    .option('--currency <code>', 'the currency, if the file names none', parseCurrencyArgument)
    .option('--sheet <name>', 'the sheet to read, if several have a price list')
    .addHelpText('after', PRICE_FILE_HELP);
}

function registerPriceCommands(program: Command, context: CommandContext): void {
  program.commandsGroup('Prices:');
  addPriceFileCommand(program, 'validate-prices')
    .description('check a price file without contacting the backend')
    .action((file: string, options: PriceFileOptions) => validatePrices(context, file, options));
  addPriceFileCommand(program, 'import-prices')
    .description('review the changes in a price file, then replace the catalog')
    .action((file: string, options: PriceFileOptions) => importPrices(context, file, options));
  program
    .command('export-prices')
    .description('write the catalog as a price file')
    .argument('[file]', OUTPUT_ARGUMENT)
    .action((file?: string) => exportPrices(context, file));
  program
    .command('list-price-versions')
    .description('list earlier imports')
    .action(() => listPriceVersions(context));
  program
    .command('restore-prices')
    .description('review and import an earlier version again')
    .argument('[version]', 'default: the version before the current one', parseIntegerArgument)
    .action((version?: number) => restorePrices(context, version));
}

function registerSupportCommands(program: Command, context: CommandContext): void {
  program.commandsGroup('Support:');
  program
    .command('find-orders')
    .description('show orders with their eSIM and history')
    .argument(
      '<query...>',
      'e-mail address, order number, order id, ICCID or PayPal transaction id',
    )
    .action((words: string[]) => findOrders(context, words.join(' ')));
  program
    .command('revoke-links')
    .description('end every link of an order, and e-mail no new one')
    .argument('<order>', ORDER_ARGUMENT)
    .action((order: string) => revokeLinks(context, order));
  program
    .command('resend-link')
    .description('e-mail a new link')
    .argument('<order>', ORDER_ARGUMENT)
    .option('--to <email>', 'replace the address, revoke old links and unblock', parseEmailArgument)
    .action((order: string, { to }: { to?: string }) => resendLink(context, order, to));
  program
    .command('refund-order')
    .description('cancel the eSIM, and refund the order and its top-ups')
    .argument('<order>', ORDER_ARGUMENT)
    .action((order: string) => refundOrder(context, order));
  program
    .command('erase-customer')
    .description('erase an e-mail address from all its orders')
    .argument('<email>', 'the customer’s address', parseEmailArgument)
    .action((email: string) => eraseCustomer(context, email));
}

function registerBookkeepingCommands(program: Command, context: CommandContext): void {
  program.commandsGroup('Bookkeeping:');
  program
    .command('list-unresolved-payments')
    .description('list payments that are overdue or need a decision')
    .action(() => listUnresolvedPayments(context));
  program
    .command('dismiss-incidents')
    .description('mark a payment’s incidents as handled')
    .argument('<id>', 'an id from list-unresolved-payments')
    .action((id: string) => dismissIncidents(context, id));
  program
    .command('export-orders')
    .description('write sales and refunds, with the buyer’s country')
    .argument('[file]', OUTPUT_ARGUMENT)
    .option('--from <date>', 'the first day, as YYYY-MM-DD in UTC', parseDateArgument)
    .option('--to <date>', 'the last day, inclusive', parseDateArgument)
    .action((file: string | undefined, options: ExportOrdersOptions) =>
      exportOrders(context, file, options),
    );
}

function registerRoleCommands(program: Command, context: CommandContext): void {
  program.commandsGroup('Operators:');
  program
    .command('grant-role')
    .description('make an account an operator (needs the project’s credentials)')
    .argument('<email>', 'the account, which is created if it does not exist', parseEmailArgument)
    .action((email: string) => grantRole(context, email));
  program
    .command('revoke-role')
    .description('remove the operator role (needs the project’s credentials)')
    .argument('<email>', 'the account', parseEmailArgument)
    .action((email: string) => revokeRole(context, email));
  program
    .command('list-audit-records')
    .description('list who changed what, newest first')
    .option('--limit <count>', 'at most 1000', parseIntegerArgument, 50)
    .action(({ limit }: { limit: number }) => listAuditRecords(context, limit));
}

export function registerCommands(program: Command, context: CommandContext): void {
  registerPriceCommands(program, context);
  registerSupportCommands(program, context);
  registerBookkeepingCommands(program, context);
  registerRoleCommands(program, context);
}
