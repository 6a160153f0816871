import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DecimalField from "#atoms/DecimalField";
import Grid from "#atoms/Grid";
import { calculatePackPrice, calculateUnitPrice, isQuantity, isRate } from "#core/inventory/quantities.js";
import FormField from "#molecules/FormField";
import SectionCard from "#molecules/SectionCard";
import SuggestedTextField from "#src/components/molecules/inventory/SuggestedTextField/SuggestedTextField.jsx";
import SupplierField from "#src/components/molecules/inventory/SupplierField/SupplierField.jsx";

/** The item editor's fields. `item` is undefined for a new item, and `items` supply the suggestions. */
const ItemFields = ({ form, item, items, suppliers }) => {
  const { t } = useTranslation();
  const [unit, unitCost, packSize] = useWatch({ control: form.control, name: ["unit", "unitCost", "packSize"] });
  const [typedPackPrice, setTypedPackPrice] = useState();
  const hasPack = isQuantity(packSize) && Number(packSize) > 0;
  const hasMoved = Boolean(item?.lastMovedAt);
  const derivedPackPrice = hasPack && isRate(unitCost) ? calculatePackPrice(unitCost, packSize) : null;
  const resetPackPrice = () => setTypedPackPrice(undefined);
  const changePackPrice = (price) => {
    setTypedPackPrice(price);
    form.setValue("unitCost", isRate(price) ? calculateUnitPrice(price, packSize) : null, {
      shouldDirty: true,
      shouldValidate: true,
    });
  };
  const getFieldProps = (name) => ({ form, name, label: t(`inventory.item.${name}`) });
  const getSuggestedProps = (name) => ({
    ...getFieldProps(name),
    as: SuggestedTextField,
    suggestions: items.map((other) => other[name]),
  });

  return (
    <>
      <SectionCard title={t("inventory.item.label")} padded>
        <FormField form={form} name="name" label={t("name")} />
        <FormField
          {...getSuggestedProps("unit")}
          autoCapitalize="none"
          disabled={hasMoved}
          hint={t(hasMoved ? "fieldErrors.unit_fixed" : "inventory.item.unitHint")}
        />
        <FormField
          {...getFieldProps("unitCost")}
          as={DecimalField}
          hint={hasMoved && t("inventory.item.revaluationHint")}
          onChange={resetPackPrice}
        />
        <Grid columns={item ? 1 : 2}>
          {!item && (
            <FormField form={form} name="onHand" as={DecimalField} label={t("inventory.onHand")} suffix={unit} />
          )}
          <FormField
            {...getFieldProps("parLevel")}
            as={DecimalField}
            suffix={unit}
            hint={t("inventory.item.parHint")}
          />
        </Grid>
        <FormField {...getSuggestedProps("storageArea")} />
        <FormField {...getSuggestedProps("category")} />
      </SectionCard>
      <SectionCard title={t("inventory.item.ordering")} padded>
        <FormField form={form} name="supplierId" as={SupplierField} suppliers={suppliers} />
        <FormField {...getFieldProps("productCode")} autoCapitalize="none" />
        <Grid columns={2}>
          <FormField {...getFieldProps("packName")} autoCapitalize="none" hint={t("inventory.item.packNameHint")} />
          <FormField {...getFieldProps("packSize")} as={DecimalField} suffix={unit} onChange={resetPackPrice} />
        </Grid>
        {hasPack && (
          <DecimalField
            label={t("inventory.item.packPrice")}
            hint={t("inventory.item.packPriceHint")}
            value={typedPackPrice === undefined ? derivedPackPrice : typedPackPrice}
            onChange={changePackPrice}
          />
        )}
        <FormField
          {...getFieldProps("dailyUse")}
          as={DecimalField}
          suffix={unit}
          hint={t("inventory.item.dailyUseHint")}
        />
      </SectionCard>
    </>
  );
};

export default ItemFields;
