import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles, durationsMs, radii, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

type Props = {
  title: string;
  isVisible: boolean;
  /** The time to focus a field: `autoFocus` runs before Android shows the window, and opens no keyboard. */
  onShow?: () => void;
  onClose: () => void;
  children: ReactNode;
};

export default function BottomSheet({
  title,
  isVisible,
  onShow,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      onShow={onShow}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          entering={FadeInDown.duration(durationsMs.medium)}
          style={styles.sheet}
          onAccessibilityEscape={onClose}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <Touchable label={t('common.close')} onPress={onClose} style={styles.closeButton}>
              <Icon name="close" size={22} color="mutedText" />
            </Touchable>
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.gutter },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createUseStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  closeButton: { alignItems: 'center' },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
