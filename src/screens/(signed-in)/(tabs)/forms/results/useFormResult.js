import { useSession } from "#src/store/session.js";
import { useQueuedTickets } from "../../equipment/useQueuedTickets.js";
import { useAssignment } from "../api.js";
import { buildQueuedResult, useSubmissionEntry } from "../localForms.js";

/** The query of assignment `id`, with a queued submission and queued tickets laid over it. */
export const useFormResult = (id) => {
  const { user } = useSession();
  const entry = useSubmissionEntry(id);
  // A self-started form does not exist on the server until its entry is sent.
  const query = useAssignment(id, { skip: entry?.status === "waiting" });
  const { tickets = [], wasteEntries = [], submittedAt } = query.data ?? {};
  const queuedTickets = useQueuedTickets(query, tickets).filter((ticket) => ticket.formAssignmentId === id);

  const isQueued = ["waiting", "sent"].includes(entry?.status);
  const usesEntry = isQueued && !submittedAt && query.problem?.status !== 403;
  const result = usesEntry ? buildQueuedResult(entry, user) : query.data;
  return {
    ...query,
    data: result && { ...result, wasteEntries, tickets: [...tickets, ...queuedTickets] },
  };
};
