import type { WidgetEntry, WidgetStyle } from '@farhop/core';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { WidgetPreview } from 'react-native-android-widget';

import AppText from '../../components/common/AppText';
import Icon from '../../components/common/Icon';
import Row from '../../components/common/Row';
import Touchable from '../../components/common/Touchable';
import { createUseStyles, radii, spacing } from '../../theme';
import EsimWidget from './EsimWidget';

type Props = {
  entry: WidgetEntry;
  widgetStyle: WidgetStyle;
  /** The width on the home screen, which decides the layout. */
  widgetWidth: number;
  isSelected: boolean;
  onSelect: () => void;
};

const PREVIEW_HEIGHT = 158;
/** `widgetWidth` is 0 until the launcher has reported a size. */
const MIN_PREVIEW_WIDTH = 158;
const BORDER_WIDTH = 2;

export default function StyleOption({
  entry,
  widgetStyle,
  widgetWidth,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const availableWidth =
    useWindowDimensions().width - 2 * (spacing.gutter + spacing.md + BORDER_WIDTH);
  const label = t(`widgets.${widgetStyle}`);
  const renderPreview = useCallback(
    (size: { width: number; height: number }) => (
      <EsimWidget {...size} entry={entry} widgetStyle={widgetStyle} colorScheme={colorScheme} />
    ),
    [entry, widgetStyle, colorScheme],
  );

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View aria-hidden style={styles.preview}>
        <WidgetPreview
          renderWidget={renderPreview}
          width={Math.floor(Math.min(availableWidth, Math.max(widgetWidth, MIN_PREVIEW_WIDTH)))}
          height={PREVIEW_HEIGHT}
        />
      </View>
      <Row>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'mutedText'}
        />
        <AppText variant="subtitle">{label}</AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  option: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  preview: { alignItems: 'center', pointerEvents: 'none' },
}));
