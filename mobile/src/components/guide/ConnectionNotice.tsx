import { calculateRemainingDays, calculateRemainingMb, getConnectionState } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { formatRecentTime } from '../../lib/esims/esimLabels';
import type { EsimSnapshot } from '../../lib/esims/esimStorage';
import Notice from '../common/Notice';

type Props = { snapshot: EsimSnapshot };

/** What the app already knows, so that nobody searches the settings for a used-up eSIM. */
export default function ConnectionNotice({ snapshot: { esim, fetchedAt } }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const navigation = useNavigation();
  const now = useNow();
  const state = getConnectionState(esim, now);

  if (state === 'usable') {
    const message = t('guide.state.usable.message', {
      data: t('common.gbLeft', { amount: formatter.formatGb(calculateRemainingMb(esim)) }),
      days: t('common.daysLeft', { count: calculateRemainingDays(esim, now) }),
      time: formatRecentTime(formatter, fetchedAt, now),
    });
    return <Notice tone="success" title={t('guide.state.usable.title')} message={message} />;
  }

  const topUp = {
    label: t('topUp.title'),
    onPress: () => navigation.navigate('TopUp', { esimId: esim.id }),
  };
  const actions = {
    notInstalled: {
      label: t('guide.showQrCode'),
      onPress: () => navigation.navigate('Delivery', { esimId: esim.id }),
    },
    depleted: topUp,
    expired: topUp,
    cancelled: undefined,
  };
  return (
    <Notice
      title={t(`guide.state.${state}.title`)}
      message={t(`guide.state.${state}.message`)}
      action={actions[state]}
    />
  );
}
