import { useTranslation } from "react-i18next";
import SelectField from "#molecules/SelectField";

const NO_SUPPLIER = "none";

/** Picks the id of one of `suppliers`, or null. */
const SupplierField = ({ suppliers, value, onChange, error }) => {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t("inventory.suppliers.label")}
      options={[
        { value: NO_SUPPLIER, label: t("inventory.suppliers.none") },
        ...suppliers.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value ?? NO_SUPPLIER}
      error={error}
      onChange={(selected) => onChange(selected === NO_SUPPLIER ? null : selected)}
    />
  );
};

export default SupplierField;
