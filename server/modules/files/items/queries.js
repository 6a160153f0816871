import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions } from "#server/platform/rows.js";

// Only the creator's own upload is joined, so naming another user's media id reveals nothing about it.
const SELECT_ITEMS = sql`
  SELECT item.*, media.size, media.content_type, media.name AS file_name, author.display_name AS created_by_name
  FROM shared_items item
  JOIN users author ON author.id = item.created_by
  LEFT JOIN media ON media.id = item.media_id AND media.uploaded_by = item.created_by`;

export const findItem = (db, id) => db.queryRow(sql`${SELECT_ITEMS} WHERE item.id = ${id}`);

export const queryItemPage = (db, { nodeIds, folder, searchWords, limit, after }) => {
  const conditions = joinConditions([
    folder !== undefined && sql`item.folder = ${folder}`,
    searchWords.length > 0 &&
      sql`NOT EXISTS (SELECT FROM unnest(${searchWords}::text[]) word WHERE strpos(item.name_key, word) = 0)`,
  ]);
  const select = sql`${SELECT_ITEMS} WHERE item.node_id = ANY(${nodeIds}) AND item.voided_at IS NULL AND ${conditions}`;
  return queryPage(db, select, { orderBy: ["nameKey", "id"], limit, after });
};
