// These tests run the production entry in child processes, with real SMTP, on the loopback interface.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";
import pg from "pg";
import { createOrganization } from "../../../dev/accounts.js";
import { buildUpload, createApiClient } from "../../../dev/apiClient.js";
import { withAdminClient } from "../../../dev/databases.js";
import { createTestDatabase } from "../../support/databases.js";
import { buildWasteEntry, createOutboxDevice } from "../../support/outboxDevice.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { startSmtpServer } from "../../support/smtpServer.js";
import { openSocket } from "../../support/socket.js";
import { waitUntil } from "../../support/waitUntil.js";

const DEVICE_COUNT = 6;
const ENTRIES_PER_DEVICE = 25;
const OPENING_QUANTITY = 1000;

/** Returns `startProcess()` for a database and a mail server that are removed, with every process, after the test. */
const createInstallation = async (context, databaseKind) => {
  const database = await createTestDatabase(databaseKind);
  const smtp = await startSmtpServer();
  const processes = [];
  context.after(async () => {
    await Promise.all(processes.map((server) => server.stop({ signal: "SIGKILL" })));
    await Promise.all([smtp.stop(), database.drop()]);
  });
  const startProcess = async () => {
    const server = await startServerProcess({ databaseUrl: database.url, smtp });
    processes.push(server);
    return server;
  };
  return { database, smtp, startProcess };
};

/** Starts several devices sending queued waste, and returns once the server is part of the way through it. */
const startWasteLoad = async (context, server) => {
  const { owner, restaurant } = await createOrganization(server);
  const itemValues = {
    name: "Buns",
    unit: "each",
    unitCost: 2,
    parLevel: 0,
    onHand: OPENING_QUANTITY,
    storageArea: "Dry",
  };
  const item = await owner.post("/items", { nodeId: restaurant.id, ...itemValues });
  const devices = Array.from({ length: DEVICE_COUNT }, () => createOutboxDevice(server.url));
  context.after(() => devices.forEach((device) => device.outbox.close()));
  for (const device of devices) {
    device.isOnline = false;
    await device.startApp(owner);
    for (let index = 0; index < ENTRIES_PER_DEVICE; index += 1)
      await device.outbox.enqueueEntry(buildWasteEntry(item, 1));
  }
  for (const device of devices) device.isOnline = true;
  await waitUntil(() => devices[0].listStatuses()[2] === "sent", { intervalMs: 1 });

  const finishLoad = async (serverUrl) => {
    for (const device of devices) device.connectTo(serverUrl);
    await Promise.all(devices.map((device) => device.waitUntilDrained()));
    return OPENING_QUANTITY - (await createApiClient(serverUrl, owner.token).get(`/items/${item.id}`)).onHand;
  };
  return { finishLoad };
};

const terminateConnections = (database) =>
  withAdminClient((client) =>
    client.query("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1", [database.name]),
  );

test("two servers that start together on an empty database both serve it", async (context) => {
  const { startProcess } = await createInstallation(context, "blank");
  const [first, second] = await Promise.all([startProcess(), startProcess()]);
  const { owner } = await createOrganization(first);

  assert.equal((await createApiClient(second.url, owner.token).get("/auth/session")).user.id, owner.user.id);
});

test("killing the server under load loses and doubles nothing", async (context) => {
  const { startProcess } = await createInstallation(context);
  const [server, replacement] = await Promise.all([startProcess(), startProcess()]);
  const { finishLoad } = await startWasteLoad(context, server);

  await server.stop({ signal: "SIGKILL" });

  assert.equal(await finishLoad(replacement.url), DEVICE_COUNT * ENTRIES_PER_DEVICE);
});

test("cutting the database connections under load loses and doubles nothing", async (context) => {
  const { database, startProcess } = await createInstallation(context);
  const server = await startProcess();
  const { finishLoad } = await startWasteLoad(context, server);

  await terminateConnections(database);

  assert.equal(await finishLoad(server.url), DEVICE_COUNT * ENTRIES_PER_DEVICE);
});

test("live updates resume after the database connections are cut", async (context) => {
  const { database, startProcess } = await createInstallation(context);
  const server = await startProcess();
  const { owner, restaurant } = await createOrganization(server);
  const firstSocket = await openSocket(server.url, owner.token);

  await terminateConnections(database);
  assert.equal(await firstSocket.closeCode, 1013);

  const socket = await waitUntil(() => openSocket(server.url, owner.token).catch(() => null), { intervalMs: 100 });
  await owner.post("/sales-days", { nodeId: restaurant.id, date: "2026-01-05", sales: 100 });
  assert.ok(await socket.waitForFrame((frame) => frame.topic === "salesDay"));
});

test("a mail outage gives a clear error, and queued mail is sent once it ends", async (context) => {
  const { smtp, startProcess } = await createInstallation(context);
  const server = await startProcess();
  const { owner, restaurant } = await createOrganization(server);

  smtp.setAvailable(false);
  await assert.rejects(owner.post("/auth/request-code", { email: owner.email }), {
    status: 503,
    code: "mail_unavailable",
  });
  await owner.post("/users", {
    email: "invited@example.com",
    displayName: "Invited",
    roleId: (await owner.get("/roles")).data.at(-1).id,
    nodeId: restaurant.id,
  });
  await waitUntil(() => server.readOutput().includes("sendMail"));

  smtp.setAvailable(true);
  assert.ok(
    await waitUntil(() => smtp.mailbox.messages.some(({ to }) => to === "invited@example.com"), { timeoutMs: 60000 }),
  );
});

test("an upload that a restart interrupted can be sent again under its id", async (context) => {
  const { startProcess } = await createInstallation(context);
  const [server, replacement] = await Promise.all([startProcess(), startProcess()]);
  const { owner } = await createOrganization(server);
  const path = `/media?id=${randomUUID()}`;
  const contents = Buffer.from("manual page\n".repeat(400000));

  const headers = { authorization: `Bearer ${owner.token}`, "content-type": "multipart/form-data; boundary=part" };
  const partialRequest = http.request(`${server.url}${path}`, { method: "POST", headers });
  const failure = once(partialRequest, "error");
  partialRequest.write('--part\r\ncontent-disposition: form-data; name="file"; filename="manual.txt"\r\n\r\n');
  await new Promise((resolve) => partialRequest.write(contents.subarray(0, 3_000_000), resolve));
  await Promise.all([server.stop({ signal: "SIGKILL" }), failure]);

  const client = createApiClient(replacement.url, owner.token);
  const { url } = await client.post(path, buildUpload("manual.txt", contents));
  assert.ok((await client.sendRequest("GET", url)).bytes.equals(contents));
});

test("shutdown lets a request in flight finish", async (context) => {
  const { database, startProcess } = await createInstallation(context);
  const server = await startProcess();
  const { owner, restaurant } = await createOrganization(server);
  const blocker = new pg.Client(database.url);
  await blocker.connect();
  await blocker.query("BEGIN; LOCK TABLE sales_days");
  const response = owner.post("/sales-days", { nodeId: restaurant.id, date: "2026-01-05", sales: 100 });
  await waitUntil(
    async () =>
      (await blocker.query("SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")).rowCount,
  );

  const exitCode = server.stop();
  await waitUntil(() =>
    owner.get("/health").then(
      () => false,
      () => true,
    ),
  );
  await blocker.end();

  assert.equal((await response).sales, "100.00");
  assert.equal(await exitCode, 0);
});

test("logs hold no token, sign-in code or pay, even when a statement fails", async (context) => {
  const { database, smtp, startProcess } = await createInstallation(context);
  const server = await startProcess();
  const { owner, restaurant } = await createOrganization(server);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query("ALTER TABLE pay_rates ADD CHECK (false)").finally(() => client.end());

  const employee = {
    nodeId: restaurant.id,
    name: "Cook",
    position: "Cook",
    payRate: "4217.35",
    hireDate: "2026-01-05",
  };
  await assert.rejects(owner.post("/employees", employee), { status: 500 });
  await waitUntil(() => server.readOutput().includes("POST /employees"));

  assert.doesNotMatch(
    server.readOutput(),
    new RegExp(`${owner.token}|(?<!"pid":)\\b${smtp.mailbox.readCode(owner.email)}\\b|4217\\.35`),
  );
});
