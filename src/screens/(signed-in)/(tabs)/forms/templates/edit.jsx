import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Card from "#atoms/Card";
import CheckboxField from "#atoms/CheckboxField";
import Field from "#atoms/Field";
import Grid from "#atoms/Grid";
import { FORM_LIMITS } from "#core/forms/limits.js";
import { FIELD_TYPES, templateSchema } from "#core/forms/schemas.js";
import { buildStarterTemplate, STARTER_NAMES } from "#core/forms/starters.js";
import ChipBar from "#molecules/ChipBar";
import FormField from "#molecules/FormField";
import QueryState from "#molecules/QueryState";
import SelectField from "#molecules/SelectField";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import FieldEditor from "#src/components/molecules/forms/FieldEditor/FieldEditor.jsx";
import { addRuleDefaults, FIELD_TYPE_ICONS } from "#src/components/molecules/forms/fieldTypes.js";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import FormPreview from "#src/shell/forms/FormPreview/FormPreview.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { createId } from "#src/utils/ids.js";
import { useSaveTemplate, useTemplate } from "../api.js";

const QuestionEditors = ({ form }) => {
  const { t } = useTranslation();
  const fieldArray = useFieldArray({ control: form.control, name: "fields" });
  const [expandedKey, setExpandedKey] = useState(null);
  const { fields } = fieldArray;
  const listError = form.formState.errors.fields;

  const addField = (type) => {
    const key = createId().slice(0, 8);
    fieldArray.append(addRuleDefaults({ key, type, label: "", required: type !== "photo" }), { shouldFocus: false });
    setExpandedKey(key);
  };
  return (
    <>
      {fields.map(({ id, key }, index) => (
        <FieldEditor
          key={id}
          form={form}
          fieldArray={fieldArray}
          index={index}
          isExpanded={key === expandedKey}
          onToggle={() => setExpandedKey(key === expandedKey ? null : key)}
        />
      ))}
      {fields.length < FORM_LIMITS.fieldCount && (
        <Field
          label={t("forms.builder.add")}
          error={fields.length === 0 && listError && t("forms.builder.noQuestions")}
        >
          <Grid columns={[2, 3, 3]} gap={8}>
            {FIELD_TYPES.map((type) => (
              <Button
                key={type}
                variant="secondary"
                icon={FIELD_TYPE_ICONS[type]}
                label={t(`forms.types.${type}`)}
                onPress={() => addField(type)}
              />
            ))}
          </Grid>
        </Field>
      )}
    </>
  );
};

/** Edits `template`, or creates it when it has no `id`. */
const TemplateBuilder = ({ template: { id, version, title, confidential, fields } }) => {
  const { t } = useTranslation();
  const nodeOptions = useNodeOptions();
  const saveTemplate = useSaveTemplate();
  const goBack = useGoBack();
  const [mode, setMode] = useState("edit");
  const baseVersionRef = useRef(version);

  const submitTemplate = async (values) => {
    try {
      const saved = await saveTemplate(id, { ...values, version: baseVersionRef.current });
      if (id) goBack();
      else router.replace(`/forms/templates/${saved.id}`);
    } catch (problem) {
      // The conflict's message says that saving again replaces the other user's version.
      if (problem.code === "template_version_conflict") baseVersionRef.current = problem.current.version;
      throw problem;
    }
  };
  const form = useSchemaForm({
    schema: templateSchema,
    defaultValues: { nodeId: nodeOptions[0].value, title, confidential, fields: fields.map(addRuleDefaults) },
    onSubmit: submitTemplate,
  });
  const modes = [
    { value: "edit", label: t("forms.builder.questions"), icon: "list-outline" },
    { value: "preview", label: t("forms.builder.preview"), icon: "eye-outline" },
  ];

  return (
    <FormScreen title={t(id ? "forms.builder.editTitle" : "forms.builder.newTitle")} form={form}>
      <Card>
        <FormField
          form={form}
          name="title"
          label={t("forms.builder.name")}
          hint={id && t("forms.builder.versionHint")}
        />
        {!id && nodeOptions.length > 2 && (
          <FormField form={form} name="nodeId" as={SelectField} label={t("forms.builder.node")} options={nodeOptions} />
        )}
        {!id && (
          <FormField
            form={form}
            name="confidential"
            as={CheckboxField}
            label={t("forms.builder.confidential")}
            hint={t("forms.builder.confidentialHint")}
          />
        )}
      </Card>
      <ChipBar label={t("forms.builder.mode")} options={modes} value={mode} onChange={setMode} />
      {mode === "edit" ? <QuestionEditors form={form} /> : <FormPreview fields={form.getValues("fields")} />}
    </FormScreen>
  );
};

const TemplateEditorScreen = () => {
  const { t } = useTranslation();
  const { id, copyId, starter } = useLocalSearchParams();
  const sourceId = id ?? copyId;
  const query = useTemplate(sourceId, { skip: !sourceId });

  if (STARTER_NAMES.includes(starter))
    return <TemplateBuilder template={buildStarterTemplate(starter, (key) => t(`forms.starters.${key}`))} />;
  if (!sourceId) return <TemplateBuilder template={{ title: "", confidential: false, fields: [] }} />;
  if (query.data) return <TemplateBuilder key={sourceId} template={{ ...query.data, id }} />;
  return (
    <Screen title={t("forms.builder.editTitle")}>
      <QueryState query={query} />
    </Screen>
  );
};

export default withPermission("forms.edit", TemplateEditorScreen);
