import { nodeQuerySchema } from "#core/common/fields.js";
import {
  deliverySchema,
  orderPatchSchema,
  orderQuerySchema,
  orderSchema,
  orderSheetSchema,
  receiptSchema,
} from "#core/inventory/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { replyWithCsv } from "#server/platform/routes.js";
import { receiveDelivery, receiveOrder } from "./receiving.js";
import { deleteOrderDraft, exportOrder, mailOrder, orderService, submitOrder } from "./service.js";
import { listOrderSuggestions } from "./suggestions.js";

const permission = "inventory.order";

export const routes = [
  ...createCollectionRoutes({
    url: "/orders",
    noun: "order",
    service: orderService,
    readPermission: ["inventory.view", permission],
    writePermission: permission,
    schemas: { query: orderQuerySchema, create: orderSchema, update: orderPatchSchema },
  }),
  {
    method: "GET",
    url: "/order-suggestions",
    summary: "Suggest an order quantity for every item of a restaurant",
    permission,
    query: nodeQuerySchema,
    handler: (context, { query }) => listOrderSuggestions(context, query),
  },
  {
    method: "POST",
    url: "/orders/:id/submit",
    summary: "Submit a draft order",
    permission,
    handler: (context, { params }) => submitOrder(context, params.id),
  },
  {
    method: "POST",
    url: "/orders/:id/receive",
    summary: "Receive an order as it was placed, or with `lines` as everything that arrived",
    permission,
    body: receiptSchema,
    handler: (context, { params, body }) => receiveOrder(context, params.id, body),
  },
  {
    method: "POST",
    url: "/deliveries",
    summary: "Receive a delivery that had no order",
    permission,
    body: deliverySchema,
    status: 201,
    handler: (context, { body }) => receiveDelivery(context, body),
  },
  {
    method: "POST",
    url: "/orders/:id/mail",
    summary: "Mail a submitted order to its supplier",
    permission,
    body: orderSheetSchema,
    handler: (context, { params, body }) => mailOrder(context, params.id, body),
  },
  {
    method: "GET",
    url: "/orders/:id/sheet.csv",
    summary: "Download an order as the file that its supplier receives",
    permission: ["inventory.view", permission],
    query: orderSheetSchema,
    handler: async (context, { params, query, reply }) =>
      replyWithCsv(reply, "order.csv", await exportOrder(context, params.id, query)),
  },
  {
    method: "DELETE",
    url: "/orders/:id",
    summary: "Delete one's own draft order",
    permission,
    handler: (context, { params }) => deleteOrderDraft(context, params.id),
  },
];
