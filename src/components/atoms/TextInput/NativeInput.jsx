import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput } from "react-native";

// Android opens no keyboard for an input that takes the focus before its modal's window does.
const ANDROID_FOCUS_DELAY_MS = 150;

const NativeInput = ({ ref, autoFocus = false, ...props }) => {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  const [isFocusDelayed] = useState(autoFocus && Platform.OS === "android");
  useEffect(() => {
    if (!isFocusDelayed) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
      maxFontSizeMultiplier={2}
      // The iOS number pads have no return key. This label adds one in a bar above them.
      inputAccessoryViewButtonLabel={props.enterKeyHint === "next" ? t("next") : t("done")}
      {...props}
    />
  );
};

export default NativeInput;
