import { newShipmentSchema, type NewShipment, type NewShipmentInput, type Shipment } from '@cornerpost/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormSetFocus } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useShipmentCreation } from './useShipment';
import { useServices } from '@/context/services';
import { listFieldErrors, type ServerFieldError } from '@/lib/fieldErrors';
import { hasErrorCode } from '@/lib/requestError';

/** The fields that can show an error, from top to bottom. */
const FIELD_NAMES = ['recipientName', 'recipientEmail', 'recipientPhone', 'orderRef', 'pointId'] as const;

const DEFAULT_VALUES: NewShipmentInput = {
  recipientName: '',
  recipientEmail: '',
  recipientPhone: '',
  orderRef: '',
  pointId: '',
  size: 'M',
  requireId: false,
};

function listShipmentFieldErrors(error: unknown): ServerFieldError<keyof NewShipmentInput>[] {
  return hasErrorCode(error, 'point_inactive', 'not_found')
    ? [{ name: 'pointId', message: 'This point is not taking parcels. Choose another one.' }]
    : listFieldErrors(error, FIELD_NAMES);
}

export interface ShipmentForm {
  control: Control<NewShipmentInput, unknown, NewShipment>;
  setFocus: UseFormSetFocus<NewShipmentInput>;
  submit: () => Promise<void>;
  isPending: boolean;
  /** A failure that belongs to no field. */
  error: Error | null;
}

export function useShipmentForm(onCreated: (shipment: Shipment) => void): ShipmentForm {
  const { haptics } = useServices();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(newShipmentSchema),
    defaultValues: DEFAULT_VALUES,
  });

  const creation = useShipmentCreation({
    onSuccess: (shipment) => {
      haptics.playSuccess();
      onCreated(shipment);
    },
    onError: (error) => {
      haptics.playError();
      listShipmentFieldErrors(error).forEach(({ name, message }, index) =>
        setError(name, { message }, { shouldFocus: index === 0 }),
      );
    },
  });

  function sendShipment(shipment: NewShipment): void {
    Keyboard.dismiss();
    creation.submit(shipment);
  }

  return {
    control,
    setFocus,
    submit: handleSubmit(sendShipment, haptics.playError),
    isPending: creation.isPending,
    error: listShipmentFieldErrors(creation.error).length > 0 ? null : creation.error,
  };
}
