import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { buildUpload } from "../../../dev/apiClient.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);

const CONTENTS = "Wash your hands.";

const shareFile = async (client, nodeId) => {
  const { url } = await client.post("/media", buildUpload("handbook.txt", CONTENTS));
  return client.post("/shared-items", { nodeId, kind: "file", name: "Handbook", url });
};

const shareLink = (client, nodeId, values) =>
  client.post("/shared-items", { nodeId, kind: "link", name: "Link", url: "https://example.com", ...values });

const listNames = async (client, query) => (await client.get("/shared-items", query)).data.map((item) => item.name);

const listFolders = async (client) =>
  (await client.get("/shared-folders")).data.map(({ folder, itemCount }) => `${folder}: ${itemCount}`);

test("a file placed at the organization opens for crew below it", async () => {
  const { owner, rootId, addUser } = await server.createOrganization();
  await shareFile(owner, rootId);
  const crew = await addUser("crew");
  const [{ url, size }] = (await crew.get("/shared-items")).data;

  assert.deepEqual([await crew.get(url), size], [CONTENTS, CONTENTS.length]);
});

test("a sister restaurant's item, folder and bytes stay hidden", async () => {
  const { owner, addNode, addUser } = await server.createOrganization();
  const item = await shareFile(owner, (await addNode()).id);
  await owner.patch(`/shared-items/${item.id}`, { folder: "Private" });
  const crew = await addUser("crew");

  assert.deepEqual([await listNames(crew), await listFolders(crew)], [[], []]);
  await assert.rejects(crew.get(`/shared-items/${item.id}`), { status: 403 });
  await assert.rejects(crew.get(item.url), { status: 403 });
});

test("a voided file no longer opens", async () => {
  const { owner, rootId, addUser } = await server.createOrganization();
  const item = await shareFile(owner, rootId);
  await owner.post(`/shared-items/${item.id}/void`, { reason: "Outdated" });

  await assert.rejects((await addUser("crew")).get(item.url), { status: 403 });
});

test("sharing another user's upload reveals nothing about it", async () => {
  const { owner, restaurant, addUser } = await server.createOrganization();
  const { url } = await owner.post("/media", buildUpload("salaries.txt", CONTENTS));
  const manager = await addUser("manager");
  const { size, fileName } = await manager.post("/shared-items", {
    nodeId: restaurant.id,
    kind: "file",
    name: "File",
    url,
  });

  assert.deepEqual([size, fileName], [0, null]);
  await assert.rejects(manager.get(url), { status: 403 });
});

test("a record that arrives before its upload is marked until the bytes arrive", async () => {
  const { owner, rootId } = await server.createOrganization();
  const mediaId = randomUUID();
  const item = await owner.post("/shared-items", {
    nodeId: rootId,
    kind: "file",
    name: "File",
    url: `/media/${mediaId}`,
  });
  await owner.post(`/media?id=${mediaId}`, buildUpload("handbook.txt", CONTENTS));

  assert.deepEqual([item.isUploading, (await owner.get(`/shared-items/${item.id}`)).isUploading], [true, false]);
});

test("only http and https links are accepted, on create and on update", async () => {
  const { owner, rootId } = await server.createOrganization();
  const { id } = await shareLink(owner, rootId);
  const refusal = { errors: { url: { code: "invalid_web_url" } } };
  const urls = [
    "javascript:void(0)",
    " JavaScript://example.com",
    "data:text/html,x",
    "file:///menu.pdf",
    "//example.com",
    "https://",
    "https://example.com@example.org",
  ];

  for (const url of urls) {
    await assert.rejects(shareLink(owner, rootId, { url }), refusal, url);
    await assert.rejects(owner.patch(`/shared-items/${id}`, { url }), refusal, url);
  }
});

test("an address typed without a scheme becomes an https link", async () => {
  const { owner, rootId } = await server.createOrganization();

  assert.equal((await shareLink(owner, rootId, { url: "example.com:8443/menu" })).url, "https://example.com:8443/menu");
});

test("search ignores case, accents and word order, and treats % as text", async () => {
  const { owner, rootId } = await server.createOrganization();
  await shareLink(owner, rootId, { name: "Menú de verano", folder: "Menus" });
  await shareLink(owner, rootId, { name: "20% discount" });

  assert.deepEqual(await listNames(owner, { search: "VERANO menu" }), ["Menú de verano"]);
  assert.deepEqual(await listNames(owner, { search: "%" }), ["20% discount"]);
});

test("moving a folder takes its subfolders and leaves a folder with a longer name", async () => {
  const { owner, rootId } = await server.createOrganization();
  for (const folder of ["Menu", " Menu / Summer/", "Menus"]) await shareLink(owner, rootId, { folder });
  await owner.post("/shared-folders", { nodeId: rootId, folder: "Menu/Winter" });
  await owner.post("/shared-folders/move", { nodeId: rootId, folder: "Menu", destination: "Food" });

  assert.deepEqual(await listFolders(owner), ["Food: 1", "Food/Summer: 1", "Food/Winter: 0", "Menus: 1"]);
});

test("a manager's folder move leaves the items that were placed above the restaurant", async () => {
  const { owner, rootId, restaurant, addUser } = await server.createOrganization();
  for (const nodeId of [rootId, restaurant.id]) await shareLink(owner, nodeId, { folder: "Training" });
  const manager = await addUser("manager");
  await manager.post("/shared-folders/move", { nodeId: restaurant.id, folder: "Training", destination: "Old" });

  assert.deepEqual(await listFolders(manager), ["Old: 1", "Training: 1"]);
});

test("a folder can be removed only once it is empty", async () => {
  const { owner, rootId } = await server.createOrganization();
  const body = { nodeId: rootId, folder: "Training" };
  await owner.post("/shared-folders", body);
  const { id } = await shareLink(owner, rootId, { folder: "Training/Grill" });

  await assert.rejects(owner.post("/shared-folders/remove", body), { code: "folder_not_empty" });
  await owner.patch(`/shared-items/${id}`, { folder: "" });
  await owner.post("/shared-folders/remove", body);
  assert.deepEqual(await listFolders(owner), []);
});
