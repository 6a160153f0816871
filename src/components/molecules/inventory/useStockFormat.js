import { useTranslation } from "react-i18next";
import { splitPacks } from "#core/inventory/quantities.js";
import { useFormat } from "#src/hooks/useFormat.js";

/** useFormat's formatters for `node`, with `t` and the formatters for quantities of an item or a line. */
export const useStockFormat = (node) => {
  const { t } = useTranslation();
  const format = useFormat(node);
  const { formatQuantity } = format;
  const formatUnits = (qty, { unit }) => `${formatQuantity(qty)} ${unit}`;
  const getPackName = ({ packName }) => packName ?? t("inventory.pack");
  return {
    ...format,
    t,
    formatUnits,
    getPackName,
    formatSignedUnits: (qty, { unit }) => `${format.formatSignedQuantity(qty)} ${unit}`,
    formatUnitPrice: (unitCost, { unit }) => `${format.formatRate(unitCost)} / ${unit}`,
    formatPackSize: (item) =>
      t("inventory.packSize", { pack: getPackName(item), size: formatUnits(item.packSize, item) }),
    /** Returns "2 × case + 5 lb", or null when `qty` holds no whole pack. */
    formatPacks: (qty, item) => {
      if (!item.packSize || Number(qty) < Number(item.packSize)) return null;
      const { packs, units } = splitPacks(qty, item.packSize);
      return joinParts(
        [`${formatQuantity(packs)} × ${getPackName(item)}`, units !== "0" && formatUnits(units, item)],
        " + ",
      );
    },
  };
};

export const joinParts = (parts, separator = " · ") => parts.filter(Boolean).join(separator);

const COLORS_BY_SIGN = { [-1]: "danger", 0: "muted", 1: "good" };

export const getGainLossColor = (value) => COLORS_BY_SIGN[Math.sign(value)];
