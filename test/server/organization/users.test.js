import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { promisify } from "node:util";
import { MINUTE_MS } from "#core/common/time.js";
import { PERMISSIONS } from "#core/organization/permissions.js";
import { startTestServer } from "../../support/server.js";
import { openSocket } from "../../support/socket.js";
import { addCustomUser, countFulfilled, deliverQueuedMail, findRoleId } from "./support.js";

const server = await startTestServer({ now: "2027-01-06T15:00:00Z" });
after(() => server.stop());

const disableUser = (caller, { user }) => caller.post(`/users/${user.id}/void`, { reason: "Left the company" });

const buildInvitation = async ({ owner, restaurant }, roleKey = "crew") => ({
  email: `${randomUUID()}@example.com`,
  displayName: "Invitee",
  roleId: await findRoleId(owner, roleKey),
  nodeId: restaurant.id,
});

describe("inviting", () => {
  test("mails a link, with no six-digit number even when a name has one", async () => {
    const organization = await server.createOrganization({ name: "Franchise 104233" });
    const { email } = await organization.owner.post("/users", await buildInvitation(organization));
    const [{ subject, text }] = await deliverQueuedMail(server, email);
    assert.equal(subject, "Test Owner invited you to Franchise 104 233 on Trivet");
    assert.match(text, /http:\/\/localhost:3000\/app/);
    assert.doesNotMatch(text, /\d{6}/);
  });

  test("again sends another mail in the requested language", async () => {
    const organization = await server.createOrganization();
    const { id, email } = await organization.owner.post("/users", await buildInvitation(organization));
    await organization.owner.post(`/users/${id}/resend`, { language: "es" });
    assert.match((await deliverQueuedMail(server, email))[1].subject, /te invitó/);
  });

  test("an email that is in use out of scope is refused without revealing that user", async () => {
    const organization = await server.createOrganization();
    const manager = await organization.addUser("manager");
    const invitation = { ...(await buildInvitation(organization)), email: organization.owner.email };
    await assert.rejects(manager.post("/users", invitation), { status: 409, current: null });
  });

  test("a mistyped email can be corrected, which mails the new address", async () => {
    const organization = await server.createOrganization();
    const { id } = await organization.owner.post("/users", await buildInvitation(organization));
    await organization.owner.patch(`/users/${id}`, { email: "corrected@example.com" });
    assert.equal((await deliverQueuedMail(server, "corrected@example.com")).length, 1);
  });
});

describe("rank", () => {
  test("a manager cannot invite to a role with a permission that they lack", async () => {
    const organization = await server.createOrganization();
    const manager = await organization.addUser("manager");
    await assert.rejects(manager.post("/users", await buildInvitation(organization, "supervisor")), { status: 403 });
  });

  test("a manager cannot invite to a node outside their scope", async () => {
    const organization = await server.createOrganization();
    const manager = await organization.addUser("manager");
    const invitation = { ...(await buildInvitation(organization)), nodeId: organization.rootId };
    await assert.rejects(manager.post("/users", invitation), { status: 403 });
  });

  test("a manager cannot promote themselves or widen their own scope", async () => {
    const { owner, rootId, addUser } = await server.createOrganization();
    const manager = await addUser("manager");
    for (const change of [{ roleId: await findRoleId(owner, "owner") }, { nodeId: rootId }]) {
      await assert.rejects(manager.patch(`/users/${manager.user.id}`, change), { status: 403 });
    }
  });

  test("the profile route ignores a role, a node and a status", async () => {
    const { owner, rootId, addUser } = await server.createOrganization();
    const crew = await addUser("crew");
    assert.deepEqual(
      await crew.patch("/users/me", { roleId: owner.role.id, nodeId: rootId, status: "invited" }),
      crew.user,
    );
  });

  test("a manager cannot change or disable a user in scope who outranks them", async () => {
    const { addUser } = await server.createOrganization();
    const [manager, supervisor] = [await addUser("manager"), await addUser("supervisor")];
    const expected = { status: 403, code: "user_outranks_caller" };
    await assert.rejects(manager.patch(`/users/${supervisor.user.id}`, { roleId: manager.role.id }), expected);
    await assert.rejects(disableUser(manager, supervisor), expected);
  });

  test("a role with every permission still cannot become Owner", async () => {
    const organization = await server.createOrganization();
    const admin = await addCustomUser(organization, PERMISSIONS, organization.rootId);
    await assert.rejects(admin.patch(`/users/${admin.user.id}`, { roleId: organization.owner.role.id }), {
      status: 403,
    });
  });

  test("not even an Owner can change the email of a user who has signed in", async () => {
    const { owner, addUser } = await server.createOrganization();
    const { user } = await addUser("crew");
    await assert.rejects(owner.patch(`/users/${user.id}`, { email: "other@example.com" }), {
      errors: { email: { code: "email_fixed" } },
    });
  });

  test("another organization's role cannot be assigned", async () => {
    const [organization, other] = [await server.createOrganization(), await server.createOrganization()];
    const invitation = { ...(await buildInvitation(organization)), roleId: other.owner.role.id };
    await assert.rejects(organization.owner.post("/users", invitation), { status: 404 });
  });
});

describe("the last active Owner", () => {
  const LAST_OWNER = { status: 409, code: "last_owner" };

  test("cannot be disabled, demoted or moved down, and an invited Owner is no replacement", async () => {
    const organization = await server.createOrganization();
    const { owner, restaurant, rootId } = organization;
    await owner.post("/users", { ...(await buildInvitation(organization, "owner")), nodeId: rootId });
    await assert.rejects(disableUser(owner, owner), LAST_OWNER);
    for (const change of [
      { status: "disabled" },
      { roleId: await findRoleId(owner, "crew") },
      { nodeId: restaurant.id },
    ]) {
      await assert.rejects(owner.patch(`/users/${owner.user.id}`, change), LAST_OWNER);
    }
  });

  test("remains when two Owners disable each other at once", async () => {
    const { owner, rootId, addUser } = await server.createOrganization();
    const second = await addUser("owner", rootId);
    // After this delay each request also writes to its own credential's row.
    server.clock.advanceTime(2 * MINUTE_MS);
    const results = await Promise.allSettled([disableUser(owner, second), disableUser(second, owner)]);
    assert.deepEqual(results.map(({ reason }) => reason?.status ?? 200).sort(), [200, 401]);
  });

  test("remains when all Owners demote themselves at once", async () => {
    const { owner, rootId, addUser } = await server.createOrganization();
    const owners = [owner, await addUser("owner", rootId), await addUser("owner", rootId)];
    const roleId = await findRoleId(owner, "crew");
    assert.equal(await countFulfilled(owners.map((client) => client.patch(`/users/${client.user.id}`, { roleId }))), 2);
  });
});

describe("disabling", () => {
  test("ends the user's token and socket, and refuses a new sign-in", async () => {
    const { owner, addUser } = await server.createOrganization();
    const crew = await addUser("crew");
    const socket = await openSocket(server.url, crew.token);
    await disableUser(owner, crew);
    await assert.rejects(crew.get("/auth/session"), { status: 401 });
    assert.equal(await socket.closeCode, 4401);
    await assert.rejects(server.signIn(crew.email), { status: 401, code: "account_disabled" });
  });

  test("and enabling allows a new sign-in, but no old token", async () => {
    const { owner, addUser } = await server.createOrganization();
    const crew = await addUser("crew");
    await disableUser(owner, crew);
    await owner.patch(`/users/${crew.user.id}`, { status: "active" });
    await assert.rejects(crew.get("/auth/session"), { status: 401 });
    assert.equal((await server.signIn(crew.email)).user.status, "active");
  });
});

test("the user list holds only the caller's scope, without phone numbers", async () => {
  const { addUser, addNode } = await server.createOrganization();
  const manager = await addUser("manager");
  await addUser("crew", (await addNode()).id);
  const { data } = await manager.get("/users");
  assert.deepEqual(
    data.map((user) => [user.id, "phone" in user]),
    [[manager.user.id, false]],
  );
});

describe("the change-email command", () => {
  const runCommand = (...addresses) =>
    promisify(execFile)(process.execPath, ["server/changeEmail.js", ...addresses], {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    });

  test("moves the account to the new address, ends its tokens and is audited", async () => {
    const { owner } = await server.createOrganization();
    await runCommand(owner.email, "Recovered@Example.com");
    const recovered = await server.signIn("recovered@example.com");
    const [entry] = (await recovered.get("/audit-entries", { kind: "user" })).data;

    assert.equal(recovered.user.id, owner.user.id);
    assert.equal((await server.signIn(owner.email)).user, null);
    await assert.rejects(owner.get("/auth/session"), { status: 401 });
    assert.deepEqual([entry.action, entry.actorKind], ["changeEmail", "operator"]);
  });

  test("refuses an address that already has an account", async () => {
    const [first, second] = [await server.createOrganization(), await server.createOrganization()];
    await assert.rejects(runCommand(first.owner.email, second.owner.email), { code: 1, stderr: /already belongs/ });
  });
});
