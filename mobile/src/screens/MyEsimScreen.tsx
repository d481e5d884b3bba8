import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import EsimOverview from '../components/esim/EsimOverview';
import { useLinkedEsims } from '../hooks/useLinkedEsims';
import { useNow } from '../hooks/useNow';
import { findSelectedEsim, useChosenEsimId } from '../lib/esims/linkedEsims';
import { createHomeState } from '../navigation/homeState';
import type { ScreenProps } from '../navigation/routes';

export default function MyEsimScreen({ navigation }: ScreenProps<'MyEsim'>): ReactElement | null {
  const now = useNow();
  const isFocused = useIsFocused();
  const linkedEsim = findSelectedEsim(useLinkedEsims(), useChosenEsimId(), now);
  const isEmpty = linkedEsim === undefined;

  // Once the last eSIM is unlinked, the Shop is the home screen again.
  useEffect(() => {
    if (isEmpty && isFocused) navigation.reset(createHomeState());
  }, [navigation, isEmpty, isFocused]);

  return linkedEsim ? <EsimOverview linkedEsim={linkedEsim} now={now} /> : null;
}
