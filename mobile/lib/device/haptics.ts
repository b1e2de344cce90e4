import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import { attemptNativeCall } from './attempt';

export interface Haptics {
  playTap: () => void;
  playSuccess: () => void;
  playError: () => void;
}

// On Android, impactAsync plays a vibration pattern instead of the system's touch feedback.
function playTouchFeedback(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

export const haptics: Haptics = {
  playTap: () => void attemptNativeCall(playTouchFeedback()),
  playSuccess: () => void attemptNativeCall(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => void attemptNativeCall(notificationAsync(NotificationFeedbackType.Error)),
};
