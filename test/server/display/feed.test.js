import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { DAY_MS, HOUR_MS } from "#core/common/time.js";
import { buildUpload } from "../../../dev/apiClient.js";
import { startTestServer } from "../../support/server.js";
import { hireEmployee, insertShift, pairDevice } from "./fixtures.js";

const NOW = Date.parse("2026-03-04T17:00:00Z");
const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.setTime(NOW));

const createDisplay = async () => {
  const organization = await server.createOrganization();
  const nodeId = organization.restaurant.id;
  const display = await pairDevice(server, organization.owner, { nodeId });
  const readFeed = () => display.get("/display/feed");
  return {
    ...organization,
    nodeId,
    display,
    readFeed,
    listTexts: async () => (await readFeed()).posts.map((post) => post.text),
    createPost: (values) =>
      organization.owner.post("/display-posts", { nodeId, kind: "recognition", text: "Well done", ...values }),
  };
};

test("a display gets the posts of its own restaurant only, whatever it asks for", async () => {
  const { display, addNode, createPost } = await createDisplay();
  const { id: otherNodeId } = await addNode();
  await createPost({ text: "Ours" });
  await createPost({ text: "Theirs", nodeId: otherNodeId });
  const { posts } = await display.get("/display/feed", { nodeId: otherNodeId });
  assert.deepEqual(
    posts.map((post) => post.text),
    ["Ours"],
  );
});

test("a display token reaches no other route", async () => {
  const { display, nodeId } = await createDisplay();
  const routes = server.app.routeTable.filter(({ access, url }) => access !== "public" && url !== "/display/feed");
  for (const { method, url } of routes) {
    const { status } = await display.sendRequest(method, url.replace(/:\w+/g, nodeId));
    assert.equal(status, 403, `${method} ${url}`);
  }
});

test("a kiosk token cannot read the feed", async () => {
  const { owner, nodeId } = await createDisplay();
  const kiosk = await pairDevice(server, owner, { nodeId, kind: "kiosk" });
  await assert.rejects(kiosk.get("/display/feed"), { status: 403 });
});

test("reading the feed updates the device's last seen time", async () => {
  const { owner, readFeed } = await createDisplay();
  server.clock.advanceTime(HOUR_MS);
  await readFeed();
  assert.equal(Date.parse((await owner.get("/display-devices")).data[0].lastSeen), NOW + HOUR_MS);
});

test("a post runs for seven days by default", async () => {
  const { createPost, listTexts } = await createDisplay();
  await createPost();
  server.clock.advanceTime(7 * DAY_MS - 1);
  assert.deepEqual(await listTexts(), ["Well done"]);
  server.clock.advanceTime(1);
  assert.deepEqual(await listTexts(), []);
});

test("scheduled and voided posts are left out", async () => {
  const { owner, createPost, listTexts } = await createDisplay();
  await createPost({ from: new Date(NOW + 1) });
  await owner.post(`/display-posts/${(await createPost()).id}/void`, { reason: "Typo" });
  assert.deepEqual(await listTexts(), []);
});

test("an edit cannot end a post before it starts", async () => {
  const { owner, createPost } = await createDisplay();
  const { id } = await createPost();
  await assert.rejects(owner.patch(`/display-posts/${id}`, { to: new Date(NOW - 1) }), {
    errors: { to: { code: "range_reversed" } },
  });
});

test("posting to the organization makes one post in each restaurant", async () => {
  const { owner, rootId, nodeId, addNode } = await createDisplay();
  const second = await addNode();
  const { data } = await owner.post("/display-posts/batch", {
    nodeIds: [rootId, nodeId],
    kind: "announcement",
    text: "Closed on Monday",
  });
  assert.deepEqual(
    data.map((post) => post.nodeId),
    [nodeId, second.id],
  );
});

test("the feed names people by first name and initial, and holds no pay", async () => {
  const { owner, nodeId, createPost, readFeed } = await createDisplay();
  const employee = await hireEmployee(owner, nodeId);
  await createPost({ employeeId: employee.id });
  await owner.post("/point-entries", { nodeId, employeeId: employee.id, points: 10, reason: "Helpful" });
  await insertShift(server, employee, { start: NOW + HOUR_MS });

  const feed = await readFeed();
  assert.deepEqual(
    [feed.posts[0].employeeName, feed.points[0].name, feed.shifts[0].name],
    ["Lucía O.", "Lucía O.", "Lucía O."],
  );
  assert.doesNotMatch(JSON.stringify(feed), /Ortega|17\.35/);
});

test("the feed holds published shifts that have not ended", async () => {
  const { owner, nodeId, readFeed } = await createDisplay();
  const employee = await hireEmployee(owner, nodeId);
  for (const offsetHours of [-8, -2, 24]) await insertShift(server, employee, { start: NOW + offsetHours * HOUR_MS });
  await insertShift(server, employee, { start: NOW + 6 * HOUR_MS, published: false });

  const { shifts } = await readFeed();
  assert.deepEqual(
    shifts.map((shift) => (Date.parse(shift.start) - NOW) / HOUR_MS),
    [-2, 24],
  );
});

test("a post's photo opens through the feed's link without a token", async () => {
  const { owner, createPost, readFeed } = await createDisplay();
  await createPost({ imageUrl: (await owner.post("/media", buildUpload("photo.txt", "contents"))).url });
  assert.equal(await server.createClient().get((await readFeed()).posts[0].imageUrl), "contents");
});

test("a post that names someone else's upload gets no link to it", async () => {
  const { addUser, createPost, readFeed } = await createDisplay();
  const upload = await (await addUser("crew")).post("/media", buildUpload("private.txt", "contents"));
  await createPost({ imageUrl: upload.url });
  assert.equal((await readFeed()).posts[0].imageUrl, null);
});
