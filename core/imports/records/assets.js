import { assetSchema } from "../../equipment/schemas.js";
import { IMPORT_LIMITS } from "../limits.js";
import { createRecordCollector } from "./recordCollector.js";
import { readFields, validateRecord } from "./validateRecord.js";

const fields = {
  name: {
    type: "text",
    headers:
      "asset name, equipment name, name, equipment, asset, item, description, nombre, equipo, activo, descripción",
    isName: true,
    matchesValues: ({ index, hasName }) => index === 0 && !hasName,
  },
  installDate: {
    type: "date",
    headers: `install date, installation date, date installed, installed, installed on, in service date, purchase date,
      date purchased, purchased, fecha de instalación, instalación, instalado, fecha de compra`,
  },
  lifeYears: {
    type: "number",
    headers: `life years, life in years, useful life years, expected life years, lifespan years, life yrs, useful life,
      expected life, lifespan, life, vida útil años, años de vida útil, vida útil`,
    unitSuffix: / ?(years?|yrs?|años?)$/i,
  },
  maintenanceEveryDays: {
    type: "number",
    headers: `maintenance every days, service every days, maintenance interval days, service interval days,
      interval days, maintenance interval, service interval, maintenance every, service every, mantenimiento cada días,
      intervalo de mantenimiento días, intervalo de mantenimiento`,
    unitSuffix: / ?(days?|días?)$/i,
  },
  lastServiced: {
    type: "date",
    headers: `last serviced, last service, last service date, date last serviced, last maintenance, último servicio,
      último mantenimiento`,
  },
  serialNumber: { type: "text", headers: "serial number, serial no, serial, s/n, número de serie, serie" },
  warrantyUntil: {
    type: "date",
    headers: `warranty until, warranty end, warranty ends, warranty expires, warranty expiry, warranty expiration,
      garantía hasta, fin de garantía`,
  },
  manualUrl: { type: "text", headers: "manual url, manual link, enlace al manual" },
  maintenanceNotes: { type: "text", headers: "maintenance notes, notes, notas de mantenimiento, notas" },
  location: { type: "text", headers: "restaurant, store, site, restaurante, sucursal" },
};

const rowSchema = assetSchema.omit(["id", "nodeId"]);

const createRowParser = (row) => () =>
  validateRecord(row, rowSchema, {
    ...readFields(row, ["name", "lifeYears", "maintenanceEveryDays", "serialNumber", "manualUrl", "maintenanceNotes"]),
    installDate: row.readValue("installDate")?.date,
    lastServiced: row.readValue("lastServiced")?.date,
    warrantyUntil: row.readValue("warrantyUntil")?.date,
  });

// Rows with equal names are separate assets: a kitchen may have two fryers.
const createCollector = (report) => {
  const collector = createRecordCollector(report);
  const addRecord = (asset, restaurant, row) => {
    if (asset.lastServiced > restaurant.today) row.rejectCell("lastServiced", { code: "in_future" });
    return row.problem ? "problem" : collector.addRecord(asset, restaurant, row);
  };
  return { ...collector, addRecord };
};

export const assetsDefinition = {
  fields,
  nameField: "name",
  requiredFields: [["name"]],
  maxRowCount: IMPORT_LIMITS.rowCount,
  createRowParser,
  createCollector,
};
