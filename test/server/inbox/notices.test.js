import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { resolveNotices, sendNotice } from "#server/modules/inbox/service.js";
import { runInContext } from "#server/platform/context.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);

const runAsSystem = (organization, action) => runInContext(server.app.services, { orgId: organization.id }, action);

const sendTransferNotice = async (organization) => {
  const notice = {
    kind: "transferPending",
    link: "/inventory",
    nodeId: organization.restaurant.id,
    recordId: randomUUID(),
  };
  await runAsSystem(organization, (context) => sendNotice(context, notice));
  return notice;
};

const countUnread = async (client) => (await client.get("/notices")).unreadCount;

test("a notice goes to users with its permission at or above its node", async () => {
  const organization = await server.createOrganization();
  const { owner, addNode, addUser } = organization;
  const clients = [
    owner,
    await addUser("manager"),
    await addUser("crew"),
    await addUser("manager", (await addNode()).id),
  ];

  await sendTransferNotice(organization);

  assert.deepEqual(await Promise.all(clients.map(countUnread)), [1, 1, 0, 0]);
});

test("reading a notice leaves other users' copies unread", async () => {
  const organization = await server.createOrganization();
  const manager = await organization.addUser("manager");
  await sendTransferNotice(organization);

  await manager.post("/notices/read");

  assert.deepEqual(await Promise.all([manager, organization.owner].map(countUnread)), [0, 1]);
});

test("resolving a record marks its notices as read", async () => {
  const organization = await server.createOrganization();
  const notice = await sendTransferNotice(organization);
  await sendTransferNotice(organization);

  await runAsSystem(organization, (context) => resolveNotices(context, notice));

  assert.equal(await countUnread(organization.owner), 1);
});
