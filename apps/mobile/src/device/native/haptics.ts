import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../haptics';

const FEEDBACK_TYPES = { success: NotificationFeedbackType.Success, warning: NotificationFeedbackType.Warning };

export const expoHaptics: Haptics = {
  playFeedback: (kind) => void (kind === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind])),
};
