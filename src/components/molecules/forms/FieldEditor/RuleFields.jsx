import { useTranslation } from "react-i18next";
import DecimalField from "#atoms/DecimalField";
import Grid from "#atoms/Grid";
import Text from "#atoms/Text";
import ChoiceField from "#molecules/ChoiceField";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";

const MINIMUM_RATINGS = [2, 3, 4, 5];

const ExpectedAnswerField = (props) => {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t("yes") },
    { value: false, label: t("no") },
    { value: null, label: t("forms.builder.either") },
  ];
  return <ChoiceField options={options} {...props} />;
};

const MinimumRatingField = ({ value, ...props }) => {
  const { t } = useTranslation();
  const options = [
    { value: "", label: t("forms.builder.anyRating") },
    ...MINIMUM_RATINGS.map((count) => ({ value: String(count), label: t("forms.rule.rating", { count }) })),
  ];
  return (
    <SelectField {...props} options={options} value={value ?? ""} onChange={(min) => props.onChange(min || null)} />
  );
};

/** The inputs that decide which answers pass the field of `type` at `path`. */
const RuleFields = ({ form, path, type }) => {
  const { t } = useTranslation();
  const label = t("forms.builder.passingAnswer");
  if (type === "yesNo")
    return <FormField form={form} name={`${path}.expected`} as={ExpectedAnswerField} label={label} />;
  if (type === "rating") return <FormField form={form} name={`${path}.min`} as={MinimumRatingField} label={label} />;
  if (type !== "number") return null;
  return (
    <>
      <Grid columns={3} gap={8}>
        <FormField form={form} name={`${path}.min`} as={DecimalField} allowNegative label={t("forms.builder.min")} />
        <FormField form={form} name={`${path}.max`} as={DecimalField} allowNegative label={t("forms.builder.max")} />
        <FormField form={form} name={`${path}.unit`} autoCapitalize="none" label={t("forms.builder.unit")} />
      </Grid>
      <Text variant="caption">{t("forms.builder.limitsHint")}</Text>
    </>
  );
};

export default RuleFields;
