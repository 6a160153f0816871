import sql from "sql-template-tag";

export const buildPostFilters = ({ kind }) => [kind && sql`kind = ${kind}`];

/** Inserts one post per element of `nodeIds`. `id` may be given only with a single node. */
export const insertPosts = (db, { id, nodeIds, kind, employeeId, text, imageUrl, from, to, createdBy, createdAt }) =>
  db.queryRows(sql`
    INSERT INTO display_posts (id, node_id, kind, employee_id, text, image_url, "from", "to", created_by, created_at)
    SELECT coalesce(${id}, gen_random_uuid()), node_id, ${kind}, ${employeeId}, ${text}, ${imageUrl}, ${from}, ${to},
      ${createdBy}, ${createdAt}
    FROM unnest(${nodeIds}::uuid[]) AS node_id RETURNING *`);
