import { createUserStore } from './createUserStore';
import { getErrorText } from '@/lib/errorText';

export interface SnackbarMessage {
  text: string;
  tone: 'success' | 'info' | 'error';
}

export const useSnackbarStore = createUserStore<{ message: SnackbarMessage | null }>({ message: null });

export function showSnackbar(text: string, tone: SnackbarMessage['tone'] = 'success'): void {
  useSnackbarStore.setState({ message: { text, tone } });
}

export function showErrorSnackbar(error: unknown): void {
  showSnackbar(getErrorText(error).title, 'error');
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
