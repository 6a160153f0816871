import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { previewCountLine } from "#core/inventory/countReview.js";
import { isQuantity } from "#core/inventory/quantities.js";
import { spotCountSchema } from "#core/inventory/schemas.js";
import FormDialog from "#molecules/FormDialog";
import InlineMessage from "#molecules/InlineMessage";
import CountEntry from "#src/components/molecules/inventory/CountEntry/CountEntry.jsx";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/** Counts one item. `onSubmit` receives the quantity. */
const SpotCountDialog = ({ item, onSubmit, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: spotCountSchema,
    defaultValues: { counted: null },
    onSubmit: (values) => onSubmit(values.counted).then(onClose),
  });
  const counted = useWatch({ control: form.control, name: "counted" });
  const changeCounted = (value) => form.setValue("counted", value, { shouldDirty: true, shouldValidate: true });
  return (
    <FormDialog title={item.name} form={form} submitLabel={t("inventory.count.submit")} onClose={onClose}>
      <CountEntry item={item} counted={counted} onChange={changeCounted} onSubmit={form.submit} />
      {isQuantity(counted) && previewCountLine(item, counted).isOutlier && (
        <InlineMessage tone="warning" text={t("inventory.count.outliers", { count: 1 })} />
      )}
    </FormDialog>
  );
};

export default SpotCountDialog;
