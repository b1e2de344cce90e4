import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LimitedFontScale } from './LimitedFontScale';
import { useAnnouncement } from './useAnnouncement';
import { applyOpacity, COLORS, getTint, RADII, SPACING } from '@/constants/design';
import { hideSnackbar, useSnackbarStore, type SnackbarMessage } from '@/store/snackbar';

// A confirmation is expected and read at a glance. News and failures need longer.
const TONES = {
  success: { icon: 'check-circle', color: COLORS.success, durationMs: 2500 },
  info: { icon: 'notifications', color: COLORS.selection, durationMs: 5000 },
  error: { icon: 'error', color: COLORS.dangerText, durationMs: 5000 },
} as const;

function Snackbar({ message }: { message: SnackbarMessage }): ReactElement {
  const insets = useSafeAreaInsets();
  const { icon, color, durationMs } = TONES[message.tone];

  useAnnouncement(message.text);
  useEffect(() => {
    const timer = setTimeout(hideSnackbar, durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs]);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.snackbar, { top: insets.top + SPACING.sm, borderColor: getTint(color).borderColor }]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="rowTitle" style={styles.text}>
        {message.text}
      </AppText>
    </Animated.View>
  );
}

/** Shows the message passed to showSnackbar. The root layout mounts it once. */
export function SnackbarHost(): ReactElement | null {
  const message = useSnackbarStore((state) => state.message);
  return (
    message && (
      <LimitedFontScale>
        <Snackbar message={message} />
      </LimitedFontScale>
    )
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.stack,
    minHeight: 60,
    padding: SPACING.md,
    borderRadius: RADII.snackbar,
    borderWidth: 1,
    backgroundColor: COLORS.raisedHigh,
    boxShadow: `0 8px 24px ${applyOpacity(COLORS.black, 0.5)}`,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
