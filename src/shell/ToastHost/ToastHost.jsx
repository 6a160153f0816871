import { router } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { deviceStateChanged } from "#src/store/deviceSlice.js";
import { styles } from "./styles.js";

const DURATION_MS = 3500;
const ERROR_DURATION_MS = 8000;
const HEADER_HEIGHT = 68;

const ToastHost = () => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const toast = useSelector((state) => state.device.toast);
  const isError = ["danger", "warning"].includes(toast?.tone);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => dispatch(deviceStateChanged({ toast: null })),
      isError ? ERROR_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast, isError]);

  if (!toast) return null;
  const successIcon = toast.link ? "notifications" : "checkmark-circle";
  return (
    <View style={[styles.host, !toast.link && styles.passive, { top: insets.top + HEADER_HEIGHT }]}>
      <Touchable onPress={toast.link && (() => router.push(toast.link))} style={[styles.toast, styles[toast.tone]]}>
        <Icon name={isError ? "alert-circle" : successIcon} color="inverse" />
        <Text color="inverse" role={isError ? "alert" : "status"}>
          {toast.text}
        </Text>
      </Touchable>
    </View>
  );
};

export default ToastHost;
