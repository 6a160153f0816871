import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { calculateMeanPrice } from "#core/recipes/recipeForm.js";
import OptionDialog from "#molecules/OptionDialog";
import PeriodPicker from "#molecules/PeriodPicker";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import { useAction } from "#src/hooks/useAction.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useToast } from "#src/store/device.js";
import { useRestaurant } from "#src/store/session.js";
import { useRecipes, useSaveRecipe, useUnmatchedItems } from "./api.js";
import { usePeriod } from "./usePeriod.js";

const UnmatchedScreen = () => {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const showToast = useToast();
  const restaurant = useRestaurant();
  const { params, pickerProps } = usePeriod(restaurant);
  const query = useUnmatchedItems(params);
  const menuItems = (useRecipes(restaurant.id).data ?? []).filter(
    (recipe) => recipe.kind === "menuItem" && !recipe.isInherited,
  );
  const saveRecipe = useSaveRecipe();
  const [matchedName, setMatchedName] = useState(null);
  const [addAlias] = useAction(async (recipeId) => {
    const { name, aliases } = menuItems.find(({ id }) => id === recipeId);
    await saveRecipe(recipeId, { aliases: [...aliases, matchedName] });
    showToast(t("recipes.matched", { alias: matchedName, name }));
  });

  const renderCard = (item) => (
    <RecordCard
      tone="warning"
      title={item.name}
      subtitle={t("recipes.soldCount", { qty: formatQuantity(item.qty) })}
      figure={formatMoney(item.sales)}
    >
      <Row wrap>
        <Button
          variant="secondary"
          label={t("recipes.add")}
          onPress={() =>
            router.push({ pathname: "/recipes/edit", params: { name: item.name, price: calculateMeanPrice(item) } })
          }
        />
        {menuItems.length > 0 && (
          <Button variant="plain" label={t("recipes.match")} onPress={() => setMatchedName(item.name)} />
        )}
      </Row>
    </RecordCard>
  );

  return (
    <Screen title={t("recipes.unmatched")} nodePicker="restaurant" width="form" scroll={false}>
      <RecordList
        query={query}
        getKey={(item) => item.nameKey}
        header={<PeriodPicker {...pickerProps} />}
        empty={{ icon: "checkmark-done-outline", text: t("recipes.noUnmatched") }}
        renderCard={renderCard}
      />
      {matchedName !== null && (
        <OptionDialog
          title={t("recipes.matchTitle", { name: matchedName })}
          options={menuItems.map(({ id, name }) => ({ value: id, label: name }))}
          onSelect={addAlias}
          onClose={() => setMatchedName(null)}
        />
      )}
    </Screen>
  );
};

export default withPermission("reports.view", UnmatchedScreen);
