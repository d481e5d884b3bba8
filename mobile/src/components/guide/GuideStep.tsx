import type { GuideStepId } from '@farhop/core';
import type { ReactElement, ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { createUseStyles, radii, spacing, typography } from '../../theme';
import AppText from '../common/AppText';
import type { GuidePlatform } from './PlatformSwitch';

const MARKER_SIZE = 28;

type Props = {
  stepId: GuideStepId;
  platform: GuidePlatform;
  stepNumber: number;
  isLast: boolean;
  children: ReactNode;
};

export default function GuideStep({
  stepId,
  platform,
  stepNumber,
  isLast,
  children,
}: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const styles = useStyles();
  const title = t(`guide.steps.${stepId}.title`);

  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.rail}>
        <View style={styles.marker}>
          <AppText variant="label" color="accent">
            {formatter.formatNumber(stepNumber)}
          </AppText>
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <AppText
          role="heading"
          aria-label={t('guide.step', { step: stepNumber, title })}
          variant="subtitle"
        >
          {title}
        </AppText>
        <AppText color="mutedText">
          <Trans
            i18nKey={`guide.steps.${stepId}.${platform}`}
            components={{ menu: <AppText variant="label" style={styles.menuName} /> }}
          />
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { flex: 1, gap: spacing.xs, paddingTop: 3 },
  menuName: { lineHeight: typography.body.lineHeight },
  spaced: { paddingBottom: spacing.lg },
}));
