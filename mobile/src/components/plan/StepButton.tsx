import type { ReactElement } from 'react';

import { createUseStyles, radii } from '../../theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

type Props = { icon: 'add' | 'remove'; label: string; isDisabled: boolean; onPress: () => void };

export default function StepButton({ icon, label, isDisabled, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: radii.pill, backgroundColor: colors.fill },
  disabled: { opacity: 0.35 },
}));
