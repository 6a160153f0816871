import { buildMediaUrl, mediaLinkQuerySchema, uploadQuerySchema } from "#core/media/schemas.js";
import { requireReadableMedia } from "./access.js";
import { receiveUpload } from "./receiveUpload.js";
import { createMediaLink, createMediaStream, findLinkedMedia, storeUpload } from "./service.js";

// Every other type is a download, so uploaded HTML, SVG or XML never runs on this origin.
const INLINE_TYPE_PATTERN = /^(image\/(jpeg|png|webp|gif|avif)|application\/pdf|(video|audio)\/.+)$/;

const encodeFileName = (name) =>
  encodeURIComponent(name).replace(/['()*]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);

const replyWithMedia = (context, reply, media, { thumbnail = false } = {}) => {
  reply.header("cache-control", "private, max-age=300");
  if (thumbnail && media.thumbnail) {
    reply.type("image/jpeg");
    return media.thumbnail;
  }
  const isInline = INLINE_TYPE_PATTERN.test(media.contentType);
  reply
    .type(isInline ? media.contentType : "application/octet-stream")
    .header(
      "content-disposition",
      `${isInline ? "inline" : "attachment"}; filename*=UTF-8''${encodeFileName(media.name)}`,
    );
  return createMediaStream(context.services, media);
};

export const routes = [
  {
    method: "POST",
    url: "/media",
    summary: "Upload the multipart part named file",
    access: "member",
    query: uploadQuerySchema,
    status: 201,
    prepare: ({ request, query, runAsCaller }) =>
      receiveUpload(request, (upload) => runAsCaller((context) => storeUpload(context, query.id, upload))),
    handler: (_context, { prepared }) => prepared,
  },
  {
    method: "GET",
    url: "/media/:id",
    summary: "Download an upload",
    access: "member",
    handler: async (context, { params, reply }) =>
      replyWithMedia(context, reply, await requireReadableMedia(context, params.id)),
  },
  {
    method: "GET",
    url: "/media/:id/link",
    summary: "Create a short-lived link to an upload",
    access: "member",
    handler: async (context, { params }) => {
      const { id, name, contentType, size } = await requireReadableMedia(context, params.id);
      return { link: createMediaLink(context, buildMediaUrl(id)), name, contentType, size };
    },
  },
  {
    method: "GET",
    url: "/media/:id/content",
    summary: "Download an upload through a short-lived link",
    access: "public",
    query: mediaLinkQuerySchema,
    handler: async (context, { params, query, reply }) =>
      replyWithMedia(context, reply, await findLinkedMedia(context, params.id, query), query),
  },
];
