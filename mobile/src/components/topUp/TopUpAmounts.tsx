import { calculateRemainingDays, calculateRemainingMb, type Esim } from '@farhop/core';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import type { TopUpDraft } from '../../hooks/useTopUpDraft';
import Notice from '../common/Notice';
import AmountCard from '../plan/AmountCard';
import BalanceChange from './BalanceChange';
import LimitNote from './LimitNote';

const ADD_GB_PRESETS = [0, 1, 3, 5, 10];
const ADD_DAYS_PRESETS = [0, 1, 3, 7, 14];

type Props = { esim: Esim; draft: TopUpDraft; now: number };

export default function TopUpAmounts({ esim, draft, now }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const { additions, limits, updatedEsim, updateChoice } = draft;
  const { addGb, addDays } = additions;
  const formatIncrement = (amount: number): string =>
    amount === 0 ? formatter.formatNumber(0) : t('topUp.increment', { amount });

  return (
    <>
      <AmountCard
        title={t('topUp.data')}
        accessory={
          <BalanceChange
            previousFigure={addGb > 0 ? formatter.formatGb(calculateRemainingMb(esim)) : null}
            balance={t('common.gbLeft', {
              amount: formatter.formatGb(calculateRemainingMb(updatedEsim)),
            })}
          />
        }
        value={addGb}
        min={0}
        max={limits.maxAddGb}
        unit={t('common.gbUnit')}
        presets={ADD_GB_PRESETS}
        formatValue={formatIncrement}
        onChange={(value) => updateChoice({ addGb: value })}
      />
      {addGb === limits.maxAddGb && <LimitNote errorCode="dataLimitExceeded" />}
      {calculateRemainingMb(updatedEsim) === 0 && (
        <Notice
          tone="warning"
          title={t('topUp.needsData.title')}
          message={t('topUp.needsData.message')}
        />
      )}
      <AmountCard
        title={t('topUp.days')}
        accessory={
          <BalanceChange
            previousFigure={
              addDays > 0 ? formatter.formatNumber(calculateRemainingDays(esim, now)) : null
            }
            balance={t('common.daysLeft', { count: calculateRemainingDays(updatedEsim, now) })}
          />
        }
        value={addDays}
        min={limits.minAddDays}
        max={limits.maxAddDays}
        unit={t('plan.daysUnit', { count: addDays })}
        presets={ADD_DAYS_PRESETS.filter((preset) => preset >= limits.minAddDays)}
        formatValue={formatIncrement}
        onChange={(value) => updateChoice({ addDays: value })}
      />
      {addDays === limits.maxAddDays && <LimitNote errorCode="daysLimitExceeded" />}
    </>
  );
}
