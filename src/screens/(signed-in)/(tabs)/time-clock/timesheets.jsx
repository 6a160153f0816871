import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "#atoms/Avatar";
import Grid from "#atoms/Grid";
import Row from "#atoms/Row";
import SearchField from "#atoms/SearchField";
import Tag from "#atoms/Tag";
import { filterBySearch } from "#core/common/collections.js";
import { getWeekPeriod } from "#core/payroll/periods.js";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import WeekStepper from "#src/components/molecules/time-clock/WeekStepper/WeekStepper.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useRestaurant } from "#src/store/session.js";
import { useTimesheets } from "./api.js";
import { openTimesheet } from "./links.js";
import { useWorkweek } from "./useWorkweek.js";

const TimesheetsScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  const { formatHours } = useFormat();
  const { currentWeekStart } = useWorkweek();
  const [weekStart, setWeekStart] = useState(currentWeekStart);
  const [searchText, setSearchText] = useState("");
  const query = useTimesheets({ nodeId: restaurant.id, ...getWeekPeriod(weekStart) });

  const openRow = ({ employeeId }) => openTimesheet({ employeeId, date: weekStart });
  const buildTags = (row) =>
    row.flags.map((kind) => ({ label: t(`timeClock.flags.${kind}`), tone: kind === "open" ? "good" : "warning" }));
  const addAction = {
    icon: "add",
    label: t("timeClock.addWorkedTime"),
    onPress: () => router.push({ pathname: "/time-clock/worked-time", params: { date: weekStart } }),
  };
  const renderTags = (row) => (
    <Row gap={6} wrap>
      {buildTags(row).map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );

  return (
    <Screen title={t("timeClock.timesheets")} nodePicker="restaurant" scroll={false} actions={[addAction]}>
      <RecordList
        query={query}
        records={filterBySearch(query.data?.data ?? [], searchText, (row) => row.employee)}
        getKey={(row) => row.employeeId}
        header={
          <Grid>
            <WeekStepper value={weekStart} max={currentWeekStart} onChange={setWeekStart} />
            <SearchField value={searchText} onChange={setSearchText} />
          </Grid>
        }
        empty={
          searchText
            ? { icon: "search-outline", text: t("noMatches") }
            : { icon: "list-outline", text: t("timeClock.noHours"), action: addAction }
        }
        columns={[
          { label: t("payroll.employee"), flex: 2, render: (row) => row.employee },
          { label: t("status"), flex: 2, render: renderTags },
          { label: t("payroll.regularHours"), align: "right", render: (row) => formatHours(row.regularHours) },
          { label: t("payroll.overtimeHours"), align: "right", render: (row) => formatHours(row.overtimeHours) },
          { label: t("total"), align: "right", render: (row) => formatHours(row.hours) },
        ]}
        onPressRecord={openRow}
        renderCard={(row) => (
          <RecordCard
            leading={<Avatar name={row.employee} />}
            title={row.employee}
            tags={buildTags(row)}
            tone={row.flags.some((kind) => kind !== "open") ? "warning" : "action"}
            figure={t("timeClock.hours", { hours: formatHours(row.hours) })}
            figureCaption={
              Number(row.overtimeHours) > 0 && t("timeClock.overtime", { hours: formatHours(row.overtimeHours) })
            }
            onPress={() => openRow(row)}
          />
        )}
      />
    </Screen>
  );
};

export default withPermission("time.edit", TimesheetsScreen);
