import { router, useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { indexBy } from "#core/common/collections.js";
import { HOUR_MS } from "#core/common/time.js";
import { sortByShelf } from "#core/inventory/countReview.js";
import { isCounted, mergeCountLines } from "#core/inventory/lines.js";
import { trimDecimal } from "#core/inventory/quantities.js";
import { useNow } from "#src/hooks/useNow.js";
import { useCorrectedClock, useDraft, useSaveDraft } from "#src/store/device.js";
import { useOutboxActions } from "#src/store/outbox/hooks.js";
import { createId } from "#src/utils/ids.js";
import { useSharedCountDraft } from "./api.js";
import { useEnqueueCount, useEntryToFix } from "./outbox.js";

// The device's draft is `{ countId, lines }`. It has a `countId` once it shares a draft with the server, and a line
// `isSaved` once it has been queued for that draft.

export const getCountDraftKey = (id) => `count:${id}`;

const STALE_LINE_AGE_MS = 12 * HOUR_MS;

const buildRequestLine = ({ itemId, counted, at }) => ({ itemId, counted, at });

const trimLine = (line) => ({ ...line, counted: trimDecimal(line.counted) });

const addLines = (draft, lines) => ({ ...draft, lines: mergeCountLines(draft?.lines ?? [], lines) });

/** A correction's lines are compared with what was expected at their original time. */
const applyOriginalExpectations = (items, lines = []) => {
  const originals = new Map(lines.map((line) => [line.itemId, line.original]));
  return items.map((item) => (originals.get(item.id) ? { ...item, onHand: originals.get(item.id).expected } : item));
};

/**
 * The count in progress at restaurant `nodeId`: this device's lines over those that others saved to the same draft.
 * With `correctionId` it is that copy of a voided count instead, which never mixes with the count in progress.
 */
export const useCountDraft = ({ nodeId, correctionId, stockItems }) => {
  const draftKey = getCountDraftKey(correctionId ?? nodeId);
  const draft = useDraft(draftKey);
  const saveDraft = useSaveDraft(draftKey);
  const getCorrectedTime = useCorrectedClock();
  const enqueueCount = useEnqueueCount();
  const countId = correctionId ?? draft?.countId;
  const sharedCount = useSharedCountDraft(countId, { skip: !countId }).data;
  const isClosed = Boolean(countId && sharedCount) && (sharedCount.status !== "draft" || Boolean(sharedCount.voidedAt));

  // Once someone else has submitted the draft, the lines that this device never sent become a count of their own.
  useEffect(() => {
    if (isClosed) saveDraft((current) => current && { lines: current.lines.filter((line) => !line.isSaved) });
  }, [isClosed, saveDraft]);

  const sharedLines = countId && !isClosed ? (sharedCount?.lines ?? []).map(trimLine) : [];
  const linesByItemId = indexBy(mergeCountLines(sharedLines, draft?.lines ?? []), (line) => line.itemId);

  const originalLines = correctionId ? sharedCount?.lines : undefined;
  const items = useMemo(
    () => sortByShelf(applyOriginalExpectations(stockItems ?? [], originalLines)),
    [stockItems, originalLines],
  );
  const staleBefore = new Date(useNow() - STALE_LINE_AGE_MS).toISOString();
  const staleLine = [...linesByItemId.values()].find((line) => isCounted(line) && line.at < staleBefore);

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
      correctionId,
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
    items,
    staleLineAt: staleLine?.at,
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
  const { countId, correctionId } = useLocalSearchParams();
  const entry = useEntryToFix();
  const { discardEntry } = useOutboxActions();
  const restoredEntryIdRef = useRef(null);

  useEffect(() => {
    if (countId) joinDraft(countId).then(() => router.setParams({ countId: undefined }));
  }, [countId, joinDraft]);

  useEffect(() => {
    if (entry?.request.body.nodeId !== nodeId || restoredEntryIdRef.current === entry.id) return;
    // A refused correction goes back to its own draft. Changing the parameter mounts that draft.
    if (entry.meta.correctionId !== correctionId) {
      router.setParams({ correctionId: entry.meta.correctionId });
      return;
    }
    restoredEntryIdRef.current = entry.id;
    restoreLines(entry.request.body, entry.status === "superseded").then(
      (isStored) => isStored && discardEntry(entry.id),
    );
  }, [entry, nodeId, correctionId, restoreLines, discardEntry]);
};
