import { indexBy, normalizeSearchText } from "#core/common/collections.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { updateRow } from "#server/platform/rows.js";
import { insertMissingEntries, listEntriesByNameKeys, listEntryRestaurants } from "./queries.js";

const buildEntry = ({ name, unit }) => ({
  name,
  unit,
  nameKey: normalizeSearchText(name.trim()),
  unitKey: normalizeSearchText(unit.trim()),
});

/** Identifies a catalog entry: its name and unit, ignoring case and diacritics. */
export const getCatalogKey = (record) => {
  const { nameKey, unitKey } = buildEntry(record);
  return JSON.stringify([nameKey, unitKey]);
};

const findEntries = async (db, entries) =>
  indexBy(
    await listEntriesByNameKeys(
      db,
      entries.map((entry) => entry.nameKey),
    ),
    getCatalogKey,
  );

/** Returns `rows` with the `catalogEntryId`, `name` and `unit` of their catalog entries, created where missing. */
export const linkCatalogEntries = async ({ db }, rows) => {
  const entries = rows.map(buildEntry);
  await insertMissingEntries(db, entries);
  const entriesByKey = await findEntries(db, entries);
  return rows.map((row) => {
    const { id, name, unit } = entriesByKey.get(getCatalogKey(row));
    return { ...row, catalogEntryId: id, name, unit };
  });
};

const relinkItem = async (context, item, identity) => {
  const [link] = await linkCatalogEntries(context, [identity]);
  const restaurants = await listEntryRestaurants(context.db, link.catalogEntryId);
  if (restaurants.some(({ nodeId }) => nodeId === item.nodeId)) throw createFieldProblem("name", "item_exists");
  return link;
};

/**
 * Gives `item` a new name or unit, and returns the item columns to set. A name that the catalog already has, or a new
 * unit, links the item to that entry. Any other name renames the entry, for every restaurant that stocks it.
 */
export const changeItemIdentity = async (context, item, { name = item.name, unit = item.unit }) => {
  if (name === item.name && unit === item.unit) return {};
  const entry = buildEntry({ name, unit });
  const isNewUnit = entry.unitKey !== buildEntry(item).unitKey;
  if (isNewUnit && item.lastMovedAt) throw createFieldProblem("unit", "unit_fixed");
  const existing = (await findEntries(context.db, [entry])).get(getCatalogKey(entry));
  if (isNewUnit || (existing && existing.id !== item.catalogEntryId)) return relinkItem(context, item, { name, unit });

  const restaurants = await listEntryRestaurants(context.db, item.catalogEntryId);
  if (!restaurants.every(({ nodeId }) => context.scope.hasNode(nodeId)))
    throw createFieldProblem("name", "name_shared");
  await updateRow(context.db, "catalog_entries", item.catalogEntryId, entry);
  return {};
};
