import sharp from "sharp";
import { buildUpload } from "../../dev/apiClient.js";

export const COOLER_FIELD = {
  key: "coldHold",
  type: "number",
  label: "Cold hold",
  max: 41,
  unit: "°F",
  required: true,
};

export const createPhotoBytes = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: "#0F6C95" } })
    .png()
    .toBuffer();

/** Returns the media URL of a new upload by `client`. */
export const uploadPhoto = async (client) =>
  (await client.post("/media", buildUpload("photo.png", await createPhotoBytes()))).url;

export const createTemplate = (client, values) =>
  client.post("/form-templates", { title: "Line check", fields: [COOLER_FIELD], ...values });

/** Creates a template from `template` and, as the Owner, assigns it at the first restaurant. */
export const assignForm = async ({ owner, restaurant }, { template, ...values } = {}) =>
  owner.post("/form-assignments", {
    templateId: values.templateId ?? (await createTemplate(owner, template)).id,
    nodeId: restaurant.id,
    due: "2099-01-08T20:00:00Z",
    ...values,
  });

export const submitForm = (client, assignment, answers, values) =>
  client.post(`/form-assignments/${assignment.id}/submit`, { answers, ...values });

/** Lists the unread notices of `kind` in the inbox of `client`. */
export const listUnreadNotices = async (client, kind) =>
  (await client.get("/notices")).data.filter((notice) => notice.kind === kind && !notice.readAt);
