import { memo, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import DecimalField from "#atoms/DecimalField";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import TextField from "#atoms/TextField";
import { LIMITS } from "#core/common/limits.js";
import { isAnswerFailed, parseAnswer } from "#core/forms/answers.js";
import { describeRule } from "#core/forms/descriptions.js";
import PhotoField from "#shell/PhotoField";
import RatingField from "#src/components/molecules/forms/RatingField/RatingField.jsx";
import YesNoField from "#src/components/molecules/forms/YesNoField/YesNoField.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import SignatureField from "../SignatureField/SignatureField.jsx";

const TYPING_DEBOUNCE_MS = 700;

const INPUT_RENDERERS = {
  yesNo: (props) => <YesNoField {...props} />,
  number: (props, field) => <DecimalField allowNegative suffix={field.unit} {...props} />,
  text: (props) => <TextField multiline maxLength={LIMITS.textLength} {...props} />,
  photo: ({ value, onChange, ...props }) => (
    <PhotoField maxCount={1} value={value ? [value] : []} onChange={([url]) => onChange(url ?? null)} {...props} />
  ),
  signature: (props) => <SignatureField {...props} />,
  rating: (props) => <RatingField {...props} />,
};

/** Whether to show `value` as failed. A number is debounced, because "1" and "14" precede a passing "140". */
const useFailureState = (field, value) => {
  const isFailed = isAnswerFailed(field, parseAnswer(field, value).value);
  const [isDebouncedFailure, setIsDebouncedFailure] = useState(isFailed);
  useEffect(() => {
    if (isFailed === isDebouncedFailure) return undefined;
    const timer = setTimeout(() => setIsDebouncedFailure(isFailed), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isFailed, isDebouncedFailure, value]);
  return isFailed && (field.type !== "number" || isDebouncedFailure);
};

/**
 * One question with its input. A failed answer adds the corrective action's input.
 * @param {(section: "answers" | "correctiveActions", key: string, value: unknown) => void} props.onChange
 * @param {string} [props.actionHint] Shown under the corrective action.
 */
const QuestionCard = ({ field, value, correctiveAction, actionHint, error, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isFailed = useFailureState(field, value);
  // Showing the expected answer of a yes/no question in advance would lead the respondent.
  const hint = field.type === "yesNo" && !isFailed ? "" : describeRule(field, { t, format });
  const changeAnswer = (answer) => onChange("answers", field.key, answer);

  return (
    <Card>
      <Row align="flex-start">
        <Text variant="title" grow>
          {field.label}
        </Text>
        {isFailed && <Tag tone="danger" icon="alert-circle-outline" label={t("forms.failed")} />}
        {!isFailed && field.required && <Tag label={t("forms.required")} />}
      </Row>
      {INPUT_RENDERERS[field.type](
        { label: field.label, hideLabel: true, hint, error, value, onChange: changeAnswer },
        field,
      )}
      {isFailed && (
        <TextField
          multiline
          maxLength={LIMITS.textLength}
          label={t("forms.fill.correctiveAction")}
          hint={actionHint}
          value={correctiveAction}
          onChange={(text) => onChange("correctiveActions", field.key, text)}
        />
      )}
    </Card>
  );
};

export default memo(QuestionCard);
