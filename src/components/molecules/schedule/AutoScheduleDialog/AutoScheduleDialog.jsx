import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import ProgressBar from "#atoms/ProgressBar";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import InlineMessage from "#molecules/InlineMessage";
import { useNow } from "#src/hooks/useNow.js";
import { getCoverageTone } from "../scheduleColors.js";
import { useScheduleFormat } from "../useScheduleFormat.js";

const TYPICAL_SOLVE_MS = 1200;
const FRAME_MS = 80;

/** The server reports no progress, so the bar is an estimate that nears its end as time passes. */
const SolveProgress = ({ neededHours }) => {
  const { t } = useTranslation();
  const [startedAt] = useState(Date.now);
  const elapsedMs = useNow(FRAME_MS) - startedAt;
  const text = t("schedule.auto.running", { hours: useScheduleFormat().formatQuantity(neededHours) });
  return (
    <>
      <Text variant="title">{text}</Text>
      <ProgressBar label={text} value={1 - Math.exp(-elapsedMs / TYPICAL_SOLVE_MS)} />
    </>
  );
};

const DayCoverage = ({ day, today }) => {
  const { t } = useTranslation();
  const { describeCoverage, describeGap, formatDate } = useScheduleFormat();
  const tone = getCoverageTone(day, today);
  const isPartlyPassed = day.date === today && day.gap?.reason === "understaffed";
  return (
    <Column gap={4}>
      <Row>
        <Text variant="title" grow>
          {formatDate(day.date, "weekday")}
        </Text>
        <Text>{describeCoverage(day)}</Text>
      </Row>
      <ProgressBar label={formatDate(day.date, "long")} value={Number(day.coveragePct) / 100} tone={tone} />
      {day.gap && (
        <Text variant="caption" color={tone}>
          {isPartlyPassed ? t("schedule.gaps.partlyPassed") : describeGap(day, today)}
        </Text>
      )}
    </Column>
  );
};

/** Shows progress until `result` arrives, then each day's coverage and the reason for any gap. */
const AutoScheduleDialog = ({ neededHours, result, today, onRedoWithoutOvertime, onUndo, onClose }) => {
  const { t } = useTranslation();
  const { formatQuantity } = useScheduleFormat();
  const hasNewShifts = result?.addedCount > 0;
  const footer = result && (
    <>
      {hasNewShifts && <Button variant="plain" label={t("schedule.week.undo")} onPress={onUndo} />}
      <Button label={t("schedule.auto.review")} onPress={onClose} />
    </>
  );

  return (
    <Dialog title={t("schedule.auto.title")} footer={footer} onClose={onClose}>
      {result ? (
        <InlineMessage
          tone={hasNewShifts ? "good" : "neutral"}
          text={t("schedule.auto.added", { count: result.addedCount })}
        />
      ) : (
        <SolveProgress neededHours={neededHours} />
      )}
      {hasNewShifts && Number(result.totals.overtimeHours) > 0 && (
        <InlineMessage
          tone="warning"
          text={t("schedule.auto.overtime", { hours: formatQuantity(result.totals.overtimeHours) })}
          action={{ label: t("schedule.auto.withoutOvertime"), onPress: onRedoWithoutOvertime }}
        />
      )}
      {result?.days.map((day) => (
        <DayCoverage key={day.date} day={day} today={today} />
      ))}
      <Text variant="caption">
        {t("schedule.auto.keeps")} {t("schedule.minorRules")}
      </Text>
    </Dialog>
  );
};

export default AutoScheduleDialog;
