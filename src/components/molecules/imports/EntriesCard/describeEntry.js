const describeSalesDay = (day, t, { formatDate, formatMoney }) => ({
  title: formatDate(day.date),
  details: [
    day.estimated ? t("sales.estimated") : t("sales.byHour"),
    day.itemCount > 0 && t("imports.entry.itemsSold", { count: day.itemCount }),
  ],
  value: formatMoney(day.amount),
  previousValue: day.previousAmount && formatMoney(day.previousAmount),
});

const describeItem = (item, t, { formatQuantity, formatRate }) => ({
  title: item.name,
  details: [
    item.onHand ? `${formatQuantity(item.onHand)} ${item.unit}` : item.unit,
    item.storageArea,
    item.supplierName,
    item.productCode,
  ],
  value: item.unitCost ? formatRate(item.unitCost) : t("imports.entry.noPrice"),
  previousValue: item.unitCost && item.previousUnitCost && formatRate(item.previousUnitCost),
});

const describePerson = (person, t, { formatDate, formatMoney }) => ({
  title: person.name,
  details: [
    person.position,
    person.hireDate && t("imports.entry.hired", { date: formatDate(person.hireDate) }),
    person.email,
  ],
  value: person.payRate && formatMoney(person.payRate),
});

const describeAsset = (asset, t, { formatDate }) => ({
  title: asset.name,
  details: [
    asset.serialNumber,
    asset.installDate && t("imports.entry.installed", { date: formatDate(asset.installDate) }),
    asset.maintenanceEveryDays && t("imports.entry.serviceInterval", { count: asset.maintenanceEveryDays }),
  ],
});

const describeRecipe = (recipe, t, { formatMoney }) => ({
  title: recipe.name,
  details: [t("imports.entry.ingredients", { count: recipe.lineCount })],
  value: t("imports.entry.plateCost", { amount: formatMoney(recipe.plateCost) }),
});

/** By import kind: `(entry, t, formatters)` to `{ title, details, value, previousValue }`. */
export const ENTRY_DESCRIBERS = {
  sales: describeSalesDay,
  items: describeItem,
  people: describePerson,
  assets: describeAsset,
  recipes: describeRecipe,
};
