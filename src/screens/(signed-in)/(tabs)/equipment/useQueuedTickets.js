import { useQueuedEntries } from "#src/store/outbox/hooks.js";

/** Returns the reports in the outbox that `serverTickets`, from `query`, do not include yet. */
export const useQueuedTickets = (query, serverTickets = query.data ?? []) =>
  useQueuedEntries(["repairTicket"], query)
    .map(({ request: { body }, meta, status }) => ({
      ...body,
      ...meta,
      status: "open",
      date: body.at,
      isPending: status === "waiting",
    }))
    // Before the first response, a sent report could be one that has long been closed.
    .filter(({ isPending }) => isPending || query.data !== undefined)
    .filter(({ id }) => !serverTickets.some((ticket) => ticket.id === id));
