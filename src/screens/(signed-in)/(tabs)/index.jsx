import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import Grid from "#atoms/Grid";
import QueryState from "#molecules/QueryState";
import StatTile from "#molecules/StatTile";
import Screen from "#shell/Screen";
import { useFormat } from "#src/hooks/useFormat.js";
import { useSelectedNode } from "#src/store/session.js";
import { useDashboard } from "./api.js";
import { buildTiles } from "./dashboardTiles.js";

const DashboardScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useDashboard(useSelectedNode().id);
  return (
    <Screen title={t("navigation.index")} nodePicker="any">
      <QueryState query={query}>
        {(dashboard) => (
          <Grid columns={[2, 3, 3]} gap={10}>
            {buildTiles(dashboard, { t, format }).map(({ path, ...tile }) => (
              <StatTile key={path} {...tile} onPress={() => router.push(path)} />
            ))}
          </Grid>
        )}
      </QueryState>
    </Screen>
  );
};

export default DashboardScreen;
