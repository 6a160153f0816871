import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { listAssetRepairs } from "#server/modules/equipment/tickets/service.js";
import { runInContext } from "#server/platform/context.js";
import { assignForm, listUnreadNotices, submitForm, uploadPhoto } from "../../support/forms.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: "2027-01-08T17:00:00Z" });
after(server.stop);

const organization = await server.createOrganization();
const { owner, restaurant, addUser } = organization;
const [supervisor, manager, crew] = [await addUser("supervisor"), await addUser("manager"), await addUser("crew")];

const setApprovalLimit = (approvalLimit) => owner.patch("/equipment-settings", { approvalLimit });
beforeEach(() => setApprovalLimit(null));

const createAsset = (nodeId = restaurant.id) => owner.post("/assets", { nodeId, name: "Cooler" });

const reportRepair = async (values, client = manager) =>
  client.post("/repair-tickets", {
    assetId: values?.assetId ?? (await createAsset()).id,
    description: "Warm",
    ...values,
  });

const updateTicket = ({ id }, values) => manager.patch(`/repair-tickets/${id}`, values);

const assignVendor = (ticket, values) => updateTicket(ticket, { status: "assigned", vendorName: "Polar", ...values });

const startRepair = async (values) =>
  updateTicket(await assignVendor(await reportRepair(values)), { status: "inProgress" });

const resolveRepair = async (values, cost) => updateTicket(await startRepair(values), { status: "resolved", cost });

const reportFromFailedCheck = async (values) => {
  const { id } = await submitForm(crew, await assignForm(organization), { coldHold: 48 });
  return reportRepair({ formAssignmentId: id, fieldKey: "coldHold", ...values }, crew);
};

const listTicketNotices = async (client, kind, ticket) =>
  (await listUnreadNotices(client, kind)).filter((notice) => notice.recordId === ticket.id);

test("the timeline records each status and comment in order", async () => {
  const ticket = await startRepair();
  await owner.post(`/repair-tickets/${ticket.id}/comments`, { text: "Any news?" });
  await updateTicket(ticket, { status: "resolved", cost: 180.5, note: "New fan" });

  const { events } = await manager.get(`/repair-tickets/${ticket.id}`);
  const expected = [
    ["assigned", null],
    ["inProgress", null],
    ["comment", "Any news?"],
    ["resolved", "New fan"],
  ];
  assert.deepEqual(
    events.map(({ type, text }) => [type, text]),
    expected,
  );
});

test("a status cannot be skipped", async () => {
  const request = updateTicket(await reportRepair(), { status: "resolved", cost: 1 });
  await assert.rejects(request, { status: 409, code: "ticket_transition_invalid" });
});

test("a cost of zero resolves a ticket and a blank cost does not", async () => {
  const ticket = await startRepair();
  await assert.rejects(updateTicket(ticket, { status: "resolved" }), { errors: { cost: { code: "required" } } });
  assert.equal((await updateTicket(ticket, { status: "resolved", cost: 0 })).cost, "0.00");
});

test("a cancelled ticket is locked", async () => {
  const ticket = await updateTicket(await reportRepair(), { status: "cancelled" });
  await assert.rejects(assignVendor(ticket), { status: 409, code: "ticket_closed" });
});

test("assigning requires a user or a vendor", async () => {
  const request = updateTicket(await reportRepair(), { status: "assigned" });
  await assert.rejects(request, { errors: { assigneeId: { code: "assignee_or_vendor_required" } } });
});

test("an estimate at the limit needs no approval", async () => {
  await setApprovalLimit(500);
  assert.equal((await assignVendor(await reportRepair(), { estimate: 500 })).status, "assigned");
});

test("an estimate over the limit needs a supervisor's approval before it is assigned", async () => {
  await setApprovalLimit(500);
  const ticket = await reportRepair({ estimate: "500.01" });
  await assert.rejects(assignVendor(ticket), { status: 409, code: "ticket_approval_required" });
  await assert.rejects(manager.post(`/repair-tickets/${ticket.id}/approve`), { status: 403 });

  await supervisor.post(`/repair-tickets/${ticket.id}/approve`);
  assert.equal((await assignVendor(ticket)).status, "assigned");
});

test("omitting the estimate does not bypass the limit", async () => {
  await setApprovalLimit(500);
  await assert.rejects(assignVendor(await reportRepair()), { errors: { estimate: { code: "estimate_required" } } });
});

test("raising an approved estimate withdraws the approval", async () => {
  await setApprovalLimit(500);
  const ticket = await reportRepair({ estimate: 600 });
  await supervisor.post(`/repair-tickets/${ticket.id}/approve`);
  await assert.rejects(assignVendor(ticket, { estimate: 6000 }), { code: "ticket_approval_required" });
});

test("the request for approval stays in approvers' inboxes until one approves", async () => {
  await setApprovalLimit(500);
  const ticket = await updateTicket(await reportRepair(), { estimate: 900 });
  assert.equal((await listTicketNotices(owner, "ticketApproval", ticket)).length, 1);

  await supervisor.post(`/repair-tickets/${ticket.id}/approve`);
  assert.deepEqual(await listTicketNotices(owner, "ticketApproval", ticket), []);
});

test("an unapproved final cost over the limit is reported to approvers", async () => {
  await setApprovalLimit(500);
  const ticket = await resolveRepair({ estimate: 100 }, 900);
  assert.equal((await listTicketNotices(supervisor, "ticketApproval", ticket))[0].params.context, "overspent");
});

test("a repair that crew report from a failed check reaches the manager with its photo", async () => {
  const ticket = await reportFromFailedCheck({ photoUrls: [await uploadPhoto(crew)] });
  assert.equal((await listTicketNotices(manager, "ticketReported", ticket)).length, 1);
  assert.equal((await manager.sendRequest("GET", ticket.photoUrls[0])).status, 200);
});

test("crew follow their ticket's status on the form's result, without its costs", async () => {
  const ticket = await assignVendor(await reportFromFailedCheck(), { estimate: 250 });
  const [notice] = await listTicketNotices(crew, "ticketUpdated", ticket);
  assert.equal(notice.link, `/forms/results/${ticket.formAssignmentId}`);

  const { tickets } = await crew.get(`/form-assignments/${ticket.formAssignmentId}`);
  const expected = {
    id: ticket.id,
    fieldKey: "coldHold",
    status: "assigned",
    description: "Warm",
    assetName: "Cooler",
  };
  assert.deepEqual(tickets, [expected]);
  await assert.rejects(crew.get(`/repair-tickets/${ticket.id}`), { status: 403 });
});

test("a repair that crew report on an asset reaches the manager", async () => {
  const ticket = await reportRepair({}, crew);
  assert.equal((await listTicketNotices(manager, "ticketReported", ticket)).length, 1);
});

test("crew who reported from a tag hear of the next status, with a link that they may open", async () => {
  const ticket = await assignVendor(await reportRepair({}, crew));
  const [notice] = await listTicketNotices(crew, "ticketUpdated", ticket);
  assert.equal(notice.link, `/tag?id=${ticket.assetId}`);
});

test("the response to crew's report omits the approval limit", async () => {
  await setApprovalLimit(500);
  assert.equal((await reportRepair({}, crew)).approvalLimit, undefined);
});

test("crew cannot report a repair without an asset or a form", async () => {
  await assert.rejects(crew.post("/repair-tickets", { nodeId: restaurant.id, description: "Warm" }), { status: 403 });
});

test("crew cannot report from another restaurant's tag", async () => {
  const asset = await createAsset((await organization.addNode()).id);
  await assert.rejects(reportRepair({ assetId: asset.id }, crew), { status: 403 });
});

test("crew cannot report another restaurant's asset", async () => {
  const asset = await createAsset((await organization.addNode()).id);
  await assert.rejects(reportFromFailedCheck({ assetId: asset.id, nodeId: restaurant.id }), { status: 403 });
});

test("a repair can be reported for something that is not an asset", async () => {
  const ticket = await manager.post("/repair-tickets", { nodeId: restaurant.id, description: "Blocked drain" });
  assert.deepEqual([ticket.status, ticket.assetId], ["open", null]);
});

test("lifetime spend adds services and resolved repairs, and leaves out voided ones", async () => {
  const { id: assetId } = await createAsset();
  await manager.post("/service-records", { assetId, date: "2027-01-02", cost: "0.10" });
  await resolveRepair({ assetId }, "0.20");
  const duplicate = await resolveRepair({ assetId }, "999.00");
  await manager.post(`/repair-tickets/${duplicate.id}/void`, { reason: "Duplicate" });

  assert.equal((await manager.get(`/assets/${assetId}`)).lifetimeSpend, "0.30");
});

test("repairs per asset leave out cancelled tickets", async () => {
  const { id: assetId } = await createAsset();
  await resolveRepair({ assetId }, "120.25");
  await reportRepair({ assetId });
  await updateTicket(await reportRepair({ assetId }), { status: "cancelled" });

  const rows = await runInContext(server.app.services, { token: owner.token }, (context) =>
    listAssetRepairs(context, { from: "2027-01-08", to: "2027-01-08" }),
  );
  const { ticketCount, openCount, cost } = rows.find((row) => row.assetId === assetId);
  assert.deepEqual([ticketCount, openCount, cost], [2, 1, "120.25"]);
});

test("an asset with tickets cannot be voided", async () => {
  const { assetId } = await reportRepair();
  await assert.rejects(manager.post(`/assets/${assetId}/void`, { reason: "Mistake" }), { code: "asset_has_tickets" });
});
