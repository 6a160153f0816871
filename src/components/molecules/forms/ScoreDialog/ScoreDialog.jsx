import { useTranslation } from "react-i18next";
import WorkingDialog from "#molecules/WorkingDialog";
import { useFormat } from "#src/hooks/useFormat.js";

const ScoreDialog = ({ figures: { answeredCount, failedCount, score }, onClose }) => {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  return (
    <WorkingDialog
      title={t("forms.score")}
      formula={t("forms.working.formula")}
      rows={[
        { label: t("forms.working.answered"), value: formatQuantity(answeredCount) },
        { label: t("forms.working.passed"), value: formatQuantity(answeredCount - failedCount) },
      ]}
      result={{ label: t("forms.score"), value: `${formatQuantity(score)}%` }}
      note={t("forms.working.note")}
      onClose={onClose}
    />
  );
};

export default ScoreDialog;
