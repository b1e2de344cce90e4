import { formatCode, type Parcel } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText, Badge, Button, Card, SectionLabel } from '@/components/core';
import { COLORS, RADII, SPACING } from '@/constants/design';
import { useBrightDisplay } from '@/hooks/useBrightDisplay';
import { useNow } from '@/hooks/useNow';
import { usePickupCode } from '@/hooks/usePickupCode';
import { signOut } from '@/hooks/useProfile';
import { getErrorText } from '@/lib/errorText';
import { formatDeadline } from '@/lib/parcelText';
import { hasErrorCode } from '@/lib/requestError';

// Six digits make a QR code of 21 modules, and scanners need a white margin of 4.
const QR_MODULE_SIZE = 6;
const QR_SIZE = 21 * QR_MODULE_SIZE;
const QR_MARGIN = 4 * QR_MODULE_SIZE;

function ScannableCode({ code }: { code: string }): ReactElement {
  useBrightDisplay();
  return (
    <>
      <AppText
        variant="display"
        color={COLORS.white}
        aria-label={`Pickup code ${[...code].join(' ')}`}
        style={styles.code}
      >
        {formatCode(code)}
      </AppText>
      <View accessible role="img" aria-label="QR of the pickup code" accessibilityIgnoresInvertColors style={styles.qr}>
        <QRCode value={code} size={QR_SIZE} ecl="H" />
      </View>
    </>
  );
}

function CodeFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { title, message } = getErrorText(error);
  return (
    <View role="alert" style={styles.failure}>
      <AppText variant="cardTitle" align="center">
        {title}
      </AppText>
      <AppText variant="caption" align="center">
        {message}
      </AppText>
      {hasErrorCode(error, 'code_already_retrieved') ? (
        <Button label="Sign in again" size="medium" onPress={signOut} />
      ) : (
        <Button label="Get the code" icon="refresh" size="medium" onPress={onRetry} />
      )}
    </View>
  );
}

export function PickupCodeCard({ parcel }: { parcel: Parcel }): ReactElement {
  const { code, error, retry } = usePickupCode(parcel);
  const now = useNow();
  return (
    <Card tintColor={COLORS.selection} style={styles.card}>
      <SectionLabel color={COLORS.selection}>Pickup code</SectionLabel>
      {code !== undefined && <ScannableCode code={code} />}
      {code === undefined && error && <CodeFailure error={error} onRetry={retry} />}
      {code === undefined && !error && (
        <ActivityIndicator aria-label="Loading the code" color={COLORS.selection} style={styles.spinner} />
      )}
      <View style={styles.conditions}>
        {parcel.requireId && <Badge label="ID required" color={COLORS.warning} />}
        <AppText variant="caption" align="center">
          {formatDeadline(parcel, now)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs },
  code: { letterSpacing: 1, fontVariant: ['tabular-nums'] },
  qr: { padding: QR_MARGIN, borderRadius: RADII.row, backgroundColor: COLORS.white },
  spinner: { height: 232 },
  failure: { alignSelf: 'stretch', gap: SPACING.sm, paddingVertical: SPACING.stack },
  conditions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
