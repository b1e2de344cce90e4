import { PALETTE } from '@cornerpost/contracts';
import { notifications } from '@mantine/notifications';
import { getErrorText } from '../lib/errorText';
import { IconTile } from './Icon';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 8000;

export function showSuccessSnackbar(message: string): void {
  const icon = <IconTile name="check" color={PALETTE.success} size={28} />;
  notifications.show({ message, icon, autoClose: SUCCESS_DURATION_MS });
}

/** For an action that has no form or dialog in which to show its error. */
export function showErrorSnackbar(error: Error): void {
  const icon = <IconTile name="error_outline" color={PALETTE.dangerText} size={28} />;
  notifications.show({ message: getErrorText(error), icon, autoClose: ERROR_DURATION_MS });
}
