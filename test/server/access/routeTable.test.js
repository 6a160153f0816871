// Calls every route as callers from outside the first restaurant, with the real ids of its records.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { hasPermission, PERMISSIONS } from "#core/organization/permissions.js";
import { DEMO_LOGINS } from "../../../dev/demo/settings.js";
import { rollBackEveryRequest } from "../../support/rollbackPool.js";
import { loadSampleIds } from "../../support/sampleRecords.js";
import { buildSampleRequest, listApiRoutes } from "../../support/sampleRequests.js";
import { startTestServer } from "../../support/server.js";
import { openSocket } from "../../support/socket.js";

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Roles, catalog entries, chat members and transfer destinations are shared by the whole organization. */
const isSharedReference = (route, name) =>
  ["roleId", "catalogEntryId", "memberIds"].includes(name) ||
  (name === ":id" && route.url === "/roles/:id" && route.method === "GET") ||
  (name === "toNodeId" && route.url === "/transfers");

const server = await startTestServer({ databaseKind: "demo" });
after(server.stop);

const owner = await server.signIn(DEMO_LOGINS.owner);
const protectedIds = await loadSampleIds(server, "Canal Street");
const ownIds = await loadSampleIds(server, "Maple Heights");

const inviteUser = async (email, roleId) => {
  await owner.post("/users", { email, displayName: email, roleId, nodeId: ownIds.nodes });
  return server.signIn(email);
};

const pairDevice = async (kind) => {
  const { pairCode } = await owner.post("/display-devices", { nodeId: ownIds.nodes, kind });
  return server.createClient((await server.createClient().post(`/${kind}/pair`, { code: pairCode })).token);
};

const fullRole = await owner.post("/roles", { name: "Every permission", permissions: PERMISSIONS });
const managerRole = (await owner.get("/roles")).data.find((role) => role.key === "manager");
const otherOrganization = await server.createOrganization();
const devices = {
  display: await pairDevice("display"),
  kiosk: await pairDevice("kiosk"),
  apiKey: server.createClient((await owner.post("/api-keys", { nodeId: ownIds.nodes, name: "Till" })).token),
};
const crew = await inviteUser("crew@example.com", ownIds.roles);
const outsiders = {
  "another restaurant's crew member": crew,
  "another restaurant's manager": await inviteUser("manager@example.com", managerRole.id),
  "another restaurant's user with every permission": await inviteUser("full@example.com", fullRole.id),
  "another organization's owner": otherOrganization.owner,
  "another restaurant's display": devices.display,
  "another restaurant's kiosk": devices.kiosk,
  "another restaurant's API key": devices.apiKey,
};
const newcomer = await server.signIn("newcomer@example.com");
rollBackEveryRequest(server);

const routes = listApiRoutes(server);
const guardedRoutes = routes.filter((route) => route.access !== "public");
const getLabel = (route) => `${route.method} ${route.url}`;

/** Every record id at the protected restaurant, except its users, and the staff and transferred items that it shares. */
const listPrivateIds = async () => {
  const { rows: tables } = await server.pool.query(`
    SELECT table_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name IN ('id', 'node_id') AND table_name <> 'users'
    GROUP BY table_name HAVING count(*) = 2`);
  const selects = tables.map(({ name }) => `SELECT id::text FROM ${name} WHERE node_id = $1`);
  const statement = `${selects.join(" UNION ")} EXCEPT SELECT id::text FROM employees WHERE $2 = ANY(other_node_ids)
    EXCEPT SELECT unnest(ARRAY[line->>'itemId', line->>'toItemId']) FROM transfers, json_array_elements(lines) AS line
    WHERE $2 IN (from_node_id, to_node_id)`;
  return new Set((await server.pool.query(statement, [protectedIds.nodes, ownIds.nodes])).rows.map((row) => row.id));
};
const privateIds = await listPrivateIds();

const listRoutesNotAnswering = async (expectedStatus, client, testedRoutes = guardedRoutes) => {
  const labels = [];
  for (const route of testedRoutes) {
    const request = buildSampleRequest(route, () => ownIds);
    if ((await client.sendRequest(route.method, request.path, request)).status !== expectedStatus)
      labels.push(getLabel(route));
  }
  return labels.sort();
};

/** Sends the route with the protected restaurant's ids in `names` and the caller's own elsewhere. Returns the violations. */
const findViolations = async (client, route, names) => {
  const isOtherOrganization = client === otherOrganization.owner;
  const callerIds = isOtherOrganization ? { ...ownIds, nodes: otherOrganization.restaurant.id } : ownIds;
  const request = buildSampleRequest(route, (name) => (names.includes(name) ? protectedIds : callerIds));
  const { status, bytes } = await client.sendRequest(route.method, request.path, request);

  // A list filter such as employeeId may match nothing instead of being refused.
  const isFilter = (name) => route.method === "GET" && !name.startsWith(":") && name !== "nodeId";
  const mustRefuse = names.some((name) => !isFilter(name) && (isOtherOrganization || !isSharedReference(route, name)));
  const sentText = JSON.stringify(request);
  const leakedIds = (bytes.toString().match(ID_PATTERN) ?? []).filter(
    (id) => privateIds.has(id) && !sentText.includes(id),
  );
  const isViolation = status >= 500 || (mustRefuse && status < 400) || leakedIds.length > 0;
  return isViolation
    ? [`${getLabel(route)} with [${names}] answered ${status} and leaked ${leakedIds.length} ids`]
    : [];
};

test("only the expected routes are public", () => {
  assert.deepEqual(
    routes
      .filter((route) => route.access === "public")
      .map(getLabel)
      .sort(),
    [
      "GET /auth/options",
      "GET /health",
      "GET /media/:id/content",
      "GET /openapi.json",
      "GET /organization/export",
      "POST /auth/request-code",
      "POST /auth/verify",
      "POST /display/pair",
      "POST /kiosk/pair",
    ],
  );
});

test("every other route answers 401 without a token", async () => {
  assert.deepEqual(await listRoutesNotAnswering(401, server.createClient()), []);
});

test("a crew member gets 403 from every route whose permission they lack", async () => {
  const forbiddenRoutes = guardedRoutes.filter(
    ({ permission }) => permission && !hasPermission(crew.role.permissions, permission),
  );

  assert.deepEqual(await listRoutesNotAnswering(403, crew, forbiddenRoutes), []);
});

for (const [kind, client, expectedRoutes] of [
  ["newcomer", newcomer, ["GET /auth/session", "POST /auth/sign-out", "POST /organizations"]],
  ["display", devices.display, ["GET /display/feed"]],
  ["kiosk", devices.kiosk, ["GET /kiosk/roster", "POST /kiosk/punches", "POST /kiosk/unlock"]],
  ["sales API", devices.apiKey, ["POST /sales-days"]],
]) {
  test(`a ${kind} token reaches only its own routes`, async () => {
    assert.deepEqual(await listRoutesNotAnswering(403, client), expectedRoutes);
    await assert.rejects(openSocket(server.url, client.token), /403/);
  });
}

test("the sample ids are real: the Owner can read every record with them", async () => {
  const failures = [];
  for (const route of guardedRoutes.filter(
    ({ method, url }) => method === "GET" && !/^\/(channels|messages|media|imports)\b/.test(url),
  )) {
    const request = buildSampleRequest(route, () => protectedIds);
    const { status } = await owner.sendRequest("GET", request.path, request);
    if ([401, 403, 404].includes(status) && route.url.includes(":")) failures.push(getLabel(route));
  }
  assert.deepEqual(failures, []);
});

for (const [description, client] of Object.entries(outsiders)) {
  test(`${description} reaches none of the restaurant's records by path, query or body`, async () => {
    const violations = [];
    for (const route of guardedRoutes) {
      const names = [...buildSampleRequest(route, () => ownIds).idNames];
      const variants = [[], ...names.map((name) => [name]), ...(names.length > 1 ? [names] : [])];
      for (const variant of variants) violations.push(...(await findViolations(client, route, variant)));
    }
    assert.deepEqual(violations, []);
  });
}
