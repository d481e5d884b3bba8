import { hasEsimEnded, type NotificationKind } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useEsimName } from '../../hooks/useEsimName';
import type { EsimEvent } from '../../hooks/useEvents';
import { useLocalizer } from '../../hooks/useLocalizer';
import { formatRecentTime } from '../../lib/esims/esimLabels';
import { openEsim } from '../../navigation/resolveLink';
import Button from '../common/Button';
import type { IconName } from '../common/Icon';
import InfoRow from '../common/InfoRow';

const ICONS: Record<NotificationKind, IconName> = {
  live: 'cellular-outline',
  data20: 'speedometer-outline',
  data10: 'speedometer-outline',
  depleted: 'alert-circle-outline',
  lastDay: 'hourglass-outline',
};

type Props = EsimEvent & { now: number; isNewestOfEsim: boolean };

export default function EventRow({ event, esim, now, isNewestOfEsim }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const services = useServices();
  const navigation = useNavigation();
  const details = [useEsimName(esim), formatRecentTime(formatter, event.createdAt, now)];
  const rowProps = {
    icon: ICONS[event.kind],
    title: t(`alerts.title.${event.kind}`),
    subtitle: details.join(' · '),
  };

  // A top-up re-arms the threshold, after which the event needs no action.
  const needsTopUp =
    isNewestOfEsim &&
    event.kind !== 'live' &&
    esim.thresholds[event.kind].hasFired &&
    !hasEsimEnded(esim, now);
  if (!needsTopUp)
    return <InfoRow {...rowProps} onPress={() => navigation.reset(openEsim(services, esim.id))} />;

  const label = event.kind === 'lastDay' ? t('notifications.addDays') : t('notifications.addData');
  return (
    <InfoRow
      {...rowProps}
      accessory={
        <Button
          variant="dark"
          label={label}
          onPress={() => navigation.navigate('TopUp', { esimId: esim.id })}
        />
      }
    />
  );
}
