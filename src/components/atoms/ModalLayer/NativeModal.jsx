import { createContext, useContext, useEffect, useState } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { ToastContext } from "./ToastContext.js";

const ORIENTATIONS = ["portrait", "landscape"];
// iOS cannot present a view controller while it dismisses another, as when one dialog replaces another in one render.
const PRESENTATION_DELAY_MS = 80;

const IsInModalContext = createContext(false);

const NativeModal = ({ canCloseParent, onClose, children }) => {
  const isNested = useContext(IsInModalContext);
  const toast = useContext(ToastContext);
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    const timer = setTimeout(() => setIsPresented(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isPresented) return null;

  // When two nested Modals unmount together, iOS can dismiss only the inner one, and the outer one then blocks every
  // touch. An overlay has no view controller to dismiss.
  if (Platform.OS === "ios" && isNested && canCloseParent) {
    return (
      <FullWindowOverlay>
        {children}
        {toast}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <IsInModalContext value>{children}</IsInModalContext>
      {toast}
    </Modal>
  );
};

export default NativeModal;
