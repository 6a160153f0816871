import sql from "sql-template-tag";
import { formatInstant } from "#server/platform/rows.js";

/** `imageUrl` is null unless its upload has arrived and was attached to the post by the user who uploaded it. */
export const listLivePosts = (db, { nodeId, now, limit }) =>
  db.queryRows(sql`
    SELECT post.id, post.node_id, post.kind, post.text, post."from", post."to",
      (SELECT name FROM employees WHERE id = post.employee_id) AS employee_name,
      (SELECT display_name FROM users WHERE id = post.created_by) AS author_name,
      (
        SELECT post.image_url
        FROM media JOIN media_holders holder ON holder.media_id = media.id AND holder.attached_by = media.uploaded_by
        WHERE media.id = right(post.image_url, 36)::uuid AND holder.kind = 'displayPost' AND holder.record_id = post.id
      ) AS image_url
    FROM display_posts post
    WHERE post.node_id = ${nodeId} AND post.voided_at IS NULL AND post."to" > ${now} AND post."from" <= ${now}
    ORDER BY post."from" DESC, post.id LIMIT ${limit}`);

export const listUpcomingShifts = (db, { nodeId, now, earliestStart, latestStart, limit }) =>
  db.queryRows(sql`
    SELECT shift.id, shift.node_id, employee_id, shift.position, employees.name,
      ${formatInstant(sql`start_at`)} AS start, ${formatInstant(sql`end_at`)} AS "end"
    FROM (
      SELECT id, node_id, employee_id, position, start_at, end_at FROM shifts
      WHERE node_id = ${nodeId} AND start_at BETWEEN ${earliestStart} AND ${latestStart} AND end_at > ${now}
        AND published AND employee_id IS NOT NULL AND voided_at IS NULL
      ORDER BY start_at, id LIMIT ${limit}
    ) shift JOIN employees ON employees.id = employee_id
    ORDER BY start_at, shift.id`);
