import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { gunzipSync } from "node:zlib";
import Papa from "papaparse";
import sharp from "sharp";
import { MINUTE_MS } from "#core/common/time.js";
import { buildUpload } from "../../../dev/apiClient.js";
import { startTestServer } from "../../support/server.js";
import { openSocket } from "../../support/socket.js";
import { addCustomUser } from "./support.js";

const server = await startTestServer({ now: "2027-01-06T15:00:00Z" });
after(() => server.stop());

const createLink = async (client) => (await client.post("/organization/export-link")).link;

const openLink = (link) => server.createClient().sendRequest("GET", link);

/** Downloads the archive and reads it with the system's tar. */
const downloadArchive = async (owner) => {
  const { bytes } = await openLink(await createLink(owner));
  const runTar = (flags, ...paths) => execFileSync("tar", [flags, "-", ...paths], { input: bytes, maxBuffer: 2 ** 28 });
  const readFile = (path) => runTar("-xzOf", path);
  return {
    paths: runTar("-tzf").toString().trim().split("\n"),
    text: gunzipSync(bytes).toString("latin1"),
    readFile,
    readTable: (name) =>
      Papa.parse(readFile(`tables/${name}.csv`).toString(), { header: true, skipEmptyLines: true }).data,
  };
};

const sendPhotoMessage = async (sender, recipient, text) => {
  const photo = await sharp({ create: { width: 2, height: 2, channels: 3, background: "red" } })
    .png()
    .toBuffer();
  const media = await sender.post("/media", buildUpload("photo.png", photo));
  const channel = await sender.post(
    "/channels",
    { type: "direct", memberIds: [recipient.user.id] },
    { "idempotency-key": randomUUID() },
  );
  const socket = await openSocket(server.url, sender.token);
  socket.sendFrame({ type: "send", channelId: channel.id, text, imageUrl: media.url });
  await socket.waitForFrame((frame) => frame.text === text);
  return [text, media.id, channel.id];
};

describe("the archive", () => {
  test("has a file for every table with an org_id, except caches, stored responses and file chunks", async () => {
    const { paths } = await downloadArchive((await server.createOrganization()).owner);
    const { rows } = await server.pool.query(`
      SELECT tablename, relpersistence = 'u' AS unlogged
      FROM pg_policies JOIN pg_class ON relname = tablename WHERE policyname = 'same_organization'`);
    const cacheTables = rows.filter((row) => row.unlogged).map((row) => row.tablename);
    const missingTables = rows.map((row) => row.tablename).filter((name) => !paths.includes(`tables/${name}.csv`));
    assert.deepEqual(missingTables.sort(), [...cacheTables, "idempotency_keys", "media_chunks"].sort());
  });

  test("holds the organization's rows exactly, and none of another organization", async () => {
    const other = await server.createOrganization();
    const { owner, restaurant } = await server.createOrganization({ displayName: 'Ruiz, "Pepé"' });
    await owner.post("/sales-days", { nodeId: restaurant.id, date: "2027-01-05", sales: "1850.50" });
    const archive = await downloadArchive(owner);

    assert.deepEqual(
      archive.readTable("sales_days").map((day) => [day.date, day.sales]),
      [["2027-01-05", "1850.50"]],
    );
    assert.deepEqual(
      archive.readTable("users").map((user) => user.display_name),
      ['Ruiz, "Pepé"'],
    );
    assert.ok(!archive.text.includes(other.id));
  });

  test("holds a file of several chunks byte for byte", async () => {
    const { owner, restaurant, addUser } = await server.createOrganization();
    const manager = await addUser("manager");
    const contents = Buffer.from(randomBytes(700000).toString("hex"));
    const { id, url } = await manager.post("/media", buildUpload("menú 2027.txt", contents));
    await manager.post("/shared-items", { nodeId: restaurant.id, folder: "Menus", kind: "file", name: "Menu", url });
    assert.ok((await downloadArchive(owner)).readFile(`files/${id}-men_2027.txt`).equals(contents));
  });

  test("continues a long table in a second file without losing a row", async () => {
    const { id, owner } = await server.createOrganization();
    await server.pool.query("CREATE TABLE numbers (number integer, org_id uuid); CALL protect_table('numbers')");
    await server.pool.query("INSERT INTO numbers SELECT generate_series(1, 203000), $1", [id]);
    const archive = await downloadArchive(owner);
    const rows = ["numbers", "numbers.2"].flatMap(archive.readTable);
    assert.deepEqual([rows.length, new Set(rows.map((row) => row.number)).size], [203000, 203000]);
  });

  test("holds no token, pair code or PIN hash", async () => {
    const { owner, restaurant } = await server.createOrganization();
    await owner.post("/display-devices", { nodeId: restaurant.id });
    const { text } = await downloadArchive(owner);
    assert.doesNotMatch(text, /[0-9a-f]{64}|token_hash|pin_hash|pair_code_hash/);
  });

  test("holds the Owner's own direct messages, and nothing of other people's", async () => {
    const { owner, addUser } = await server.createOrganization();
    const [crew, manager] = [await addUser("crew"), await addUser("manager")];
    const ownValues = await sendPhotoMessage(crew, owner, "For the owner");
    const privateValues = await sendPhotoMessage(crew, manager, "For the manager");
    const { text } = await downloadArchive(owner);
    assert.deepEqual(
      [...ownValues, ...privateValues].filter((value) => text.includes(value)),
      ownValues,
    );
  });
});

describe("the link", () => {
  test("is refused to an administrator who is not an Owner, and to an Owner below the root", async () => {
    const organization = await server.createOrganization();
    const admin = await addCustomUser(organization, ["organization.edit"], organization.rootId);
    for (const client of [admin, await organization.addUser("owner")])
      await assert.rejects(createLink(client), { status: 403 });
  });

  test("expires after 5 minutes", async () => {
    const link = await createLink((await server.createOrganization()).owner);
    server.clock.advanceTime(5 * MINUTE_MS + 1);
    assert.equal((await openLink(link)).status, 401);
  });

  test("ends when its Owner signs out", async () => {
    const { owner } = await server.createOrganization();
    const link = await createLink(owner);
    await owner.post("/auth/sign-out");
    assert.equal((await openLink(link)).status, 401);
  });

  test("is refused with a changed expiry", async () => {
    const link = await createLink((await server.createOrganization()).owner);
    assert.equal((await openLink(link.replace("expires=1", "expires=2"))).status, 401);
  });
});
