import { router } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { ToastContext } from "#src/components/atoms/ModalLayer/ToastContext.js";
import { deviceStateChanged } from "#src/store/deviceSlice.js";
import { styles } from "./styles.js";

const DURATION_MS = 3500;
const ERROR_DURATION_MS = 8000;
const HEADER_HEIGHT = 68;

const isErrorToast = (toast) => ["danger", "warning"].includes(toast.tone);

const Toast = ({ toast, onPress }) => {
  const insets = useSafeAreaInsets();
  const isError = isErrorToast(toast);
  const successIcon = toast.link ? "notifications" : "checkmark-circle";
  return (
    <View style={[styles.host, !onPress && styles.passive, { top: insets.top + HEADER_HEIGHT }]}>
      <Touchable onPress={onPress} style={[styles.toast, styles[toast.tone]]}>
        <Icon name={isError ? "alert-circle" : successIcon} color="inverse" />
        <Text color="inverse" role={isError ? "alert" : "status"}>
          {toast.text}
        </Text>
      </Touchable>
    </View>
  );
};

/** Shows the current toast above `children`. Above a modal it has no link, which would open a screen beneath it. */
const ToastHost = ({ children }) => {
  const dispatch = useDispatch();
  const toast = useSelector((state) => state.device.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => dispatch(deviceStateChanged({ toast: null })),
      isErrorToast(toast) ? ERROR_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <ToastContext value={toast && <Toast toast={toast} />}>
      {children}
      {toast && <Toast toast={toast} onPress={toast.link && (() => router.push(toast.link))} />}
    </ToastContext>
  );
};

export default ToastHost;
