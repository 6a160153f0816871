import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import ProgressBar from "#atoms/ProgressBar";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { isBlank } from "#core/forms/answers.js";
import InlineMessage from "#molecules/InlineMessage";
import { useFormat } from "#src/hooks/useFormat.js";

const FillProgress = ({ form: { fields, due, subjectName }, answers, restaurant, isSaved }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat(restaurant);
  const answeredCount = fields.filter(({ key }) => !isBlank(answers[key])).length;
  const label = t("forms.fill.progress", { answeredCount, fieldCount: fields.length });
  const dueText = due ? t("forms.dueAt", { time: formatDateTime(due) }) : "";
  return (
    <Column gap={6}>
      {Boolean(subjectName) && (
        <InlineMessage icon="lock-closed-outline" text={t("forms.fill.about", { name: subjectName })} />
      )}
      <Row wrap justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="caption">{isSaved ? t("forms.fill.saved") : dueText}</Text>
      </Row>
      <ProgressBar value={answeredCount / fields.length} label={label} />
    </Column>
  );
};

export default FillProgress;
