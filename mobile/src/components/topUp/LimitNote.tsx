import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';

type Props = { errorCode: 'dataLimitExceeded' | 'daysLimitExceeded' | 'stopLimitExceeded' };

/** Says why a control has stopped. */
export default function LimitNote({ errorCode }: Props): ReactElement {
  const message = useTranslation().t(`failures.${errorCode}`);
  useAnnouncement(message);
  return (
    <Row gap="xs">
      <Icon name="information-circle-outline" size={16} color="mutedText" />
      <AppText variant="caption" color="mutedText">
        {message}
      </AppText>
    </Row>
  );
}
