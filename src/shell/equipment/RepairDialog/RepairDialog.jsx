import { useTranslation } from "react-i18next";
import { ticketSchema } from "#core/equipment/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import SelectField from "#molecules/SelectField";
import TicketCard from "#src/components/molecules/equipment/TicketCard/TicketCard.jsx";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import RepairFields from "../RepairFields/RepairFields.jsx";

const AssetField = ({ assets, value, onChange, ...props }) => {
  const { t } = useTranslation();
  const options = [
    ...assets.map(({ id, name }) => ({ value: id, label: name })),
    { value: "", label: t("equipment.report.otherAsset") },
  ];
  // Undefined means that nothing is chosen yet, and null that the problem concerns no listed asset.
  return (
    <SelectField
      options={options}
      value={value === null ? "" : value}
      onChange={(id) => onChange(id || null)}
      {...props}
    />
  );
};

/**
 * Reports a repair through `onSave(values, assetName)`.
 * @param {object} props.defaults Values of ticketSchema. Without `assetId`, the user picks one of `assets`.
 * @param {Array} [props.assets] `{ id, name, openTicketCount }`.
 * @param {Array} [props.openTickets] Shown above the form, to prevent a duplicate. Requires `onOpenTicket`.
 */
const RepairDialog = ({ defaults, assets = [], openTickets = [], onOpenTicket, onSave, onClose }) => {
  const { t } = useTranslation();
  const findAsset = (assetId) => assets.find(({ id }) => id === assetId);
  const form = useSchemaForm({
    schema: assets.length > 0 ? ticketSchema.shape({ assetId: ticketSchema.fields.assetId.defined() }) : ticketSchema,
    defaultValues: { description: "", photoUrls: [], ...defaults },
    onSubmit: (values) => onSave(values, findAsset(values.assetId)?.name).then(onClose),
  });
  const openCount = findAsset(form.watch("assetId"))?.openTicketCount ?? openTickets.length;
  const leaveForTicket = (ticket) => {
    onClose();
    onOpenTicket(ticket);
  };

  return (
    <FormDialog
      title={t("equipment.reportRepair")}
      form={form}
      submitLabel={t("equipment.report.submit")}
      onClose={onClose}
    >
      {assets.length > 0 && (
        <FormField form={form} name="assetId" as={AssetField} label={t("navigation.equipment")} assets={assets} />
      )}
      {openCount > 0 && <InlineMessage tone="warning" text={t("equipment.report.alreadyOpen", { count: openCount })} />}
      {openTickets.map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} onOpen={!form.isDirty && leaveForTicket} />
      ))}
      <RepairFields form={form} />
    </FormDialog>
  );
};

export default RepairDialog;
