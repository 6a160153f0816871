import {
  candidateQuerySchema,
  forecastQuerySchema,
  shiftPatchSchema,
  shiftQuerySchema,
  shiftSchema,
} from "#core/schedule/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { EDIT_PERMISSION, VIEW_PERMISSIONS } from "../permissions.js";
import { createShift, deleteDraftShift, listCandidates, updateShift, voidShift } from "./editing.js";
import { listScheduledDays, listShifts, listOwnShifts, readShift } from "./service.js";

export const routes = [
  ...createCollectionRoutes({
    url: "/shifts",
    noun: "shift",
    service: {
      listRecords: listShifts,
      readRecord: readShift,
      createRecord: createShift,
      updateRecord: updateShift,
      voidRecord: voidShift,
    },
    readPermission: VIEW_PERMISSIONS,
    writePermission: EDIT_PERMISSION,
    schemas: { query: shiftQuerySchema, create: shiftSchema, update: shiftPatchSchema },
  }),
  {
    method: "DELETE",
    url: "/shifts/:id",
    summary: "Delete one unpublished shift",
    permission: EDIT_PERMISSION,
    handler: (context, { params }) => deleteDraftShift(context, params.id),
  },
  {
    method: "GET",
    url: "/shifts/mine",
    summary: "List the caller's coming published shifts at every restaurant",
    permission: VIEW_PERMISSIONS,
    handler: async (context) => ({ data: await listOwnShifts(context) }),
  },
  {
    method: "GET",
    url: "/shifts/candidates",
    summary: "Check a proposed shift against each member of staff",
    permission: EDIT_PERMISSION,
    query: candidateQuerySchema,
    handler: async (context, { query }) => ({ data: await listCandidates(context, query) }),
  },
  {
    method: "GET",
    url: "/scheduled-hours",
    summary: "List the published hours per restaurant, date and clock hour",
    permission: [EDIT_PERMISSION, "reports.view"],
    query: forecastQuerySchema,
    handler: async (context, { query }) => ({ data: await listScheduledDays(context, query) }),
  },
];
