import { type Esim, type EsimStatus, getDataLevel, getEsimStatus } from '@farhop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEsimName } from '../../hooks/useEsimName';
import type { Tone } from '../../theme';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import type { IconName } from '../common/Icon';
import Row from '../common/Row';
import { DATA_TONES } from './dataTones';

const STATUS_CHIPS: Record<EsimStatus, { tone: Tone; icon?: IconName }> = {
  ready: { tone: 'neutral' },
  installed: { tone: 'neutral', icon: 'checkmark' },
  active: { tone: 'success', icon: 'cellular' },
  depleted: { tone: 'accent', icon: 'alert-circle' },
  expired: { tone: 'neutral' },
  cancelled: { tone: 'neutral' },
};

type Props = { esim: Esim; now: number };

export default function EsimHeading({ esim, now }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useEsimName(esim);
  const status = getEsimStatus(esim, now);
  const dataLevel = getDataLevel(esim);

  return (
    <Row isSpread>
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      {status === 'active' && dataLevel !== 'normal' ? (
        <Chip label={t('widgets.lowData')} tone={DATA_TONES[dataLevel]} icon="warning" />
      ) : (
        <Chip label={t(`status.${status}`)} {...STATUS_CHIPS[status]} />
      )}
    </Row>
  );
}
