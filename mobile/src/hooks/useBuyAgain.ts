import { type Esim, getStopSelections, MB_PER_GB } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { cart, updateCart } from '../lib/cart';

export type CartConflict = { onReplace: () => void; onClose: () => void };

type BuyAgain = {
  buyAgain: () => void;
  /** The props of `ReplaceCartSheet`, or null unless the cart's replacement needs a confirmation. */
  cartConflict: CartConflict | null;
};

/** Opens the Shop with the eSIM's route, data and days. */
export function useBuyAgain(esim: Esim): BuyAgain {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const prefilledCart = {
    stops: getStopSelections(esim.stops),
    dataGb: esim.totalMb / MB_PER_GB,
    days: esim.days,
  };

  function replaceCart(): void {
    setIsConfirming(false);
    updateCart(prefilledCart);
    navigation.navigate('Shop');
  }

  function buyAgain(): void {
    const { stops, dataGb, days } = cart.useStore.getState();
    const isSameCart = JSON.stringify({ stops, dataGb, days }) === JSON.stringify(prefilledCart);
    if (stops.length === 0 || isSameCart) replaceCart();
    else setIsConfirming(true);
  }

  return {
    buyAgain,
    cartConflict: isConfirming
      ? { onReplace: replaceCart, onClose: () => setIsConfirming(false) }
      : null,
  };
}
