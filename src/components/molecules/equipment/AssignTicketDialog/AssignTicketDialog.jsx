import { useTranslation } from "react-i18next";
import * as yup from "yup";
import DecimalField from "#atoms/DecimalField";
import { amountField } from "#core/common/fields.js";
import { ticketPatchSchema } from "#core/equipment/schemas.js";
import { isAboveLimit, isApprovalKept } from "#core/equipment/tickets.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import { useFormat } from "#src/hooks/useFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

// An empty assigneeId stands for no team member.
const schema = ticketPatchSchema.pick(["vendorName", "estimate"]).shape({ assigneeId: yup.string() });

/** Assigns `ticket`. When its estimate needs approval, an open ticket stays open and keeps the typed values. */
const AssignTicketDialog = ({ ticket, assignees, onSave, onClose }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { approvalLimit, status } = ticket;
  const needsApproval = (estimate) => isAboveLimit(estimate, approvalLimit) && !isApprovalKept(ticket, estimate);
  const getNextStatus = (estimate) => (status === "open" && !needsApproval(estimate) ? "assigned" : status);
  const form = useSchemaForm({
    schema,
    defaultValues: {
      assigneeId: ticket.assigneeId ?? "",
      vendorName: ticket.vendorName ?? "",
      estimate: ticket.estimate,
    },
    onSubmit: (values) =>
      onSave({ ...values, assigneeId: values.assigneeId || null, status: getNextStatus(values.estimate) }).then(
        onClose,
      ),
  });
  const estimate = form.watch("estimate");
  const isRequest = amountField.required().isValidSync(estimate) && needsApproval(estimate);
  const options = [{ value: "", label: t("none") }, ...assignees.map(({ id, name }) => ({ value: id, label: name }))];

  return (
    <FormDialog
      title={t("equipment.ticket.assignTitle")}
      form={form}
      submitLabel={t(isRequest ? "equipment.ticket.requestApproval" : "equipment.ticket.assign")}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="assigneeId"
        as={SelectField}
        label={t("equipment.ticket.assignee")}
        options={options}
      />
      <FormField
        form={form}
        name="vendorName"
        label={t("equipment.ticket.vendor")}
        onChange={() => form.clearErrors("assigneeId")}
      />
      <FormField
        form={form}
        name="estimate"
        as={DecimalField}
        label={t("equipment.ticket.estimate")}
        hint={approvalLimit && t("equipment.approval.above", { limit: formatMoney(approvalLimit) })}
      />
    </FormDialog>
  );
};

export default AssignTicketDialog;
