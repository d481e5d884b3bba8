import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

type Props = { message: string };

export default function FieldError({ message }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <Row role="alert" gap="xs">
      <Icon name="alert-circle" size={16} color="accent" />
      <AppText variant="caption" color="accent">
        {message}
      </AppText>
    </Row>
  );
}
