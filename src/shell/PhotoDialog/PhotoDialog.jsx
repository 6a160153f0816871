import { CameraView, useCameraPermissions } from "expo-camera";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "#atoms/Button";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import InlineMessage from "#molecules/InlineMessage";
import { pickFiles, pickPhoto, shrinkPhoto } from "#src/services/files.js";
import { useEnqueueUpload } from "#src/store/outbox/hooks.js";
import { describeProblem } from "#src/utils/problems.js";
import { styles } from "./styles.js";

const pickImageFile = async () => (await pickFiles({ type: "image/*" }))[0];

/** Takes or picks one photo, shrinks and queues it, and passes its media URL to `onAttach`. */
const PhotoDialog = ({ onAttach, onClose }) => {
  const { t } = useTranslation();
  const enqueueUpload = useEnqueueUpload();
  const cameraRef = useRef(null);
  const [, requestCameraPermission] = useCameraPermissions({ get: false });
  const [cameraState, setCameraState] = useState("closed");
  const [{ isBusy, problem }, setStatus] = useState({});

  const openCamera = async () => {
    const permission = await requestCameraPermission().catch(() => null);
    setCameraState(permission?.granted ? "starting" : "unavailable");
  };

  const attachPhoto = async (getPhoto) => {
    try {
      const photo = await getPhoto();
      if (!photo) return;
      setStatus({ isBusy: true });
      await onAttach(await enqueueUpload(await shrinkPhoto(photo)));
      onClose();
    } catch (failure) {
      setStatus({ problem: failure?.status === undefined ? { code: "image_unreadable" } : failure });
    }
  };

  return (
    <Dialog title={t("photo.add")} onClose={onClose}>
      {problem && <InlineMessage tone="danger" text={describeProblem(problem)} />}
      {cameraState === "closed" && (
        <>
          <Text color="muted">{t("photo.explanation")}</Text>
          <Button icon="camera-outline" label={t("photo.useCamera")} disabled={isBusy} onPress={openCamera} />
        </>
      )}
      {["starting", "ready"].includes(cameraState) && (
        <>
          <View style={styles.viewfinder}>
            <CameraView
              ref={cameraRef}
              onCameraReady={() => setCameraState("ready")}
              onMountError={() => setCameraState("unavailable")}
              style={styles.camera}
            />
          </View>
          <Button
            large
            icon="camera"
            label={t("photo.take")}
            disabled={cameraState !== "ready"}
            loading={isBusy}
            onPress={() => attachPhoto(() => cameraRef.current.takePictureAsync())}
          />
        </>
      )}
      {cameraState === "unavailable" && (
        <>
          <InlineMessage tone="warning" text={t("photo.cameraUnavailable")} />
          <Button
            icon="document-outline"
            label={t("photo.chooseFile")}
            loading={isBusy}
            onPress={() => attachPhoto(pickImageFile)}
          />
        </>
      )}
      <Button
        variant="secondary"
        icon="images-outline"
        label={t("photo.choosePhoto")}
        disabled={isBusy}
        onPress={() => attachPhoto(pickPhoto)}
      />
    </Dialog>
  );
};

export default PhotoDialog;
