import { useTranslation } from "react-i18next";
import ConfirmDialog from "#molecules/ConfirmDialog";
import InlineMessage from "#molecules/InlineMessage";
import { useFormat } from "#src/hooks/useFormat.js";

/** Asks before a dragged, published shift moves, since a slip of the hand would notify people. */
const MoveShiftDialog = ({ move: { employee, date }, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const message = t("schedule.shift.moveTo", {
    name: employee?.name ?? t("schedule.openShifts"),
    date: formatDate(date, "long"),
  });
  return (
    <ConfirmDialog
      title={t("schedule.shift.move")}
      message={message}
      confirmLabel={t("schedule.shift.move")}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <InlineMessage text={t("schedule.shift.publishedNote")} />
    </ConfirmDialog>
  );
};

export default MoveShiftDialog;
