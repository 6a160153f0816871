import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import SearchField from "#atoms/SearchField";
import Text from "#atoms/Text";
import { LIMITS } from "#core/common/limits.js";
import { getFolderName, splitFolder } from "#core/files/folders.js";
import ActionTiles from "#molecules/ActionTiles";
import ConfirmDialog from "#molecules/ConfirmDialog";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import FolderCard from "#src/components/molecules/files/FolderCard/FolderCard.jsx";
import FolderDialog from "#src/components/molecules/files/FolderDialog/FolderDialog.jsx";
import SharedItemDialog from "#src/components/molecules/files/SharedItemDialog/SharedItemDialog.jsx";
import UploadDialog from "#src/components/molecules/files/UploadDialog/UploadDialog.jsx";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import SharedItemCard from "#src/shell/files/SharedItemCard/SharedItemCard.jsx";
import { usePermission, useSelectedNode } from "#src/store/session.js";
import { useDiscardSharedFile } from "./useDiscardSharedFile.js";
import { useFileActions } from "./useFileActions.js";
import { useFolderContents } from "./useFolderContents.js";

const FilesScreen = () => {
  const { t } = useTranslation();
  const folder = String(useRoute().params?.folder ?? "");
  const nodeId = useSelectedNode().id;
  const nodeOptions = useNodeOptions();
  const canEdit = usePermission("files.edit");
  const [searchText, setSearchText] = useState("");
  const [editedRecord, setEditedRecord] = useState(null);
  const [isChoosingUpload, setIsChoosingUpload] = useState(false);
  const { query, records, folders, isSearching } = useFolderContents({ nodeId, folder, searchText });
  const actions = useFileActions(nodeId);
  const { discardSharedFile } = useDiscardSharedFile();
  const [discardedItem, setDiscardedItem] = useState(null);
  const closeEditor = () => setEditedRecord(null);

  const placement = { nodeId, folder };
  const uploadAction = {
    icon: "cloud-upload-outline",
    label: t("files.upload"),
    onPress: () => (nodeOptions.length > 1 ? setIsChoosingUpload(true) : actions.uploadFiles(placement)),
  };
  const tiles = [
    uploadAction,
    { icon: "link-outline", label: t("files.addLink"), onPress: () => setEditedRecord({ ...placement, kind: "link" }) },
    {
      icon: "folder-outline",
      label: t("files.newFolder"),
      onPress: () => setEditedRecord({ kind: "folder", parent: folder }),
    },
  ];
  const empty = isSearching
    ? { icon: "search-outline", text: t("noMatches") }
    : {
        icon: "folder-open-outline",
        text: folder ? t("files.emptyFolder") : t("files.empty"),
        action: canEdit && { ...uploadAction, label: t("files.uploadFirst") },
      };

  const renderCard = (record) => {
    const RecordCard = record.kind === "folder" ? FolderCard : SharedItemCard;
    const isEditable = canEdit && !record.isInherited && !record.isQueued;
    return (
      <RecordCard
        record={record}
        showsFolder={isSearching}
        onOpen={() => actions.openRecord(record)}
        onEdit={isEditable && (() => setEditedRecord(record))}
        onDiscard={() => setDiscardedItem(record)}
      />
    );
  };

  return (
    <Screen title={getFolderName(folder) || t("navigation.files")} nodePicker="any" scroll={false}>
      <RecordList
        query={query}
        records={records}
        empty={empty}
        renderCard={renderCard}
        header={
          <>
            {canEdit && <ActionTiles actions={tiles} />}
            <SearchField
              label={t("files.search")}
              value={searchText}
              onChange={setSearchText}
              maxLength={LIMITS.nameLength}
            />
            {Boolean(folder) && !isSearching && (
              <Text variant="label">{[t("files.topFolder"), ...splitFolder(folder)].join(" › ")}</Text>
            )}
          </>
        }
      />
      {editedRecord?.kind === "folder" && (
        <FolderDialog
          record={editedRecord}
          folders={folders}
          onSave={actions.saveFolder}
          onRemove={actions.removeFolder}
          onClose={closeEditor}
        />
      )}
      {editedRecord && editedRecord.kind !== "folder" && (
        <SharedItemDialog
          item={editedRecord}
          folders={folders}
          nodeOptions={nodeOptions}
          onSave={actions.saveItem}
          onVoid={actions.voidItem}
          onClose={closeEditor}
        />
      )}
      {discardedItem && (
        <ConfirmDialog
          title={discardedItem.name}
          message={t("sync.discardQuestion")}
          confirmLabel={t("discard")}
          destructive
          onConfirm={() => discardSharedFile(discardedItem)}
          onClose={() => setDiscardedItem(null)}
        />
      )}
      {isChoosingUpload && (
        <UploadDialog
          placement={placement}
          folders={folders}
          nodeOptions={nodeOptions}
          onUpload={actions.uploadFiles}
          onClose={() => setIsChoosingUpload(false)}
        />
      )}
    </Screen>
  );
};

export default FilesScreen;
