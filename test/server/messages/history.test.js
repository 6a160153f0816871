import assert from "node:assert/strict";
import { after, test } from "node:test";
import { buildUpload } from "../../../dev/apiClient.js";
import { startTestServer } from "../../support/server.js";
import { createTeam, listTexts, postMessage } from "./fixtures.js";

const server = await startTestServer();
after(server.stop);

const postMessages = async (client, channel, texts) => {
  const messages = [];
  for (const text of texts) messages.push(await postMessage(client, channel, text));
  return messages;
};

const searchTexts = async (client, search) => (await client.get("/messages", { search })).data.map(({ text }) => text);

test("after takes a message's id or its seq", async () => {
  const { manager, crew, direct } = await createTeam(server);
  const [first] = await postMessages(manager, direct, ["a", "b", "c"]);
  assert.deepEqual(await listTexts(crew, direct, { after: first.id }), ["b", "c"]);
  assert.deepEqual(await listTexts(crew, direct, { after: first.seq }), ["b", "c"]);
});

test("following next reads every message once", async () => {
  const { manager, crew, direct } = await createTeam(server);
  await postMessages(manager, direct, ["a", "b", "c", "d"]);
  const firstPage = await crew.get(`/channels/${direct.id}/messages`, { limit: 2 });
  const lastPage = await crew.get(`/channels/${direct.id}/messages`, { limit: 2, after: firstPage.next });
  assert.deepEqual(
    [...firstPage.data, ...lastPage.data].map(({ text }) => text),
    ["a", "b", "c", "d"],
  );
  assert.equal(lastPage.next, null);
});

test("latest with before reads the page that precedes a message", async () => {
  const { manager, crew, direct } = await createTeam(server);
  await postMessages(manager, direct, ["a", "b", "c", "d"]);
  assert.deepEqual(await listTexts(crew, direct, { latest: true, before: 4, limit: 2 }), ["b", "c"]);
});

test("simultaneous sends get consecutive sequence numbers", async () => {
  const { manager, crew, direct } = await createTeam(server);
  const senders = [manager, crew, manager, crew, manager, crew];
  const messages = await Promise.all(senders.map((sender) => postMessage(sender, direct, "Hello")));
  assert.deepEqual(messages.map(({ seq }) => seq).sort(), [1, 2, 3, 4, 5, 6]);
});

test("simultaneous sends with one clientId store one message", async () => {
  const { manager, direct } = await createTeam(server);
  await Promise.all([1, 2, 3].map(() => postMessage(manager, direct, "Hello", { clientId: "same" })));
  assert.deepEqual(await listTexts(manager, direct), ["Hello"]);
});

test("a clientId that is reused for other text is refused", async () => {
  const { manager, direct } = await createTeam(server);
  await postMessage(manager, direct, "First", { clientId: "same" });
  await assert.rejects(postMessage(manager, direct, "Second", { clientId: "same" }), { code: "client_id_reused" });
});

test("a message needs text or a photo", async () => {
  const { manager, direct } = await createTeam(server);
  await assert.rejects(postMessage(manager, direct, "  "), { errors: { text: { code: "required" } } });
});

test("an Owner cannot read other people's direct messages", async () => {
  const { owner, manager, direct } = await createTeam(server);
  await postMessage(manager, direct, "Private");
  await assert.rejects(listTexts(owner, direct), { status: 403 });
  assert.deepEqual(await searchTexts(owner, "private"), []);
});

test("search matches word prefixes, whatever their case, accents and punctuation", async () => {
  const { manager, crew, direct } = await createTeam(server);
  await postMessages(manager, direct, ["We're out of JALAPEÑOS!", "Out of limes"]);
  assert.deepEqual(await searchTexts(crew, "'jalapen & out:"), ["We're out of JALAPEÑOS!"]);
});

test("a photo opens for the channel's members only", async () => {
  const { owner, manager, crew, direct } = await createTeam(server);
  const { url } = await manager.post("/media", buildUpload("note.txt", "contents"));
  await postMessage(manager, direct, "", { imageUrl: url });
  assert.equal(await crew.get(url), "contents");
  await assert.rejects(owner.get(url), { status: 403 });
});

test("deleting a message erases its text, its photo and its search entry", async () => {
  const { manager, crew, direct } = await createTeam(server);
  const { url } = await manager.post("/media", buildUpload("note.txt", "contents"));
  const { id } = await postMessage(manager, direct, "Wrong chat", { imageUrl: url });
  await manager.delete(`/messages/${id}`);

  assert.deepEqual(await listTexts(crew, direct), [""]);
  assert.deepEqual(await searchTexts(crew, "wrong"), []);
  await assert.rejects(crew.get(url), { status: 403 });
});

test("catching up reports the deletion of a message that the client holds", async () => {
  const { manager, crew, direct } = await createTeam(server);
  const [first] = await postMessages(manager, direct, ["a", "b"]);
  await manager.delete(`/messages/${first.id}`);
  assert.deepEqual((await crew.get(`/channels/${direct.id}/messages`, { after: 2 })).deletedSeqs, [1]);
});

test("only an Owner deletes someone else's organization post", async () => {
  const { owner, manager, crew, orgChannel } = await createTeam(server);
  const { id } = await postMessage(crew, orgChannel, "Off topic");
  await assert.rejects(manager.delete(`/messages/${id}`), { code: "not_message_sender" });
  await owner.delete(`/messages/${id}`);
  assert.deepEqual(await listTexts(crew, orgChannel), [""]);
});
