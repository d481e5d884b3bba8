import { type AccessLevel, getEsimStatus } from '@farhop/core';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import type { UsageRefresh } from '../../hooks/useUsageRefresh';
import { formatRecentTime } from '../../lib/esims/esimLabels';
import type { EsimSnapshot } from '../../lib/esims/esimStorage';
import { describeFailure } from '../../lib/failures';
import Notice from '../common/Notice';
import BalanceCard from './BalanceCard';
import EsimHeading from './EsimHeading';
import EsimLinks from './EsimLinks';
import RefreshButton from './RefreshButton';
import StatusNotice from './StatusNotice';
import StopGrid from './StopGrid';

type Props = {
  snapshot: EsimSnapshot;
  accessLevel: AccessLevel;
  now: number;
  currentCountryCode: string | null;
  usageRefresh: UsageRefresh;
};

export default function EsimDetails({
  snapshot: { esim, fetchedAt },
  accessLevel,
  now,
  currentCountryCode,
  usageRefresh,
}: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const { isOffline, error } = usageRefresh;
  const status = getEsimStatus(esim, now);
  const updated = { time: formatRecentTime(formatter, fetchedAt, now) };
  const ageText =
    esim.firstConnectedAt === null || esim.measuredAt === null
      ? t('widgets.updated', updated)
      : t('myEsim.measured', { time: formatRecentTime(formatter, esim.measuredAt, now) });

  return (
    <>
      {isOffline && (
        <RefreshButton text={t('myEsim.offline', updated)} usageRefresh={usageRefresh} />
      )}
      <EsimHeading esim={esim} now={now} />
      {error && !isOffline && <Notice tone="warning" title={describeFailure(t, error)} />}
      <StatusNotice status={status} isOffline={isOffline} />
      {status !== 'cancelled' && <BalanceCard esim={esim} now={now} isOffline={isOffline} />}
      {status !== 'cancelled' && !isOffline && (
        <RefreshButton text={ageText} usageRefresh={usageRefresh} />
      )}
      <StopGrid stops={esim.stops} currentCountryCode={currentCountryCode} />
      <EsimLinks esim={esim} accessLevel={accessLevel} now={now} />
    </>
  );
}
