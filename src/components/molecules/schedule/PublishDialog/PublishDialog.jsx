import { useTranslation } from "react-i18next";
import ConfirmDialog from "#molecules/ConfirmDialog";
import InlineMessage from "#molecules/InlineMessage";

const PublishDialog = ({ drafts, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const warnedCount = drafts.filter((shift) => shift.warnings.length > 0).length;
  const openCount = drafts.filter((shift) => !shift.employeeId).length;
  return (
    <ConfirmDialog
      title={t("schedule.week.publishTitle")}
      message={t("schedule.week.publishQuestion", { count: drafts.length })}
      confirmLabel={t("schedule.week.publish")}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {warnedCount > 0 && (
        <InlineMessage tone="warning" text={t("schedule.week.publishWarnings", { count: warnedCount })} />
      )}
      {openCount > 0 && <InlineMessage text={t("schedule.week.publishOpen", { count: openCount })} />}
    </ConfirmDialog>
  );
};

export default PublishDialog;
