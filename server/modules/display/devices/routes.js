import { voidSchema } from "#core/common/fields.js";
import {
  DEVICE_PERMISSIONS,
  deviceNameSchema,
  deviceQuerySchema,
  deviceSchema,
  pairCodeSchema,
} from "#core/display/pairing.js";
import { createDevice, listDevices, pairDevice, readDevice, renameDevice, revokeDevice } from "./service.js";

// The service narrows this to the permission of the device's kind.
const permission = Object.values(DEVICE_PERMISSIONS);

export const routes = [
  {
    method: "GET",
    url: "/display-devices",
    summary: "List the displays, or with kind=kiosk the kiosks",
    permission,
    query: deviceQuerySchema,
    handler: (context, { query }) => listDevices(context, query),
  },
  {
    method: "GET",
    url: "/display-devices/:id",
    summary: "Read one device",
    permission,
    handler: (context, { params }) => readDevice(context, params.id),
  },
  {
    method: "POST",
    url: "/display-devices",
    summary: "Create a device and its one-time pair code",
    permission,
    body: deviceSchema,
    status: 201,
    idempotent: false,
    handler: (context, { body }) => createDevice(context, body),
  },
  {
    method: "PATCH",
    url: "/display-devices/:id",
    summary: "Rename one device",
    permission,
    body: deviceNameSchema,
    handler: (context, { params, body }) => renameDevice(context, params.id, body),
  },
  {
    method: "POST",
    url: "/display-devices/:id/void",
    summary: "Revoke a device's pair code or token",
    permission,
    body: voidSchema,
    handler: (context, { params, body }) => revokeDevice(context, params.id, body),
  },
  ...Object.keys(DEVICE_PERMISSIONS).map((kind) => ({
    method: "POST",
    url: `/${kind}/pair`,
    summary: `Exchange a pair code for a ${kind} token`,
    access: "public",
    body: pairCodeSchema,
    handler: (context, { body, request }) => pairDevice(context, { kind, code: body.code, ipAddress: request.ip }),
  })),
];
