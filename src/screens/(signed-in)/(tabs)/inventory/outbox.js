import { useLocalSearchParams } from "expo-router";
import { useEffect, useMemo } from "react";
import { calculateLineValue, isCounted } from "#core/inventory/lines.js";
import { applyQueuedStock } from "#core/inventory/queuedStock.js";
import { useCorrectedClock } from "#src/store/device.js";
import { useEnqueueEntry, useOutboxEntries, useQueuedEntries } from "#src/store/outbox/hooks.js";
import { useNode, useSelectNode } from "#src/store/session.js";
import { createId } from "#src/utils/ids.js";
import { useItems } from "./api.js";

// Counts and waste always go through the outbox, online or not. These hooks queue them and show what is queued.

export const useEnqueueWaste = () => {
  const enqueueEntry = useEnqueueEntry();
  const getCorrectedTime = useCorrectedClock();
  return async ({ name, unit, unitCost }, values) => {
    const body = { ...values, id: values.id ?? createId(), at: values.at ?? getCorrectedTime() };
    await enqueueEntry({
      kind: "wasteEntry",
      summary: { key: "inventory.queued.waste", params: { name, unit, qty: body.qty } },
      fixPath: "/inventory/waste",
      meta: { name, unit, cost: calculateLineValue(body.qty, unitCost) },
      request: { method: "POST", url: "/waste-entries", body },
    });
    return body;
  };
};

/** Returns `enqueueCount({ id, nodeId, lines, correctionId }, review)`. A `review` from reviewCount submits it. */
export const useEnqueueCount = () => {
  const enqueueEntry = useEnqueueEntry();
  return ({ correctionId, ...count }, review) =>
    enqueueEntry({
      kind: review ? "count" : "countDraft",
      summary: {
        key: review ? "inventory.queued.count" : "inventory.queued.draft",
        params: { count: (review ?? count).lines.length },
      },
      fixPath: "/inventory/count",
      meta: { correctionId, lines: review?.lines, total: review?.total },
      request: { method: "POST", url: "/counts/sync", body: { ...count, submit: Boolean(review) } },
    });
};

const listStockChanges = ({ kind, status, request: { body } }) => {
  const changes =
    kind === "count" ? body.lines.filter(isCounted) : [{ itemId: body.itemId, at: body.at, wastedQty: body.qty }];
  return changes.map((change) => ({ ...change, isPending: status === "waiting" }));
};

/** The restaurant's items query, with queued counts and waste laid over its data. */
export const useStock = (nodeId) => {
  const query = useItems(nodeId);
  const entries = useQueuedEntries(["wasteEntry", "count"], query);
  const data = useMemo(
    () => query.data && applyQueuedStock(query.data, entries.flatMap(listStockChanges)),
    [query.data, entries],
  );
  return { ...query, data };
};

/** Shapes a queued waste entry or submitted count like the server's record. */
export const buildQueuedRecord = ({ kind, status, createdAt, meta, request }) => ({
  ...request.body,
  ...meta,
  ...(kind === "count" && { status: "submitted", submittedAt: createdAt, lineCount: meta.lines.length }),
  isPending: status === "waiting",
});

/** Returns the history `query` of restaurant `nodeId` with the queued records of `kind` in front. */
export const useHistoryWithQueued = (query, kind, nodeId) => {
  const queuedRecords = useQueuedEntries([kind], query)
    .map(buildQueuedRecord)
    .filter((record) => record.nodeId === nodeId)
    .reverse();
  const isLoading = !query.data && !query.problem;
  if (queuedRecords.length === 0 || (isLoading && !queuedRecords.some((record) => record.isPending))) return query;
  const queuedIds = new Set(queuedRecords.map((record) => record.id));
  return { ...query, data: [...queuedRecords, ...(query.data ?? []).filter((record) => !queuedIds.has(record.id))] };
};

/** Returns the refused entry that this screen was opened to fix, and selects the restaurant it was made at. */
export const useEntryToFix = () => {
  const { fixEntryId } = useLocalSearchParams();
  const [entry] = useOutboxEntries(({ id }) => id === fixEntryId);
  const nodeId = useNode(entry?.request.body.nodeId)?.id;
  const selectNode = useSelectNode();
  useEffect(() => {
    if (nodeId) selectNode(nodeId);
  }, [nodeId, selectNode]);
  return entry;
};
