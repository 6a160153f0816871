import {
  channelQuerySchema,
  channelSchema,
  groupPatchSchema,
  muteSchema,
  readMarkSchema,
} from "#core/messages/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import {
  createChannel,
  leaveGroup,
  listChannels,
  markChannelRead,
  readChannel,
  setChannelMuted,
  updateGroup,
  voidGroup,
} from "./service.js";

const permission = "messages.use";

export const routes = [
  ...createCollectionRoutes({
    url: "/channels",
    noun: "chat channel",
    service: {
      listRecords: listChannels,
      readRecord: readChannel,
      createRecord: createChannel,
      updateRecord: updateGroup,
      voidRecord: voidGroup,
    },
    readPermission: permission,
    writePermission: permission,
    schemas: { query: channelQuerySchema, create: channelSchema, update: groupPatchSchema },
  }),
  {
    method: "POST",
    url: "/channels/:id/leave",
    summary: "Leave a group",
    permission,
    handler: (context, { params }) => leaveGroup(context, params.id),
  },
  {
    method: "POST",
    url: "/channels/:id/mute",
    summary: "Mute or unmute a channel for the caller",
    permission,
    body: muteSchema,
    handler: (context, { params, body }) => setChannelMuted(context, params.id, body),
  },
  {
    method: "POST",
    url: "/channels/:id/read",
    summary: "Mark a channel's messages as read",
    permission,
    body: readMarkSchema,
    handler: (context, { params, body }) => markChannelRead(context, params.id, body),
  },
];
