import { describePurchase, SECOND_MS } from '@farhop/core';
import { type ReactElement, useEffect } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { playHaptic } from '../../lib/haptics';
import { useAddedTopUp } from '../../lib/payments/addedTopUp';
import Notice from '../common/Notice';

const DISPLAY_DURATION_MS = 15 * SECOND_MS;

type Props = { esimId: string };

export default function TopUpAddedNotice({ esimId }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const topUp = useAddedTopUp();

  useEffect(() => {
    if (!topUp) return;
    playHaptic('success');
    const timer = setTimeout(() => useAddedTopUp.setState(null, true), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [topUp]);

  if (topUp?.esimId !== esimId) return null;
  return (
    <Notice
      tone="success"
      title={localizer.t('topUp.added')}
      message={describePurchase(localizer, topUp).subtitle}
    />
  );
}
