import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import CostBanner from "#src/components/molecules/recipes/CostBanner/CostBanner.jsx";
import LineRow from "#src/components/molecules/recipes/LineRow/LineRow.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useRestaurant } from "#src/store/session.js";
import { useRecipe, useVoidRecipe } from "./api.js";

const RecipeDetails = ({ recipe, restaurant }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const voidRecipe = useVoidRecipe();
  const goBack = useGoBack();
  const [isVoiding, setIsVoiding] = useState(false);
  const canOverride = recipe.kind === "menuItem" && restaurant.path.slice(0, -1).includes(recipe.nodeId);

  return (
    <>
      {Boolean(recipe.voidedAt) && (
        <InlineMessage tone="warning" text={t("recipes.voided", { reason: recipe.voidReason })} />
      )}
      <CostBanner recipe={recipe} />
      <SectionCard title={t("recipes.ingredients")} total={formatMoney(recipe.plateCost)}>
        {recipe.lines.map((line, index) => (
          <LineRow
            key={index}
            line={line}
            onPress={line.recipeId && (() => router.push(`/recipes/${line.recipeId}`))}
          />
        ))}
      </SectionCard>
      <SectionCard>
        <ListRow icon="storefront-outline" title={t("recipes.usedAt")} subtitle={recipe.nodeName} />
        {recipe.aliases.length > 0 && (
          <ListRow icon="receipt-outline" title={t("recipes.aliases")} subtitle={recipe.aliases.join(", ")} />
        )}
      </SectionCard>
      {canOverride && (
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t("recipes.override", { name: restaurant.name })}
          onPress={() => router.replace(`/recipes/edit?sourceId=${recipe.id}`)}
        />
      )}
      {!recipe.isInherited && !recipe.voidedAt && (
        <Button variant="danger" label={t("void")} onPress={() => setIsVoiding(true)} />
      )}
      {isVoiding && (
        <ReasonDialog
          title={t("recipes.voidNamed", { name: recipe.name })}
          onConfirm={(reason) => voidRecipe(recipe.id, reason).then(goBack)}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </>
  );
};

const RecipeScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const restaurant = useRestaurant();
  const query = useRecipe({ id, nodeId: restaurant.id });
  const canEdit = Boolean(query.data) && !query.data.isInherited && !query.data.voidedAt;
  return (
    <Screen
      title={query.data?.name ?? t("navigation.recipes")}
      subtitle={t("recipes.costsAt", { name: restaurant.name })}
      width="form"
      actions={[
        canEdit && {
          icon: "create-outline",
          label: t("edit"),
          onPress: () => router.push(`/recipes/edit?recipeId=${id}`),
        },
      ]}
    >
      <QueryState query={query}>{(recipe) => <RecipeDetails recipe={recipe} restaurant={restaurant} />}</QueryState>
    </Screen>
  );
};

export default RecipeScreen;
