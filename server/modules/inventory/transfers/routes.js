import {
  transferQuerySchema,
  transferRejectionSchema,
  transferSchema,
  transferValidationSchema,
} from "#core/inventory/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { restrictVoidRoute } from "../documents.js";
import { listTransferDestinations, transferService } from "./service.js";
import { rejectTransfer, validateTransfer } from "./settling.js";

const permission = "inventory.transfer";

export const routes = [
  ...restrictVoidRoute(
    createCollectionRoutes({
      url: "/transfers",
      noun: "transfer",
      service: transferService,
      readPermission: ["inventory.view", permission],
      writePermission: permission,
      schemas: { query: transferQuerySchema, create: transferSchema },
    }),
  ),
  {
    method: "GET",
    url: "/transfer-destinations",
    summary: "List the names of the restaurants that can receive a transfer",
    permission,
    handler: listTransferDestinations,
  },
  {
    method: "POST",
    url: "/transfers/:id/validate",
    summary: "Validate the received quantities of a pending transfer, at the receiving restaurant",
    permission,
    body: transferValidationSchema,
    handler: (context, { params, body }) => validateTransfer(context, params.id, body),
  },
  {
    method: "POST",
    url: "/transfers/:id/reject",
    summary: "Reject a pending transfer, which returns its stock to the sender",
    permission,
    body: transferRejectionSchema,
    handler: (context, { params, body }) => rejectTransfer(context, params.id, body),
  },
];
