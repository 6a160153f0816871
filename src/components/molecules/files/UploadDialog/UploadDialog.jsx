import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import SelectField from "#molecules/SelectField";
import FolderField from "../FolderField/FolderField.jsx";

/** Asks where files go. It stays open beneath the system picker, which iOS cannot present from a closing modal. */
const UploadDialog = ({ placement, folders, nodeOptions, onUpload, onClose }) => {
  const { t } = useTranslation();
  const [nodeId, setNodeId] = useState(placement.nodeId);
  const [folder, setFolder] = useState(placement.folder);
  const footer = (
    <Button
      icon="documents-outline"
      label={t("files.chooseFiles")}
      onPress={() => onUpload({ nodeId, folder }).then(onClose)}
    />
  );
  return (
    <Dialog title={t("files.upload")} footer={footer} onClose={onClose}>
      <SelectField
        label={t("files.sharedWith")}
        hint={t("files.sharedWithHint")}
        options={nodeOptions}
        value={nodeId}
        onChange={setNodeId}
      />
      <FolderField folders={folders} value={folder} onChange={setFolder} />
      <Text variant="caption">{t("files.uploadHint")}</Text>
    </Dialog>
  );
};

export default UploadDialog;
