import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../ports/haptics';

const FEEDBACK_TYPES = { success: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

export const nativeHaptics: Haptics = {
  playFeedback(type) {
    notificationAsync(FEEDBACK_TYPES[type]).catch(console.warn);
  },
};
