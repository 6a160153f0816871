import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import DecimalField from "#atoms/DecimalField";
import Field from "#atoms/Field";
import Grid from "#atoms/Grid";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { RECIPE_KINDS } from "#core/recipes/schemas.js";
import ChoiceField from "#molecules/ChoiceField";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";

/** Aliases are added from the list of items sold without a recipe, so this field only removes them. */
const AliasesField = ({ value: aliases, onChange, error }) => {
  const { t } = useTranslation();
  if (aliases.length === 0) return null;
  return (
    <Field label={t("recipes.aliases")} error={error}>
      {aliases.map((alias, index) => (
        <Row key={index}>
          <Text grow>{alias}</Text>
          <IconButton
            icon="close"
            label={t("recipes.removeAlias", { alias })}
            onPress={() => onChange(aliases.filter((other) => other !== alias))}
          />
        </Row>
      ))}
    </Field>
  );
};

const RecipeFields = ({ form, kind, canChangeKind, nodeOptions }) => {
  const { t } = useTranslation();
  const kindOptions = RECIPE_KINDS.map((value) => ({ value, label: t(`recipes.kinds.${value}`) }));
  // An invalid value in a hidden field would block saving with no visible error.
  const resetKindFields = () => ["price", "yieldQty", "yieldUnit"].forEach((name) => form.resetField(name));
  return (
    <Card>
      {canChangeKind && (
        <FormField
          form={form}
          name="kind"
          as={ChoiceField}
          label={t("recipes.kind")}
          hideLabel
          options={kindOptions}
          onChange={resetKindFields}
        />
      )}
      <FormField form={form} name="name" label={t("name")} hint={kind === "menuItem" && t("recipes.nameHint")} />
      {kind === "menuItem" ? (
        <FormField
          form={form}
          name="price"
          as={DecimalField}
          label={t("recipes.price")}
          hint={t("recipes.priceHint")}
        />
      ) : (
        <Grid columns={2}>
          <FormField form={form} name="yieldQty" as={DecimalField} label={t("recipes.yield")} />
          <FormField
            form={form}
            name="yieldUnit"
            label={t("recipes.yieldUnit")}
            hint={t("recipes.yieldUnitHint")}
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
          />
        </Grid>
      )}
      {nodeOptions.length > 1 && (
        <FormField form={form} name="nodeId" as={SelectField} label={t("recipes.usedAt")} options={nodeOptions} />
      )}
      <FormField form={form} name="aliases" as={AliasesField} />
    </Card>
  );
};

export default RecipeFields;
