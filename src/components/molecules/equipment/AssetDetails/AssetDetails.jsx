import { useTranslation } from "react-i18next";
import Grid from "#atoms/Grid";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";

/** The asset's maintenance plan and identification. */
const AssetDetails = ({ asset, onOpenManual, onOpenTag }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { maintenanceEveryDays, lastServiced, serialNumber, warrantyUntil, underWarranty } = asset;
  return (
    <Grid>
      <SectionCard title={t("equipment.service.plan")}>
        <ListRow
          icon="repeat-outline"
          title={
            maintenanceEveryDays
              ? t("equipment.service.every", { count: maintenanceEveryDays })
              : t("equipment.service.noPlan")
          }
          subtitle={asset.maintenanceNotes}
        />
        <ListRow
          icon="checkmark-done-outline"
          title={t("equipment.fields.lastServiced")}
          value={lastServiced ? formatDate(lastServiced) : t("equipment.service.never")}
        />
      </SectionCard>
      <SectionCard title={t("equipment.details")}>
        {Boolean(serialNumber) && (
          <ListRow icon="barcode-outline" title={t("equipment.fields.serialNumber")} value={serialNumber} />
        )}
        {Boolean(warrantyUntil) && (
          <ListRow
            icon="shield-checkmark-outline"
            tone={underWarranty ? "good" : "neutral"}
            title={t(underWarranty ? "equipment.fields.warrantyUntil" : "equipment.warrantyEnded")}
            value={formatDate(warrantyUntil)}
          />
        )}
        {Boolean(asset.manualUrl) && (
          <ListRow icon="book-outline" title={t("equipment.manual.open")} onPress={onOpenManual} />
        )}
        <ListRow
          icon="qr-code-outline"
          title={t("equipment.tag.title")}
          subtitle={t("equipment.tag.hint")}
          onPress={onOpenTag}
        />
      </SectionCard>
    </Grid>
  );
};

export default AssetDetails;
