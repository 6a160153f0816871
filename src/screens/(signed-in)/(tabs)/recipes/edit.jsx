import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { buildFormValues, previewRecipe } from "#core/recipes/recipeForm.js";
import { recipeSchema } from "#core/recipes/schemas.js";
import QueryState from "#molecules/QueryState";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import CostBanner from "#src/components/molecules/recipes/CostBanner/CostBanner.jsx";
import LinesField from "#src/components/molecules/recipes/LinesField/LinesField.jsx";
import RecipeFields from "#src/components/molecules/recipes/RecipeFields/RecipeFields.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { useRestaurant, useSession } from "#src/store/session.js";
import { useRecipe, useSaveRecipe } from "./api.js";
import { useIngredients } from "./useIngredients.js";

const RecipeForm = ({ recipeId, initialValues, ingredients, ...screenProps }) => {
  const nodeOptions = useNodeOptions();
  const saveRecipe = useSaveRecipe();
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema: recipeSchema,
    defaultValues: buildFormValues(initialValues),
    onSubmit: (values) => saveRecipe(recipeId, values).then(goBack),
  });
  const preview = previewRecipe(useWatch({ control: form.control }));

  return (
    <FormScreen form={form} {...screenProps}>
      <RecipeFields form={form} kind={preview.kind} canChangeKind={!recipeId} nodeOptions={nodeOptions} />
      <LinesField form={form} costedLines={preview.lines} ingredients={ingredients} />
      {preview.lines.length > 0 && <CostBanner recipe={preview} />}
    </FormScreen>
  );
};

/** Edits `recipeId`, copies `sourceId` to the restaurant, or starts a recipe from `kind`, `name` and `price`. */
const EditRecipeScreen = () => {
  const { t } = useTranslation();
  const { recipeId, sourceId, kind, name, price } = useLocalSearchParams();
  // Fixed at the start: switching restaurant in another tab would reload the form and discard its input.
  const [restaurant] = useState(useRestaurant());
  const homeNodeId = useSession().scope.nodeId;
  const loadedId = recipeId ?? sourceId;
  const recipeQuery = useRecipe({ id: loadedId, nodeId: restaurant.id }, { skip: !loadedId });
  const ingredientQuery = useIngredients(restaurant.id, recipeId);
  const pendingQuery = [ingredientQuery, loadedId && recipeQuery].find((query) => query && !query.data);
  const screenProps = {
    title: recipeId ? t("recipes.edit") : t("recipes.add"),
    subtitle: t("recipes.costsAt", { name: restaurant.name }),
  };

  if (pendingQuery) {
    return (
      <Screen {...screenProps}>
        <QueryState query={pendingQuery} />
      </Screen>
    );
  }
  const initialValues = {
    nodeId: homeNodeId,
    kind,
    name,
    price,
    ...recipeQuery.data,
    ...(sourceId && { nodeId: restaurant.id }),
  };
  return (
    <RecipeForm recipeId={recipeId} initialValues={initialValues} ingredients={ingredientQuery.data} {...screenProps} />
  );
};

export default EditRecipeScreen;
