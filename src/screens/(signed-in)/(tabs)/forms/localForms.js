// Forms as this device knows them: drafts, and submissions that are in the outbox.
import { shallowEqual, useSelector } from "react-redux";
import { gradeSubmission } from "#core/forms/answers.js";
import { deriveAssignment } from "#core/forms/assignments.js";
import { useOutboxEntries } from "#src/store/outbox/hooks.js";

const DRAFT_PREFIX = "form:";

export const getDraftKey = (formId) => `${DRAFT_PREFIX}${formId}`;

/** Returns the `form` of every draft. A form is an assignment, real or self-started, with its `fields`. */
export const useDraftForms = () =>
  useSelector(
    ({ device: { drafts } }) =>
      Object.keys(drafts)
        .filter((key) => key.startsWith(DRAFT_PREFIX))
        .map((key) => drafts[key].form),
    shallowEqual,
  );

/** Returns the latest outbox entry that submits form `formId`, or undefined. */
export const useSubmissionEntry = (formId) =>
  useOutboxEntries(({ kind, meta }) => kind === "formSubmission" && meta.form.id === formId).at(-1);

/** Returns the submissions that the server refused, or answered with a conflict. */
export const useRejectedEntries = () =>
  useOutboxEntries(({ kind, status }) => kind === "formSubmission" && ["refused", "superseded"].includes(status));

/** Grades the submission `entry` with the server's rules, and returns it shaped like the server's result. */
export const buildQueuedResult = ({ meta: { form }, request: { body }, status }, user) => {
  const { result } = gradeSubmission(form.fields, body);
  const submission = {
    ...result,
    failedCount: result.failedKeys.length,
    submittedAt: body.at,
    submittedByName: user.displayName,
  };
  return { ...deriveAssignment({ ...form, ...submission }), isPending: status === "waiting" };
};
