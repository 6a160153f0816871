import { router } from "expo-router";
import { createId } from "#src/utils/ids.js";

/** Opens a new, self-started form. Its id is chosen here, so that its draft and its tickets can refer to it offline. */
export const startForm = (templateId, nodeId) =>
  router.push({ pathname: "/forms/fill", params: { id: createId(), templateId, nodeId } });

export const openFillScreen = (id) => router.push({ pathname: "/forms/fill", params: { id } });

export const openRejectedEntry = ({ id }) => router.push({ pathname: "/forms/fill", params: { fixEntryId: id } });

export const openTemplateEditor = (params) => router.push({ pathname: "/forms/templates/edit", params });

export const openAssignScreen = (params) => router.push({ pathname: "/forms/assign", params });
