import sql, { empty } from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions, matchNodes } from "#server/platform/rows.js";

const SUMMARY_COLUMNS = sql`
  a.id, a.node_id, a.template_id, a.template_version, a.title, a.confidential, a.assignee_id, a.subject_id,
  a.self_started, a.repeat_id, a.due, a.submitted_by, a.submitted_at, a.date, a.answers, a.failed_keys, a.failed_count,
  a.answered_count, a.followed_up_at, a.shared_at, a.sort_at,
  (SELECT display_name FROM users WHERE id = a.assignee_id) AS assignee_name,
  (SELECT display_name FROM users WHERE id = a.submitted_by) AS submitted_by_name,
  (SELECT name FROM employees WHERE id = a.subject_id) AS subject_name`;

export const RESULT_COLUMNS = sql`
  ${SUMMARY_COLUMNS}, a.received_at, a.clock_flagged, a.corrective_actions, a.follow_up_note, a.voided_at,
  a.void_reason, (SELECT display_name FROM users WHERE id = a.followed_up_by) AS followed_up_by_name`;

const buildSubjectCondition = (userId) => sql`a.subject_id = (SELECT id FROM employees WHERE user_id = ${userId})`;

const buildOwnCondition = (userId) => sql`(a.assignee_id IS NULL OR a.assignee_id = ${userId})`;

/**
 * The one rule for who reads an assignment in scope. The subject of a review waits until it is shared, even with
 * the HR permission. Whoever assigned a review to another user sees it only while it has no answers.
 */
const buildReadCondition = ({ userId, canAssign, canReadReviews }) => sql`
  CASE
    WHEN ${buildOwnCondition(userId)} THEN true
    WHEN NOT a.confidential THEN ${canAssign}
    WHEN ${buildSubjectCondition(userId)} THEN a.shared_at IS NOT NULL
    ELSE ${canReadReviews} OR (a.assigned_by = ${userId} AND a.submitted_at IS NULL)
  END`;

const STATUS_CONDITIONS = {
  open: () => sql`a.submitted_at IS NULL`,
  assigned: (now) => sql`a.submitted_at IS NULL AND a.sort_at >= ${now}`,
  overdue: (now) => sql`a.submitted_at IS NULL AND a.sort_at < ${now}`,
  submitted: () => sql`a.submitted_at IS NOT NULL`,
  needsAction: () => sql`a.failed_count > 0 AND a.followed_up_at IS NULL`,
};

/** Pages newest first, by submit time or else due time. */
export const queryAssignmentPage = (db, reader, { nodeIds, status, templateId, from, to, now, limit, after }) => {
  const conditions = joinConditions([
    matchNodes("a.node_id", nodeIds),
    buildReadCondition(reader),
    status && STATUS_CONDITIONS[status](now),
    templateId && sql`a.template_id = ${templateId}`,
    from && sql`a.date >= ${from}`,
    to && sql`a.date <= ${to}`,
  ]);
  const select = sql`SELECT ${SUMMARY_COLUMNS} FROM form_assignments a WHERE a.voided_at IS NULL AND ${conditions}`;
  return queryPage(db, select, { orderBy: ["sortAt", "id"], descending: true, limit, after });
};

/** Returns the assignment with its version's `fields`, `isReadable` and `isSubject`, or undefined. */
export const findAssignment = (db, reader, id, { lock = false } = {}) =>
  db.queryRow(sql`
    SELECT ${RESULT_COLUMNS}, v.fields, ${buildReadCondition(reader)} AS is_readable,
      coalesce(${buildSubjectCondition(reader.userId)}, false) AS is_subject
    FROM form_assignments a JOIN form_versions v ON v.template_id = a.template_id AND v.version = a.template_version
    WHERE a.id = ${id} ${lock ? sql`FOR NO KEY UPDATE OF a` : empty}`);

/** Inserts `rows`, skipping the occurrences of a repeat that already exist, and returns the inserted ones. */
export const insertAssignments = (db, rows) =>
  db.queryRows(sql`
    INSERT INTO form_assignments AS a (id, node_id, template_id, template_version, title, confidential, assignee_id,
      subject_id, assigned_by, self_started, repeat_id, occurrence_key, due)
    SELECT coalesce(id, gen_random_uuid()), "nodeId", "templateId", "templateVersion", title, confidential,
      "assigneeId", "subjectId", "assignedBy", coalesce("selfStarted", false), "repeatId", "occurrenceKey", due
    FROM json_to_recordset(${JSON.stringify(rows)}) AS input(id uuid, "nodeId" uuid, "templateId" uuid,
      "templateVersion" integer, title text, confidential boolean, "assigneeId" uuid, "subjectId" uuid,
      "assignedBy" uuid, "selfStarted" boolean, "repeatId" uuid, "occurrenceKey" text, due timestamptz)
    ON CONFLICT (repeat_id, node_id, occurrence_key) WHERE repeat_id IS NOT NULL DO NOTHING
    RETURNING ${SUMMARY_COLUMNS}`);

export const listOwnOpenAssignments = (db, { userId, nodeIds, start, end, limit }) =>
  db.queryRows(sql`
    SELECT a.id, a.node_id, a.title, a.due FROM form_assignments a
    WHERE a.node_id = ANY(${nodeIds}) AND a.submitted_at IS NULL AND a.voided_at IS NULL
      AND a.sort_at >= ${start} AND a.sort_at < ${end} AND ${buildOwnCondition(userId)}
    ORDER BY a.sort_at, a.id LIMIT ${limit}`);

export const countOpenAssignments = (db, reader, { nodeIds, now }) =>
  db.queryRow(sql`
    SELECT count(*)::int AS open_forms, count(*) FILTER (WHERE a.due < ${now})::int AS overdue_forms
    FROM form_assignments a
    WHERE a.node_id = ANY(${nodeIds}) AND a.submitted_at IS NULL AND a.voided_at IS NULL
      AND ${buildReadCondition(reader)}`);
