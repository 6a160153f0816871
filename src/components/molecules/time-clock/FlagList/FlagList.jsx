import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Text from "#atoms/Text";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { describeClockDrift } from "#src/components/molecules/time-clock/PunchRow/PunchRow.jsx";
import { useFormat } from "#src/hooks/useFormat.js";

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 20;

const FLAG_ICONS = {
  open: "time-outline",
  openOver16h: "alert-circle-outline",
  longSpan: "hourglass-outline",
  missingRate: "cash-outline",
  closedWithoutRate: "lock-closed-outline",
  held: "hand-left-outline",
  clockDrift: "phone-portrait-outline",
};

/** The punches and rates that need a manager. It renders nothing when `flags` is empty. */
const FlagList = ({ title, flags, getPressHandler, getTimezone }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (flags.length === 0) return null;

  const describeFlag = ({ kind, heldReason, clockDriftMinutes }) => {
    if (kind === "held") return t(`timeClock.heldReasons.${heldReason}`);
    return kind === "clockDrift" ? describeClockDrift(t, clockDriftMinutes) : t(`timeClock.flagHints.${kind}`);
  };
  const describePunch = ({ punchType = "in", at, nodeId }) =>
    at && `${t(`timeClock.types.${punchType}`)}, ${formatDateTime(at, getTimezone(nodeId))}`;

  return (
    <SectionCard title={title} total={flags.length}>
      {flags.slice(0, rowCount).map((flag, index) => (
        <ListRow
          key={index}
          icon={FLAG_ICONS[flag.kind]}
          tone="warning"
          title={flag.employee}
          subtitle={describePunch(flag)}
          onPress={getPressHandler(flag)}
        >
          <Text variant="caption" color="warning">
            {describeFlag(flag)}
          </Text>
        </ListRow>
      ))}
      {flags.length > rowCount && (
        <Button
          variant="plain"
          label={t("timeClock.showMore")}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </SectionCard>
  );
};

export default FlagList;
