import { useSyncExternalStore } from "react";
import { Keyboard, KeyboardAvoidingView, Platform } from "react-native";

const subscribeToKeyboard = (listener) => {
  const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map((name) => Keyboard.addListener(name, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

// Android reports a hidden keyboard's top without the system bars, whose height would remain as padding.
const getIsEnabled = () => Platform.OS !== "android" || Keyboard.isVisible();

/** Pads its bottom to stay above the keyboard. It must start at the top of the window. */
const KeyboardAvoider = (props) => {
  const isEnabled = useSyncExternalStore(subscribeToKeyboard, getIsEnabled);
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />;
};

export default KeyboardAvoider;
