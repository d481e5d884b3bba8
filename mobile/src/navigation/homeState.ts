import type { PartialRoute, Route } from '@react-navigation/native';

import { getLinkedEsims } from '../lib/esims/linkedEsims';
import type { RouteParams } from './routes';

export type StackRoute = PartialRoute<Route<keyof RouteParams>>;
export type StackState = { index: number; routes: StackRoute[] };

/** A stack of `routesAbove` over the home screen: My eSIM once an eSIM is linked, else the Shop. */
export function createHomeState(...routesAbove: StackRoute[]): StackState {
  const home: StackRoute = { name: getLinkedEsims().length > 0 ? 'MyEsim' : 'Shop' };
  return { index: routesAbove.length, routes: [home, ...routesAbove] };
}
