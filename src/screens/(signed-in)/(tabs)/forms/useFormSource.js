import { findVersionFields, isAssignedTo } from "#core/forms/assignments.js";
import { useDraft } from "#src/store/device.js";
import { useOutboxEntries } from "#src/store/outbox/hooks.js";
import { useRestaurant, useSession } from "#src/store/session.js";
import { useAssignment, useTemplates, useWorklist } from "./api.js";
import { getDraftKey, useSubmissionEntry } from "./localForms.js";

const NOT_FOUND_PROBLEM = { status: 404, code: "not_found" };

const useSelfStartedForm = ({ id, templateId, nodeId }) => {
  const { user } = useSession();
  const query = useTemplates(nodeId, { skip: !templateId });
  const template = query.data?.find((candidate) => candidate.id === templateId);
  if (!template) return { ...query, data: undefined, problem: query.data ? NOT_FOUND_PROBLEM : query.problem };
  const { title, version: templateVersion, confidential, fields } = template;
  const assignee = { assigneeId: user.id, assigneeName: user.displayName };
  return {
    ...query,
    data: { id, nodeId, templateId, templateVersion, title, confidential, fields, ...assignee, selfStarted: true },
  };
};

/** Prefers the offline worklist, and fetches an assignment that is not in it. */
const useAssignedForm = (id, { skip }) => {
  const worklist = useWorklist(useRestaurant().id).data;
  const listed = worklist?.data.find((assignment) => assignment.id === id);
  const query = useAssignment(id, { skip: skip || Boolean(listed) });
  return listed ? { data: { ...listed, fields: findVersionFields(worklist.versions, listed) } } : query;
};

/**
 * Resolves the route's parameters to the form to fill in. A draft keeps the version that it was started with.
 * `isClosed` is true once the user can no longer submit it: it is submitted, voided or assigned to someone else.
 */
export const useFormSource = ({ fixEntryId, ...params }) => {
  const { user } = useSession();
  const [fixEntry] = useOutboxEntries((entry) => entry.id === fixEntryId);
  const id = fixEntry?.meta.form.id ?? params.id;
  const localForm = useDraft(getDraftKey(id), (draft) => draft?.form) ?? fixEntry?.meta.form;
  const entry = useSubmissionEntry(id);
  const queuedForm = ["waiting", "sent"].includes(entry?.status) ? entry.meta.form : undefined;
  const selfStarted = useSelfStartedForm(params);
  const assigned = useAssignedForm(id, {
    skip: Boolean(!id || params.templateId || localForm?.selfStarted || queuedForm),
  });

  const query = params.templateId ? selfStarted : assigned;
  const current = assigned.data;
  const isUnavailable = current
    ? Boolean(current.submittedAt || current.voidedAt) || !isAssignedTo(current, user.id)
    : assigned.problem?.status === 403;
  return {
    query: { ...query, data: localForm ?? queuedForm ?? query.data, problem: id ? query.problem : NOT_FOUND_PROBLEM },
    fixEntry,
    hasLocalInput: Boolean(localForm),
    isClosed: Boolean(queuedForm) || isUnavailable,
  };
};
