import * as yup from "yup";
import {
  createListField,
  createPatchSchema,
  idField,
  nameField,
  pageQuerySchema,
  textField,
} from "../common/fields.js";
import { mediaUrlField } from "../media/schemas.js";

export const MAX_GROUP_SIZE = 1000;

const MAX_SEQ = 999999999;
const CURSOR_PATTERN = /^(\d{0,9}|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

const seqField = yup.number().integer().min(0).max(MAX_SEQ);
const memberIdsField = createListField(idField, MAX_GROUP_SIZE);
// Membership decides what a user reads, so these lists take no nodeId.
const listQuerySchema = pageQuerySchema.omit(["nodeId"]);

export const channelSchema = yup.object({
  id: idField,
  type: yup.string().oneOf(["group", "direct"]).required(),
  name: nameField.nullable(),
  memberIds: memberIdsField.required(),
});

export const groupSchema = yup.object({ name: nameField.required(), memberIds: memberIdsField.min(1).required() });

export const groupPatchSchema = createPatchSchema(groupSchema);

export const channelQuerySchema = listQuerySchema.shape({ summary: yup.boolean().default(false) });

export const muteSchema = yup.object({ muted: yup.boolean().required() });

export const readMarkSchema = yup.object({ seq: seqField });

export const messageSchema = yup.object({
  clientId: yup.string().min(1).max(100),
  imageUrl: mediaUrlField.nullable(),
  text: textField.default("").test("filled", "required", (text, { parent }) => Boolean(text || parent.imageUrl)),
});

export const sendFrameSchema = messageSchema.shape({ channelId: idField.required() });

export const historyQuerySchema = listQuerySchema.shape({
  after: yup.string().matches(CURSOR_PATTERN, "invalid"),
  before: seqField,
  latest: yup.boolean().default(false),
});

export const searchQuerySchema = listQuerySchema.shape({ search: nameField.required(), channelId: idField });

export const contactQuerySchema = listQuerySchema.shape({ search: nameField.default("") });

export const memberQuerySchema = listQuerySchema;

export const readerQuerySchema = listQuerySchema.shape({ seen: yup.boolean().default(true) });
