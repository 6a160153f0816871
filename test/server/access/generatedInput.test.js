// Sends every route and socket frame a valid request with one value replaced. FUZZ_RUN_COUNT and FUZZ_SEED widen it.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { buildUpload } from "../../../dev/apiClient.js";
import { DEMO_LOGINS } from "../../../dev/demo/settings.js";
import { rollBackEveryRequest } from "../../support/rollbackPool.js";
import { loadSampleIds } from "../../support/sampleRecords.js";
import { buildSampleRequest, listApiRoutes } from "../../support/sampleRequests.js";
import { startTestServer } from "../../support/server.js";
import { openSocket } from "../../support/socket.js";

const SAMPLE_OPTIONS = { numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 3), seed: Number(process.env.FUZZ_SEED ?? 1) };

const BOUNDARY_VALUES = [
  ...[undefined, null, true, false, [], [null], [[]], ["text"], [{}], {}, { length: 1 }, { constructor: 1 }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e300, "0", "-0", ".5", "5.", "0.0001", "9999999", "999999999", "NaN", "Infinity"],
  ...["", " ", "\0", "\ud800", "%_\\'\";--", "../..", "__proto__", "a:* & !", "🍔".repeat(90), "x".repeat(5000)],
  ...["1900-01-01", "2199-12-31", "2027-02-30", "1900-01-01T00:00:00Z", "2199-12-31T23:59:59+14:00", "00:00", "24:00"],
  "00000000-0000-0000-0000-000000000000",
  "/media/00000000-0000-0000-0000-000000000000",
];
const valueArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
  fc.jsonValue({ maxDepth: 2 }),
);

const server = await startTestServer({ databaseKind: "demo" });
after(server.stop);
const ids = await loadSampleIds(server);
// The manager owns the sample uploads, imports and channels, and as an Owner reaches every handler.
const owner = await server.signIn(DEMO_LOGINS.owner);
await owner.patch(`/users/${ids.users}`, { roleId: owner.role.id, nodeId: owner.scope.nodeId });
const client = await server.signIn(DEMO_LOGINS.manager);
const { pairCode } = await owner.post("/display-devices", { nodeId: ids.nodes, kind: "kiosk" });
const kiosk = server.createClient((await client.post("/kiosk/pair", { code: pairCode })).token);
rollBackEveryRequest(server);

const listPaths = (value) =>
  value !== null && typeof value === "object"
    ? (Array.isArray(value) ? [0] : Object.keys(value)).flatMap((key) => [
        [key],
        ...listPaths(value[key]).map((path) => [key, ...path]),
      ])
    : [];

const replaceAtPath = (value, [key, ...rest], replacement) =>
  Object.assign(structuredClone(value), {
    [key]: rest.length > 0 ? replaceAtPath(value[key], rest, replacement) : replacement,
  });

let sampleIndex = 0;

/** Lists copies of `valid` in which one field of `complete` is added as it is, or replaced by a generated value. */
const listMutations = (valid, complete) =>
  listPaths(complete).flatMap((path) => {
    sampleIndex += 1;
    const base = { ...valid, [path[0]]: complete[path[0]] };
    const values = fc.sample(valueArbitrary, {
      ...SAMPLE_OPTIONS,
      seed: SAMPLE_OPTIONS.seed * 100000 + sampleIndex,
      unbiased: true,
    });
    return [
      ...(path.length === 1 && !(path[0] in valid) ? [base] : []),
      ...values.map((value) => replaceAtPath(base, path, value)),
    ];
  });

const listRequests = (route) => {
  const valid = buildSampleRequest(route, () => ids);
  const complete = buildSampleRequest(route, () => ids, { includeOptional: true });
  return [
    valid,
    ...listMutations(valid.query, complete.query).map((query) => ({ ...valid, query })),
    ...listMutations(valid.body, complete.body).map((body) => ({ ...valid, body })),
    ...(route.method === "GET" ? [] : [[], "text", buildUpload("file.csv", "a,b")].map((body) => ({ ...valid, body }))),
  ];
};

test("no generated request makes a route answer 5xx", async () => {
  const failures = [];
  for (const route of listApiRoutes(server)) {
    const caller = route.callers?.includes("kiosk") ? kiosk : client;
    for (const { path, query, body } of listRequests(route)) {
      const { status } = await caller.sendRequest(route.method, path, { query, body });
      if (status >= 500) failures.push(`${route.method} ${route.url} ${JSON.stringify({ query, body }).slice(0, 400)}`);
    }
  }
  assert.deepEqual(failures, []);
});

test("no generated socket frame causes a server error or closes the socket", async () => {
  const { socket, frames, sendFrame, waitForFrame } = await openSocket(server.url, client.token);
  const valid = { type: "send", channelId: ids.channels, text: "sample" };

  for (const text of ["", "{", "null", "[]", '"send"', "[".repeat(10000)]) socket.send(text);
  for (const key of [...Object.keys(valid), "clientId", "imageUrl"]) {
    for (const value of BOUNDARY_VALUES) sendFrame({ ...valid, [key]: value });
  }
  sendFrame({ type: "ping" });
  await waitForFrame((frame) => frame.type === "pong");

  assert.deepEqual(
    frames.filter((frame) => frame.status >= 500),
    [],
  );
});
