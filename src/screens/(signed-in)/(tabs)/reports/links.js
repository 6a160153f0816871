// Where reports and insights lead in other modules. A link is `{ pathname, params, permission }`.
import { router } from "expo-router";
import { hasPermission } from "#core/organization/permissions.js";
import { useSelectNode, useSession } from "#src/store/session.js";

const buildLink = (pathname, permission, params) => ({ pathname, permission, params });

const buildStockReportLink = (view, { from, to }) =>
  buildLink("/inventory/reports", "inventory.view", { view, from, to });

const buildItemLink = ({ params }) => buildLink(`/inventory/items/${params.itemId}`, "inventory.view");

const buildTimesheetsLink = (date) => buildLink("/time-clock/timesheets", "time.edit", { date });

const SCHEDULE_LINK = buildLink("/schedule", "schedule.edit");

/** Each returns the `[evidence, action]` links of an insight of that kind. */
export const INSIGHT_LINKS = {
  unexplainedLoss: (insight) => [
    buildStockReportLink("unexplained", insight),
    buildLink("/inventory/count", "inventory.count"),
  ],
  fasterUse: (insight) => [buildItemLink(insight), buildLink("/recipes", "recipes.edit")],
  overstaffing: ({ from, to }) => [
    buildLink("/reports/breakdown", "reports.view", { metric: "labor", from, to }),
    SCHEDULE_LINK,
  ],
  overtime: ({ to }) => [buildTimesheetsLink(to), { ...SCHEDULE_LINK, params: { date: to } }],
  priceRise: (insight) => [buildStockReportLink("priceRises", insight), buildItemLink(insight)],
  risingWaste: (insight) => [buildStockReportLink("waste", insight), buildLink("/inventory", "inventory.view")],
  failedChecks: ({ from, to, params }) => [
    buildLink("/forms/log", "forms.assign", { from, to, templateId: params.templateId }),
    buildLink(`/forms/results/${params.lastAssignmentId}`, "forms.assign"),
  ],
  repeatedRepairs: ({ params }) => [
    buildLink(`/equipment/assets/${params.assetId}`, "equipment.view"),
    buildLink("/equipment/edit", "equipment.edit", { id: params.assetId }),
  ],
};

/** Each returns the link to one restaurant's records behind a metric, for `{ from, to }`. */
export const RECORD_LINKS = {
  sales: ({ to }) => buildLink("/sales", "sales.view", { month: to }),
  labor: ({ to }) => buildTimesheetsLink(to),
  foodCost: (period) => buildStockReportLink("foodCost", period),
  waste: (period) => buildStockReportLink("waste", period),
  formScore: ({ from, to }) => buildLink("/forms/log", "forms.assign", { from, to }),
};

/** Where a metric's first data is entered. */
export const ENTRY_LINKS = {
  sales: buildLink("/sales", "sales.view"),
  labor: buildLink("/time-clock", "time.edit"),
  foodCost: buildLink("/inventory", "inventory.view"),
  waste: buildLink("/inventory", "inventory.view"),
  formScore: buildLink("/forms", "forms.assign"),
};

/** Returns `createOpener(link, nodeId)`: a function that selects the node and opens the link, or false if not permitted. */
export const useLinkOpener = () => {
  const { permissions } = useSession().role;
  const selectNode = useSelectNode();
  return ({ permission, ...target }, nodeId) =>
    hasPermission(permissions, permission) &&
    (() => {
      selectNode(nodeId);
      router.push(target);
    });
};
