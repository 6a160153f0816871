import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS } from "#core/common/time.js";
import { startTestServer } from "../../support/server.js";
import { openSocket } from "../../support/socket.js";
import { createTeam, listTexts, postMessage } from "./fixtures.js";

const server = await startTestServer({ now: "2026-03-04T17:00:00Z" });
after(server.stop);

const connect = async (testContext, client) => {
  const connection = await openSocket(server.url, client.token);
  testContext.after(connection.close);
  await connection.flushChanges(server);
  connection.frames.length = 0;
  return connection;
};

/** Returns the frames pushed so far. Events arrive in commit order, so a marker message proves that none is in flight. */
const flushFrames = async (team, connection) => {
  const { id } = await postMessage(team.owner, team.orgChannel, "Marker");
  await connection.waitForFrame((frame) => frame.id === id);
  await connection.flushChanges(server);
  return connection.frames.filter((frame) => frame.id !== id);
};

test("a send without a clientId pushes one message frame to the sender and one to the recipient", async (t) => {
  const team = await createTeam(server);
  const [sender, recipient] = [await connect(t, team.manager), await connect(t, team.crew)];
  sender.sendFrame({ type: "send", channelId: team.direct.id, text: "Hello" });
  const { id } = await sender.waitForFrame((frame) => frame.type === "message");

  const expected = {
    type: "message",
    channelId: team.direct.id,
    id,
    from: team.manager.user.id,
    text: "Hello",
    at: server.clock.now().toISOString(),
    seq: 1,
    fromName: "Test manager",
    imageUrl: null,
    deleted: false,
  };
  assert.deepEqual(await flushFrames(team, sender), [expected]);
  assert.deepEqual(await recipient.waitForFrame((frame) => frame.id === id), expected);
});

test("only the sender's frame carries the clientId", async (t) => {
  const team = await createTeam(server);
  const connections = [await connect(t, team.manager), await connect(t, team.crew)];
  connections[0].sendFrame({ type: "send", channelId: team.direct.id, text: "Hello", clientId: "first" });

  const frames = await Promise.all(connections.map(({ waitForFrame }) => waitForFrame((frame) => frame.seq === 1)));
  assert.deepEqual(
    frames.map((frame) => frame.clientId),
    ["first", undefined],
  );
});

test("a send that is replayed eight days later is acknowledged and stored once", async (t) => {
  const team = await createTeam(server);
  const frame = { type: "send", channelId: team.direct.id, text: "Running late", clientId: "lost-reply" };
  const recipient = await connect(t, team.crew);
  (await connect(t, team.manager)).sendFrame(frame);
  const original = await recipient.waitForFrame(({ type }) => type === "message");

  server.clock.advanceTime(8 * DAY_MS);
  const sender = await connect(t, team.manager);
  sender.sendFrame(frame);

  assert.equal((await sender.waitForFrame(({ clientId }) => clientId === frame.clientId)).id, original.id);
  assert.deepEqual(await listTexts(team.crew, team.direct), ["Running late"]);
  assert.deepEqual(await flushFrames(team, recipient), [original]);
});

test("an Owner's socket gets no frame of other people's direct messages", async (t) => {
  const team = await createTeam(server);
  const owner = await connect(t, team.owner);
  const { id } = await postMessage(team.manager, team.direct, "Private");
  await team.crew.post(`/channels/${team.direct.id}/read`);
  await team.manager.delete(`/messages/${id}`);

  assert.deepEqual(await flushFrames(team, owner), []);
});

test("a removed member's open socket gets no further group message", async (t) => {
  const team = await createTeam(server);
  const group = await team.createGroup();
  const crew = await connect(t, team.crew);
  await team.manager.patch(`/channels/${group.id}`, { memberIds: [team.owner.user.id] });
  await postMessage(team.manager, group, "After the removal");

  assert.deepEqual(
    (await flushFrames(team, crew)).filter(({ type }) => type === "message"),
    [],
  );
});

test("a non-member's send is answered with an error frame", async (t) => {
  const team = await createTeam(server);
  const owner = await connect(t, team.owner);
  owner.sendFrame({ type: "send", channelId: team.direct.id, text: "Hello", clientId: "refused" });

  assert.deepEqual(await owner.waitForFrame(({ type }) => type === "error"), {
    type: "error",
    clientId: "refused",
    status: 403,
    code: "not_channel_member",
  });
});

test("sending and reading a message make no app refetch", async (t) => {
  const team = await createTeam(server);
  const crew = await connect(t, team.crew);
  await postMessage(team.manager, team.orgChannel, "Hello");
  await team.crew.post(`/channels/${team.orgChannel.id}/read`);

  assert.deepEqual(
    (await flushFrames(team, crew)).map((frame) => frame.type),
    ["message", "read"],
  );
});

test("a role without messages.use gets no organization message", async (t) => {
  const team = await createTeam(server);
  await server.pool.query("UPDATE roles SET permissions = '{time.punch}' WHERE id = $1", [team.crew.role.id]);
  const crew = await connect(t, team.crew);
  await postMessage(team.owner, team.orgChannel, "Hello");
  await team.createGroup();
  await crew.waitForFrame((frame) => frame.topic === "channel");

  assert.deepEqual(
    crew.frames.filter(({ type }) => type === "message"),
    [],
  );
});
