import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";
import { createTeam, listTexts, postMessage } from "./fixtures.js";

const server = await startTestServer();
after(server.stop);

const getUnreadCount = async (client) => (await client.get("/dashboard")).unreadMessages;
const listNames = (page) => page.data.map((contact) => contact.name);

test("the organization channel holds every user", async () => {
  const { owner, manager, crew, orgChannel } = await createTeam(server);
  assert.equal(orgChannel.type, "org");
  assert.deepEqual(orgChannel.memberIds, [owner, manager, crew].map(({ user }) => user.id).sort());
});

test("two people share one direct channel, named after the other", async () => {
  const { manager, crew, direct } = await createTeam(server);
  const reverse = await crew.post("/channels", { type: "direct", memberIds: [crew.user.id, manager.user.id] });
  assert.deepEqual([reverse.id, reverse.name, direct.name], [direct.id, "Test manager", "Test crew"]);
});

test("nobody can be added to a direct channel", async () => {
  const { owner, manager, direct } = await createTeam(server);
  await assert.rejects(manager.patch(`/channels/${direct.id}`, { memberIds: [owner.user.id] }), {
    code: "group_required",
  });
});

test("another organization's user cannot be made a member", async () => {
  const { manager } = await createTeam(server);
  const memberIds = [(await server.createOrganization()).owner.user.id];
  await assert.rejects(manager.post("/channels", { type: "group", name: "Mixed", memberIds }), { status: 404 });
});

test("a member manages a group only after its admin has left", async () => {
  const { manager, crew, createGroup } = await createTeam(server);
  const path = `/channels/${(await createGroup()).id}`;
  await assert.rejects(crew.patch(path, { name: "Openers" }), { code: "not_group_admin" });
  await manager.post(`${path}/leave`);
  assert.equal((await crew.patch(path, { name: "Openers" })).name, "Openers");
});

test("a member who has left can no longer read the group", async () => {
  const { crew, createGroup } = await createTeam(server);
  const group = await createGroup();
  await crew.post(`/channels/${group.id}/leave`);
  await assert.rejects(listTexts(crew, group), { status: 403 });
});

test("a closed group takes no messages and counts none as unread", async () => {
  const { manager, crew, createGroup } = await createTeam(server);
  const group = await createGroup();
  await postMessage(manager, group, "Last one");
  await manager.post(`/channels/${group.id}/void`, { reason: "Season over" });
  await assert.rejects(postMessage(crew, group, "Hello"), { status: 403 });
  assert.equal(await getUnreadCount(crew), 0);
});

test("sending a message neither counts as unread nor reads earlier ones", async () => {
  const { manager, crew, direct } = await createTeam(server);
  await postMessage(manager, direct, "Question");
  await postMessage(crew, direct, "Queued while offline");
  assert.equal(await getUnreadCount(crew), 1);
});

test("a partial read mark leaves the later messages of others unread", async () => {
  const { manager, crew, direct } = await createTeam(server);
  for (const sender of [manager, crew, manager, crew, manager]) await postMessage(sender, direct, "Hello");
  await crew.post(`/channels/${direct.id}/read`, { seq: 2 });
  assert.equal(await getUnreadCount(crew), 2);
});

test("a read mark moves neither backwards nor past the last message", async () => {
  const { manager, crew, direct } = await createTeam(server);
  await postMessage(manager, direct, "Hello");
  await crew.post(`/channels/${direct.id}/read`, { seq: 500 });
  assert.equal((await crew.post(`/channels/${direct.id}/read`, { seq: 0 })).readSeq, 1);
});

test("a muted channel keeps its own count and leaves the dashboard's", async () => {
  const { manager, crew, direct } = await createTeam(server);
  await postMessage(manager, direct, "Hello");
  const muted = await crew.post(`/channels/${direct.id}/mute`, { muted: true });
  assert.deepEqual([muted.unreadCount, await getUnreadCount(crew)], [1, 0]);
});

test("a new user can read earlier organization posts, and starts with none unread", async () => {
  const { owner, orgChannel, addUser } = await createTeam(server);
  await postMessage(owner, orgChannel, "Welcome");
  const newcomer = await addUser("crew");
  assert.deepEqual([await listTexts(newcomer, orgChannel), await getUnreadCount(newcomer)], [["Welcome"], 0]);
});

test("seen by lists who read a post, and leaves out people who joined after it", async () => {
  const { owner, crew, orgChannel, addUser } = await createTeam(server);
  const { id } = await postMessage(owner, orgChannel, "New menu on Monday");
  await addUser("supervisor");
  await crew.post(`/channels/${orgChannel.id}/read`);

  const readers = await owner.get(`/messages/${id}/readers`);
  assert.deepEqual([listNames(readers), readers.seenCount, readers.recipientCount], [["Test crew"], 1, 2]);
  assert.deepEqual(listNames(await owner.get(`/messages/${id}/readers`, { seen: false })), ["Test manager"]);
});

test("contacts list the caller's own branch of the tree", async () => {
  const { crew, addUser, addNode } = await createTeam(server);
  await addUser("crew", (await addNode()).id, { displayName: "Tomás Rivera" });
  assert.deepEqual(listNames(await crew.get("/contacts")).sort(), ["Test Owner", "Test manager"]);
});

test("a search finds someone at another restaurant, and shows only their name", async () => {
  const { crew, addUser, addNode } = await createTeam(server);
  const { user } = await addUser("crew", (await addNode()).id, { displayName: "Tomás Rivera" });
  assert.deepEqual((await crew.get("/contacts", { search: "TOMAS" })).data, [{ id: user.id, name: "Tomás Rivera" }]);
});

test("a disabled admin who is left out of a group is not back in it once enabled", async () => {
  const { owner, manager, crew, createGroup } = await createTeam(server);
  const path = `/channels/${(await createGroup()).id}`;
  const setStatus = (status) =>
    server.pool.query("UPDATE users SET status = $2 WHERE id = $1", [manager.user.id, status]);
  await setStatus("disabled");
  await crew.patch(path, { memberIds: [owner.user.id] });
  await setStatus("active");

  await assert.rejects(manager.get(path), { code: "not_channel_member" });
  assert.equal((await crew.get(path)).canManage, true);
});
