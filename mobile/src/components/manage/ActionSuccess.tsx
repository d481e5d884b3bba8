import type { ReactElement } from 'react';

import Button from '../common/Button';
import StatusMessage from '../common/StatusMessage';

type Props = { title: string; message: string; buttonLabel: string; onPress: () => void };

export default function ActionSuccess({
  title,
  message,
  buttonLabel,
  onPress,
}: Props): ReactElement {
  return (
    <>
      <StatusMessage icon="checkmark" tone="success" title={title} message={message} />
      <Button label={buttonLabel} onPress={onPress} />
    </>
  );
}
