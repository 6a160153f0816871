import { nodeQuerySchema } from "#core/common/fields.js";
import { commentSchema, ticketPatchSchema, ticketQuerySchema, ticketSchema } from "#core/equipment/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { addTicketComment, approveTicket, createTicket, listTicketAssignees, ticketService } from "./service.js";

export const routes = [
  ...createCollectionRoutes({
    url: "/repair-tickets",
    noun: "repair ticket",
    service: ticketService,
    readPermission: "equipment.view",
    writePermission: "equipment.edit",
    schemas: { query: ticketQuerySchema, update: ticketPatchSchema },
  }),
  {
    method: "POST",
    url: "/repair-tickets",
    summary: "Report a repair. With only forms.fill, assetId or formAssignmentId is required",
    permission: ["equipment.view", "equipment.edit", "forms.fill"],
    body: ticketSchema,
    status: 201,
    handler: (context, { body }) => createTicket(context, body),
  },
  {
    method: "POST",
    url: "/repair-tickets/:id/approve",
    summary: "Approve a repair ticket",
    permission: "equipment.approve",
    handler: (context, { params }) => approveTicket(context, params.id),
  },
  {
    method: "POST",
    url: "/repair-tickets/:id/comments",
    summary: "Add a comment to a repair ticket's timeline",
    permission: "equipment.view",
    body: commentSchema,
    status: 201,
    handler: (context, { params, body }) => addTicketComment(context, params.id, body),
  },
  {
    method: "GET",
    url: "/repair-assignees",
    summary: "List the names of the users to whom a restaurant's repairs can be assigned",
    permission: "equipment.edit",
    query: nodeQuerySchema,
    handler: (context, { query }) => listTicketAssignees(context, query),
  },
];
