import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, type Tone, toneColors, useColors, useIsNarrowScreen } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

type Props = { icon: IconName; title: string; message: string; tone?: Tone };

/** The centered icon, headline and explanation of an empty, waiting or failed state. */
export default function StatusMessage({
  icon,
  title,
  message,
  tone = 'accent',
}: Props): ReactElement {
  const { foreground, background } = toneColors[tone];
  const tint = { backgroundColor: useColors()[background] };
  const isNarrowScreen = useIsNarrowScreen();
  useAnnouncement(title);

  return (
    <View style={[styles.container, !isNarrowScreen && styles.padded]}>
      <View style={styles.badge}>
        <View style={[styles.halo, tint]} />
        <View style={[styles.disc, tint]}>
          <Icon name={icon} size={48} color={foreground} />
        </View>
      </View>
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="mutedText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  padded: { paddingTop: spacing.xxl, paddingHorizontal: spacing.sm },
  badge: { alignSelf: 'center', marginBottom: spacing.sm, padding: 14 },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, opacity: 0.5 },
  disc: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
