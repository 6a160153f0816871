import sql from "sql-template-tag";

/** Lists who finished each of `occurrences` (`{ entry, date }`) at `nodeIds`. `index` is into `occurrences`. */
export const listCompletions = (db, occurrences, nodeIds) =>
  db.queryRows(sql`
    SELECT occurrence.position::integer - 1 AS index, completion.node_id, completion.marked_at AS done_at,
      (SELECT display_name FROM users WHERE id = completion.marked_by) AS done_by_name
    FROM unnest(${occurrences.map(({ entry }) => entry.id)}::uuid[], ${occurrences.map(({ date }) => date)}::date[])
      WITH ORDINALITY AS occurrence(entry_id, date, position)
    JOIN calendar_completions completion USING (entry_id, date)
    WHERE completion.done AND completion.node_id = ANY(${nodeIds})`);

export const listDoneNodeIds = (db, { nodeIds, from, to }) =>
  db.queryRows(sql`
    SELECT entry_id, date, json_agg(node_id) AS node_ids FROM calendar_completions
    WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to} AND done
    GROUP BY entry_id, date`);

/** Keeps the state with the later `markedAt`. Returns the restaurants at which the write applied. */
export const upsertCompletions = (db, { entryId, date, nodeIds, done, markedBy, markedAt }) =>
  db.queryRows(sql`
    INSERT INTO calendar_completions AS completion (entry_id, date, node_id, done, marked_by, marked_at)
    SELECT ${entryId}, ${date}, unnest(${nodeIds}::uuid[]), ${done}, ${markedBy}, ${markedAt}
    ON CONFLICT (entry_id, date, node_id) DO UPDATE
      SET done = excluded.done, marked_by = excluded.marked_by, marked_at = excluded.marked_at
      WHERE completion.marked_at <= excluded.marked_at
    RETURNING node_id`);

export const moveCompletions = async (db, { entryId, fromDate, toDate }) => {
  // Rows can remain at `toDate` from a time when the task repeated.
  await db.execute(sql`DELETE FROM calendar_completions WHERE entry_id = ${entryId} AND date = ${toDate}`);
  await db.execute(
    sql`UPDATE calendar_completions SET date = ${toDate} WHERE entry_id = ${entryId} AND date = ${fromDate}`,
  );
};

/** Gives another entry the states of `fromDate`, as `toDate`. Without `toDate`, it takes those from `fromDate` on. */
export const transferCompletions = (db, { fromEntryId, toEntryId, fromDate, toDate }) =>
  db.execute(sql`
    UPDATE calendar_completions SET entry_id = ${toEntryId}, date = coalesce(${toDate}, date)
    WHERE entry_id = ${fromEntryId} AND ${toDate ? sql`date = ${fromDate}` : sql`date >= ${fromDate}`}`);
