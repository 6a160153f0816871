import { router, useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { indexBy } from "#core/common/collections.js";
import { mergeCountLines } from "#core/inventory/lines.js";
import { useCorrectedClock, useDraft, useSaveDraft } from "#src/store/device.js";
import { useOutboxActions } from "#src/store/outbox/hooks.js";
import { createId } from "#src/utils/ids.js";
import { useSharedCountDraft } from "./api.js";
import { useEnqueueCount, useEntryToFix } from "./outbox.js";

// The device's draft is `{ countId, lines }`. It has a `countId` once it shares a draft with the server, and a line
// `isSaved` once it has been queued for that draft.

export const getCountDraftKey = (nodeId) => `count:${nodeId}`;

const buildRequestLine = ({ itemId, counted, at }) => ({ itemId, counted, at });

const addLines = (draft, lines) => ({ ...draft, lines: mergeCountLines(draft?.lines ?? [], lines) });

/** The count in progress at restaurant `nodeId`: this device's lines over those that others saved to the same draft. */
export const useCountDraft = (nodeId, items) => {
  const draft = useDraft(getCountDraftKey(nodeId));
  const saveDraft = useSaveDraft(getCountDraftKey(nodeId));
  const getCorrectedTime = useCorrectedClock();
  const enqueueCount = useEnqueueCount();
  const countId = draft?.countId;
  const sharedCount = useSharedCountDraft(countId, { skip: !countId }).data;
  const isClosed = Boolean(countId && sharedCount) && (sharedCount.status !== "draft" || Boolean(sharedCount.voidedAt));

  // Once someone else has submitted the draft, the lines that this device never sent become a count of their own.
  useEffect(() => {
    if (isClosed) saveDraft((current) => current && { lines: current.lines.filter((line) => !line.isSaved) });
  }, [isClosed, saveDraft]);

  const sharedLines = countId && !isClosed ? (sharedCount?.lines ?? []) : [];
  const linesByItemId = indexBy(mergeCountLines(sharedLines, draft?.lines ?? []), (line) => line.itemId);

  const setCounted = useCallback(
    (itemId, counted) =>
      saveDraft((current) => ({
        ...current,
        lines: [
          ...(current?.lines ?? []).filter((line) => line.itemId !== itemId),
          { itemId, counted, at: getCorrectedTime() },
        ],
      })),
    [saveDraft, getCorrectedTime],
  );

  /** Continues in the server's draft `id`. This device's lines come along, and are sent with the next save. */
  const joinDraft = useCallback(
    (id) =>
      saveDraft((current) =>
        current?.countId === id ? current : { countId: id, lines: (current?.lines ?? []).map(buildRequestLine) },
      ),
    [saveDraft],
  );

  /** Takes back the `lines` of a refused entry, in a draft of their own if `isLocked`. Resolves to whether it stored them. */
  const restoreLines = useCallback(
    ({ id, lines }, isLocked) =>
      saveDraft((current) => {
        const ownId = current?.countId ?? id;
        return addLines({ ...current, countId: isLocked && ownId === id ? undefined : ownId }, lines);
      }),
    [saveDraft],
  );

  const buildCount = (lines) => {
    const activeIds = new Set(items.map((item) => item.id));
    return {
      id: countId ?? createId(),
      nodeId,
      lines: lines.filter((line) => activeIds.has(line.itemId)).map(buildRequestLine),
    };
  };

  const shareDraft = async () => {
    const count = buildCount((draft?.lines ?? []).filter((line) => !line.isSaved));
    await enqueueCount(count);
    await saveDraft((current) =>
      addLines(
        { ...current, countId: count.id },
        count.lines.map((line) => ({ ...line, isSaved: true })),
      ),
    );
  };

  /** Queues the submission and returns the count's id. */
  const submitDraft = async (review) => {
    const count = buildCount([...linesByItemId.values()]);
    await enqueueCount(count, review);
    await saveDraft(undefined);
    return count.id;
  };

  return {
    countId,
    linesByItemId,
    setCounted,
    joinDraft,
    restoreLines,
    shareDraft,
    submitDraft,
    clearDraft: () => saveDraft(undefined),
  };
};

/** Applies the count screen's link: `countId` continues that draft, and `fixEntryId` takes back a refused count. */
export const useCountLink = (nodeId, { joinDraft, restoreLines }) => {
  const { countId } = useLocalSearchParams();
  const entry = useEntryToFix();
  const { discardEntry } = useOutboxActions();
  const restoredEntryIdRef = useRef(null);

  useEffect(() => {
    if (countId) joinDraft(countId).then(() => router.setParams({ countId: undefined }));
  }, [countId, joinDraft]);

  useEffect(() => {
    if (entry?.request.body.nodeId !== nodeId || restoredEntryIdRef.current === entry.id) return;
    restoredEntryIdRef.current = entry.id;
    restoreLines(entry.request.body, entry.status === "superseded").then(
      (isStored) => isStored && discardEntry(entry.id),
    );
  }, [entry, nodeId, restoreLines, discardEntry]);
};
