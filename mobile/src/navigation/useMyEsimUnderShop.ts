import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useLinkedEsims } from '../hooks/useLinkedEsims';
import { createShopState } from './resolveLink';

/** Puts My eSIM under the Shop if an eSIM gets linked while the Shop is the home screen. */
export function useMyEsimUnderShop(isShopHome: boolean): void {
  const navigation = useNavigation();
  const hasEsim = useLinkedEsims().length > 0;

  useFocusEffect(
    useCallback(() => {
      if (isShopHome && hasEsim) navigation.reset(createShopState());
    }, [navigation, isShopHome, hasEsim]),
  );
}
