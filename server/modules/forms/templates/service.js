import { createCollection } from "#server/platform/collection.js";
import { createFieldProblem, createProblem } from "#server/platform/problems.js";
import { updateRow } from "#server/platform/rows.js";
import { createFormProblem } from "../problems.js";
import { buildTemplateFilters, insertCurrentVersion } from "./queries.js";

const CONFIDENTIAL_TEMPLATE_PERMISSIONS = ["forms.assign", "forms.edit"];

const collection = createCollection({
  table: "form_templates",
  kind: "formTemplate",
  orderBy: ["title", "id"],
  isInherited: true,
  getLabel: (template) => template.title,
  buildFilters: buildTemplateFilters,
});

const listTemplates = (context, query) =>
  collection.listRecords(context, {
    ...query,
    includesConfidential: context.hasPermission(CONFIDENTIAL_TEMPLATE_PERMISSIONS),
  });

const readTemplate = async (context, id) => {
  const template = await collection.readRecord(context, id);
  if (template.confidential) context.requirePermission(CONFIDENTIAL_TEMPLATE_PERMISSIONS);
  return template;
};

const createTemplate = async (context, { nodeId = context.caller.nodeId, fields, ...values }) => {
  const template = await collection.createRecord(context, { ...values, nodeId, fields: JSON.stringify(fields) });
  await insertCurrentVersion(context.db, template.id);
  return template;
};

/** Saves a new version. Existing assignments keep theirs. */
const updateTemplate = async (context, id, { title, fields, version }) => {
  const before = await collection.lockRow(context, id);
  if (version && version !== before.version) throw createFormProblem("template_version_conflict", { current: before });
  const values = { title, fields: JSON.stringify(fields), version: before.version + 1 };
  const after = await updateRow(context.db, "form_templates", id, values);
  await insertCurrentVersion(context.db, id);
  return collection.recordChange(context, "update", { before, after });
};

/** Returns the template, which must be placed at or above `node`. */
export const requireTemplateAtNode = async (context, templateId, node, { allowVoided = false } = {}) => {
  const template = await readTemplate(context, templateId);
  if (!node.path.includes(template.nodeId)) throw createFieldProblem("templateId", "template_not_available");
  if (template.voidedAt && !allowVoided) throw createProblem("already_voided", { current: template });
  return template;
};

export const templateService = {
  listRecords: listTemplates,
  readRecord: readTemplate,
  createRecord: createTemplate,
  updateRecord: updateTemplate,
  voidRecord: collection.voidRecord,
};
