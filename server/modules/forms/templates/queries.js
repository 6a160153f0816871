import sql from "sql-template-tag";

export const buildTemplateFilters = ({ includesConfidential }) => [!includesConfidential && sql`NOT confidential`];

export const insertCurrentVersion = (db, templateId) =>
  db.execute(sql`
    INSERT INTO form_versions (template_id, version, title, fields)
    SELECT id, version, title, fields FROM form_templates WHERE id = ${templateId}`);

/** Returns the distinct versions that `references` (`{ templateId, templateVersion }`) point to. */
export const listVersions = (db, references) =>
  db.queryRows(sql`
    SELECT template_id, version, title, fields FROM form_versions
    WHERE (template_id, version) IN (
      SELECT * FROM unnest(
        ${references.map((reference) => reference.templateId)}::uuid[],
        ${references.map((reference) => reference.templateVersion)}::integer[]))`);
