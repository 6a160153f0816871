import { getBusinessDate } from "#core/common/time.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { findRow, insertRow, updateRow } from "#server/platform/rows.js";
import { resolveNotices, sendNotice } from "../../inbox/service.js";
import { lockOwnEmployee } from "../../people/self/service.js";
import { EDIT_PERMISSION } from "../permissions.js";
import { createScheduleProblem } from "../problems.js";
import { notifyEmployees, requireEmployeeInScope } from "../roster/service.js";
import { lockSchedule } from "../shifts/queries.js";
import { findOverlappingRequest, findRequest, queryRequestPage } from "./queries.js";

const presentRequest = ({ otherNodeIds, userId, ...request }) => request;

/** Returns a request that is the caller's own, or that they may decide. */
const loadRequest = async (context, id) => {
  const request = requireFound(
    await findRequest(context.db, id, { includeDrafts: context.hasPermission(EDIT_PERMISSION) }),
  );
  if (request.userId !== context.caller.userId) {
    context.requirePermission(EDIT_PERMISSION);
    requireEmployeeInScope(context, request);
  }
  return request;
};

const recordRequestChange = (context, action, { before, after, reason }) => {
  context.recordChange({
    kind: "timeOff",
    action,
    nodeId: after.nodeId,
    recordId: after.id,
    label: after.employeeName,
    reason,
    before: before && presentRequest(before),
    after: presentRequest(after),
  });
  for (const nodeId of after.otherNodeIds) context.publishChange("timeOff", { nodeId });
  return presentRequest(after);
};

export const listRequests = async (context, { nodeId, own, ...query }) => {
  const scopeNodeIds = context.scope.listNodeIds(nodeId);
  const nodeIds = context.hasPermission(EDIT_PERMISSION) && !own ? scopeNodeIds : undefined;
  const page = await queryRequestPage(context.db, { ...query, nodeIds, userId: context.caller.userId });
  return { ...page, data: page.data.map(presentRequest) };
};

export const readRequest = async (context, id) => presentRequest(await loadRequest(context, id));

const loadManagedEmployee = async (context, employeeId) => {
  context.requirePermission(EDIT_PERMISSION);
  const employee = await findRow(context.db, "employees", employeeId);
  requireEmployeeInScope(context, employee);
  return employee;
};

/** The caller's own request waits for a decision. One that a scheduler enters for `employeeId` is approved. */
export const createRequest = async (context, { id, employeeId, from, to, note }) => {
  const employee = employeeId ? await loadManagedEmployee(context, employeeId) : await lockOwnEmployee(context);
  const today = getBusinessDate(context.now, context.tree.nodesById.get(employee.nodeId));
  if (!employeeId && from < today) throw createFieldProblem("from", "time_off_in_past");
  await lockSchedule(context.db);
  if (await findOverlappingRequest(context.db, { employeeId: employee.id, from, to })) {
    throw createFieldProblem("from", "time_off_overlap");
  }

  const row = await insertRow(context.db, "time_off_requests", {
    id,
    employeeId: employee.id,
    fromDate: from,
    toDate: to,
    note,
    createdAt: context.now,
    ...(employeeId && { status: "approved", decidedBy: context.caller.userId }),
  });
  if (row.status === "pending") {
    await sendNotice(context, {
      kind: "scheduleRequest",
      nodeId: employee.nodeId,
      recordId: row.id,
      link: "/schedule/requests",
      params: { context: "timeOff", name: employee.name, date: from },
    });
  }
  return recordRequestChange(context, "create", { after: await loadRequest(context, row.id) });
};

const lockRequest = async (context, id) => {
  await lockSchedule(context.db);
  const request = await loadRequest(context, id);
  if (request.voidedAt) throw createProblem("already_voided", { current: presentRequest(request) });
  return request;
};

/** `status` is "approved" or "declined". Approval leaves the employee's shifts in place, with a warning. */
export const decideRequest = async (context, id, status) => {
  const before = await lockRequest(context, id);
  requireEmployeeInScope(context, before);
  if (before.status !== "pending")
    throw createScheduleProblem("schedule_request_settled", { current: presentRequest(before) });
  await updateRow(context.db, "time_off_requests", id, { status, decidedBy: context.caller.userId });
  await resolveNotices(context, { kind: "scheduleRequest", recordId: id });
  await notifyEmployees(context, [before.employeeId], {
    kind: "scheduleDecision",
    recordId: id,
    params: { context: status === "approved" ? "timeOffApproved" : "timeOffDeclined", date: before.from },
  });
  return recordRequestChange(context, status, { before, after: { ...before, status } });
};

export const voidRequest = async (context, id, { reason }) => {
  const before = await lockRequest(context, id);
  const values = { voidedAt: context.now, voidReason: reason };
  await updateRow(context.db, "time_off_requests", id, values);
  await resolveNotices(context, { kind: "scheduleRequest", recordId: id });
  await notifyEmployees(context, [before.employeeId], {
    kind: "scheduleDecision",
    recordId: id,
    params: { context: "timeOffCancelled", date: before.from },
  });
  return recordRequestChange(context, "void", { before, after: { ...before, ...values }, reason });
};
