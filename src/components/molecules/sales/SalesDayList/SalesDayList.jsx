import { useTranslation } from "react-i18next";
import EmptyState from "#molecules/EmptyState";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";

/** One month's days. `action` and `secondaryAction` are offered when there is none. */
const SalesDayList = ({ days, action, secondaryAction, onOpenDay }) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  return (
    <SectionCard title={t("sales.byDay")}>
      {days.map((day) => (
        <ListRow
          key={day.id}
          title={formatDate(day.date, "long")}
          subtitle={day.estimated && t("sales.estimated")}
          value={formatMoney(day.sales)}
          valueColor="action"
          onPress={() => onOpenDay(day)}
        />
      ))}
      {days.length === 0 && (
        <EmptyState icon="cash-outline" text={t("sales.empty")} action={action} secondaryAction={secondaryAction} />
      )}
    </SectionCard>
  );
};

export default SalesDayList;
