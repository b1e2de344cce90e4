import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FieldTrackingContext } from './useFieldFocus';
import { useRefreshControl } from './useRefreshControl';
import { SPACING } from '@/constants/design';

/** The height kept visible below the focused field, for its error and the button that follows it. */
const HEIGHT_BELOW_FIELD = 96;
const SCROLL_EVENT_INTERVAL_MS = 50;

interface ScreenScrollViewProps {
  onRefresh?: () => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls the focused field into view when it gains focus and when the keyboard shrinks the viewport. */
export function ScreenScrollView({ onRefresh, style, children }: ScreenScrollViewProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current || viewportRef.current.height === 0) {
      return;
    }
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + HEIGHT_BELOW_FIELD - viewportRef.current.height);
      if (viewportRef.current.offset < minOffset) {
        scrollViewRef.current?.scrollTo({ y: minOffset });
      }
    });
  }, []);

  const trackField = useCallback(
    (field: View) => {
      focusedFieldRef.current = field;
      revealFocusedField();
      return () => {
        if (focusedFieldRef.current === field) {
          focusedFieldRef.current = null;
        }
      };
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // The number pads of iOS have no key that closes them.
      keyboardDismissMode="interactive"
      indicatorStyle="white"
      refreshControl={refreshControl}
      style={style}
      contentContainerStyle={styles.container}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={contentRef} style={styles.content}>
        <FieldTrackingContext value={trackField}>{children}</FieldTrackingContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.stack,
    paddingTop: SPACING.stack,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.lg,
  },
});
