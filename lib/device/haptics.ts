import * as Haptics from 'expo-haptics';

// Feedback is a nicety: a phone that cannot give it must not fail the action.
function play(feedback: Promise<void>): void {
  void Promise.allSettled([feedback]);
}

export const haptics = {
  tick: () => play(Haptics.selectionAsync()),
  tap: () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
