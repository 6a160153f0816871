import * as Haptics from "expo-haptics";

// Haptics are feedback only, so a device without them is not an error.
const ignoreError = () => {};

export const playSelectionHaptic = () => Haptics.selectionAsync().catch(ignoreError);

export const playSuccessHaptic = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
