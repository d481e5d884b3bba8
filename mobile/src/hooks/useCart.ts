import {
  type Cart,
  type Catalog,
  repairRoute,
  resolveStops,
  type RouteChange,
  type Stop,
} from '@farhop/core';
import { useMemo } from 'react';

import { cart } from '../lib/cart';

export type CartState = {
  /** Valid for the catalog, so it can be sent as the request of `createQuote`. */
  cart: Cart;
  /** `cart.stops` with their networks and prices. Empty until there is a catalog. */
  stops: Stop[];
  /** How `cart` differs from the stored cart. Storing `cart.stops` accepts the changes. */
  routeChanges: RouteChange[];
};

/** The stored cart without the countries and networks that `catalog` no longer has. */
export function useCart(catalog: Catalog | undefined): CartState {
  const storedCart = cart.useStore();
  return useMemo(() => {
    if (!catalog) return { cart: storedCart, stops: [], routeChanges: [] };
    const { stops, changes } = repairRoute(storedCart, catalog);
    return {
      cart: { ...storedCart, stops },
      stops: resolveStops(catalog, stops),
      routeChanges: changes,
    };
  }, [storedCart, catalog]);
}
