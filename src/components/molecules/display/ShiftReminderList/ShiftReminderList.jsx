import { useTranslation } from "react-i18next";
import Avatar from "#atoms/Avatar";
import Grid from "#atoms/Grid";
import { selectShiftReminders } from "#core/display/slides.js";
import EmptyState from "#molecules/EmptyState";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";
import { useNow } from "#src/hooks/useNow.js";

/** The feed's `shifts` that the display is showing now. `onOpenSchedule` is falsy when the user may not open it. */
const ShiftReminderList = ({ shifts, restaurant, onOpenSchedule }) => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat(restaurant);
  const { currentShifts, nextShifts } = selectShiftReminders(shifts, useNow());
  const action = onOpenSchedule && { label: t("display.shifts.openSchedule"), onPress: onOpenSchedule };
  if (currentShifts.length + nextShifts.length === 0) {
    return <EmptyState icon="time-outline" text={t("display.shifts.empty")} action={action} />;
  }

  const renderShifts = (title, sectionShifts) =>
    sectionShifts.length > 0 && (
      <SectionCard title={title} total={sectionShifts.length}>
        {sectionShifts.map(({ id, name, position, start, end }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={[name, position].filter(Boolean).join(" · ")}
            subtitle={`${formatDate(start, "weekday")} · ${formatTime(start)} – ${formatTime(end)}`}
          />
        ))}
      </SectionCard>
    );
  return (
    <>
      <InlineMessage text={t("display.shifts.explanation")} action={action} />
      <Grid>
        {renderShifts(t("display.shifts.current"), currentShifts)}
        {renderShifts(t("display.shifts.next"), nextShifts)}
      </Grid>
    </>
  );
};

export default ShiftReminderList;
