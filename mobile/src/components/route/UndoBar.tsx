import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createUseStyles, radii, spacing } from '../../theme';
import Flag from '../artwork/Flag';
import AppText from '../common/AppText';
import Row from '../common/Row';
import TextButton from '../common/TextButton';

type Props = { countryCode: string; onUndo: () => void };

export default function UndoBar({ countryCode, onUndo }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const styles = useStyles();
  const message = t('route.removed', { country: formatter.formatCountry(countryCode) });
  useAnnouncement(message);

  return (
    <Row role="status" style={styles.bar}>
      <Flag countryCode={countryCode} size={20} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      <TextButton icon="arrow-undo-outline" label={t('route.undo')} onPress={onUndo} />
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: colors.fill,
  },
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: spacing.xs },
}));
