import { getGainLossColor, joinParts } from "#src/components/molecules/inventory/useStockFormat.js";

// Each function maps a record to RecordCard props. `format` is the result of useStockFormat.

const STATUS_TONES = {
  draft: "neutral",
  submitted: "warning",
  pending: "warning",
  received: "good",
  completed: "good",
  rejected: "danger",
};

/** `group` is "order" or "transfer". */
export const describeStatus = ({ t }, group, { status, voidedAt }) =>
  voidedAt
    ? { label: t("voided"), tone: "neutral" }
    : { label: t(`inventory.${group}.statuses.${status}`), tone: STATUS_TONES[status] };

const markVoided = ({ t }, record, card) =>
  record.voidedAt ? { ...card, tone: "neutral", figureColor: "muted", tags: [{ label: t("voided") }] } : card;

const describeClockFlag = ({ t }, record) =>
  record.clockFlagged && { label: t("inventory.clockFlagged"), tone: "warning" };

export const describeCount = (format, count) => {
  const { t } = format;
  const isDraft = count.status === "draft";
  return markVoided(format, count, {
    title: format.formatDateTime(count.submittedAt ?? count.createdAt),
    subtitle: joinParts([
      t("inventory.itemCount", { count: count.lineCount }),
      count.submittedByName ?? count.createdByName,
    ]),
    tags: [isDraft && { label: t("inventory.draft"), tone: "warning" }, describeClockFlag(format, count)],
    tone: isDraft ? "warning" : "action",
    figure: isDraft ? undefined : format.formatSignedMoney(count.total),
    figureColor: getGainLossColor(count.total),
    isPending: Boolean(count.isPending),
  });
};

export const describeCountLine = ({ t, formatUnits, formatSignedUnits, formatSignedMoney, formatRate }, line) => {
  if (line.variance === undefined) return { title: line.name, figure: formatUnits(line.counted, line) };
  return {
    title: line.name,
    subtitle: t("inventory.count.comparison", {
      counted: formatUnits(line.counted, line),
      expected: formatUnits(line.expected, line),
    }),
    tags: [line.isOpeningStock && { label: t("inventory.count.openingStock"), tone: "action" }],
    figure: formatSignedMoney(line.value),
    figureCaption: !line.isOpeningStock && `${formatSignedUnits(line.variance, line)} × ${formatRate(line.unitCost)}`,
    figureColor: getGainLossColor(line.value),
  };
};

export const describeWaste = (format, entry) =>
  markVoided(format, entry, {
    title: entry.name,
    subtitle: joinParts([
      format.t(`inventory.waste.reasons.${entry.reason}`),
      format.formatDateTime(entry.at),
      entry.byName,
    ]),
    tags: [describeClockFlag(format, entry)],
    figure: format.formatMoney(entry.cost),
    figureCaption: format.formatUnits(entry.qty, entry),
    isPending: Boolean(entry.isPending),
  });

export const describeOrderDate = ({ t, formatDate, formatDateTime }, order) =>
  order.status === "submitted"
    ? t("inventory.order.dueOn", { date: formatDate(order.deliveryDate, "weekday") })
    : formatDateTime(order.receivedAt ?? order.createdAt);

export const describeOrder = (format, order) => {
  const { t } = format;
  const status = describeStatus(format, "order", order);
  return markVoided(format, order, {
    title: order.supplierName ?? t("inventory.suppliers.none"),
    subtitle: joinParts([describeOrderDate(format, order), t("inventory.itemCount", { count: order.lineCount })]),
    tags: [
      status,
      order.priceRiseCount > 0 && {
        label: t("inventory.order.priceRiseCount", { count: order.priceRiseCount }),
        tone: "warning",
        icon: "trending-up",
      },
    ],
    tone: status.tone,
    figure: format.formatMoney(order.total),
  });
};

export const describeOrderLine = (
  { t, formatUnits, formatPacks, formatUnitPrice, formatMoney, formatPercent },
  line,
  priceRise,
) => {
  const qty = line.receivedQty ?? line.qty;
  const differsFromOrder = Number(line.qty) > 0 && Number(qty) !== Number(line.qty);
  return {
    title: line.name,
    subtitle: joinParts([formatPacks(qty, line), formatUnitPrice(line.receivedUnitCost ?? line.unitCost, line)]),
    tags: [
      differsFromOrder && {
        label: t("inventory.order.orderedQty", { qty: formatUnits(line.qty, line) }),
        tone: "warning",
      },
      priceRise && {
        label: t("inventory.order.priceUp", { percent: formatPercent(priceRise.risePct) }),
        tone: "warning",
        icon: "trending-up",
      },
    ],
    tone: differsFromOrder || priceRise ? "warning" : "action",
    figure: formatUnits(qty, line),
    figureCaption: formatMoney(line.value),
  };
};

export const describeTransfer = (format, transfer) => {
  const { t, formatMoney } = format;
  const status = describeStatus(format, "transfer", transfer);
  return markVoided(format, transfer, {
    title: `${transfer.fromNodeName} → ${transfer.toNodeName}`,
    subtitle: joinParts([
      format.formatDateTime(transfer.createdAt),
      t("inventory.itemCount", { count: transfer.lines.length }),
    ]),
    tags: [
      status,
      Number(transfer.lossValue) > 0 && {
        label: t("inventory.transfer.lossOf", { loss: formatMoney(transfer.lossValue) }),
        tone: "danger",
      },
    ],
    tone: status.tone,
    figure: formatMoney(transfer.total),
  });
};

export const describeTransferQuantities = ({ t, formatUnits }, line) =>
  joinParts([
    t("inventory.transfer.sentQty", { qty: formatUnits(line.sentQty, line) }),
    line.receivedQty && t("inventory.transfer.receivedQty", { qty: formatUnits(line.receivedQty, line) }),
  ]);

export const describeMovement = (format, movement, item) => {
  const { t } = format;
  const { kind, role, level, qty } = movement;
  const hasLevel = kind === "count" && role === "original";
  return {
    title: t(`inventory.movements.kinds.${kind}`),
    subtitle: joinParts([
      format.formatDateTime(movement.at),
      hasLevel
        ? t("inventory.movements.countedQty", { qty: format.formatUnits(level, item) })
        : format.formatUnitPrice(movement.unitCost, item),
    ]),
    tags: [role !== "original" && { label: t(`inventory.movements.roles.${role}`) }],
    tone: role === "original" ? "action" : "neutral",
    figure: format.formatSignedUnits(qty, item),
    figureCaption: format.formatSignedMoney(movement.value),
    figureColor: getGainLossColor(qty),
  };
};
