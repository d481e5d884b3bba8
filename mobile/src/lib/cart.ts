import { type Cart, CartSchema, EMPTY_CART } from '@farhop/core';

import { createStoredState } from './storage/createStoredState';

export const cart = createStoredState('cart', CartSchema, EMPTY_CART);

export function updateCart(changes: Partial<Cart>): void {
  // If the write fails, the cart still works from memory, and the next change stores all of it.
  cart.update(changes).catch(() => undefined);
}

export function clearCart(): Promise<void> {
  return cart.update(EMPTY_CART);
}
