import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import PunchRow from "#src/components/molecules/time-clock/PunchRow/PunchRow.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { styles } from "./styles.js";

const SpanRows = ({ span, actions }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormat(span);
  const [isExpanded, setIsExpanded] = useState(span.flag !== null);
  const { punches, isOpen, flag } = span;
  const breakCount = punches.filter((punch) => punch.type === "breakStart").length;
  const endText = isOpen ? t("timeClock.noPunchOut") : formatTime(punches.at(-1).at);

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.summary}>
        <Column gap={3} grow>
          <Text variant="title">{`${formatTime(punches[0].at)} – ${endText}`}</Text>
          <Row gap={6} wrap>
            <Text variant="caption">{`${span.nodeName} · ${t("timeClock.breakCount", { count: breakCount })}`}</Text>
            {flag !== null && <Tag tone="warning" label={t(`timeClock.flags.${flag}`)} />}
            {punches.some((punch) => punch.editedBy) && <Tag icon="create-outline" label={t("timeClock.edited")} />}
          </Row>
        </Column>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={16} color="placeholder" />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {punches.map((punch) => (
            <PunchRow
              key={punch.id}
              punch={punch}
              timezone={span.timezone}
              onPress={actions && (() => actions.editPunch(punch, span))}
            />
          ))}
          {actions && (
            <Row wrap justify="flex-end" style={styles.actions}>
              <Button variant="secondary" label={t("timeClock.addBreak")} onPress={() => actions.addBreak(span)} />
              {isOpen && <Button label={t("timeClock.addPunchOut")} onPress={() => actions.closeSpan(span)} />}
            </Row>
          )}
        </View>
      )}
    </>
  );
};

/** One day of a timesheet. `actions` (`{ editPunch, addBreak, closeSpan }`) is undefined for staff. */
const TimesheetDay = ({ day, actions }) => {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useFormat();
  return (
    <SectionCard title={formatDate(day.date, "long")} total={t("timeClock.hours", { hours: formatHours(day.hours) })}>
      {day.spans.length === 0 && Number(day.hours) > 0 && (
        <ListRow icon="moon-outline" title={t("timeClock.continuedShift")} />
      )}
      {day.spans.map((span) => (
        <SpanRows key={span.punches[0].id} span={span} actions={actions} />
      ))}
      {day.uncountedPunches.map((punch) => (
        <PunchRow
          key={punch.id}
          punch={punch}
          timezone={punch.timezone}
          onPress={actions && !punch.voidedAt ? () => actions.editPunch(punch) : undefined}
        />
      ))}
    </SectionCard>
  );
};

export default TimesheetDay;
