import { useState } from "react";
import { useTranslation } from "react-i18next";
import Grid from "#atoms/Grid";
import StatTile from "#molecules/StatTile";
import WorkingDialog from "#molecules/WorkingDialog";
import { useFormat } from "#src/hooks/useFormat.js";
import { describeAge, describeRemainingLife } from "../assetText.js";

const buildFigures = (asset, { t, format: { formatDate, formatMoney } }) => {
  const buildDateRow = (key, date) => ({ label: t(key), value: date ? formatDate(date) : t("equipment.unknown") });
  const installRow = buildDateRow("equipment.fields.installDate", asset.installDate);
  const lifeWarning = t(asset.remainingDays < 0 ? "equipment.pastLife" : "equipment.nearEndOfLife");
  const isPlanned = Boolean(asset.nextService) && !asset.retiredOn;
  return [
    {
      icon: "time-outline",
      label: t("equipment.age"),
      value: describeAge(t, asset),
      caption: asset.installDate && t("equipment.since", { date: installRow.value }),
      formula: t("equipment.working.age"),
      rows: [installRow],
    },
    {
      icon: "hourglass-outline",
      label: t("equipment.remainingLife"),
      value: describeRemainingLife(t, asset),
      caption: asset.nearEndOfLife
        ? lifeWarning
        : asset.endOfLife && t("equipment.until", { date: formatDate(asset.endOfLife) }),
      tone: asset.nearEndOfLife ? "warning" : "action",
      formula: t("equipment.working.life"),
      rows: [
        installRow,
        { label: t("equipment.fields.lifeYears"), value: asset.lifeYears ?? t("equipment.unknown") },
        buildDateRow("equipment.working.endOfLife", asset.endOfLife),
      ],
    },
    {
      icon: "calendar-outline",
      label: t("equipment.nextService"),
      value: isPlanned ? formatDate(asset.nextService, "short") : t("none"),
      caption: isPlanned && t("equipment.service.every", { count: asset.maintenanceEveryDays }),
      tone: asset.overdue ? "danger" : "action",
      formula: t("equipment.working.service"),
      rows: [
        asset.lastServiced ? buildDateRow("equipment.fields.lastServiced", asset.lastServiced) : installRow,
        { label: t("equipment.fields.maintenanceEveryDays"), value: asset.maintenanceEveryDays ?? t("none") },
      ],
    },
    {
      icon: "cash-outline",
      label: t("equipment.lifetimeSpend"),
      value: formatMoney(asset.lifetimeSpend),
      caption: t("equipment.working.repairs", { count: asset.repairCount }),
      formula: t("equipment.working.spend"),
      rows: [
        {
          label: t("equipment.working.services", { count: asset.serviceCount }),
          value: formatMoney(asset.serviceSpend),
        },
        { label: t("equipment.working.repairs", { count: asset.repairCount }), value: formatMoney(asset.repairSpend) },
      ],
    },
  ];
};

/** The asset's four figures. Each opens its working. */
const AssetFigures = ({ asset }) => {
  const { t } = useTranslation();
  const figures = buildFigures(asset, { t, format: useFormat() });
  const [explainedLabel, setExplainedLabel] = useState(null);
  const explained = figures.find(({ label }) => label === explainedLabel);
  return (
    <>
      <Grid columns={[2, 2, 4]}>
        {figures.map(({ formula, rows, ...tile }) => (
          <StatTile key={tile.label} {...tile} onPress={() => setExplainedLabel(tile.label)} />
        ))}
      </Grid>
      {explained && (
        <WorkingDialog
          title={explained.label}
          formula={explained.formula}
          rows={explained.rows}
          result={explained}
          onClose={() => setExplainedLabel(null)}
        />
      )}
    </>
  );
};

export default AssetFigures;
