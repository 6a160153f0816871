import Big from "big.js";
import { groupBy, indexBy, normalizeSearchText } from "#core/common/collections.js";
import { roundAmount } from "#core/common/decimal.js";
import { matchAssetRows } from "#core/equipment/assetMatching.js";
import { getItemKey } from "#core/imports/records/items.js";
import { addError, addWarning } from "#core/imports/report.js";
import { importAssets } from "../../equipment/assets/service.js";
import { importItems } from "../../inventory/items/service.js";
import { importEmployees } from "../../people/employees/service.js";
import { checkRecipeRows, importRecipes } from "../../recipes/importing/service.js";
import { importSalesDays, listStoredTotals } from "../../sales/days/service.js";
import { listAssetIdentities, listEmployeeIdentities, listItemIdentities } from "./queries.js";

const reviewSales = async (context, nodeId, days) => {
  const storedDays = indexBy(await listStoredTotals(context, nodeId, days), (day) => day.date);
  const entries = days.map(({ date, sales, hourly, items }) => ({
    date,
    amount: sales,
    estimated: !hourly,
    itemCount: items?.length ?? 0,
    isReplacement: storedDays.has(date),
    previousAmount: storedDays.get(date)?.sales,
  }));
  return { records: days, entries };
};

const reviewItems = async ({ db }, nodeId, items) => {
  const storedItems = indexBy(await listItemIdentities(db, nodeId), getItemKey);
  const entries = items.map((item) => ({
    ...item,
    amount: roundAmount(new Big(item.onHand ?? 0).times(item.unitCost ?? 0)),
    isReplacement: storedItems.has(getItemKey(item)),
    previousUnitCost: storedItems.get(getItemKey(item))?.unitCost,
  }));
  return { records: items, entries };
};

const reviewPeople = async (context, nodeId, people, report) => {
  const getNameKey = ({ name }) => normalizeSearchText(name);
  const namesakes = groupBy(await listEmployeeIdentities(context.db, nodeId), getNameKey);
  const isStored = (person) =>
    (namesakes.get(getNameKey(person)) ?? []).some(({ email }) => !email || !person.email || email === person.email);

  const dropsPay = !context.hasPermission("people.pay") && people.some((person) => person.payRate);
  if (dropsPay) addWarning(report, { file: people[0].source.file, code: "pay_not_permitted" });
  const records = dropsPay ? people.map(({ payRate, ...person }) => person) : people;
  return { records, entries: records.map((person) => ({ ...person, isReplacement: isStored(person) })) };
};

const reviewAssets = async ({ db }, nodeId, assets) => {
  const matches = matchAssetRows(assets, await listAssetIdentities(db, nodeId));
  return {
    records: assets,
    entries: assets.map((asset, index) => ({ ...asset, isReplacement: Boolean(matches[index]) })),
  };
};

const reviewRecipes = async (context, nodeId, rows, report) => {
  const { problems, recipes } = await checkRecipeRows(context, nodeId, rows);
  for (const { index, field, ...error } of problems) {
    report.rowCounts.imported -= 1;
    addError(report, { ...rows[index].source, value: rows[index][field], ...error });
  }
  const problemIndexes = new Set(problems.map((problem) => problem.index));
  return { records: rows.filter((_row, index) => !problemIndexes.has(index)), entries: recipes };
};

/**
 * The module behind each kind of import. Both functions take one batch: `(context, nodeId, records)`.
 * `reviewBatch` also takes the report, writes nothing, and returns the `records` to keep and the preview's `entries`.
 * `writeBatch` returns `{ createdCount, updatedCount }`.
 */
export const IMPORT_TARGETS = {
  sales: { reviewBatch: reviewSales, writeBatch: importSalesDays },
  items: { reviewBatch: reviewItems, writeBatch: importItems },
  people: { reviewBatch: reviewPeople, writeBatch: importEmployees },
  assets: { reviewBatch: reviewAssets, writeBatch: importAssets },
  recipes: { reviewBatch: reviewRecipes, writeBatch: importRecipes },
};
