import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import { isWithinFolder, joinFolders } from "#core/files/folders.js";
import { folderFormSchema } from "#core/files/schemas.js";
import ConfirmDialog from "#molecules/ConfirmDialog";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import FolderField from "../FolderField/FolderField.jsx";

/** Renames, moves or removes `record.folder`. Without one, it creates a folder in `record.parent`. */
const FolderDialog = ({ record: { folder, parent, name = "", itemCount }, folders, onSave, onRemove, onClose }) => {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useSchemaForm({
    schema: folderFormSchema,
    defaultValues: { parent, name },
    onSubmit: (values) => onSave(folder, joinFolders(values.parent, values.name)).then(onClose),
  });
  const parentFolders = folders.filter((other) => !folder || !isWithinFolder(other.folder, folder));

  return (
    <FormDialog title={folder ? t("files.renameOrMove") : t("files.newFolder")} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t("name")} autoFocus={!folder} onSubmitEditing={form.submit} />
      <FormField form={form} name="parent" as={FolderField} label={t("files.parentFolder")} folders={parentFolders} />
      {itemCount === 0 && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t("files.removeFolder")}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {isRemoving && (
        <ConfirmDialog
          title={t("files.removeFolder")}
          message={t("files.removeFolderQuestion", { name })}
          confirmLabel={t("remove")}
          destructive
          onConfirm={() => onRemove(folder).then(onClose)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormDialog>
  );
};

export default FolderDialog;
