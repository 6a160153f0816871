import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import DateField from "#atoms/DateField";
import Grid from "#atoms/Grid";
import { assetSchema } from "#core/equipment/schemas.js";
import FormField from "#molecules/FormField";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import SelectField from "#molecules/SelectField";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import ManualField from "#src/shell/equipment/ManualField/ManualField.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useRestaurant } from "#src/store/session.js";
import { useAsset, useSaveAsset } from "./api.js";

// Sending only the changes preserves a service that someone logged while the form was open.
const pickChangedValues = (values, initialValues) =>
  Object.fromEntries(Object.entries(values).filter(([key, value]) => value !== initialValues[key]));

/** Edits `asset`, or creates one when it is undefined. */
const AssetForm = ({ asset }) => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  const restaurantOptions = useNodeOptions({ restaurantsOnly: true });
  const saveAsset = useSaveAsset();
  const goBack = useGoBack();
  const [defaultValues] = useState(asset ?? { nodeId: restaurant.id, name: "" });
  const form = useSchemaForm({
    schema: assetSchema,
    defaultValues,
    onSubmit: async (values) => {
      const saved = await saveAsset(asset?.id, asset ? pickChangedValues(values, defaultValues) : values);
      if (asset) goBack();
      else router.replace(`/equipment/assets/${saved.id}`);
    },
  });
  const renderField = (name, props) => (
    <FormField form={form} name={name} label={t(`equipment.fields.${name}`)} {...props} />
  );

  return (
    <FormScreen title={t(asset ? "equipment.edit" : "equipment.add")} form={form}>
      <Card>
        <FormField form={form} name="name" label={t("name")} autoFocus={!asset} />
        {!asset && restaurantOptions.length > 1 && (
          <FormField form={form} name="nodeId" as={SelectField} label={t("restaurant")} options={restaurantOptions} />
        )}
        <Grid>
          {renderField("installDate", { as: DateField })}
          {renderField("lifeYears", { keyboardType: "number-pad" })}
        </Grid>
      </Card>
      <SectionCard title={t("equipment.service.plan")} padded>
        <Grid>
          {renderField("maintenanceEveryDays", { keyboardType: "number-pad" })}
          {renderField("lastServiced", { as: DateField, hint: t("equipment.service.lastServicedHint") })}
        </Grid>
        {renderField("maintenanceNotes", { multiline: true })}
      </SectionCard>
      <SectionCard title={t("equipment.details")} padded>
        <Grid>
          {renderField("serialNumber", { autoCapitalize: "characters", autoCorrect: false })}
          {renderField("warrantyUntil", { as: DateField })}
        </Grid>
        {renderField("manualUrl", { as: ManualField })}
      </SectionCard>
    </FormScreen>
  );
};

const AssetEditorScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useAsset(id, { skip: !id });
  if (!id || query.data) return <AssetForm key={id} asset={query.data} />;
  return (
    <Screen title={t("equipment.edit")}>
      <QueryState query={query} />
    </Screen>
  );
};

export default withPermission("equipment.edit", AssetEditorScreen);
