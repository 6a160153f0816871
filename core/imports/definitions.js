import { assetsDefinition } from "./records/assets.js";
import { itemsDefinition } from "./records/items.js";
import { peopleDefinition } from "./records/people.js";
import { recipesDefinition } from "./records/recipes.js";
import { salesDefinition } from "./sales/definition.js";

/**
 * @typedef {object} Definition How one kind of import turns rows into records.
 * @property {Record<string, import("./table/guessColumns.js").Field>} fields
 * @property {string[][]} requiredFields Groups of fields. Each group needs a column for one of its fields.
 * @property {string} [nameField] The field that tells a record's row from a total row.
 * @property {number} maxRowCount
 * @property {(mappedFields: string[]) => string[]} [listUnusedFields] Fields that others make redundant.
 * @property {Function} createRowParser `(row, report)` to a function that returns `{ record }` for the current row,
 *   or `{ outcome }`, a key of the report's `rowCounts`, for a row that makes no record.
 * @property {Function} createCollector `(report)` to `{ addRecord(record, restaurant, row), listRecords(mapping) }`.
 */

/** @type {Record<string, Definition>} */
export const IMPORT_DEFINITIONS = {
  sales: salesDefinition,
  items: itemsDefinition,
  people: peopleDefinition,
  assets: assetsDefinition,
  recipes: recipesDefinition,
};
