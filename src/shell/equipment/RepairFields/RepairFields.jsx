import { useTranslation } from "react-i18next";
import { MAX_TICKET_PHOTOS } from "#core/equipment/schemas.js";
import FormField from "#molecules/FormField";
import PhotoField from "#shell/PhotoField";

/** The `description` and `photoUrls` fields of a ticket's `form`. */
const RepairFields = ({ form }) => {
  const { t } = useTranslation();
  return (
    <>
      <FormField form={form} name="description" label={t("equipment.report.description")} multiline />
      <FormField
        form={form}
        name="photoUrls"
        as={PhotoField}
        label={t("equipment.report.photos")}
        maxCount={MAX_TICKET_PHOTOS}
      />
    </>
  );
};

export default RepairFields;
