import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Text from "#atoms/Text";
import { sharedItemPatchSchema, sharedItemSchema } from "#core/files/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import ReasonDialog from "#molecules/ReasonDialog";
import SelectField from "#molecules/SelectField";
import { useFormat } from "#src/hooks/useFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import FolderField from "../FolderField/FolderField.jsx";

/** Renames, moves or voids `item`. An item without an id is a new link. */
const SharedItemDialog = ({ item, folders, nodeOptions, onSave, onVoid, onClose }) => {
  const { id, kind, nodeId, folder, name = "", url = "" } = item;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isVoiding, setIsVoiding] = useState(false);
  const isLink = kind === "link";
  const form = useSchemaForm({
    schema: id ? sharedItemPatchSchema : sharedItemSchema,
    defaultValues: { kind, nodeId, folder, name, ...(isLink && { url }) },
    onSubmit: (values) => onSave(id, values).then(onClose),
  });

  return (
    <FormDialog title={id ? t("files.renameOrMove") : t("files.addLink")} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t("name")} autoFocus={!id} />
      {isLink && (
        <FormField
          form={form}
          name="url"
          label={t("files.address")}
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormField form={form} name="folder" as={FolderField} folders={folders} />
      {nodeOptions.length > 1 && (
        <FormField
          form={form}
          name="nodeId"
          as={SelectField}
          label={t("files.sharedWith")}
          hint={t("files.sharedWithHint")}
          options={nodeOptions}
        />
      )}
      {Boolean(id) && (
        <>
          <Text variant="caption">
            {t("files.addedBy", { name: item.createdByName, date: formatDate(item.createdAt) })}
          </Text>
          <Button variant="danger" icon="trash-outline" label={t("remove")} onPress={() => setIsVoiding(true)} />
        </>
      )}
      {isVoiding && (
        <ReasonDialog
          title={t("files.removeNamed", { name })}
          message={t("files.removeExplanation")}
          confirmLabel={t("remove")}
          onConfirm={(reason) => onVoid(id, reason).then(onClose)}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </FormDialog>
  );
};

export default SharedItemDialog;
