import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listWeekDates } from "#core/schedule/localTime.js";
import { useAction } from "#src/hooks/useAction.js";
import { useToast } from "#src/store/device.js";
import { playSuccessHaptic } from "#src/utils/haptics.js";
import { useAutoSchedule, useCopyWeek, usePublishWeek, useUndoBatch } from "./api.js";

/** The actions on a whole week. `autoRun` is null, `{}` while solving, or `{ result }`. */
export const useWeekActions = ({ restaurant, weekStart, today }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const [autoRun, setAutoRun] = useState(null);
  const requests = { auto: useAutoSchedule(), copy: useCopyWeek(), undo: useUndoBatch(), publish: usePublishWeek() };
  // The user may have moved to another week while the solver ran. The result's buttons act on the solved week.
  const week = { nodeId: autoRun?.result?.nodeId ?? restaurant.id, weekStart: autoRun?.result?.weekStart ?? weekStart };

  const [runAutoSchedule, isSolving] = useAction(async ({ allowOvertime = true } = {}) => {
    setAutoRun({});
    try {
      setAutoRun({
        result: await requests.auto({
          ...week,
          allowOvertime,
          skipPast: listWeekDates(week.weekStart).includes(today),
        }),
      });
      playSuccessHaptic();
    } catch (problem) {
      setAutoRun(null);
      throw problem;
    }
  });
  const [copyLastWeek] = useAction(async () => {
    const { addedCount } = await requests.copy(week);
    showToast(t("schedule.week.copied", { count: addedCount }));
  });
  const [undoBatch] = useAction(async () => {
    setAutoRun(null);
    await requests.undo(week);
  });
  const publishWeek = async () => {
    await requests.publish(week);
    showToast(t("schedule.week.publishDone"));
  };

  return {
    autoRun,
    isSolving,
    runAutoSchedule,
    closeAutoRun: () => setAutoRun(null),
    copyLastWeek,
    undoBatch,
    publishWeek,
  };
};
