import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles, radii, spacing, useHasLargeText } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const OPTIONS = [
  { platform: 'ios', icon: 'logo-apple' },
  { platform: 'android', icon: 'logo-android' },
] as const;

export type GuidePlatform = (typeof OPTIONS)[number]['platform'];

type Props = { value: GuidePlatform; onChange: (platform: GuidePlatform) => void };

export default function PlatformSwitch({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  return (
    <View role="radiogroup" aria-label={t('guide.platform')} style={styles.track}>
      {OPTIONS.map(({ platform, icon }) => {
        const isSelected = platform === value;
        return (
          <Touchable
            key={platform}
            role="radio"
            aria-checked={isSelected}
            label={t(`guide.${platform}`)}
            onPress={() => onChange(platform)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            {!hasLargeText && (
              <Icon name={icon} size={18} color={isSelected ? 'background' : 'text'} />
            )}
            <AppText variant="label" color={isSelected ? 'background' : 'text'}>
              {t(`guide.${platform}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.fill },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
  },
  selectedOption: { backgroundColor: colors.text },
}));
