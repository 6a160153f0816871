import { claimDecisionSchema, restaurantQuerySchema } from "#core/schedule/schemas.js";
import { EDIT_PERMISSION, VIEW_PERMISSIONS } from "../permissions.js";
import * as service from "./service.js";

const defineStaffAction = (name, summary, action) => ({
  method: "POST",
  url: `/shifts/:id/${name}`,
  summary,
  permission: VIEW_PERMISSIONS,
  handler: (context, { params, body }) => action(context, params.id, body),
});

const defineDecision = (name, summary, action) => ({
  ...defineStaffAction(name, summary, action),
  permission: EDIT_PERMISSION,
  body: claimDecisionSchema,
});

export const routes = [
  {
    method: "GET",
    url: "/shifts/available",
    summary: "List the open and offered shifts that the caller could pick up",
    permission: VIEW_PERMISSIONS,
    handler: async (context) => ({ data: await service.listAvailableShifts(context) }),
  },
  {
    method: "GET",
    url: "/shifts/offered",
    summary: "List a restaurant's offered and claimed shifts",
    permission: EDIT_PERMISSION,
    query: restaurantQuerySchema,
    handler: async (context, { query }) => ({ data: await service.listOfferedShifts(context, query) }),
  },
  defineStaffAction("offer", "Offer one's own shift to the other staff", service.offerShift),
  defineStaffAction("claim", "Ask to pick up an open or offered shift", service.claimShift),
  defineStaffAction("withdraw", "Withdraw one's own offer or claim", service.withdrawOffer),
  defineDecision("approve-claim", "Give a shift to the employee who claimed it", service.approveClaim),
  defineDecision("decline-claim", "Decline the claim on a shift", service.declineClaim),
];
