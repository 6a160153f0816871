import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { formFieldSchema } from "#core/forms/schemas.js";
import InlineMessage from "#molecules/InlineMessage";
import QuestionCard from "../QuestionCard/QuestionCard.jsx";

/** Shows the valid ones of the unsaved `fields` as respondents will see them. Answers are discarded. */
const FormPreview = ({ fields }) => {
  const { t } = useTranslation();
  const [input, setInput] = useState({ answers: {}, correctiveActions: {} });
  const changeInput = useCallback(
    (section, key, value) =>
      setInput((previous) => ({ ...previous, [section]: { ...previous[section], [key]: value } })),
    [],
  );
  const validFields = fields.filter((field) => formFieldSchema.isValidSync(field));
  const hiddenCount = fields.length - validFields.length;
  return (
    <>
      <InlineMessage text={t("forms.builder.previewHint")} />
      {hiddenCount > 0 && (
        <InlineMessage tone="warning" text={t("forms.builder.previewHidden", { count: hiddenCount })} />
      )}
      {validFields.map((field) => (
        <QuestionCard
          key={field.key}
          field={field}
          value={input.answers[field.key]}
          correctiveAction={input.correctiveActions[field.key]}
          onChange={changeInput}
        />
      ))}
    </>
  );
};

export default FormPreview;
