import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, type Tone, toneColors, useColors, useHasLargeText } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import TextButton from './TextButton';

type Props = {
  title: string;
  message?: string;
  /** `accent`, the default, is for errors. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
  neutral: 'information-circle',
};

export default function Notice({
  title,
  message,
  tone = 'accent',
  icon,
  action,
}: Props): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = toneColors[tone];
  useAnnouncement([title, message].join('\n'));

  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[background] }]}>
      {!hasLargeText && <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />}
      <View style={styles.text}>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="mutedText">
            {message}
          </AppText>
        )}
        {action && <TextButton {...action} isCentered={false} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
  },
  text: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
  },
});
