import { normalizeSearchText } from "../../common/collections.js";
import { employeeSchema } from "../../people/schemas.js";
import { normalizeLabel } from "../cells/text.js";
import { IMPORT_LIMITS } from "../limits.js";
import { createRecordCollector } from "./recordCollector.js";
import { readFields, validateRecord } from "./validateRecord.js";

const FORMER_STATUS_PATTERN = /^(terminated|inactive|former|archived|deactivated|inactiv[oa]|baja)$/;

const fields = {
  lastName: { type: "text", headers: "last name, lastname, surname, family name, last, apellidos, apellido" },
  firstName: { type: "text", headers: "first name, firstname, given name, first, nombre de pila, nombres" },
  name: {
    type: "text",
    headers: `full name, employee name, name, employee, team member, staff name, staff, nombre completo,
      nombre y apellidos, nombre del empleado, nombre, empleado`,
    isName: true,
    matchesValues: ({ index, hasName }) => index === 0 && !hasName,
  },
  position: {
    type: "text",
    headers: "position, job title, job, job description, role, title, puesto, cargo, posición",
  },
  payRate: {
    type: "number",
    headers: `hourly rate, hourly wage, hourly pay, pay rate, rate of pay, wage, wages, rate, pay, salario por hora,
      pago por hora, sueldo por hora, tarifa por hora, tarifa`,
    unitSuffix: / ?(\/|per |por )(h|hr|hour|hora)$/i,
  },
  hireDate: {
    type: "date",
    headers: `hire date, date of hire, date hired, hired, start date, started, fecha de contratación, fecha de ingreso,
      fecha de alta, fecha de inicio`,
  },
  email: { type: "text", headers: "email, e-mail, email address, correo, correo electrónico" },
  phone: {
    type: "text",
    headers: "mobile, mobile phone, cell, cell phone, phone, phone number, telephone, móvil, celular, teléfono",
  },
  emergencyContact: { type: "text", headers: "emergency contact, contacto de emergencia" },
  status: { type: "text", headers: "employment status, status, estado", convertValue: normalizeLabel },
  location: { type: "text", headers: "restaurant, location, store, site, restaurante, sucursal, local" },
};

const rowSchema = employeeSchema.omit(["id", "nodeId"]);

const readName = (row) => {
  const givenName = row.readValue(row.findColumn("firstName") ? "firstName" : "name");
  const name = [givenName, row.readValue("lastName")].filter(Boolean).join(" ");
  // Payroll exports write "Ortega, Lucía". A suffix, as in "Sam Bell, Jr.", stays where it is.
  return name.replace(/^([^,]+), (?!(?:jr|sr|i+)\.?$)([^,]+)$/i, "$2 $1");
};

const createRowParser = (row) => () => {
  if (FORMER_STATUS_PATTERN.test(row.readValue("status"))) return { outcome: "excluded" };
  const name = readName(row);
  if (!name) row.rejectCell(row.findColumn("firstName") ? "firstName" : "name", { code: "required" });
  return validateRecord(row, rowSchema, {
    ...readFields(row, ["position", "payRate", "email", "phone", "emergencyContact"]),
    name,
    hireDate: row.readValue("hireDate")?.date,
  });
};

/** Two name parts replace a full name, and a full name replaces a first name alone. */
const listUnusedFields = (mappedFields) => {
  if (!mappedFields.includes("name") || !mappedFields.includes("firstName")) return [];
  return [mappedFields.includes("lastName") ? "name" : "firstName"];
};

export const peopleDefinition = {
  fields,
  nameField: "name",
  requiredFields: [["name", "firstName"]],
  maxRowCount: IMPORT_LIMITS.rowCount,
  listUnusedFields,
  createRowParser,
  createCollector: (report) =>
    createRecordCollector(report, { getKey: ({ name, email = "" }) => `${normalizeSearchText(name)}\n${email}` }),
};
