import { findMark } from "#core/calendar/agenda.js";
import { useToast } from "#src/store/device.js";
import { useQueuedEntries } from "#src/store/outbox/hooks.js";
import { playSelectionHaptic } from "#src/utils/haptics.js";
import { describeProblem } from "#src/utils/problems.js";
import { useEnqueueMark } from "./api.js";

/** Lays queued marks over the data of `query`. A `target` is `{ entryId, date, nodeId }`. */
export const useTaskMarks = (query) => {
  const showToast = useToast();
  const enqueueMark = useEnqueueMark();
  const marks = useQueuedEntries(["taskMark"], query).map((entry) => entry.meta);
  return {
    isDone: (target, isDoneOnServer) => findMark(marks, target)?.done ?? isDoneOnServer,
    // Not useAction, which would ignore a second task that is ticked while the first is being stored.
    markTask: (target, done, title) =>
      enqueueMark({ ...target, done }, title).then(playSelectionHaptic, (problem) =>
        showToast(describeProblem(problem), { tone: "danger" }),
      ),
  };
};
