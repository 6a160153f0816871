import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "#atoms/IconButton";
import { PIN_LENGTH, pinSchema } from "#core/people/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const PinDialog = ({ onSave, onClose }) => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const form = useSchemaForm({
    schema: pinSchema,
    defaultValues: { pin: "" },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  const visibilityButton = (
    <IconButton
      icon={isVisible ? "eye-off-outline" : "eye-outline"}
      label={t(isVisible ? "people.pin.hide" : "people.pin.show")}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <FormDialog title={t("people.pin.title")} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="pin"
        label={t("people.pin.new")}
        hint={t("people.pin.hint")}
        keyboardType="number-pad"
        maxLength={PIN_LENGTH}
        secureTextEntry={!isVisible}
        autoComplete="off"
        autoFocus
        trailing={visibilityButton}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
};

export default PinDialog;
