// The requests that every REST collection has. `url` is the collection's path.
import { defineRequest } from "./requests.js";

/** The hook returns `saveRecord(id, body)`, which creates the record when `id` is undefined. */
export const defineSaveRequest = (url) =>
  defineRequest((id, body) => (id ? { method: "PATCH", url: `${url}/${id}`, body } : { method: "POST", url, body }));

/** The hook returns `voidRecord(id, reason)`. */
export const defineVoidRequest = (url) =>
  defineRequest((id, reason) => ({ method: "POST", url: `${url}/${id}/void`, body: { reason } }));

/** The hook returns `runAction(id, action, body)`. */
export const defineActionRequest = (url) =>
  defineRequest((id, action, body) => ({ method: "POST", url: `${url}/${id}/${action}`, body }));
