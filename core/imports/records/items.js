import { normalizeSearchText } from "../../common/collections.js";
import { roundQuantity, roundRate } from "../../common/decimal.js";
import { dateField, nameField, rateField } from "../../common/fields.js";
import { itemSchema } from "../../inventory/schemas.js";
import { listLabels, normalizeLabel } from "../cells/text.js";
import { IMPORT_LIMITS } from "../limits.js";
import { addWarning } from "../report.js";
import { createRecordCollector } from "./recordCollector.js";
import { readFields, validateRecord } from "./validateRecord.js";

const DEFAULT_UNIT = "each";
const UNIT_ABBREVIATIONS = {
  case: listLabels("cs, cases"),
  each: listLabels("ea"),
  lb: listLabels("lbs, pound, pounds, #"),
};

const createQuantityField = (options) => ({ type: "number", convertValue: roundQuantity, ...options });

const normalizeUnit = (text) =>
  Object.keys(UNIT_ABBREVIATIONS).find((unit) => UNIT_ABBREVIATIONS[unit].includes(normalizeLabel(text))) ??
  text.normalize("NFKC").toLowerCase().replace(/\.$/, "");

const fields = {
  name: {
    type: "text",
    headers: `item name, product name, ingredient name, name, product description, item description, item desc, ingredient,
      item, product, description, desc, nombre, nombre del artículo, nombre del producto, artículo, producto,
      ingrediente, insumo, descripción`,
    isName: true,
    matchesValues: ({ index, hasName }) => index === 0 && !hasName,
  },
  unit: {
    type: "text",
    headers:
      "unit, stock unit, count unit, inventory unit, unit of measure, uom, u/m, unidad, unidad de medida, medida",
    convertValue: normalizeUnit,
  },
  unitCost: {
    type: "number",
    headers: `unit cost, cost per unit, cost/unit, cost each, cost, last cost, unit price, price per unit, price/unit,
      purchase price, last price, price, costo unitario, coste unitario, costo, coste, precio unitario, precio`,
    convertValue: roundRate,
  },
  parLevel: createQuantityField({
    headers: "par level, par, par qty, par stock, reorder level, minimum, min, nivel par, stock mínimo, mínimo",
  }),
  onHand: createQuantityField({
    headers: `on hand, qty on hand, quantity on hand, in stock, current stock, stock, count, qty, quantity, existencias,
      existencia, inventario, cantidad`,
  }),
  storageArea: {
    type: "text",
    headers:
      "storage area, storage location, storage, area, location, shelf, área de almacén, almacén, ubicación, zona",
  },
  category: { type: "text", headers: "category, category name, product category, group, categoría, familia, grupo" },
  supplierName: {
    type: "text",
    headers: "supplier, supplier name, vendor, vendor name, distributor, purveyor, proveedor",
  },
  productCode: {
    type: "text",
    headers: `product code, product number, product no, vendor code, supplier code, item code, item number, item no, supc,
      sku, code, código, código de producto, referencia, clave`,
  },
  packName: { type: "text", headers: "pack name, pack unit, nombre del paquete, empaque", convertValue: normalizeUnit },
  packSize: createQuantityField({
    headers: "units per pack, units per case, qty per case, unidades por paquete, unidades por caja",
    // In an order guide, a pack size such as "4/5 LB" describes the case, and the case is itself the stock unit.
    companion: { field: "packName", headers: "pack size, tamaño del paquete" },
  }),
  priceDate: {
    type: "date",
    headers: "price date, last update, last updated, updated, última actualización, actualizado",
  },
  location: { type: "text", headers: "restaurant, restaurante, sucursal" },
};

const rowSchema = itemSchema
  .omit(["id", "nodeId"])
  .shape({ unitCost: rateField, supplierName: nameField, priceDate: dateField });

const COPIED_FIELDS = ["parLevel", "onHand", "storageArea", "category", "supplierName", "productCode", "packSize"];

const createRowParser = (row, report) => {
  if (!row.findColumn("unit")) addWarning(report, { file: row.table.fileName, code: "no_unit_column" });
  return () => {
    // A price such as "MARKET" is unknown, not wrong.
    const unitCost = /\p{N}/u.test(row.readText("unitCost")) ? row.readValue("unitCost") : null;
    return validateRecord(row, rowSchema, {
      name: row.requireValue("name"),
      ...readFields(row, COPIED_FIELDS),
      unit: row.findColumn("unit") ? row.readValue("unit") : DEFAULT_UNIT,
      unitCost: Number(unitCost) === 0 ? null : unitCost,
      packName: row.readValue("packSize") && (row.readValue("packName") ?? "case"),
      priceDate: row.readValue("priceDate")?.date,
    });
  };
};

export const getItemKey = ({ name, unit }) => normalizeSearchText(`${name}\n${unit}`);

/** Of repeated items, the row with a price wins, then the newest price, then the last row. */
const keepsEarlier = (earlier, later) =>
  Boolean(earlier.unitCost) === Boolean(later.unitCost)
    ? earlier.priceDate > later.priceDate
    : Boolean(earlier.unitCost);

const createCollector = (report) => {
  const collector = createRecordCollector(report, { getKey: getItemKey, keepsEarlier });
  const addRecord = (item, restaurant, row) => {
    if (!item.unitCost) addWarning(report, { ...row.describeCell("unitCost"), code: "no_price", value: item.name });
    return collector.addRecord(item, restaurant, row);
  };
  return { ...collector, addRecord };
};

export const itemsDefinition = {
  fields,
  nameField: "name",
  requiredFields: [["name"]],
  maxRowCount: IMPORT_LIMITS.rowCount,
  createRowParser,
  createCollector,
};
