import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Card from "#atoms/Card";
import Row from "#atoms/Row";
import TextField from "#atoms/TextField";
import { LIMITS } from "#core/common/limits.js";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import StatePanel from "#molecules/StatePanel";
import Screen from "#shell/Screen";
import AssignTicketDialog from "#src/components/molecules/equipment/AssignTicketDialog/AssignTicketDialog.jsx";
import ResolveTicketDialog from "#src/components/molecules/equipment/ResolveTicketDialog/ResolveTicketDialog.jsx";
import { TICKET_STATUS_STYLES } from "#src/components/molecules/equipment/ticketStatus.js";
import TicketTimeline from "#src/components/molecules/equipment/TicketTimeline/TicketTimeline.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useFormat } from "#src/hooks/useFormat.js";
import EditReportDialog from "#src/shell/equipment/EditReportDialog/EditReportDialog.jsx";
import TicketFacts from "#src/shell/equipment/TicketFacts/TicketFacts.jsx";
import { useDraft, useSaveDraft } from "#src/store/device.js";
import { useNode, usePermission } from "#src/store/session.js";
import { useTicket, useTicketAction, useTicketAssignees, useUpdateTicket } from "../api.js";
import { openAsset } from "../navigation.js";

const PANEL_TONES = { open: "warning", resolved: "good" };

const StatusPanel = ({ ticket }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { id, status, needsApproval } = ticket;
  const isActive = !ticket.closedAt;
  const canEdit = usePermission("equipment.edit") && isActive;
  const canApprove = usePermission("equipment.approve") && isActive && !ticket.approvedAt;
  const updateTicket = useUpdateTicket();
  const runAction = useTicketAction();
  const [dialog, setDialog] = useState(null);
  const assignees = useTicketAssignees(ticket.nodeId, { skip: !canEdit }).data?.data ?? [];
  const [startWork, isStarting] = useAction(() => updateTicket(id, { status: "inProgress" }));
  const [approveTicket, isApproving] = useAction(() => runAction(id, "approve"));

  const dialogProps = { onSave: (values) => updateTicket(id, values), onClose: () => setDialog(null) };
  const subtitle = needsApproval
    ? t("equipment.ticket.awaitingApproval", {
        estimate: formatMoney(ticket.estimate),
        limit: formatMoney(ticket.approvalLimit),
      })
    : t(`equipment.ticket.hints.${status}`, { cost: formatMoney(ticket.cost) });
  const isOpen = status === "open";

  return (
    <StatePanel
      tone={PANEL_TONES[status] ?? "primary"}
      icon={TICKET_STATUS_STYLES[status].icon}
      title={t(`equipment.statuses.${status}`)}
      subtitle={subtitle}
    >
      {(canEdit || canApprove) && (
        <Row wrap>
          {canEdit && status === "assigned" && (
            <Button grow variant="light" label={t("equipment.ticket.start")} loading={isStarting} onPress={startWork} />
          )}
          {canEdit && status === "inProgress" && (
            <Button grow variant="light" label={t("equipment.ticket.resolve")} onPress={() => setDialog("resolve")} />
          )}
          {canEdit && (
            <Button
              grow
              variant={isOpen && !needsApproval ? "light" : "glass"}
              label={t(isOpen && !needsApproval ? "equipment.ticket.assign" : "equipment.ticket.changeAssignment")}
              onPress={() => setDialog("assign")}
            />
          )}
          {canApprove && (
            <Button
              grow
              variant={needsApproval ? "light" : "glass"}
              label={t("equipment.ticket.approve")}
              loading={isApproving}
              onPress={approveTicket}
            />
          )}
        </Row>
      )}
      {dialog === "assign" && <AssignTicketDialog ticket={ticket} assignees={assignees} {...dialogProps} />}
      {dialog === "resolve" && <ResolveTicketDialog {...dialogProps} />}
    </StatePanel>
  );
};

const CommentForm = ({ ticketId }) => {
  const { t } = useTranslation();
  const draftKey = `ticketComment:${ticketId}`;
  const text = useDraft(draftKey) ?? "";
  const saveDraft = useSaveDraft(draftKey);
  const runAction = useTicketAction();
  const [sendComment, isSending] = useAction(async () => {
    await runAction(ticketId, "comments", { text });
    await saveDraft(undefined);
  });
  return (
    <Card>
      <TextField
        multiline
        maxLength={LIMITS.textLength}
        label={t("equipment.ticket.comment")}
        value={text}
        disabled={isSending}
        onChange={(value) => saveDraft(value || undefined)}
      />
      <Row justify="flex-end">
        <Button
          variant="secondary"
          label={t("equipment.ticket.send")}
          disabled={text.trim() === ""}
          loading={isSending}
          onPress={sendComment}
        />
      </Row>
    </Card>
  );
};

/** An active ticket is cancelled. A closed one is voided, which removes its cost from every figure. */
const CloseAction = ({ ticket: { id, closedAt } }) => {
  const { t } = useTranslation();
  const updateTicket = useUpdateTicket();
  const runAction = useTicketAction();
  const [isAsking, setIsAsking] = useState(false);
  const action = closedAt
    ? { confirmLabel: t("void"), onConfirm: (reason) => runAction(id, "void", { reason }) }
    : {
        confirmLabel: t("equipment.ticket.cancel"),
        message: t("equipment.ticket.cancelHint"),
        onConfirm: (note) => updateTicket(id, { status: "cancelled", note }),
      };
  return (
    <Row>
      <Button variant="danger" label={action.confirmLabel} onPress={() => setIsAsking(true)} />
      {isAsking && <ReasonDialog title={action.confirmLabel} {...action} onClose={() => setIsAsking(false)} />}
    </Row>
  );
};

const TicketScreen = () => {
  const { t } = useTranslation();
  const query = useTicket(useLocalSearchParams().id);
  const restaurant = useNode(query.data?.nodeId);
  const canEdit = usePermission("equipment.edit");
  const canOpenForm = usePermission("forms.assign");
  const updateTicket = useUpdateTicket();
  const [isEditing, setIsEditing] = useState(false);
  const isEditable = canEdit && Boolean(query.data) && !query.data.closedAt && !query.data.voidedAt;
  const editAction = isEditable && {
    icon: "create-outline",
    label: t("equipment.report.edit"),
    onPress: () => setIsEditing(true),
  };
  const renderTicket = (ticket) => (
    <>
      {ticket.voidedAt ? (
        <InlineMessage tone="neutral" text={`${t("voided")}: ${ticket.voidReason}`} />
      ) : (
        <StatusPanel ticket={ticket} />
      )}
      <TicketFacts
        ticket={ticket}
        onOpenAsset={() => openAsset({ id: ticket.assetId })}
        onOpenForm={canOpenForm && (() => router.push(`/forms/results/${ticket.formAssignmentId}`))}
      />
      <TicketTimeline ticket={ticket} restaurant={restaurant} />
      {!ticket.voidedAt && <CommentForm ticketId={ticket.id} />}
      {!ticket.voidedAt && canEdit && <CloseAction ticket={ticket} />}
      {isEditing && (
        <EditReportDialog
          ticket={ticket}
          onSave={(values) => updateTicket(ticket.id, values)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t("equipment.ticket.title")}
      subtitle={[query.data?.assetName, restaurant?.name].filter(Boolean).join(" · ")}
      width="form"
      actions={[editAction]}
    >
      <QueryState query={query}>{renderTicket}</QueryState>
    </Screen>
  );
};

export default TicketScreen;
