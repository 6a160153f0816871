import { useTranslation } from "react-i18next";
import Text from "#atoms/Text";
import { isPunchCounted } from "#core/time-clock/spans.js";
import ListRow from "#molecules/ListRow";
import { useFormat } from "#src/hooks/useFormat.js";

const PUNCH_TONES = { in: "good", out: "danger", breakStart: "warning", breakEnd: "good" };

export const describeClockDrift = (t, minutes) =>
  t(minutes > 0 ? "timeClock.clockFast" : "timeClock.clockSlow", { minutes: Math.abs(minutes) });

/** One punch with its flags and every manager's version. `timezone` is its restaurant's. */
const PunchRow = ({ punch, timezone, trailing, onPress }) => {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useFormat({ timezone });
  const { type, at, heldReason, voidedAt, clockDriftMinutes, versions = [] } = punch;

  const describeValues = (values) => values && `${t(`timeClock.types.${values.type}`)}, ${formatDateTime(values.at)}`;
  const describeVersion = ({ action, editorName, editedAt, reason, before }) =>
    t(`timeClock.versions.${action}`, {
      name: editorName,
      time: formatDateTime(editedAt),
      previous: describeValues(before),
      reason,
    });

  return (
    <ListRow
      barTone={isPunchCounted(punch) ? PUNCH_TONES[type] : "neutral"}
      title={t(`timeClock.types.${type}`)}
      value={formatTime(at)}
      valueCaption={voidedAt ? t("voided") : formatDate(at, "weekday")}
      valueColor={isPunchCounted(punch) ? "body" : "muted"}
      trailing={trailing}
      onPress={onPress}
    >
      {Boolean(heldReason) && !voidedAt && (
        <Text variant="caption" color="warning">
          {t(`timeClock.heldReasons.${heldReason}`)}
        </Text>
      )}
      {Boolean(clockDriftMinutes) && (
        <Text variant="caption" color="warning">
          {describeClockDrift(t, clockDriftMinutes)}
        </Text>
      )}
      {versions.map((version, index) => (
        <Text key={index} variant="caption">
          {describeVersion(version)}
        </Text>
      ))}
    </ListRow>
  );
};

export default PunchRow;
