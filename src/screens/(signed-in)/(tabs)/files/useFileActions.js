import { router } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { LIMITS } from "#core/common/limits.js";
import { useAction } from "#src/hooks/useAction.js";
import { pickFiles } from "#src/services/files.js";
import { useToast } from "#src/store/device.js";
import { useOpenMedia } from "#src/store/media.js";
import { useSession } from "#src/store/session.js";
import { describeFailure } from "#src/utils/problems.js";
import {
  useCreateFolder,
  useEnqueueSharedFile,
  useMoveFolder,
  useRemoveFolder,
  useSaveSharedItem,
  useVoidSharedItem,
} from "./api.js";

/** The actions of the files screen. A new folder goes at `nodeId`; an existing one changes in the user's whole scope. */
export const useFileActions = (nodeId) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const homeNodeId = useSession().scope.nodeId;
  const openMedia = useOpenMedia();
  const enqueueSharedFile = useEnqueueSharedFile();
  const createFolder = useCreateFolder();
  const moveFolder = useMoveFolder();
  const removeFolder = useRemoveFolder();

  const [openRecord] = useAction(({ kind, folder, url }) => {
    if (kind === "folder") return router.push({ pathname: "/files/folder", params: { folder } });
    return kind === "link" ? openBrowserAsync(url) : openMedia(url);
  });

  const [uploadFiles] = useAction(async (placement) => {
    const failures = [];
    for (const file of await pickFiles({ multiple: true })) {
      const addFailure = (problem) =>
        failures.push(t("files.notAdded", { name: file.name, reason: describeFailure(problem) }));
      if (file.size === 0) addFailure({ code: "file_empty" });
      else await enqueueSharedFile(file, { ...placement, name: file.name.slice(-LIMITS.nameLength) }).catch(addFailure);
    }
    if (failures.length > 0) showToast(failures.join("\n"), { tone: "danger" });
  });

  return {
    openRecord,
    uploadFiles,
    saveItem: useSaveSharedItem(),
    voidItem: useVoidSharedItem(),
    saveFolder: (folder, destination) =>
      folder ? moveFolder({ nodeId: homeNodeId, folder, destination }) : createFolder({ nodeId, folder: destination }),
    removeFolder: (folder) => removeFolder({ nodeId: homeNodeId, folder }),
  };
};
