import { useTranslation } from "react-i18next";
import { buildAnswer, QUESTION_OPTIONS } from "#core/imports/mapping.js";
import ChoiceField from "#molecules/ChoiceField";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";

/** Each ambiguity of a preview, with what its example means under either answer. */
const QuestionsCard = ({ questions, onCorrect }) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  // A number is shown without grouping, which is the very thing in question.
  const formatters = { dateOrder: formatDate, decimalMark: String, overlap: formatMoney };

  const listOptions = ({ setting, readings }) =>
    QUESTION_OPTIONS[setting].map((value, index) => ({
      value,
      label: t(`imports.questions.${setting}.${value}`, { reading: readings && formatters[setting](readings[index]) }),
    }));

  return (
    <SectionCard title={t("imports.questions.title")} padded>
      {questions.map((question, index) => (
        <ChoiceField
          key={index}
          label={t(`imports.questions.${question.setting}.text`, { replace: question })}
          options={listOptions(question)}
          value={question.answer}
          onChange={(answer) => onCorrect(buildAnswer(question, answer))}
        />
      ))}
    </SectionCard>
  );
};

export default QuestionsCard;
