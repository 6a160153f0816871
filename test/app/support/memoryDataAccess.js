import { randomUUID } from "node:crypto";
import { NETWORK_PROBLEM } from "#src/services/interfaces.js";

const createProblemResult = (status, code, details) => ({ problem: { status, code, ...details } });

/**
 * A DataAccess over generic in-memory collections. It honours the scope `nodeIds` and the submitted-record lock, and
 * computes nothing. `responses` maps a URL to a body or a function that returns one, for what is not a collection.
 */
export const createMemoryDataAccess = ({ nodeIds, records = {}, responses = {} }) => {
  const listRecords = (collection) => (records[collection] ??= []);

  const writeRecord = (collection, existing, values) => {
    if (existing?.status === "submitted") return createProblemResult(409, "record_locked", { current: existing });
    const record = { id: randomUUID(), ...existing, ...values };
    records[collection] = [...listRecords(collection).filter((other) => other !== existing), record];
    return { data: record };
  };

  const store = {
    isOnline: true,
    listRecords,
    onStatusChange: () => {},
    sendRequest: async ({ method = "GET", url, body = {} }) => {
      if (!store.isOnline) return { problem: NETWORK_PROBLEM };
      if (url in responses) return { data: typeof responses[url] === "function" ? responses[url]() : responses[url] };

      const [, collection, id, action] = url.split("/");
      const existing = listRecords(collection).find((record) => [id, body.id].includes(record.id));
      const nodeId = existing?.nodeId ?? body.nodeId;
      if (nodeId && !nodeIds.includes(nodeId)) return createProblemResult(403, "out_of_scope");
      if (method !== "GET") {
        const isSubmitting = action === "submit" || body.submit;
        return writeRecord(collection, existing, isSubmitting ? { ...body, status: "submitted" } : body);
      }
      if (id) return existing ? { data: existing } : createProblemResult(404, "not_found");
      return {
        data: { data: listRecords(collection).filter((record) => nodeIds.includes(record.nodeId)), next: null },
      };
    },
  };
  return store;
};
