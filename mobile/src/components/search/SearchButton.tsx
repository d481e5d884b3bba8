import type { ReactElement } from 'react';

import { createUseStyles, radii, sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

type Props = { label: string; onPress: () => void };

/** Looks like the search field that it opens. */
export default function SearchButton({ label, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.field}>
      <Row>
        <Icon name="search" color="mutedText" />
        <AppText color="mutedText">{label}</AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  field: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
}));
