import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { attemptNativeCall } from './attempt';

export interface Haptics {
  playTap: () => void;
  playSuccess: () => void;
  playError: () => void;
}

export const haptics: Haptics = {
  playTap: () => void attemptNativeCall(impactAsync(ImpactFeedbackStyle.Light)),
  playSuccess: () => void attemptNativeCall(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => void attemptNativeCall(notificationAsync(NotificationFeedbackType.Error)),
};
