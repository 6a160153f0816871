import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import SearchField from "#atoms/SearchField";
import { filterBySearch } from "#core/common/collections.js";
import { RECIPE_KINDS } from "#core/recipes/schemas.js";
import ActionTiles from "#molecules/ActionTiles";
import ChipBar from "#molecules/ChipBar";
import Screen from "#shell/Screen";
import RecipeList from "#src/components/molecules/recipes/RecipeList/RecipeList.jsx";
import TheoreticalBanner from "#src/components/molecules/recipes/TheoreticalBanner/TheoreticalBanner.jsx";
import { usePermission, useRestaurant } from "#src/store/session.js";
import { useRecipes, useTheoreticalCost, useUnmatchedItems } from "./api.js";
import { usePeriod } from "./usePeriod.js";

// One more than the badge can show.
const BADGE_LIMIT = 100;

const RecipesScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  const canViewReports = usePermission("reports.view");
  const { params } = usePeriod(restaurant);
  const query = useRecipes(restaurant.id);
  const report = useTheoreticalCost(params, { skip: !canViewReports }).data;
  const unmatchedItems = useUnmatchedItems({ ...params, limit: BADGE_LIMIT }, { skip: !canViewReports }).data;
  const [kind, setKind] = useState("menuItem");
  const [searchText, setSearchText] = useState("");
  const recipesOfKind = (query.data ?? []).filter((recipe) => recipe.kind === kind);

  const addAction = { icon: "add", label: t("recipes.add"), onPress: () => router.push(`/recipes/edit?kind=${kind}`) };
  const importAction = {
    icon: "download-outline",
    label: t("recipes.import"),
    onPress: () => router.navigate("/imports?kind=recipes"),
  };
  const tiles = [
    canViewReports && {
      icon: "git-compare-outline",
      label: t("recipes.usage"),
      onPress: () => router.push("/recipes/usage"),
    },
    canViewReports && {
      icon: "help-circle-outline",
      label: t("recipes.unmatched"),
      badgeCount: unmatchedItems?.length,
      onPress: () => router.push("/recipes/unmatched"),
    },
    importAction,
  ];
  const empty =
    recipesOfKind.length > 0
      ? { icon: "search-outline", text: t("noMatches") }
      : { icon: "restaurant-outline", text: t(`recipes.empty.${kind}`), action: addAction };

  return (
    <Screen title={t("navigation.recipes")} nodePicker="restaurant" scroll={false} actions={[addAction]}>
      <RecipeList
        query={query}
        kind={kind}
        records={filterBySearch(recipesOfKind, searchText, (recipe) =>
          [recipe.name, ...recipe.lines.map((line) => line.name)].join(" "),
        )}
        empty={empty}
        onOpen={(recipe) => router.push(`/recipes/${recipe.id}`)}
        header={
          <>
            {report && query.data?.length > 0 && <TheoreticalBanner report={report} period={params} />}
            <ActionTiles actions={tiles} />
            <SearchField label={t("recipes.search")} value={searchText} onChange={setSearchText} />
            <ChipBar
              label={t("recipes.kind")}
              options={RECIPE_KINDS.map((value) => ({ value, label: t(`recipes.kindGroups.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
          </>
        }
      />
    </Screen>
  );
};

export default RecipesScreen;
