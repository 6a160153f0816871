import { FORM_PERMISSIONS } from "#core/forms/schemas.js";
import { useCorrectedClock } from "#src/store/device.js";
import { useEnqueueEntry } from "#src/store/outbox/hooks.js";
import { defineActionRequest, defineSaveRequest } from "#src/store/recordRequests.js";
import { definePagedQuery, defineQuery, defineRequest } from "#src/store/requests.js";
import { usePermission, useRestaurant } from "#src/store/session.js";
import { useAssetNames } from "../equipment/api.js";

export const useTemplates = defineQuery({
  request: (nodeId) => ({ url: "/form-templates", params: { nodeId } }),
  topics: ["formTemplate"],
  allPages: true,
  offline: true,
});

export const useTemplate = defineQuery({
  request: (id) => ({ url: `/form-templates/${id}` }),
  topics: ["formTemplate"],
});

export const useWorklist = defineQuery({
  request: (nodeId) => ({ url: "/form-worklist", params: { nodeId } }),
  topics: ["formAssignment"],
  offline: true,
});

export const useAssignments = definePagedQuery({
  request: (params) => ({ url: "/form-assignments", params }),
  topics: ["formAssignment"],
});

export const useAssignment = defineQuery({
  request: (id) => ({ url: `/form-assignments/${id}` }),
  topics: ["formAssignment", "repairTicket", "stock"],
});

export const useRepeats = defineQuery({
  request: (nodeId) => ({ url: "/form-repeats", params: { nodeId } }),
  topics: ["formRepeat", "formTemplate"],
  allPages: true,
});

export const useRepeat = defineQuery({ request: (id) => ({ url: `/form-repeats/${id}` }), topics: ["formRepeat"] });

export const useParticipants = defineQuery({
  request: (nodeId) => ({ url: "/form-participants", params: { nodeId } }),
  topics: ["user", "employee"],
});

export const useFormLog = defineQuery({
  request: (params) => ({ url: "/form-log", params }),
  topics: ["formAssignment"],
});

export const useFormsOfflineData = () => {
  const { id } = useRestaurant();
  const options = { skip: !usePermission(FORM_PERMISSIONS) };
  useWorklist(id, options);
  useTemplates(id, options);
  useAssetNames(id, { skip: !usePermission("forms.fill") });
};

export const useSaveTemplate = defineSaveRequest("/form-templates");

export const useTemplateAction = defineActionRequest("/form-templates");

export const useSaveRepeat = defineSaveRequest("/form-repeats");

export const useRepeatAction = defineActionRequest("/form-repeats");

export const useSaveAssignment = defineSaveRequest("/form-assignments");

export const useAssignmentAction = defineActionRequest("/form-assignments");

export const useAssignBatch = defineRequest((body) => ({ method: "POST", url: "/form-assignments/batch", body }));

const buildSubmitRequest = ({ id, selfStarted, templateId, templateVersion, nodeId }, { subjectId, ...body }) =>
  selfStarted
    ? { url: `/form-templates/${templateId}/submit`, body: { ...body, id, nodeId, templateVersion, subjectId } }
    : { url: `/form-assignments/${id}/submit`, body };

/** Every submission goes through the outbox, online or not. Its tickets and waste links share its group. */
export const useEnqueueSubmission = () => {
  const enqueueEntry = useEnqueueEntry();
  const getCorrectedTime = useCorrectedClock();
  return (form, { at = getCorrectedTime(), ...values }) =>
    enqueueEntry({
      kind: "formSubmission",
      group: form.id,
      fixPath: "/forms/fill",
      summary: { key: "forms.queued.submission", params: { title: form.title } },
      meta: { form },
      request: { method: "POST", ...buildSubmitRequest(form, { ...values, at }) },
    });
};

/** Returns `linkWasteToForm({ formAssignmentId, fieldKey, wasteEntryId })`, a no-op without `formAssignmentId`. */
export const useLinkWasteToForm = () => {
  const enqueueEntry = useEnqueueEntry();
  return async ({ formAssignmentId, fieldKey, wasteEntryId }) => {
    if (!formAssignmentId) return;
    const url = `/form-assignments/${formAssignmentId}/waste-links`;
    await enqueueEntry({
      kind: "formWasteLink",
      group: formAssignmentId,
      summary: { key: "forms.queued.wasteLink" },
      request: { method: "POST", url, body: { fieldKey, wasteEntryId } },
    });
  };
};
