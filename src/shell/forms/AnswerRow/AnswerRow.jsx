import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StarRatingDisplay } from "react-native-star-rating-widget";
import Column from "#atoms/Column";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import { isBlank } from "#core/forms/answers.js";
import { describeAnswer, describeRule } from "#core/forms/descriptions.js";
import MediaImage from "#shell/MediaImage";
import { useFormat } from "#src/hooks/useFormat.js";
import { colors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

const AnswerValue = ({ field: { type, label }, value, text, isFailed }) => {
  if (isBlank(value)) return <Text color="placeholder">{text}</Text>;
  if (type === "text") return <Text>{text}</Text>;
  if (type === "photo") return <MediaImage url={value} label={label} width={120} />;
  if (type === "signature")
    return <MediaImage url={value} label={label} width={180} height={96} contentFit="contain" />;
  return (
    <Row>
      {type === "rating" && (
        <View aria-hidden>
          <StarRatingDisplay rating={value} starSize={20} color={colors.action} starStyle={styles.star} />
        </View>
      )}
      <Text variant="strong" color={isFailed ? "danger" : "body"}>
        {text}
      </Text>
    </Row>
  );
};

/** One answer of a submitted `result`, for a SectionCard. `children` are its linked records and actions. */
const AnswerRow = ({ field, result, children }) => {
  const { t } = useTranslation();
  const helpers = { t, format: useFormat() };
  const value = result.answers[field.key];
  const isFailed = result.failedKeys.includes(field.key);
  const rule = describeRule(field, helpers);
  const correctiveAction = result.correctiveActions[field.key];

  return (
    <Column gap={6} style={[styles.row, isFailed && styles.failed]}>
      <Row align="flex-start">
        <Text variant="title" grow>
          {field.label}
        </Text>
        {isFailed && <Tag tone="danger" icon="alert-circle-outline" label={t("forms.failed")} />}
        {!isFailed && !isBlank(value) && Boolean(rule) && (
          <Tag tone="good" icon="checkmark" label={t("forms.passed")} />
        )}
      </Row>
      <Row wrap justify="space-between">
        <AnswerValue field={field} value={value} text={describeAnswer(field, value, helpers)} isFailed={isFailed} />
        {field.type !== "yesNo" && Boolean(rule) && <Text variant="caption">{rule}</Text>}
      </Row>
      {isFailed && (
        <Column gap={0}>
          <Text variant="label">{t("forms.log.columns.correctiveAction")}</Text>
          <Text color={correctiveAction ? "body" : "muted"}>{correctiveAction ?? t("forms.result.noAction")}</Text>
        </Column>
      )}
      {children}
    </Column>
  );
};

export default AnswerRow;
