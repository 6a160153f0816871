import { useState } from "react";
import { useTranslation } from "react-i18next";
import { addDays } from "#core/common/time.js";
import { getLocalShiftTimes, moveShiftToDate } from "#core/schedule/localTime.js";
import { useAction } from "#src/hooks/useAction.js";
import { useToast } from "#src/store/device.js";
import { useCreateShift, useDeleteShift, useShiftAction, useUpdateShift } from "./api.js";

const DEFAULT_TIMES = { startTime: "09:00", endTime: "17:00" };

/** Adding, editing, copying and moving the shifts of the selected week. */
export const useShiftEditing = ({ restaurant, query }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createShift, updateShift, deleteShift, sendShiftAction] = [
    useCreateShift(),
    useUpdateShift(),
    useDeleteShift(),
    useShiftAction(),
  ];
  // `{ shift?, values }`: the saved shift, if any, and the dialog's initial values.
  const [editor, setEditor] = useState(null);
  const [lastTimes, setLastTimes] = useState(DEFAULT_TIMES);
  const [unconfirmedMove, setUnconfirmedMove] = useState(null);
  // A dropped shift is shown at its target until the week is fetched again.
  const [sentMove, setSentMove] = useState(null);

  const reportWarnings = ({ employeeName, warnings }) => {
    if (warnings.length === 0) return;
    const warningsText = warnings.map((warning) => t(`schedule.warnings.${warning}`)).join(", ");
    showToast(t("schedule.shift.savedWithWarnings", { name: employeeName, warnings: warningsText }), {
      tone: "warning",
    });
  };

  const saveShift = async (values) => {
    const saved = editor.shift
      ? await updateShift(editor.shift.id, values)
      : await createShift({ ...values, nodeId: restaurant.id });
    const { startTime, endTime } = getLocalShiftTimes(saved, restaurant);
    setLastTimes({ startTime, endTime });
    setEditor(null);
    reportWarnings(saved);
  };

  const removeShift = async (reason) => {
    await (reason ? sendShiftAction(editor.shift.id, "void", { reason }) : deleteShift(editor.shift.id));
    setEditor(null);
  };

  const moveShift = async ({ shift, employee, date }) => {
    const changes = {
      employeeId: employee?.id ?? null,
      ...(date !== shift.date && moveShiftToDate(shift, date, restaurant)),
    };
    setSentMove({ week: query.data, shift: { ...shift, ...changes, date } });
    try {
      reportWarnings(await updateShift(shift.id, changes));
    } catch (problem) {
      setSentMove(null);
      throw problem;
    }
  };
  const [moveDraftShift] = useAction(moveShift);

  const applySentMove = (week) => ({
    ...week,
    shifts: week.shifts.map((shift) => (shift.id === sentMove.shift.id ? sentMove.shift : shift)),
  });

  return {
    week: sentMove && sentMove.week === query.data ? applySentMove(query.data) : query.data,
    editor,
    saveShift,
    removeShift,
    addShift: ({ employee, date }) =>
      setEditor({
        values: { ...lastTimes, date, employeeId: employee?.id ?? null, position: employee?.position ?? "", note: "" },
      }),
    editShift: (shift) => {
      const { employeeId, position, note } = shift;
      setEditor({ shift, values: { ...getLocalShiftTimes(shift, restaurant), employeeId, position, note } });
    },
    copyShift: (values) => setEditor({ values: { ...values, date: addDays(editor.values.date, 1) } }),
    closeEditor: () => setEditor(null),
    dropShift: (move) => (move.shift.published ? setUnconfirmedMove(move) : moveDraftShift(move)),
    unconfirmedMove,
    confirmMove: () => moveShift(unconfirmedMove),
    closeMove: () => setUnconfirmedMove(null),
  };
};
