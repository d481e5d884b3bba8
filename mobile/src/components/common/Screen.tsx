import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type RefreshControlProps, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles, radii, sizes, spacing } from '../../theme';
import RouteMap from '../artwork/RouteMap';
import HeaderBackground from './HeaderBackground';
import ScreenFooter from './ScreenFooter';
import StepProgress, { type Step } from './StepProgress';
import TopBar, { type Props as TopBarProps } from './TopBar';

type Props = TopBarProps & {
  step?: Step;
  /** Draws the map behind the header. An empty list draws the world. */
  map?: { countryCodes: string[]; currentCountryCode?: string | null };
  /** Content between the top bar and the sheet. It scrolls away with the sheet. */
  hero?: ReactNode;
  heroHeight?: number;
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a FlatList. The sheet then has no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
};

/** The frame of every screen: a gradient header, a sheet that overlaps it, and a footer. */
export default function Screen({
  step,
  map,
  hero,
  heroHeight = 0,
  footer,
  isScrollable = true,
  scrollRef,
  refreshControl,
  children,
  ...topBarProps
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const topInset = insets.top + sizes.topBar;
  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <View style={styles.screen}>
      <HeaderBackground height={topInset + heroHeight + radii.sheet}>
        {map && <RouteMap {...map} topInset={topInset} />}
      </HeaderBackground>
      <View style={{ paddingTop: insets.top }}>
        <TopBar {...topBarProps} />
        {step && <StepProgress step={step} />}
      </View>
      {isScrollable ? (
        <View style={styles.viewport}>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContent}
          >
            <View style={[styles.hero, { minHeight: heroHeight }]}>{hero}</View>
            <View style={[styles.sheet, { paddingBottom: bottomInset + spacing.gutter }]}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        </View>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={[styles.viewport, styles.fixedSheet]}>
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </View>
  );
}

const topCorners = { borderTopStartRadius: radii.sheet, borderTopEndRadius: radii.sheet };

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  viewport: { ...topCorners, flex: 1, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  hero: { justifyContent: 'flex-end' },
  sheet: {
    ...topCorners,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    backgroundColor: colors.background,
  },
  fixedSheet: { backgroundColor: colors.background },
}));
