import type { CallableFunction } from 'firebase-functions/https';
import type * as v from 'valibot';

import type { Actor } from '../db/auditRecord';
import type { Dependencies } from '../dependencies';
import { importCatalog } from '../services/catalog/importCatalog';
import { findCatalogVersion, listCatalogVersions } from '../services/catalog/readCatalogVersions';
import { eraseCustomer } from '../services/support/eraseCustomer';
import { exportOrders } from '../services/support/exportOrders';
import { findOrders } from '../services/support/findOrders';
import { listAuditRecords } from '../services/support/listAuditRecords';
import { resendLink, revokeLinks } from '../services/support/orderLinks';
import {
  dismissIncidentsAsOperator,
  listUnresolvedPayments,
  refundOrderAsOperator,
} from '../services/support/paymentSupport';
import { requireOperator } from '../services/support/roles';
import { defineCallable } from './defineCallable';
import type { FunctionContext } from './functionContext';
import { operatorApi, type OperatorFunctionName, type OperatorResponse } from './operatorApi';

/** The largest valid price list takes 1 MB as JSON. */
const MAX_IMPORT_BYTES = 2_000_000;

type OperatorFunctions = {
  [Name in OperatorFunctionName]: CallableFunction<unknown, Promise<OperatorResponse<Name>>>;
};

export function createOperatorFunctions(context: FunctionContext): OperatorFunctions {
  function defineOperatorCallable<Input, Output>(
    options: {
      request: v.GenericSchema<unknown, Input>;
      response: v.GenericSchema<unknown, Output>;
      maxRequestBytes?: number;
      timeoutSeconds?: number;
    },
    handleRequest: (dependencies: Dependencies, actor: Actor, input: Input) => Promise<Output>,
  ): CallableFunction<unknown, Promise<Output>> {
    return defineCallable(
      context,
      { ...options, requiresOperator: true },
      async (dependencies, { uid }, input) =>
        handleRequest(dependencies, await requireOperator(dependencies, uid), input),
    );
  }

  return {
    importCatalog: defineOperatorCallable(
      { ...operatorApi.importCatalog, maxRequestBytes: MAX_IMPORT_BYTES },
      importCatalog,
    ),
    getCatalogVersion: defineOperatorCallable(
      operatorApi.getCatalogVersion,
      async (dependencies, _actor, { version }) => ({
        catalog: await findCatalogVersion(dependencies, version),
      }),
    ),
    listCatalogVersions: defineOperatorCallable(
      operatorApi.listCatalogVersions,
      async (dependencies) => ({ versions: await listCatalogVersions(dependencies) }),
    ),
    findOrders: defineOperatorCallable(operatorApi.findOrders, (dependencies, _actor, input) =>
      findOrders(dependencies, input),
    ),
    revokeLinks: defineOperatorCallable(operatorApi.revokeLinks, revokeLinks),
    resendLink: defineOperatorCallable(operatorApi.resendLink, resendLink),
    refundOrder: defineOperatorCallable(
      { ...operatorApi.refundOrder, timeoutSeconds: 300 },
      refundOrderAsOperator,
    ),
    listUnresolvedPayments: defineOperatorCallable(
      operatorApi.listUnresolvedPayments,
      listUnresolvedPayments,
    ),
    dismissIncidents: defineOperatorCallable(
      operatorApi.dismissIncidents,
      dismissIncidentsAsOperator,
    ),
    exportOrders: defineOperatorCallable(operatorApi.exportOrders, (dependencies, _actor, input) =>
      exportOrders(dependencies, input),
    ),
    eraseCustomer: defineOperatorCallable(operatorApi.eraseCustomer, eraseCustomer),
    listAuditRecords: defineOperatorCallable(
      operatorApi.listAuditRecords,
      (dependencies, _actor, input) => listAuditRecords(dependencies, input),
    ),
  };
}
