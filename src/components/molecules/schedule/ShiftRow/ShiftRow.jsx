import { useTranslation } from "react-i18next";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import ListRow from "#molecules/ListRow";
import { useScheduleFormat } from "../useScheduleFormat.js";
import WarningTags from "../WarningTags/WarningTags.jsx";

/** A published shift, under the calendar date on which it starts. `children` go below it. */
const ShiftRow = ({ shift, caption, onPress, children }) => {
  const { t } = useTranslation();
  const { formatDate, formatShiftHours, formatShiftTimes } = useScheduleFormat();
  return (
    <>
      <ListRow
        barTone={shift.offerStatus === "claimed" ? "warning" : "action"}
        title={formatDate(shift.start, "weekday", shift.timezone)}
        value={t("schedule.hours", { hours: formatShiftHours(shift) })}
        onPress={onPress}
      >
        <Text>{formatShiftTimes(shift)}</Text>
        <Text variant="caption">{[shift.position, shift.nodeName, shift.note].filter(Boolean).join(" · ")}</Text>
        {Boolean(caption) && <Text variant="label">{caption}</Text>}
        {Boolean(shift.offerStatus) && (!caption || shift.offerStatus === "claimed") && (
          <Row>
            <Tag tone="warning" label={t(`schedule.offers.statuses.${shift.offerStatus}`)} />
          </Row>
        )}
        <WarningTags warnings={shift.warnings} />
      </ListRow>
      {children}
    </>
  );
};

export default ShiftRow;
