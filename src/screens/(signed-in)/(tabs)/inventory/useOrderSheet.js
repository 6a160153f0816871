import { router } from "expo-router";
import { indexBy } from "#core/common/collections.js";
import { sumAmounts } from "#core/inventory/lines.js";
import { buildEditableLine } from "#core/inventory/ordering.js";
import { useAction } from "#src/hooks/useAction.js";
import { useDraft, useSaveDraft } from "#src/store/device.js";
import { useSaveOrder, useSubmitOrder } from "./api.js";

/**
 * The editable lines of one supplier's order. They start from the `suggestions`, or from the server's `draftOrder`.
 * What the user types stays on the device until the order is saved.
 */
export const useOrderSheet = ({ nodeId, supplier, suggestions, draftOrder }) => {
  const draftKey = `order:${nodeId}:${draftOrder?.id ?? supplier.id}`;
  const { deliveryDate } = supplier;
  // Amounts that were typed for an earlier delivery no longer apply.
  const selectAmounts = (draft) => (draft?.deliveryDate === deliveryDate ? draft.amounts : undefined);
  const typedAmounts = useDraft(draftKey, selectAmounts);
  const saveDraft = useSaveDraft(draftKey);
  const saveOrder = useSaveOrder();
  const submitOrder = useSubmitOrder();

  const draftLines = indexBy(draftOrder?.lines ?? [], (line) => line.itemId);
  const lines = suggestions
    .filter(({ itemId, supplierId }) => supplierId === supplier.id || draftLines.has(itemId))
    .map((suggestion) => {
      const initialQty = draftOrder ? (draftLines.get(suggestion.itemId)?.qty ?? "0") : suggestion.orderQty;
      return buildEditableLine(suggestion, initialQty, typedAmounts?.[suggestion.itemId]);
    })
    .sort((left, right) => Math.sign(right.suggestion.qty) - Math.sign(left.suggestion.qty));
  const orderedLines = lines.filter((line) => Number(line.qty) > 0).map(({ itemId, qty }) => ({ itemId, qty }));

  const [saveSheet, isSaving] = useAction(async ({ submit }) => {
    const { id } = await saveOrder(draftOrder?.id, { nodeId, supplierId: supplier.id, lines: orderedLines, submit });
    if (draftOrder && submit) await submitOrder(id);
    await saveDraft(undefined);
    router.replace(`/inventory/orders/${id}`);
  });

  return {
    lines,
    lineCount: orderedLines.length,
    total: sumAmounts(lines),
    isEdited: Boolean(typedAmounts),
    canSave: orderedLines.length > 0 && lines.every((line) => line.qty !== null) && !isSaving,
    isSaving,
    saveSheet,
    setAmount: (itemId, amount) =>
      saveDraft((draft) => ({ deliveryDate, amounts: { ...selectAmounts(draft), [itemId]: amount } })),
    resetAmounts: () => saveDraft(undefined),
  };
};
