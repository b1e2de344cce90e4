import { ID_RETENTION_DAYS, idVerificationSchema, type InventoryItem } from '@cornerpost/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { openHandover } from './openHandover';
import { ResendNoticeButton } from './ResendNoticeButton';
import { AppText, BottomActionBar, Button, Card, ErrorBanner, FormField, Screen } from '@/components/core';
import { ID_NUMBER_FIELD_PROPS } from '@/components/counter';
import { COLORS, SPACING } from '@/constants/design';
import { useFocusedCallback } from '@/hooks/useFocusedCallback';
import { useIdVerification } from '@/hooks/useInventory';
import { joinDetails } from '@/lib/format';

export function IdVerificationForm({ parcel }: { parcel: InventoryItem }): ReactElement {
  const openCodeEntry = useFocusedCallback(() => openHandover(parcel.shipmentId));
  const verification = useIdVerification(parcel, openCodeEntry);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(idVerificationSchema),
    defaultValues: { idNumber: '' },
  });
  const submitForm = handleSubmit(({ idNumber }) => verification.submit(idNumber));

  const footer = (
    <BottomActionBar banner={<ErrorBanner error={verification.error} onRetry={submitForm} />}>
      <Button label="Name matches, unlock" icon="lock-open" isPending={verification.isPending} onPress={submitForm} />
    </BottomActionBar>
  );

  return (
    <Screen
      title="Verify ID"
      subtitle={joinDetails(parcel.trackingNo, `locker ${parcel.lockerLabel}`)}
      hasBackButton
      footer={footer}
    >
      <Card tintColor={COLORS.selection} style={styles.nameCard}>
        <AppText variant="label" color={COLORS.selection}>
          The ID must show
        </AppText>
        <AppText variant="heading">{parcel.recipientName ?? 'The name on the label'}</AppText>
        <AppText variant="caption">
          {parcel.recipientName === null
            ? 'The recipient deleted their account, so compare the ID with the label on the parcel.'
            : 'Check that the photo on it is of the collector.'}
        </AppText>
      </Card>
      <FormField
        {...ID_NUMBER_FIELD_PROPS}
        control={control}
        name="idNumber"
        hint={`Erased after ${ID_RETENTION_DAYS} days`}
      />
      <Card style={styles.resendCard}>
        <AppText variant="caption" align="center">
          The collector still needs the pickup code. If they have lost it, send it to the recipient again.
        </AppText>
        <ResendNoticeButton parcel={parcel} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameCard: { gap: SPACING.xs },
  resendCard: { gap: SPACING.xs, marginTop: SPACING.xs, paddingBottom: SPACING.sm },
});
