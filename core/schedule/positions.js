import { normalizeSearchText } from "../common/collections.js";

export const isSamePosition = (left, right) => normalizeSearchText(left) === normalizeSearchText(right);

/** A blank `position` suits everyone. */
export const canWorkPosition = (employee, position) =>
  !position || [employee.position, ...employee.otherPositions].some((own) => isSamePosition(own, position));

/** Lists the distinct positions of `employees`, sorted. */
export const listPositions = (employees) => {
  const positions = employees
    .flatMap((employee) => [employee.position, ...(employee.otherPositions ?? [])])
    .filter(Boolean);
  const positionsByKey = new Map(positions.map((position) => [normalizeSearchText(position), position]));
  return [...positionsByKey.values()].sort((left, right) => left.localeCompare(right));
};
