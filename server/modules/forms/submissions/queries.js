import sql from "sql-template-tag";

/** Stores a graded submission, and returns only the generated columns, since the caller holds the rest. */
export const storeSubmission = (db, id, values) =>
  db.queryRow(sql`
    UPDATE form_assignments SET
      answers = ${values.answers}, corrective_actions = ${values.correctiveActions},
      failed_keys = ${values.failedKeys}, answered_count = ${values.answeredCount},
      submitted_by = ${values.submittedBy}, submitted_at = ${values.submittedAt}, received_at = ${values.receivedAt},
      clock_flagged = ${values.clockFlagged}, date = ${values.date}
    WHERE id = ${id} RETURNING failed_count, sort_at`);
