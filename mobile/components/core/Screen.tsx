import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './Header';
import { LimitedFontScale } from './LimitedFontScale';
import { ScreenScrollView } from './ScreenScrollView';
import { COLORS, SPACING } from '@/constants/design';

interface ScreenProps {
  title?: string;
  subtitle?: ReactNode;
  headerAction?: ReactNode;
  /** Selects the smaller header of a screen that is opened from a tab. */
  hasBackButton?: boolean;
  /** Drawn behind the content and the status bar. */
  backdrop?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when a child, such as ScreenList, scrolls by itself. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  headerAction,
  hasBackButton,
  backdrop,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
      {backdrop}
      {/* Edge-to-edge Android does not resize the window either. No offset is needed, as the parent starts at y = 0. */}
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        {title !== undefined && (
          <LimitedFontScale>
            <Header title={title} subtitle={subtitle} action={headerAction} hasBackButton={hasBackButton} />
          </LimitedFontScale>
        )}
        {isScrollable ? (
          <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        <LimitedFontScale>{footer}</LimitedFontScale>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  keyboardArea: { flex: 1 },
  fixedContent: { flex: 1, gap: SPACING.stack, paddingTop: SPACING.stack, paddingHorizontal: SPACING.screen },
});
