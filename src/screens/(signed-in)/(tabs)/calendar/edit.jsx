import { router, useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import {
  buildNewFormValues,
  convertToEntryBody,
  convertToFormValues,
  entryFormSchema,
  selectEditedPart,
} from "#core/calendar/entryForm.js";
import { ENTRY_TYPES } from "#core/calendar/schemas.js";
import ChoiceField from "#molecules/ChoiceField";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import SelectField from "#molecules/SelectField";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import { ITEM_TYPES } from "#src/components/molecules/calendar/itemTypes.js";
import RepeatFields from "#src/components/molecules/calendar/RepeatFields/RepeatFields.jsx";
import TimingFields from "#src/components/molecules/calendar/TimingFields/TimingFields.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useToday } from "#src/hooks/useNow.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useSelectedNode, useSession } from "#src/store/session.js";
import { useCalendarEntry, useSaveEntry, useSplitEntry } from "./api.js";

const EntryForm = ({ entry }) => {
  const { t } = useTranslation();
  const selectedNode = useSelectedNode();
  const today = useToday(selectedNode);
  const { type = "event", date = today, extent } = useLocalSearchParams();
  const { nodes } = useSession().scope;
  const nodeOptions = useNodeOptions();
  const saveEntry = useSaveEntry();
  const splitEntry = useSplitEntry();
  const goBack = useGoBack();
  const getTimezone = (nodeId) => (nodes.find((node) => node.id === nodeId) ?? selectedNode).timezone;

  const submitEntry = (values) => {
    const body = convertToEntryBody(values, getTimezone(values.nodeId));
    if (!extent) return saveEntry(entry?.id, body).then(goBack);
    // The previous screen shows the occurrence that this replaces.
    return splitEntry(entry.id, { date, extent, entry: body }).then(() => router.dismissTo("/calendar"));
  };
  const form = useSchemaForm({
    schema: entryFormSchema,
    defaultValues: entry
      ? convertToFormValues(selectEditedPart(entry, extent), getTimezone(entry.nodeId))
      : buildNewFormValues({ nodeId: selectedNode.id, type, date }),
    onSubmit: submitEntry,
  });
  const [nodeId, chosenType] = useWatch({ control: form.control, name: ["nodeId", "type"] });
  const typeOptions = ENTRY_TYPES.map((value) => ({
    value,
    label: t(`calendar.types.${value}`),
    icon: ITEM_TYPES[value].icon,
  }));
  const hasSeveralZones = nodes.some((node) => node.timezone !== selectedNode.timezone);

  return (
    <FormScreen title={entry ? t("calendar.editEntry") : t("calendar.addEntry")} form={form}>
      {entry?.repeat && !extent && <InlineMessage text={t("calendar.editsSeries")} />}
      <Card>
        <FormField
          form={form}
          name="type"
          as={ChoiceField}
          label={t("calendar.type")}
          hideLabel
          options={typeOptions}
        />
        <FormField form={form} name="title" label={t("calendar.title")} autoFocus={!entry} />
        {nodeOptions.length > 1 && (
          <FormField
            form={form}
            name="nodeId"
            as={SelectField}
            label={t("calendar.audience")}
            hint={chosenType === "task" ? t("calendar.taskAudienceHint") : t("calendar.eventAudienceHint")}
            options={nodeOptions}
          />
        )}
        <FormField form={form} name="notes" label={t("calendar.notes")} multiline />
      </Card>
      <TimingFields form={form} timezone={hasSeveralZones ? getTimezone(nodeId) : null} />
      <RepeatFields form={form} />
    </FormScreen>
  );
};

const EditEntryScreen = () => {
  const { t } = useTranslation();
  const { entryId, date } = useLocalSearchParams();
  const query = useCalendarEntry({ id: entryId, date }, { skip: !entryId });
  if (!entryId || query.data) return <EntryForm entry={query.data} />;
  return (
    <Screen title={t("calendar.editEntry")}>
      <QueryState query={query} />
    </Screen>
  );
};

export default withPermission("calendar.edit", EditEntryScreen);
