import { useCallback, useState } from "react";
import { gradeSubmission, listRequiredPhotoFields } from "#core/forms/answers.js";
import { useDraft, useSaveDraft } from "#src/store/device.js";
import { useOutboxActions, usePendingUploadUrls } from "#src/store/outbox/hooks.js";
import { createId } from "#src/utils/ids.js";
import { useEnqueueSubmission } from "./api.js";
import { getDraftKey } from "./localForms.js";

const buildInitialDraft = (form, fixEntry) => {
  const { answers = {}, correctiveActions = {}, subjectId = form.subjectId, at } = fixEntry?.request.body ?? {};
  return { form, answers, correctiveActions, subjectId, at };
};

/** The answers to `form`, stored on the device with each change. `fixEntry` is a refused submission to start from. */
export const useFormDraft = (form, fixEntry) => {
  const [initialDraft] = useState(() => buildInitialDraft(form, fixEntry));
  const storedDraft = useDraft(getDraftKey(form.id));
  const saveDraft = useSaveDraft(getDraftKey(form.id));
  const enqueueSubmission = useEnqueueSubmission();
  const { discardEntry } = useOutboxActions();
  const pendingUrls = usePendingUploadUrls();
  const draft = storedDraft ?? initialDraft;

  const changeInput = useCallback(
    (section, key, value) =>
      saveDraft((previous = initialDraft) => ({ ...previous, [section]: { ...previous[section], [key]: value } })),
    [saveDraft, initialDraft],
  );

  const { result, errors = {} } = gradeSubmission(form.fields, draft);
  if (form.confidential && !draft.subjectId) errors.subjectId = { code: "required" };

  /** Queues the valid answers and returns the result's id. With `isSeparate` they become a self-started form. */
  const queueAnswers = async ({ isSeparate }) => {
    const submittedForm = isSeparate ? { ...form, id: createId(), selfStarted: true } : form;
    const { answers, correctiveActions } = result;
    await enqueueSubmission(submittedForm, { answers, correctiveActions, subjectId: draft.subjectId, at: draft.at });
    await saveDraft(undefined);
    if (fixEntry) await discardEntry(fixEntry.id);
    return submittedForm.id;
  };

  return {
    ...draft,
    errors,
    isStored: Boolean(storedDraft),
    isUploadPending: listRequiredPhotoFields(form.fields).some(({ key }) => pendingUrls.includes(draft.answers[key])),
    changeInput,
    changeSubject: (subjectId) => saveDraft({ ...draft, subjectId }),
    discardDraft: () => saveDraft(undefined),
    queueAnswers,
  };
};
