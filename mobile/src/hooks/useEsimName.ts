import type { Esim } from '@farhop/core';

import { useEsimNickname } from './useEsimNickname';
import { useLocalizer } from './useLocalizer';

/** The traveller's nickname for the eSIM, or else its route title. */
export function useEsimName({ id, stops }: Esim): string {
  const { formatter } = useLocalizer();
  return useEsimNickname(id) ?? formatter.formatRouteTitle(stops);
}
