import * as Haptics from "expo-haptics";

// A device without a motor rejects, and nothing is lost by that.
const ignore = () => {};

export const haptics = {
  select: () => void Haptics.selectionAsync().catch(ignore),
  success: () => notify(Haptics.NotificationFeedbackType.Success),
  attention: () => notify(Haptics.NotificationFeedbackType.Warning),
  failure: () => notify(Haptics.NotificationFeedbackType.Error),
};

function notify(type: Haptics.NotificationFeedbackType): void {
  Haptics.notificationAsync(type).catch(ignore);
}
