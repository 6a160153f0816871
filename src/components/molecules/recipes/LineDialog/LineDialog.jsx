import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import DecimalField from "#atoms/DecimalField";
import Grid from "#atoms/Grid";
import { indexBy } from "#core/common/collections.js";
import { buildStoredLine } from "#core/recipes/lines.js";
import { lineFormSchema } from "#core/recipes/schemas.js";
import { convertQuantity, listCompatibleUnits } from "#core/recipes/units.js";
import ChoiceField from "#molecules/ChoiceField";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import SelectField from "#molecules/SelectField";
import { useFormat } from "#src/hooks/useFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const MISSING_CONVERSION = { code: "invalid_input", errors: { unitsPer: { code: "required" } } };

/** Edits `line`, or adds one when it is undefined. */
const LineDialog = ({ line, ingredients, onSave, onRemove, onClose }) => {
  const { t } = useTranslation();
  const { formatRate } = useFormat();
  const ingredientsById = indexBy(line ? [line.ingredient, ...ingredients] : ingredients);
  const form = useSchemaForm({
    schema: lineFormSchema,
    defaultValues: {
      ingredientId: line?.ingredient.id ?? null,
      qty: line?.qty ?? null,
      unit: line?.unit ?? "",
      unitsPer: line?.unitsPer ?? null,
    },
    onSubmit: ({ ingredientId, ...values }) => {
      const ingredient = ingredientsById.get(ingredientId);
      const storedLine = buildStoredLine({ ...ingredient.reference, ...values }, ingredient.unit);
      return storedLine ? onSave({ ...storedLine, ingredient }) : Promise.reject(MISSING_CONVERSION);
    },
  });
  const [ingredientId, unit] = useWatch({ control: form.control, name: ["ingredientId", "unit"] });
  const stockUnit = ingredientsById.get(ingredientId)?.unit;
  const unitOptions = stockUnit ? listCompatibleUnits(stockUnit).map((value) => ({ value, label: value })) : [];
  const needsConversion = Boolean(stockUnit && unit) && convertQuantity(1, unit, stockUnit) === null;
  const ingredientOptions = [...ingredientsById.values()].map(({ id, name, kind, unitCost, unit: ownUnit }) => ({
    value: id,
    label: kind ? t(`recipes.kindNames.${kind}`, { name }) : name,
    hint: unitCost && `${formatRate(unitCost)} / ${ownUnit}`,
  }));

  const setUnit = (value) => {
    form.setValue("unit", value, { shouldDirty: true, shouldValidate: true });
    form.setValue("unitsPer", null);
  };

  return (
    <FormDialog
      title={line ? line.ingredient.name : t("recipes.addIngredient")}
      form={form}
      submitLabel={t("done")}
      onClose={onClose}
    >
      {ingredientsById.size === 0 && <InlineMessage text={t("recipes.noIngredients")} />}
      <FormField
        form={form}
        name="ingredientId"
        as={SelectField}
        label={t("recipes.ingredient")}
        options={ingredientOptions}
        onChange={(id) => setUnit(ingredientsById.get(id).unit)}
      />
      <Grid columns={2}>
        <FormField
          form={form}
          name="qty"
          as={DecimalField}
          label={t("recipes.quantity")}
          onSubmitEditing={form.submit}
        />
        <FormField
          form={form}
          name="unit"
          label={t("recipes.unit")}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onChange={setUnit}
        />
      </Grid>
      {unitOptions.length > 1 && (
        <ChoiceField label={t("recipes.commonUnits")} hideLabel options={unitOptions} value={unit} onChange={setUnit} />
      )}
      {needsConversion && (
        <FormField
          form={form}
          name="unitsPer"
          as={DecimalField}
          label={t("recipes.unitsPer", { stockUnit })}
          suffix={unit}
        />
      )}
      {line && <Button variant="danger" icon="trash-outline" label={t("remove")} onPress={onRemove} />}
    </FormDialog>
  );
};

export default LineDialog;
