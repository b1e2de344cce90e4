import { SIZES, type Shipment } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PointField } from './PointField';
import { TextFields } from './TextFields';
import {
  BottomActionBar,
  Button,
  ErrorBanner,
  OfflineBanner,
  Screen,
  SectionLabel,
  Segments,
  SwitchRow,
} from '@/components/core';
import { COLORS } from '@/constants/design';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useShipmentForm } from '@/hooks/useShipmentForm';
import { useUser } from '@/store/session';

const SIZE_OPTIONS = SIZES.map((size) => ({ value: size, label: size }));

interface NewShipmentFormProps {
  /** Shows the phone field without a tap on "Add phone". */
  startsWithPhone: boolean;
  onCreated: (shipment: Shipment) => void;
}

export function NewShipmentForm({ startsWithPhone, onCreated }: NewShipmentFormProps): ReactElement {
  const { control, setFocus, submit, isPending, error } = useShipmentForm(onCreated);
  const isKeyboardOpen = useIsKeyboardOpen();
  const footer = (
    <BottomActionBar banner={!isKeyboardOpen && <ErrorBanner error={error} onRetry={submit} />}>
      <Button label="Create shipment" isPending={isPending} onPress={submit} />
    </BottomActionBar>
  );

  return (
    <Screen title="New shipment" subtitle={useUser()?.merchantName} footer={footer}>
      {!error && <OfflineBanner message="Connection needed to create a shipment." />}
      <TextFields control={control} setFocus={setFocus} startsWithPhone={startsWithPhone} />
      <PointField control={control} />
      <View style={styles.sizeField}>
        <SectionLabel>Package size</SectionLabel>
        <Controller
          control={control}
          name="size"
          render={({ field: { value, onChange } }) => (
            <Segments label="Package size" options={SIZE_OPTIONS} value={value} onChange={onChange} />
          )}
        />
      </View>
      <Controller
        control={control}
        name="requireId"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            icon="badge"
            color={COLORS.warning}
            title="Require ID"
            subtitle="Staff photograph the collector’s ID"
            value={value ?? false}
            onChange={onChange}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sizeField: { gap: 6 },
});
