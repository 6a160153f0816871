import { voidSchema } from "#core/common/fields.js";
import { punchApprovalSchema, punchPatchSchema, punchVoidSchema } from "#core/time-clock/schemas.js";
import { approvePunches, editPunch, voidPunches } from "./service.js";

export const routes = [
  {
    method: "PATCH",
    url: "/punches/:id",
    summary: "Edit a punch's time or type, with a reason",
    permission: "time.edit",
    body: punchPatchSchema,
    handler: (context, { params, body }) => editPunch(context, params.id, body),
  },
  {
    method: "POST",
    url: "/punches/:id/void",
    summary: "Void one punch",
    permission: "time.edit",
    body: voidSchema,
    handler: async (context, { params, body }) => (await voidPunches(context, { ...body, ids: [params.id] }))[0],
  },
  {
    method: "POST",
    url: "/punches/void",
    summary: "Void several punches of one employee together, such as a shift or a break",
    permission: "time.edit",
    body: punchVoidSchema,
    handler: async (context, { body }) => ({ data: await voidPunches(context, body) }),
  },
  {
    method: "POST",
    url: "/punches/approve",
    summary: "Approve held or drift-flagged punches of one employee together",
    permission: "time.edit",
    body: punchApprovalSchema,
    handler: async (context, { body }) => ({ data: await approvePunches(context, body) }),
  },
];
