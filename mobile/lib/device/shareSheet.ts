import { Share } from 'react-native';
import { attemptNativeCall } from './attempt';

export interface ShareSheet {
  /** Resolves with false when the sheet did not open. Dismissing it is no failure. */
  shareText: (message: string) => Promise<boolean>;
}

export const shareSheet: ShareSheet = {
  shareText: (message) => attemptNativeCall(Share.share({ message })),
};
