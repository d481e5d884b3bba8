import type { TopUpQuote } from '@farhop/core';
import { create } from 'zustand';

/** The top-up that has just been applied, for as long as My eSIM confirms it. */
export const useAddedTopUp = create<TopUpQuote | null>(() => null);
