import { useState } from "react";
import { useTranslation } from "react-i18next";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import DayForecast from "#src/components/molecules/schedule/DayForecast/DayForecast.jsx";
import DayStrip from "#src/components/molecules/schedule/DayStrip/DayStrip.jsx";
import MinimumCrewDialog from "#src/components/molecules/schedule/MinimumCrewDialog/MinimumCrewDialog.jsx";
import OverrideDialog from "#src/components/molecules/schedule/OverrideDialog/OverrideDialog.jsx";
import WeekPicker from "#src/components/molecules/schedule/WeekPicker/WeekPicker.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useOverrideForecast, useSaveMinimumCrew } from "./api.js";
import { useSelectedWeek } from "./useSelectedWeek.js";

const ForecastScreen = () => {
  const { t } = useTranslation();
  const selection = useSelectedWeek();
  const overrideForecast = useOverrideForecast();
  const saveMinimumCrew = useSaveMinimumCrew();
  const [openDialog, setOpenDialog] = useState(null);
  const { restaurant, date, query } = selection;
  const [resetForecast] = useAction(() => overrideForecast({ nodeId: restaurant.id, date, sales: null }));
  const closeDialog = () => setOpenDialog(null);

  const renderWeek = (week) => {
    const day = week.days.find((candidate) => candidate.date === date);
    const crewText = week.minimumCrew.map(({ position, count }) => `${position} × ${count}`).join(", ");
    return (
      <>
        <DayForecast
          day={day}
          today={selection.today}
          restaurant={restaurant}
          onOverride={() => setOpenDialog("override")}
          onReset={resetForecast}
        />
        <SectionCard>
          <ListRow
            icon="people-outline"
            title={t("schedule.crew.title")}
            subtitle={crewText || t("schedule.crew.none")}
            onPress={() => setOpenDialog("crew")}
          />
        </SectionCard>
        {openDialog === "override" && (
          <OverrideDialog forecast={day.forecast} onSave={overrideForecast} onClose={closeDialog} />
        )}
        {openDialog === "crew" && <MinimumCrewDialog week={week} onSave={saveMinimumCrew} onClose={closeDialog} />}
      </>
    );
  };

  return (
    <Screen title={t("schedule.forecast.title")} nodePicker="restaurant">
      <WeekPicker selection={selection}>
        <DayStrip selection={selection} days={query.data?.days} />
      </WeekPicker>
      <QueryState query={query}>{renderWeek}</QueryState>
    </Screen>
  );
};

export default withPermission("schedule.edit", ForecastScreen);
