import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import ConfirmDialog from "#molecules/ConfirmDialog";
import Dialog from "#molecules/Dialog";

/** The options of display mode. `onFullScreen` is undefined where the app always fills the screen. */
const DisplayMenu = ({ onFullScreen, onExit, onUnpair, onClose }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeAndRun = (action) => {
    onClose();
    return action();
  };
  return (
    <Dialog title={t("display.menu.title")} onClose={onClose}>
      {onFullScreen && (
        <Button icon="expand-outline" label={t("display.menu.fullScreen")} onPress={() => closeAndRun(onFullScreen)} />
      )}
      <Button
        variant="secondary"
        icon="exit-outline"
        label={t("display.menu.exit")}
        onPress={() => closeAndRun(onExit)}
      />
      <Button
        variant="danger"
        icon="unlink-outline"
        label={t("display.menu.unpair")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("display.menu.unpair")}
          message={t("display.menu.unpairQuestion")}
          confirmLabel={t("display.menu.confirmUnpair")}
          destructive
          onConfirm={() => closeAndRun(onUnpair)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Dialog>
  );
};

export default DisplayMenu;
