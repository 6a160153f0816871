const TILE_BUILDERS = {
  laborPct: ({ laborPct, labor }, { t, format }) => ({
    icon: "people-outline",
    value: format.formatPercent(laborPct),
    caption: labor.hasSales
      ? t("dashboard.target", { target: format.formatPercent(labor.targetPct) })
      : t("dashboard.noSales"),
    tone: Number(laborPct) > Number(labor.targetPct) ? "warning" : "action",
    path: "/time-clock/labor",
  }),
  foodCostPct: ({ foodCostPct, foodCost }, { t, format }) => {
    const countAge = foodCost.lastCountAt
      ? t("dashboard.counted", { when: format.formatRelativeTime(foodCost.lastCountAt) })
      : t("dashboard.notCounted");
    return {
      icon: "cube-outline",
      value: format.formatPercent(foodCostPct),
      caption: foodCost.hasSales ? countAge : t("dashboard.noSales"),
      path: "/inventory",
    };
  },
  openForms: ({ openForms, overdueForms }, { t }) => ({
    icon: "clipboard-outline",
    value: openForms,
    caption: t("dashboard.overdueForms", { count: overdueForms }),
    tone: overdueForms > 0 ? "warning" : "action",
    path: "/forms",
  }),
  overdueMaintenance: ({ overdueMaintenance, openTickets }, { t }) => ({
    icon: "construct-outline",
    value: overdueMaintenance,
    caption: t("dashboard.openTickets", { count: openTickets }),
    tone: overdueMaintenance > 0 ? "danger" : "action",
    path: overdueMaintenance > 0 ? "/equipment?filter=overdue" : "/equipment",
  }),
  unreadMessages: (_dashboard, { t, unreadCount }) => ({
    icon: "chatbubbles-outline",
    value: unreadCount,
    caption: t(unreadCount > 0 ? "dashboard.openMessages" : "dashboard.allRead"),
    path: "/messages",
  }),
  nextShifts: ({ nextShifts: [shift] }, { t, format }) => ({
    icon: "calendar-number-outline",
    value: shift ? format.formatTime(shift.start, shift.timezone) : 0,
    caption: shift ? format.formatDate(shift.start, "weekday", shift.timezone) : t("dashboard.noShifts"),
    path: "/schedule",
  }),
};

/** Returns StatTile props, with the `path` to open, for each figure that the server sent to this role. */
export const buildTiles = (dashboard, helpers) =>
  Object.entries(TILE_BUILDERS)
    .filter(([field]) => field in dashboard)
    .map(([field, buildTile]) => ({ label: helpers.t(`dashboard.tiles.${field}`), ...buildTile(dashboard, helpers) }));
