import { createUserStore } from './createUserStore';
import { formatErrorText } from '@/lib/errorText';

export interface SnackbarMessage {
  text: string;
  tone: 'success' | 'info' | 'error';
}

export const useSnackbarStore = createUserStore<{ message: SnackbarMessage | null }>({ message: null });

export function showSnackbar(text: string, tone: SnackbarMessage['tone'] = 'success'): void {
  useSnackbarStore.setState({ message: { text, tone } });
}

export function showErrorSnackbar(error: unknown): void {
  showSnackbar(formatErrorText(error), 'error');
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
