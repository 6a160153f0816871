/** Describes `monthCount` as years and months, such as "6 yr 3 mo". */
const describeMonths = (t, monthCount) => {
  if (monthCount === 0) return t("equipment.duration.underMonth");
  const [years, months] = [Math.floor(monthCount / 12), monthCount % 12];
  return [
    years > 0 && t("equipment.duration.years", { count: years }),
    months > 0 && t("equipment.duration.months", { count: months }),
  ]
    .filter(Boolean)
    .join(" ");
};

export const describeAge = (t, { ageMonths }) =>
  ageMonths === null ? t("equipment.unknown") : describeMonths(t, ageMonths);

export const describeRemainingLife = (t, { remainingDays, remainingMonths }) => {
  if (remainingDays === null) return t("equipment.unknown");
  return remainingDays < 0 ? t("none") : describeMonths(t, remainingMonths);
};

/** Returns the Tag props of the asset's flags. */
export const listAssetTags = (t, { retiredOn, overdue, nearEndOfLife, remainingDays, openTicketCount }) =>
  [
    Boolean(retiredOn) && { label: t("equipment.retired") },
    overdue && { label: t("equipment.serviceOverdue"), tone: "danger" },
    nearEndOfLife &&
      !retiredOn && { label: t(remainingDays < 0 ? "equipment.pastLife" : "equipment.nearEndOfLife"), tone: "warning" },
    openTicketCount > 0 && { label: t("equipment.openRepairs", { count: openTicketCount }), tone: "action" },
  ].filter(Boolean);
