import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Field from "#atoms/Field";
import Row from "#atoms/Row";
import TextField from "#atoms/TextField";
import { isUploadedManual } from "#core/equipment/schemas.js";
import InlineMessage from "#molecules/InlineMessage";
import { useAction } from "#src/hooks/useAction.js";
import { pickFiles } from "#src/services/files.js";
import { useEnqueueUpload } from "#src/store/outbox/hooks.js";

/** `value` is a typed link, or the media URL of a file that uploads in the background. */
const ManualField = ({ value, onChange, ...fieldProps }) => {
  const { t } = useTranslation();
  const enqueueUpload = useEnqueueUpload();
  const [uploadFile, isUploading] = useAction(async (file) => onChange(await enqueueUpload(file)));
  const pickManual = async () => {
    const [file] = await pickFiles();
    if (file) await uploadFile(file);
  };

  if (isUploadedManual(value)) {
    return (
      <Field {...fieldProps}>
        <InlineMessage
          icon="document-attach-outline"
          text={t("equipment.manual.attached")}
          action={{ label: t("remove"), onPress: () => onChange(null) }}
        />
      </Field>
    );
  }
  return (
    <>
      <TextField
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder="https://"
        hint={t("equipment.manual.hint")}
        value={value}
        onChange={onChange}
        {...fieldProps}
      />
      <Row>
        <Button
          variant="secondary"
          icon="attach-outline"
          label={t("equipment.manual.attach")}
          loading={isUploading}
          onPress={pickManual}
        />
      </Row>
    </>
  );
};

export default ManualField;
