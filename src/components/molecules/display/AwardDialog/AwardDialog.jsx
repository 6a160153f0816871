import { useTranslation } from "react-i18next";
import { awardSchema } from "#core/display/points.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import TeamMemberField from "../TeamMemberField/TeamMemberField.jsx";

const AwardDialog = ({ restaurant, team, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: awardSchema,
    defaultValues: { nodeId: restaurant.id, employeeId: null, points: "10", reason: "" },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog
      title={t("display.actions.award")}
      form={form}
      submitLabel={t("display.points.award")}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="employeeId"
        as={TeamMemberField}
        team={team.filter((member) => !member.isOwn)}
        label={t("display.person")}
      />
      <FormField
        form={form}
        name="points"
        label={t("display.points.label")}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <FormField
        form={form}
        name="reason"
        label={t("reason")}
        hint={t("display.points.reasonHint")}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
};

export default AwardDialog;
