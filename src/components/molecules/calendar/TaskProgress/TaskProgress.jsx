import { useTranslation } from "react-i18next";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";
import TaskCheckbox from "../TaskCheckbox/TaskCheckbox.jsx";

/** One checkbox for each restaurant that has to do a task. */
const TaskProgress = ({ restaurants, onToggle }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const counts = {
    doneCount: restaurants.filter((restaurant) => restaurant.done).length,
    restaurantCount: restaurants.length,
  };
  const describeState = ({ done, doneAt, doneByName }) => {
    if (!done) return t("calendar.notDone");
    return doneAt ? t("calendar.doneBy", { name: doneByName, time: formatDateTime(doneAt) }) : t("sync.pending");
  };

  return (
    <SectionCard title={t("status")} total={restaurants.length > 1 ? t("calendar.progress", counts) : undefined}>
      {restaurants.map((restaurant) => (
        <ListRow
          key={restaurant.nodeId}
          title={restaurant.name}
          subtitle={describeState(restaurant)}
          leading={
            <TaskCheckbox label={restaurant.name} done={restaurant.done} onToggle={() => onToggle(restaurant)} />
          }
        />
      ))}
    </SectionCard>
  );
};

export default TaskProgress;
