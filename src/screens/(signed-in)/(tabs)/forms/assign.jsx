import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import * as yup from "yup";
import Card from "#atoms/Card";
import Text from "#atoms/Text";
import { assignmentBatchSchema, FREQUENCIES, repeatSchema } from "#core/forms/schemas.js";
import FormField from "#molecules/FormField";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import SelectField from "#molecules/SelectField";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import AssigneesField from "#src/components/molecules/forms/AssigneesField/AssigneesField.jsx";
import ScheduleFields from "#src/components/molecules/forms/ScheduleFields/ScheduleFields.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useToday } from "#src/hooks/useNow.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useToast } from "#src/store/device.js";
import { useNode, useSelectedNode } from "#src/store/session.js";
import { useAssignBatch, useParticipants, useRepeat, useSaveRepeat, useTemplates } from "./api.js";

const DEFAULT_DUE_TIME = "23:59";

const schema = yup.lazy(({ frequency }) => (frequency === "once" ? assignmentBatchSchema : repeatSchema));

const AudienceFields = ({ form, node, isConfidential }) => {
  const { t } = useTranslation();
  const isRestaurant = node?.type === "restaurant";
  const query = useParticipants(node?.id, { skip: !isRestaurant });
  if (!isRestaurant) {
    return (
      <Text color={isConfidential ? "danger" : "muted"}>
        {t(isConfidential ? "forms.assign.reviewNeedsRestaurant" : "forms.assign.everyRestaurant")}
      </Text>
    );
  }
  return (
    <QueryState query={query}>
      {({ assignees, subjects }) => (
        <>
          {isConfidential && (
            <FormField
              form={form}
              name="subjectId"
              as={SelectField}
              label={t("forms.assign.subject")}
              hint={subjects.length === 0 && t("forms.assign.noSubjects")}
              options={subjects.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
          {!isConfidential && <Text color="muted">{t("forms.assign.peopleHint")}</Text>}
          <FormField
            form={form}
            name="assigneeIds"
            as={AssigneesField}
            label={t(isConfidential ? "forms.assign.reviewer" : "forms.assign.people")}
            assignees={assignees}
          />
        </>
      )}
    </QueryState>
  );
};

/** Creates assignments or a repeat from `defaults`, or edits `repeat`. */
const AssignForm = ({ repeat, defaults = {} }) => {
  const { t } = useTranslation();
  const selectedNode = useSelectedNode();
  // The due date is a calendar date, so the business day's start does not apply.
  const today = useToday({ timezone: selectedNode.timezone });
  const nodeOptions = useNodeOptions();
  const assignBatch = useAssignBatch();
  const saveRepeat = useSaveRepeat();
  const showToast = useToast();
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema,
    defaultValues: repeat ?? {
      templateId: defaults.templateId,
      nodeId: defaults.nodeId ?? selectedNode.id,
      frequency: defaults.frequency ?? "once",
      assigneeIds: [],
      date: today,
      time: DEFAULT_DUE_TIME,
      weekdays: [],
      times: [null],
    },
    onSubmit: async (values) => {
      await (values.frequency ? saveRepeat(repeat?.id, values) : assignBatch(values));
      showToast(t(values.frequency ? "forms.repeats.saved" : "forms.assign.saved"));
      goBack();
    },
  });
  const [nodeId, templateId, frequency] = form.watch(["nodeId", "templateId", "frequency"]);
  const node = useNode(nodeId);
  const templates = (useTemplates(nodeId).data ?? []).filter((template) => node?.path.includes(template.nodeId));
  const isConfidentialTemplate = (id) => Boolean(templates.find((template) => template.id === id)?.confidential);
  const isConfidential = isConfidentialTemplate(templateId);

  const resetForTemplate = (id) => {
    form.setValue("subjectId", null);
    if (isConfidentialTemplate(id)) form.setValue("frequency", "once");
  };
  const frequencies = [...(repeat ? [] : ["once"]), ...(isConfidential ? [] : FREQUENCIES)];

  return (
    <FormScreen
      title={repeat?.title ?? t("forms.assign.title")}
      subtitle={repeat && node?.name}
      form={form}
      submitLabel={t(repeat ? "save" : "forms.assign.submit")}
    >
      {!repeat && (
        <Card>
          <FormField
            form={form}
            name="templateId"
            as={SelectField}
            label={t("forms.log.columns.form")}
            options={templates.map(({ id, title }) => ({ value: id, label: title }))}
            onChange={resetForTemplate}
          />
          {nodeOptions.length > 1 && (
            <FormField
              form={form}
              name="nodeId"
              as={SelectField}
              label={t("forms.assign.node")}
              options={nodeOptions}
              onChange={() => form.setValue("assigneeIds", [])}
            />
          )}
        </Card>
      )}
      <SectionCard title={t("forms.assign.when")} padded>
        <ScheduleFields form={form} frequencies={frequencies} />
        {frequency !== "once" && (
          <Text variant="caption">{t(repeat ? "forms.repeats.editHint" : "forms.repeats.createHint")}</Text>
        )}
      </SectionCard>
      <SectionCard title={t("forms.assign.who")} padded>
        <AudienceFields form={form} node={node} isConfidential={isConfidential} />
      </SectionCard>
    </FormScreen>
  );
};

const AssignScreen = () => {
  const { t } = useTranslation();
  const { repeatId, ...defaults } = useLocalSearchParams();
  const query = useRepeat(repeatId, { skip: !repeatId });
  if (!repeatId || query.data) return <AssignForm key={repeatId} repeat={query.data} defaults={defaults} />;
  return (
    <Screen title={t("forms.repeats.title")}>
      <QueryState query={query} />
    </Screen>
  );
};

export default withPermission("forms.assign", AssignScreen);
