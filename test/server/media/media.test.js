import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import sharp from "sharp";
import { LIMITS } from "#core/common/limits.js";
import { MINUTE_MS } from "#core/common/time.js";
import { buildUpload } from "../../../dev/apiClient.js";
import { createFileMediaStore } from "../../../dev/stand-ins/fileMediaStore.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);
const { owner, restaurant, addUser } = await server.createOrganization();

const createImage = () => sharp({ create: { width: 1200, height: 900, channels: 3, background: "teal" } });

// The text prefix keeps random bytes from being detected as an image.
const createFileBytes = (size) => Buffer.concat([Buffer.from("plain contents\n".repeat(300)), randomBytes(size)]);

const uploadFile = (name, contents, query = "") => owner.post(`/media${query}`, buildUpload(name, contents));

test("a file of several chunks downloads byte for byte", async () => {
  const contents = createFileBytes(2_500_000);
  const { url, size } = await uploadFile("manual.bin", contents);

  assert.equal(size, contents.length);
  assert.ok((await owner.sendRequest("GET", url)).bytes.equals(contents));
});

test("the file-system store serves the same bytes", async (context) => {
  const directory = await mkdtemp(path.join(tmpdir(), "trivet-media-"));
  const fileServer = await startTestServer({ media: createFileMediaStore(directory) });
  context.after(() => Promise.all([fileServer.stop(), rm(directory, { recursive: true })]));
  const { owner: client } = await fileServer.createOrganization();
  const contents = createFileBytes(1_500_000);

  const { url } = await client.post("/media", buildUpload("manual.bin", contents));

  assert.ok((await client.sendRequest("GET", url)).bytes.equals(contents));
});

test("a photo loses its location metadata", async () => {
  const photo = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
  const { url } = await uploadFile("cooler.jpg", photo);

  const { exif, width } = await sharp((await owner.sendRequest("GET", url)).bytes).metadata();
  assert.deepEqual({ exif, width }, { exif: undefined, width: 1200 });
});

test("a photo has a thumbnail", async () => {
  const { url } = await uploadFile("cooler.png", await createImage().png().toBuffer());
  const { link } = await owner.get(`${url}/link`);

  const { bytes } = await server.createClient().sendRequest("GET", `${link}&thumbnail=true`);
  assert.equal((await sharp(bytes).metadata()).width, 480);
});

for (const [name, contents] of [
  ["page.html", "<!doctype html><script>alert(1)</script>"],
  ["drawing.svg", '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ["mislabelled.png", "<script>alert(1)</script>"],
]) {
  test(`${name} is served as an opaque download`, async () => {
    const { headers } = await owner.sendRequest("GET", (await uploadFile(name, contents)).url);

    assert.equal(headers["content-type"], "application/octet-stream");
    assert.match(headers["content-disposition"], /^attachment/);
    assert.equal(headers["x-content-type-options"], "nosniff");
  });
}

test("a file over the size limit is refused", async () => {
  await assert.rejects(uploadFile("large.bin", Buffer.alloc(LIMITS.uploadBytes + 1)), { status: 413 });
});

test("a multipart body that is cut short is refused", async () => {
  const headers = { authorization: `Bearer ${owner.token}`, "content-type": "multipart/form-data; boundary=part" };
  const payload = '--part\r\ncontent-disposition: form-data; name="file"; filename="note.txt"\r\n\r\ntext';

  assert.equal((await server.app.inject({ method: "POST", url: "/media", headers, payload })).statusCode, 400);
});

test("a file name that a phone percent-encoded is decoded", async () => {
  assert.equal((await uploadFile("Men%C3%BA%202027.txt", "text")).name, "Menú 2027.txt");
});

test("repeating an upload under its id returns the first result", async () => {
  const query = `?id=${randomUUID()}`;

  assert.deepEqual(await uploadFile("note.txt", "text", query), await uploadFile("note.txt", "text", query));
});

test("a link opens only the file that it was signed for", async () => {
  const [first, second] = [await uploadFile("first.txt", "first"), await uploadFile("second.txt", "second")];
  const { link } = await owner.get(`${first.url}/link`);

  await assert.rejects(server.createClient().get(link.replace(first.id, second.id)), { status: 403 });
});

test("a link expires within ten minutes", async (context) => {
  const { link } = await owner.get(`${(await uploadFile("note.txt", "text")).url}/link`);
  server.clock.advanceTime(10 * MINUTE_MS + 1);
  context.after(() => server.clock.setTime(null));

  await assert.rejects(server.createClient().get(link), { status: 403, code: "media_link_expired" });
});

test("attaching another user's upload to one's own record grants no access", async () => {
  const { url } = await uploadFile("private.png", await createImage().png().toBuffer());
  const manager = await addUser("manager");
  const assetValues = { name: "Fryer", installDate: "2025-01-01", lifeYears: 8, maintenanceEveryDays: 90 };
  const asset = await manager.post("/assets", { nodeId: restaurant.id, ...assetValues });

  await manager.post("/repair-tickets", { assetId: asset.id, description: "Leaks", photoUrls: [url] });

  await assert.rejects(manager.get(url), { status: 403 });
});
