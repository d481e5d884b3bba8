import { createStore, type StoreApi } from 'zustand';

/**
 * The slider's value during a drag, otherwise null. Only the figure and the price subscribe to it,
 * so a drag renders nothing else, stores nothing and requests no quote.
 */
export type DraggedAmount = StoreApi<number | null>;

export function createDraggedAmount(): DraggedAmount {
  return createStore<number | null>(() => null);
}
