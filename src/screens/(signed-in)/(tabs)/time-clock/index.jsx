import { useTranslation } from "react-i18next";
import SyncBadge from "#atoms/SyncBadge";
import EmptyState from "#molecules/EmptyState";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import ClockPanel from "#src/components/molecules/time-clock/ClockPanel/ClockPanel.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { useRestaurant } from "#src/store/session.js";
import { useClock } from "./useClock.js";

const PUNCH_TONES = { in: "good", out: "danger", breakStart: "warning", breakEnd: "good" };

const TimeClockScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  const { formatTime } = useFormat(restaurant);
  const clock = useClock(restaurant);
  return (
    <Screen title={t("navigation.time-clock")} nodePicker="restaurant">
      <QueryState query={clock.query}>{() => <ClockPanel clock={clock} restaurant={restaurant} />}</QueryState>
      <SectionCard title={t("timeClock.today")}>
        {clock.punches.map(({ id, type, at, isPending = false }) => (
          <ListRow
            key={id}
            barTone={PUNCH_TONES[type]}
            title={t(`timeClock.types.${type}`)}
            value={formatTime(at)}
            trailing={<SyncBadge isPending={isPending} />}
          />
        ))}
        {clock.punches.length === 0 && <EmptyState icon="time-outline" text={t("timeClock.empty")} />}
      </SectionCard>
    </Screen>
  );
};

export default TimeClockScreen;
