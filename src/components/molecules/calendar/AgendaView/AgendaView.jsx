import { useTranslation } from "react-i18next";
import RecordList from "#molecules/RecordList";
import { useFormat } from "#src/hooks/useFormat.js";
import DayCard from "../DayCard/DayCard.jsx";

const INITIAL_OVERDUE_COUNT = 3;

/** What is overdue, latest first, followed by each day from `today` that has something on it. */
const AgendaView = ({ agenda, nodeId, today, header, addActions }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const overdueItems = agenda.items.filter((item) => item.isOverdue && item.endDate < today).reverse();
  const overdueSection = {
    id: "overdue",
    title: t("calendar.overdue"),
    items: overdueItems,
    showsDates: true,
    initialCount: INITIAL_OVERDUE_COUNT,
  };
  const daySections = [...agenda.itemsByDate]
    .filter(([date]) => date >= today)
    .map(([date, items]) => ({ id: date, title: date === today ? t("today") : formatDate(date, "long"), items }));

  return (
    <RecordList
      query={agenda.query}
      records={overdueItems.length > 0 ? [overdueSection, ...daySections] : daySections}
      header={header}
      empty={{ icon: "calendar-outline", text: t("calendar.emptyAgenda"), ...addActions }}
      renderCard={({ id, ...section }) => <DayCard key={id} agenda={agenda} nodeId={nodeId} {...section} />}
    />
  );
};

export default AgendaView;
