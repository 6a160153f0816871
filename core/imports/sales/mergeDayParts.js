import { CLOCK_HOURS } from "../../sales/spread.js";
import { addQuestion } from "../report.js";

export const QUANTITY_SCALE = 10000;

const formatCents = (cents) => (cents / 100).toFixed(2);

const sumParts = (parts, getCents) => formatCents(parts.reduce((total, part) => total + (getCents(part) ?? 0), 0));

const isOverlapping = (left, right) =>
  !left.hasAllHours || !right.hasAllHours || left.hourlyCents.some((_cents, hour) => hour in right.hourlyCents);

/**
 * Returns the parts to add up. Parts with different hours complete each other, and a repeated part counts once.
 * Parts that overlap with different totals may be two registers or two exports of one, so `overlap` decides.
 */
const selectParts = (parts, { date, overlap, report }) => {
  const selectedParts = [];
  const rankedParts = [...parts].sort(
    (left, right) => right.cents - left.cents || right.hasAllHours - left.hasAllHours,
  );
  for (const part of rankedParts) {
    const overlappingParts = selectedParts.filter((other) => isOverlapping(part, other));
    if (overlappingParts.some((other) => other.cents === part.cents)) continue;
    if (overlappingParts.length > 0) {
      const [other] = overlappingParts;
      const readings = [[other], [other, part]].map((candidates) => sumParts(candidates, ({ cents }) => cents));
      addQuestion(report, {
        setting: "overlap",
        file: other.file,
        otherFile: part.file,
        value: date,
        readings,
        answer: overlap,
      });
    }
    if (overlappingParts.length === 0 || overlap === "add") selectedParts.push(part);
  }
  return selectedParts;
};

const listItems = (part) =>
  [...part.items].map(([name, { cents, scaledQty }]) => ({
    name,
    qty: (scaledQty / QUANTITY_SCALE).toFixed(4),
    sales: formatCents(cents),
  }));

/**
 * Merges what each file holds for one restaurant's day into `{ sales, hourly, items }`.
 * An order export and an item export describe the same sales: the first gives the amounts, the second the items.
 */
export const mergeDayParts = (parts, options) => {
  const itemParts = selectParts(
    parts.filter((part) => part.items),
    options,
  );
  const orderParts = selectParts(
    parts.filter((part) => !part.items),
    options,
  );
  const amountParts = orderParts.length > 0 ? orderParts : itemParts;
  const hasAllHours = amountParts.every((part) => part.hasAllHours);
  return {
    sales: sumParts(amountParts, (part) => part.cents),
    hourly: hasAllHours
      ? CLOCK_HOURS.map((hour) => sumParts(amountParts, (part) => part.hourlyCents[hour]))
      : undefined,
    items: itemParts.length > 0 ? itemParts.flatMap(listItems) : undefined,
  };
};
