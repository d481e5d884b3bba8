import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles, radii, spacing } from '../../theme';

/** Route, plan, checkout and delivery. */
const STEPS = [1, 2, 3, 4] as const;
export type Step = (typeof STEPS)[number];

type Props = { step: Step };

export default function StepProgress({ step }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('app.step', { step, stepCount: STEPS.length })}
      style={styles.row}
    >
      {STEPS.map((segment) => (
        <View key={segment} style={[styles.segment, segment <= step && styles.completed]} />
      ))}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.headerTrack },
  completed: { backgroundColor: colors.onHeader },
}));
