import Button from "#atoms/Button";
import { supplierSchema } from "#core/inventory/schemas.js";
import ChoiceField from "#molecules/ChoiceField";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const NEW_SUPPLIER = { name: "", email: "", phone: "", deliveryWeekdays: [], leadDays: 1 };

const SupplierDialog = ({ supplier, onSave, onVoid, onClose }) => {
  const { t, formatWeekday } = useStockFormat();
  const form = useSchemaForm({
    schema: supplierSchema,
    defaultValues: { ...NEW_SUPPLIER, ...supplier },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  const getFieldProps = (name) => ({ form, name, label: t(`inventory.suppliers.${name}`) });
  return (
    <FormDialog title={supplier.name ?? t("inventory.suppliers.add")} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t("name")} />
      <FormField {...getFieldProps("email")} keyboardType="email-address" autoCapitalize="none" autoCorrect={false} />
      <FormField {...getFieldProps("phone")} keyboardType="phone-pad" />
      <FormField
        {...getFieldProps("deliveryWeekdays")}
        as={ChoiceField}
        multiple
        hint={t("inventory.suppliers.weekdaysHint")}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, "ddd") }))}
      />
      <FormField {...getFieldProps("leadDays")} keyboardType="number-pad" hint={t("inventory.suppliers.leadHint")} />
      {Boolean(supplier.id) && <Button variant="danger" label={t("inventory.suppliers.void")} onPress={onVoid} />}
    </FormDialog>
  );
};

export default SupplierDialog;
