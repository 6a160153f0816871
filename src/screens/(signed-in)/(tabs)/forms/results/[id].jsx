import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { isAssignedTo } from "#core/forms/assignments.js";
import { describeAnswer } from "#core/forms/descriptions.js";
import ConfirmDialog from "#molecules/ConfirmDialog";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import AnswerLinks from "#src/components/molecules/forms/AnswerLinks/AnswerLinks.jsx";
import FollowUpDialog from "#src/components/molecules/forms/FollowUpDialog/FollowUpDialog.jsx";
import ReassignDialog from "#src/components/molecules/forms/ReassignDialog/ReassignDialog.jsx";
import RejectedAnswers from "#src/components/molecules/forms/RejectedAnswers/RejectedAnswers.jsx";
import ResultSummary from "#src/components/molecules/forms/ResultSummary/ResultSummary.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import RepairDialog from "#src/shell/equipment/RepairDialog/RepairDialog.jsx";
import AnswerRow from "#src/shell/forms/AnswerRow/AnswerRow.jsx";
import { useNode, usePermission, useSelectNode, useSession } from "#src/store/session.js";
import { useAssetNames, useEnqueueTicket } from "../../equipment/api.js";
import { openTicket } from "../../equipment/navigation.js";
import { useAssignmentAction, useParticipants, useSaveAssignment } from "../api.js";
import { useRejectedEntries } from "../localForms.js";
import { openFillScreen, openRejectedEntry } from "../navigation.js";
import { useFormResult } from "./useFormResult.js";

const ResultAnswers = ({ result }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, nodeId } = result;
  const canReport = usePermission(["forms.fill", "equipment.view"]);
  const canOpenTickets = usePermission("equipment.view");
  const canLogWaste = usePermission("inventory.waste");
  const selectNode = useSelectNode();
  const enqueueTicket = useEnqueueTicket();
  const [reportedField, setReportedField] = useState(null);
  const assets = useAssetNames(nodeId, { skip: !canReport || result.failedCount === 0 }).data ?? [];

  const describeFailure = (field) =>
    `${field.label}: ${describeAnswer(field, result.answers[field.key], { t, format })}`;
  const buildLink = (field) => ({ formAssignmentId: id, fieldKey: field.key });
  const logWaste = (field) => {
    selectNode(nodeId);
    router.push({ pathname: "/inventory/waste", params: { ...buildLink(field), note: describeFailure(field) } });
  };
  const renderAnswer = (field) => {
    const isLinkable = result.failedKeys.includes(field.key) && !result.confidential && !result.voidedAt;
    const isLinked = (record) => record.fieldKey === field.key;
    return (
      <AnswerRow key={field.key} field={field} result={result}>
        <AnswerLinks
          tickets={result.tickets.filter(isLinked)}
          wasteEntries={result.wasteEntries.filter(isLinked)}
          onOpenTicket={canOpenTickets && openTicket}
          onReportRepair={isLinkable && canReport && (() => setReportedField(field))}
          onLogWaste={isLinkable && canLogWaste && (() => logWaste(field))}
        />
      </AnswerRow>
    );
  };
  const failedFields = result.fields.filter(({ key }) => result.failedKeys.includes(key));
  const otherFields = result.fields.filter((field) => !failedFields.includes(field));

  return (
    <>
      {failedFields.length > 0 && (
        <SectionCard title={t("forms.result.failedAnswers")}>{failedFields.map(renderAnswer)}</SectionCard>
      )}
      {otherFields.length > 0 && (
        <SectionCard title={t(failedFields.length > 0 ? "forms.result.otherAnswers" : "forms.result.answers")}>
          {otherFields.map(renderAnswer)}
        </SectionCard>
      )}
      {reportedField && (
        <RepairDialog
          assets={assets}
          defaults={{ ...buildLink(reportedField), nodeId, description: describeFailure(reportedField) }}
          onSave={enqueueTicket}
          onClose={() => setReportedField(null)}
        />
      )}
    </>
  );
};

const ResultDetail = ({ result, restaurant }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const { timezone } = useFormat(restaurant);
  const { id, subjectName } = result;
  const runAction = useAssignmentAction();
  const saveAssignment = useSaveAssignment();
  const [dialog, setDialog] = useState(null);
  const assignees = useParticipants(result.nodeId, { skip: dialog !== "reassign" }).data?.assignees ?? [];
  const closeDialog = () => setDialog(null);

  const isSubmitted = Boolean(result.submittedAt);
  const isOwn = isAssignedTo(result, user.id);
  const isEditable = !result.voidedAt && !result.isPending && (isOwn || !result.isSubject);
  const canManage = usePermission("forms.assign") && isEditable;
  const canFill = usePermission("forms.fill") && isEditable && isOwn && !isSubmitted;
  const canShare = isEditable && isSubmitted && result.confidential && !result.sharedAt;

  return (
    <>
      <ResultSummary result={result} restaurant={restaurant} />
      {result.needsAction && !result.voidedAt && (
        <InlineMessage
          tone="warning"
          text={t("forms.statuses.needsAction")}
          action={canManage && { label: t("forms.result.followUp"), onPress: () => setDialog("followUp") }}
        />
      )}
      {isSubmitted && <ResultAnswers result={result} />}
      <Row wrap>
        {canFill && <Button grow label={t("forms.fillNow")} onPress={() => openFillScreen(id)} />}
        {canShare && (
          <Button grow icon="share-outline" label={t("forms.result.share")} onPress={() => setDialog("share")} />
        )}
        {canManage && !isSubmitted && (
          <Button variant="secondary" label={t("forms.result.reassign")} onPress={() => setDialog("reassign")} />
        )}
        {canManage && <Button variant="danger" label={t("void")} onPress={() => setDialog("void")} />}
      </Row>
      {dialog === "followUp" && (
        <FollowUpDialog onSave={(values) => runAction(id, "follow-up", values)} onClose={closeDialog} />
      )}
      {dialog === "reassign" && (
        <ReassignDialog
          assignment={result}
          timezone={timezone}
          assignees={assignees}
          onSave={(values) => saveAssignment(id, values)}
          onClose={closeDialog}
        />
      )}
      {dialog === "share" && (
        <ConfirmDialog
          title={t("forms.result.share")}
          message={t("forms.result.shareQuestion", { name: subjectName })}
          confirmLabel={t("forms.result.confirmShare")}
          onConfirm={() => runAction(id, "share")}
          onClose={closeDialog}
        />
      )}
      {dialog === "void" && (
        <ReasonDialog
          title={result.title}
          onConfirm={(reason) => runAction(id, "void", { reason })}
          onClose={closeDialog}
        />
      )}
    </>
  );
};

const ResultScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useFormResult(id);
  const rejectedEntries = useRejectedEntries().filter(({ meta }) => meta.form.id === id);
  const restaurant = useNode(query.data?.nodeId);
  return (
    <Screen title={query.data?.title ?? t("navigation.forms")} subtitle={restaurant?.name} width="form">
      <RejectedAnswers entries={rejectedEntries} onOpen={openRejectedEntry} />
      <QueryState query={query}>
        {(result) => <ResultDetail key={result.id} result={result} restaurant={restaurant} />}
      </QueryState>
    </Screen>
  );
};

export default ResultScreen;
