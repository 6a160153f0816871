import { wasteLinkSchema } from "#core/forms/schemas.js";
import { linkWasteEntry } from "./service.js";

export const routes = [
  {
    method: "POST",
    url: "/form-assignments/:id/waste-links",
    summary: "Link a waste entry to an answer",
    permission: "inventory.waste",
    body: wasteLinkSchema,
    handler: (context, { params, body }) => linkWasteEntry(context, params.id, body),
  },
];
