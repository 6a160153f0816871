import { pageQuerySchema } from "#core/common/fields.js";
import { ITEM_READ_PERMISSIONS } from "#core/inventory/permissions.js";
import {
  itemCopySchema,
  itemPatchSchema,
  itemSchema,
  openingCostSchema,
  shelfOrderSchema,
} from "#core/inventory/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import {
  copyItemSetup,
  correctOpeningCost,
  itemService,
  listItemMovements,
  listPriceHistory,
  saveShelfOrder,
} from "./service.js";

export const routes = [
  ...createCollectionRoutes({
    url: "/items",
    noun: "item",
    service: itemService,
    readPermission: ITEM_READ_PERMISSIONS,
    writePermission: "inventory.edit",
    schemas: { create: itemSchema, update: itemPatchSchema },
  }),
  {
    method: "POST",
    url: "/items/:id/correct-opening-cost",
    summary: "Correct the cost that an item was created with, and restate its history",
    permission: "inventory.edit",
    body: openingCostSchema,
    handler: (context, { params, body }) => correctOpeningCost(context, params.id, body),
  },
  {
    method: "GET",
    url: "/items/:id/movements",
    summary: "List an item's stock movements, newest first",
    permission: "inventory.view",
    query: pageQuerySchema.omit(["nodeId"]),
    handler: (context, { params, query }) => listItemMovements(context, params.id, query),
  },
  {
    method: "GET",
    url: "/items/:id/prices",
    summary: "List the prices of an item's recent deliveries",
    permission: "inventory.view",
    handler: async (context, { params }) => ({ data: await listPriceHistory(context, params.id) }),
  },
  {
    method: "POST",
    url: "/items/shelf-order",
    summary: "Set the order in which a count lists items",
    permission: ["inventory.edit", "inventory.count"],
    body: shelfOrderSchema,
    handler: (context, { body }) => saveShelfOrder(context, body),
  },
  {
    method: "POST",
    url: "/items/copy",
    summary: "Copy a restaurant's items and suppliers to another, without stock",
    permission: "inventory.edit",
    body: itemCopySchema,
    handler: (context, { body }) => copyItemSetup(context, body),
  },
];
