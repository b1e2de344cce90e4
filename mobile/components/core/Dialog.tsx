import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { DoubleTapGuard } from './DoubleTapGuard';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { LimitedFontScale } from './LimitedFontScale';
import { ScreenScrollView } from './ScreenScrollView';
import { COLORS, RADII, SPACING } from '@/constants/design';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

interface DialogProps {
  icon: IconName;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Fields or a banner, below the message. */
  children?: ReactNode;
}

export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive,
  isPending,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();

  function handleRequestClose(): void {
    if (!isPending) {
      onCancel();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleRequestClose}
    >
      <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
          <View onAccessibilityEscape={handleRequestClose} style={styles.card}>
            <ScreenScrollView style={styles.content}>
              <View style={styles.heading}>
                {!isTextLarge && (
                  <IconTile icon={icon} size={52} color={isDestructive ? COLORS.dangerText : COLORS.selection} />
                )}
                <AppText role="heading" variant="heading" align="center">
                  {title}
                </AppText>
              </View>
              {message !== undefined && (
                <AppText color={COLORS.secondaryText} align="center">
                  {message}
                </AppText>
              )}
              {children}
            </ScreenScrollView>
            <View style={styles.buttons}>
              <LimitedFontScale>
                <DoubleTapGuard>
                  <ButtonRow>
                    <Button
                      label={cancelLabel}
                      variant="secondary"
                      size="medium"
                      isDisabled={isPending}
                      onPress={onCancel}
                      style={styles.button}
                    />
                    <Button
                      label={confirmLabel}
                      variant={isDestructive ? 'danger' : 'primary'}
                      size="medium"
                      isPending={isPending}
                      onPress={onConfirm}
                      style={styles.button}
                    />
                  </ButtonRow>
                </DoubleTapGuard>
              </LimitedFontScale>
            </View>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  keyboardArea: { flex: 1, justifyContent: 'center' },
  card: {
    flexShrink: 1,
    margin: SPACING.screen,
    overflow: 'hidden',
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.raisedLow,
  },
  // A ScrollView grows by default, which would stretch the card to the full height.
  content: { flexGrow: 0 },
  heading: { alignItems: 'center', gap: SPACING.md, marginTop: SPACING.stack },
  buttons: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
  button: { minHeight: 48 },
});
