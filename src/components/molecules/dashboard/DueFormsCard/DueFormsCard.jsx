import { useTranslation } from "react-i18next";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";

const MAX_ROW_COUNT = 3;

const DueFormsCard = ({ forms, onPressForm }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <SectionCard title={t("dashboard.yourForms")} total={forms.length}>
      {forms.slice(0, MAX_ROW_COUNT).map(({ id, title, status, due, timezone }) => (
        <ListRow
          key={id}
          icon="clipboard-outline"
          tone={status === "overdue" ? "warning" : "action"}
          title={title}
          subtitle={
            due && t(status === "overdue" ? "dashboard.wasDue" : "forms.dueAt", { time: formatDateTime(due, timezone) })
          }
          onPress={() => onPressForm(id)}
        />
      ))}
    </SectionCard>
  );
};

export default DueFormsCard;
