import { useTranslation } from "react-i18next";
import DecimalField from "#atoms/DecimalField";
import Grid from "#atoms/Grid";
import SwitchField from "#atoms/SwitchField";
import Text from "#atoms/Text";
import TimeField from "#atoms/TimeField";
import { findPlacementError } from "#core/organization/placement.js";
import { nodePatchSchema, nodeSchema } from "#core/organization/schemas.js";
import ChoiceField from "#molecules/ChoiceField";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import TimezoneField from "#molecules/TimezoneField";
import { NODE_ICONS } from "#src/hooks/useNodeOptions.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const NEW_NODE = {
  name: "",
  timezone: null,
  laborTargetPct: null,
  salesPerLaborHour: null,
  dayStart: "00:00",
  opensAt: "10:00",
  closesAt: "22:00",
  dailyOvertime: false,
};

const buildDefaultValues = ({ inheritedSettings = [], parentId, ...node }) => ({
  ...NEW_NODE,
  ...node,
  ...Object.fromEntries(inheritedSettings.map((key) => [key, null])),
  // An edit leaves the parent out, so that saving cannot undo a move made meanwhile.
  ...(!node.id && { parentId }),
});

/** Edits `node`, or adds one when it is only `{ type, parentId }`. */
const NodeFormDialog = ({ node, nodes, onSave, onClose }) => {
  const { t } = useTranslation();
  const isNew = !node.id;
  const form = useSchemaForm({
    schema: isNew ? nodeSchema : nodePatchSchema,
    defaultValues: buildDefaultValues(node),
    onSubmit: async (values) => {
      await onSave(node.id, values);
      onClose();
    },
  });
  const [type, parentId = node.parentId] = form.watch(["type", "parentId"]);
  const inherited = nodes.find(({ id }) => id === parentId) ?? node;
  const parentOptions = nodes
    .filter((parent) => !findPlacementError(parent))
    .map(({ id, name }) => ({ value: id, label: name }));
  const typeOptions = ["restaurant", "area"].map((value) => ({
    value,
    label: t(`hierarchy.types.${value}`),
    icon: NODE_ICONS[value],
  }));

  return (
    <FormDialog title={isNew ? t("hierarchy.addTitle") : node.name} form={form} onClose={onClose}>
      {isNew && (
        <FormField form={form} name="type" as={ChoiceField} label={t("hierarchy.type")} options={typeOptions} />
      )}
      {type !== "organization" && <FormField form={form} name="name" label={t("name")} autoCapitalize="words" />}
      {isNew && (
        <FormField form={form} name="parentId" as={SelectField} label={t("hierarchy.parent")} options={parentOptions} />
      )}
      {type !== "organization" && (
        <FormField
          form={form}
          name="timezone"
          as={TimezoneField}
          label={t("timezone")}
          inheritLabel={t("hierarchy.inheritedZone", { timezone: inherited.timezone.replaceAll("_", " ") })}
        />
      )}
      {type === "restaurant" && (
        <>
          <Grid columns={2}>
            <FormField form={form} name="opensAt" as={TimeField} label={t("hierarchy.opensAt")} />
            <FormField form={form} name="closesAt" as={TimeField} label={t("hierarchy.closesAt")} />
          </Grid>
          <FormField
            form={form}
            name="dayStart"
            as={TimeField}
            label={t("hierarchy.dayStart")}
            hint={t("hierarchy.dayStartHint")}
          />
        </>
      )}
      <Grid>
        <FormField
          form={form}
          name="laborTargetPct"
          as={DecimalField}
          label={t("hierarchy.laborTargetPct")}
          placeholder={inherited.laborTargetPct}
          suffix="%"
        />
        <FormField
          form={form}
          name="salesPerLaborHour"
          as={DecimalField}
          label={t("hierarchy.salesPerLaborHour")}
          placeholder={inherited.salesPerLaborHour}
        />
      </Grid>
      <Text variant="caption">{t("hierarchy.targetsHint")}</Text>
      {type === "restaurant" && (
        <FormField
          form={form}
          name="dailyOvertime"
          as={SwitchField}
          label={t("hierarchy.dailyOvertime")}
          hint={t("hierarchy.dailyOvertimeHint")}
        />
      )}
    </FormDialog>
  );
};

export default NodeFormDialog;
