import * as yup from "yup";
import { idField } from "../common/fields.js";

const MEDIA_URL_PATTERN = /^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Records refer to an upload by this stable, token-protected URL. */
export const buildMediaUrl = (mediaId) => `/media/${mediaId}`;

export const getMediaId = (url) => url.slice("/media/".length);

export const mediaUrlField = yup.string().matches(MEDIA_URL_PATTERN, "invalid");

export const uploadQuerySchema = yup.object({ id: idField });

export const mediaLinkQuerySchema = yup.object({
  orgId: idField.required(),
  expires: yup.number().integer().required(),
  signature: yup
    .string()
    .matches(/^[0-9a-f]{64}$/, "invalid")
    .required(),
  thumbnail: yup.boolean().default(false),
});
