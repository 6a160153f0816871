import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import CheckboxField from "#atoms/CheckboxField";
import Column from "#atoms/Column";
import IconButton from "#atoms/IconButton";
import IconTile from "#atoms/IconTile";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { FIELD_TYPES } from "#core/forms/schemas.js";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import { addRuleDefaults, FIELD_TYPE_ICONS } from "../fieldTypes.js";
import RuleFields from "./RuleFields.jsx";
import { styles } from "./styles.js";

/** Edits `fields[index]` of the template `form`. `fieldArray` is that path's useFieldArray result. */
const FieldEditor = ({ form, fieldArray, index, isExpanded, onToggle }) => {
  const { t } = useTranslation();
  const path = `fields.${index}`;
  const { key, type, label, required } = useWatch({ control: form.control, name: path }) ?? fieldArray.fields[index];
  const title = label || t("forms.builder.untitled", { number: index + 1 });
  const hasError = Boolean(form.formState.errors.fields?.[index]);
  const summary = [t(`forms.types.${type}`), required && t("forms.required")].filter(Boolean).join(" · ");

  return (
    <Card>
      <Row gap={0}>
        <Touchable
          label={t("forms.builder.editQuestion", { title })}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.summary}
        >
          <IconTile icon={FIELD_TYPE_ICONS[type]} tone={hasError ? "danger" : "action"} />
          <Column gap={0} grow>
            <Text variant="title" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color={hasError ? "danger" : "muted"}>
              {hasError ? t("forms.builder.incomplete") : summary}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="arrow-up"
          label={t("forms.builder.moveUp", { title })}
          disabled={index === 0}
          onPress={() => fieldArray.move(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t("forms.builder.moveDown", { title })}
          disabled={index === fieldArray.fields.length - 1}
          onPress={() => fieldArray.move(index, index + 1)}
        />
      </Row>
      {isExpanded && (
        <>
          <FormField form={form} name={`${path}.label`} label={t("forms.builder.question")} />
          <SelectField
            label={t("forms.builder.type")}
            options={FIELD_TYPES.map((value) => ({ value, label: t(`forms.types.${value}`) }))}
            value={type}
            // The old type's limits are dropped with it.
            onChange={(nextType) =>
              nextType !== type && fieldArray.update(index, addRuleDefaults({ key, type: nextType, label, required }))
            }
          />
          <RuleFields form={form} path={path} type={type} />
          <Row justify="space-between">
            <Column grow>
              <FormField form={form} name={`${path}.required`} as={CheckboxField} label={t("forms.required")} />
            </Column>
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t("forms.builder.remove", { title })}
              onPress={() => fieldArray.remove(index)}
            />
          </Row>
        </>
      )}
    </Card>
  );
};

export default FieldEditor;
