import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import DisplayBoard from "#src/components/molecules/display/DisplayBoard/DisplayBoard.jsx";
import DisplayMenu from "#src/components/molecules/display/DisplayMenu/DisplayMenu.jsx";
import PairCodeForm from "#src/components/molecules/display/PairCodeForm/PairCodeForm.jsx";
import TelevisionScale from "#src/components/molecules/display/TelevisionScale/TelevisionScale.jsx";
import { fullScreen } from "../../../services/device/fullScreen";
import { useDevicePairing } from "../useDevicePairing.js";
import { useDisplayFeed } from "./useDisplayFeed.js";
import { useScreenAwake } from "./useScreenAwake.js";

const exitDisplayMode = () => {
  fullScreen?.exit();
  if (router.canGoBack()) router.back();
  else router.replace("/");
};

const DisplayModeScreen = () => {
  const insets = useSafeAreaInsets();
  const { token, pairDevice, removeToken } = useDevicePairing("display");
  const display = useDisplayFeed(token, removeToken);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useScreenAwake(Boolean(token));

  if (token === null) {
    // Browsers allow full screen only just after a user's action, such as submitting the code.
    const pairScreen = (code) => pairDevice(code).then(() => fullScreen?.enter());
    return (
      <TelevisionScale>
        <PairCodeForm kind="display" onPair={pairScreen} onExit={exitDisplayMode} />
      </TelevisionScale>
    );
  }
  return (
    <>
      <StatusBar hidden />
      <DisplayBoard {...display} role="main" insets={insets} onOpenMenu={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <DisplayMenu
          onFullScreen={fullScreen?.enter}
          onExit={exitDisplayMode}
          onUnpair={removeToken}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
};

export default DisplayModeScreen;
