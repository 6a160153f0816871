import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import Text from "#atoms/Text";
import { listRepeatWeekdays } from "#core/calendar/recurrence.js";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";
import { useDescribeTiming } from "../useDescribeTiming.js";

const EntrySummary = ({ entry, displayNode }) => {
  const { t } = useTranslation();
  const { formatDate, formatWeekday, timezone } = useFormat(displayNode);
  const describeTiming = useDescribeTiming();
  const { title, notes, allDay, occurrence, repeat } = entry;
  const repeatDetails = [
    repeat?.frequency === "weekly" &&
      listRepeatWeekdays(entry)
        .map((weekday) => formatWeekday(weekday))
        .join(", "),
    repeat?.until && t("calendar.untilDate", { date: formatDate(repeat.until) }),
  ];

  return (
    <>
      {Boolean(entry.voidedAt) && (
        <InlineMessage tone="warning" text={t("calendar.removed", { reason: entry.voidReason })} />
      )}
      {!occurrence && <InlineMessage text={t("fieldErrors.no_occurrence")} />}
      <Card>
        <Text variant="figure" role="heading" aria-level={2}>
          {title}
        </Text>
        {Boolean(notes) && <Text selectable>{notes}</Text>}
      </Card>
      <SectionCard>
        {occurrence && (
          <ListRow
            icon="time-outline"
            title={formatDate(allDay ? occurrence.startDate : occurrence.start, "long")}
            subtitle={describeTiming({ ...occurrence, allDay, timezone })}
          />
        )}
        {repeat && (
          <ListRow
            icon="repeat-outline"
            title={t(`calendar.every.${repeat.frequency}`, { count: repeat.interval })}
            subtitle={repeatDetails.filter(Boolean).join(" · ")}
          />
        )}
        <ListRow icon="people-outline" title={entry.nodeName} />
      </SectionCard>
    </>
  );
};

export default EntrySummary;
