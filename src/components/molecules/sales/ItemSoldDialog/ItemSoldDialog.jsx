import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import DecimalField from "#atoms/DecimalField";
import Grid from "#atoms/Grid";
import Text from "#atoms/Text";
import { itemSoldSchema } from "#core/sales/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useAction } from "#src/hooks/useAction.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const ItemSoldDialog = ({ item, onSave, onRemove, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: itemSoldSchema,
    defaultValues: { ...item, qty: item.qty && String(Number(item.qty)) },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  const [removeItem, isRemoving] = useAction(() => onRemove().then(onClose));

  return (
    <FormDialog title={item.name || t("sales.items.add")} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t("sales.items.name")} autoFocus={!item.name} />
      <Grid columns={2}>
        <FormField form={form} name="qty" as={DecimalField} allowNegative label={t("sales.items.qty")} />
        <FormField form={form} name="sales" as={DecimalField} allowNegative label={t("sales.net")} />
      </Grid>
      <Text variant="caption">{t("sales.items.hint")}</Text>
      {onRemove && <Button variant="danger" label={t("remove")} loading={isRemoving} onPress={removeItem} />}
    </FormDialog>
  );
};

export default ItemSoldDialog;
