import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { View } from "react-native";
import Icon from "#atoms/Icon";
import ProgressBar from "#atoms/ProgressBar";
import SyncBadge from "#atoms/SyncBadge";
import Touchable from "#atoms/Touchable";
import { getMediaId } from "#core/media/schemas.js";
import Dialog from "#molecules/Dialog";
import { getQueuedFileUri } from "#src/services/files.js";
import { useServices } from "#src/services/ServicesContext.js";
import { useMediaLink } from "#src/store/media.js";
import { usePendingUploadUrls, useUploadProgress } from "#src/store/outbox/hooks.js";
import { useLayout } from "#src/theme/sizes.js";
import { styles } from "./styles.js";

/** Resolves the media `url` to the queued local file while it is uploading, and to a short-lived link afterwards. */
const useMediaSource = (url, { thumbnail }) => {
  const { mediaStorage } = useServices();
  const isQueued = usePendingUploadUrls().includes(url);
  const [localUri, setLocalUri] = useState(null);
  const { data, problem } = useMediaLink(url, { skip: isQueued });
  useEffect(() => {
    if (isQueued) getQueuedFileUri(getMediaId(url)).then(setLocalUri);
  }, [isQueued, url]);

  const remoteUri = data && mediaStorage.resolveUrl(`${data.link}&thumbnail=${thumbnail}`);
  // A 404 means that another device has saved the record and not yet sent the file.
  return { uri: isQueued ? localUri : remoteUri, isPending: isQueued || problem?.status === 404 };
};

const FullImageDialog = ({ url, label, onClose }) => {
  const { uri } = useMediaSource(url, { thumbnail: false });
  const { height } = useLayout();
  return (
    <Dialog title={label} scroll={false} onClose={onClose}>
      <Image
        source={uri}
        alt={label}
        accessibilityLabel={label}
        contentFit="contain"
        cachePolicy="memory"
        style={{ height: height * 0.65 }}
      />
    </Dialog>
  );
};

/** The thumbnail of the upload at media `url`, with a pending marker until it is on the server. A tap enlarges it. */
const MediaImage = ({ url, label, width = 88, height = width, contentFit = "cover" }) => {
  const { uri, isPending } = useMediaSource(url, { thumbnail: true });
  const progress = useUploadProgress(url);
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable
        label={label}
        onPress={uri ? () => setIsEnlarged(true) : undefined}
        style={[styles.frame, { width, height }]}
      >
        {uri ? (
          <Image
            source={uri}
            alt={label}
            accessibilityLabel={label}
            recyclingKey={url}
            contentFit={contentFit}
            cachePolicy="memory"
            style={styles.image}
          />
        ) : (
          <Icon name="image-outline" size={28} color="pale" />
        )}
        {isPending && (
          <View style={styles.marker}>
            <SyncBadge isPending />
            <View style={styles.progress}>
              <ProgressBar value={progress} label={label} />
            </View>
          </View>
        )}
      </Touchable>
      {isEnlarged && <FullImageDialog url={url} label={label} onClose={() => setIsEnlarged(false)} />}
    </>
  );
};

export default MediaImage;
