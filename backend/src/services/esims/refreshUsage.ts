import type { ApiRequest } from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import { type EsimCaller, requireHolder } from '../access/requireHolder';
import { syncUsage } from './syncUsage';

export async function refreshUsage(
  dependencies: Dependencies,
  caller: EsimCaller,
  { esimId }: ApiRequest<'refreshUsage'>,
): Promise<void> {
  await requireHolder(dependencies, caller, esimId);
  // A pull to refresh shows the new measurement time even if the balance is unchanged.
  await syncUsage(dependencies, esimId, { measuredAtToleranceMs: 0 });
}
