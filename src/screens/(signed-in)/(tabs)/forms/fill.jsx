import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import ConfirmDialog from "#molecules/ConfirmDialog";
import EmptyState from "#molecules/EmptyState";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import SelectField from "#molecules/SelectField";
import Screen from "#shell/Screen";
import FillProgress from "#src/components/molecules/forms/FillProgress/FillProgress.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useGoBack } from "#src/hooks/useGoBack.js";
import QuestionList from "#src/shell/forms/QuestionList/QuestionList.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useNode, usePermission } from "#src/store/session.js";
import { playSuccessHaptic } from "#src/utils/haptics.js";
import { describeFieldError } from "#src/utils/problems.js";
import { useParticipants } from "./api.js";
import { useFormDraft } from "./useFormDraft.js";
import { useFormSource } from "./useFormSource.js";

const SubjectField = ({ nodeId, error, ...props }) => {
  const { t } = useTranslation();
  return (
    <QueryState query={useParticipants(nodeId)}>
      {({ subjects }) => (
        <SelectField
          label={t("forms.assign.subject")}
          hint={t(subjects.length > 0 ? "forms.result.notShared" : "forms.assign.noSubjects")}
          options={subjects.map(({ id, name }) => ({ value: id, label: name }))}
          error={error && describeFieldError(error)}
          {...props}
        />
      )}
    </QueryState>
  );
};

const FillForm = ({ form, fixEntry, isClosed, isSubmitting, onSubmit }) => {
  const { t } = useTranslation();
  const restaurant = useNode(form.nodeId);
  const canAssign = usePermission("forms.assign");
  const goBack = useGoBack();
  const draft = useFormDraft(form, fixEntry);
  const listRef = useRef(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const hasErrors = Object.keys(draft.errors).length > 0;
  const errors = showsErrors && !isSubmitting ? draft.errors : {};

  const submitAnswers = () => {
    setShowsErrors(hasErrors);
    if (hasErrors) listRef.current.scrollToQuestion(form.fields.find(({ key }) => draft.errors[`answers.${key}`])?.key);
    else onSubmit(() => draft.queueAnswers({ isSeparate: isClosed }));
  };
  const actions = [
    draft.isStored && { icon: "trash-outline", label: t("forms.fill.discard"), onPress: () => setIsDiscarding(true) },
    canAssign &&
      !form.selfStarted && {
        icon: "options-outline",
        label: t("forms.fill.manage"),
        onPress: () => router.push(`/forms/results/${form.id}`),
      },
  ];
  const footer = (
    <Column gap={8} grow>
      {Object.keys(errors).length > 0 && (
        <InlineMessage
          tone="danger"
          text={errors.answers ? describeFieldError(errors.answers) : t("errors.invalid_input")}
        />
      )}
      {draft.isUploadPending && (
        <InlineMessage tone="warning" icon="cloud-upload-outline" text={t("forms.fill.uploadPending")} />
      )}
      <Button
        label={t("forms.fill.submit")}
        disabled={draft.isUploadPending}
        loading={isSubmitting}
        onPress={submitAnswers}
      />
    </Column>
  );

  return (
    <Screen
      title={form.title}
      subtitle={restaurant?.name}
      width="form"
      scroll={false}
      actions={actions}
      footer={footer}
    >
      <QuestionList ref={listRef} form={form} input={draft} errors={errors} onChange={draft.changeInput}>
        {isClosed && !isSubmitting && <InlineMessage tone="warning" text={t("forms.fill.closedWithDraft")} />}
        <FillProgress form={form} answers={draft.answers} restaurant={restaurant} isSaved={draft.isStored} />
        {form.confidential && !form.subjectId && (
          <SubjectField
            nodeId={form.nodeId}
            value={draft.subjectId}
            error={errors.subjectId}
            onChange={draft.changeSubject}
          />
        )}
      </QuestionList>
      {isDiscarding && (
        <ConfirmDialog
          title={t("forms.fill.discard")}
          message={t("forms.fill.discardQuestion")}
          confirmLabel={t("discard")}
          destructive
          onConfirm={() => draft.discardDraft().then(goBack)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
};

const FillScreen = () => {
  const { t } = useTranslation();
  const { query, hasLocalInput, ...source } = useFormSource(useLocalSearchParams());
  const openResult = (id) => router.replace(`/forms/results/${id}`);
  const [submitForm, isSubmitting] = useAction(async (queueAnswers) => {
    openResult(await queueAnswers());
    playSuccessHaptic();
  });

  if (query.data && (hasLocalInput || isSubmitting || !source.isClosed)) {
    return (
      <FillForm
        key={`${query.data.id} ${query.data.templateVersion}`}
        form={query.data}
        {...source}
        isSubmitting={isSubmitting}
        onSubmit={submitForm}
      />
    );
  }
  return (
    <Screen title={query.data?.title ?? t("navigation.forms")}>
      <QueryState query={query}>
        {({ id }) => (
          <EmptyState
            icon="checkmark-done-outline"
            text={t("forms.fill.closed")}
            action={{ label: t("forms.fill.openResult"), onPress: () => openResult(id) }}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default withPermission("forms.fill", FillScreen);
