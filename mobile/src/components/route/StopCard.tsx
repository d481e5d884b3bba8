import type { Stop } from '@farhop/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useLocalizer } from '../../hooks/useLocalizer';
import { createUseStyles, durationsMs, radii, sizes, spacing, useHasLargeText } from '../../theme';
import Flag from '../artwork/Flag';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import TextButton from '../common/TextButton';
import Touchable from '../common/Touchable';

type Props = {
  stop: Stop;
  dragGesture: PanGesture;
  /** Undefined for the first stop. */
  onMoveUp?: () => void;
  /** Undefined for the last stop. */
  onMoveDown?: () => void;
  onRemove: () => void;
  /** Shown while the card is expanded. */
  children: ReactNode;
};

export default function StopCard({
  stop,
  dragGesture,
  onMoveUp,
  onMoveDown,
  onRemove,
  children,
}: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const countryName = formatter.formatCountry(stop.countryCode);
  const networkNames = formatter.formatList(stop.networks.map((network) => network.name));

  const actions = [
    { name: 'moveUp', label: t('route.moveUp'), run: onMoveUp },
    { name: 'moveDown', label: t('route.moveDown'), run: onMoveDown },
    { name: 'remove', label: t('route.remove'), run: onRemove },
  ].filter((action) => action.run !== undefined);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find((action) => action.name === nativeEvent.actionName)?.run?.();
  }

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <GestureDetector gesture={dragGesture}>
          <View
            collapsable={false}
            testID={`drag-handle-${stop.countryCode}`}
            style={styles.handle}
          >
            <Icon name="reorder-two-outline" color="mutedText" />
          </View>
        </GestureDetector>
        <Touchable
          label={formatter.formatList([countryName, networkNames])}
          aria-expanded={isExpanded}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={handleAction}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <Row gap="md">
            {!hasLargeText && <Flag countryCode={stop.countryCode} size={36} />}
            <View style={styles.names}>
              <AppText variant="subtitle">{countryName}</AppText>
              <AppText variant="caption" color="mutedText">
                {networkNames}
              </AppText>
            </View>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="mutedText" />
          </Row>
        </Touchable>
      </View>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(durationsMs.short)} style={styles.details}>
          {children}
          <TextButton icon="trash-outline" label={t('route.remove')} onPress={onRemove} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: {
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  handle: {
    width: sizes.touchTarget,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1, paddingVertical: spacing.md, paddingEnd: spacing.lg },
  names: { flex: 1 },
  details: { paddingHorizontal: spacing.md },
}));
