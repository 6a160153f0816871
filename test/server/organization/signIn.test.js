import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "#core/common/time.js";
import { hashText } from "#server/platform/credentials.js";
import { startTestServer } from "../../support/server.js";
import { countFulfilled, findRoleId } from "./support.js";

const server = await startTestServer({ now: "2027-01-06T15:00:00Z" });
after(() => server.stop());

const anonymous = server.createClient();
const INVALID_CODE = { status: 401, code: "invalid_code" };
const NEW_ORGANIZATION = { name: "Own Group", timezone: "UTC", restaurantName: "Own", displayName: "Newcomer" };

const createEmail = () => `${randomUUID()}@example.com`;

const requestCode = async (email) => {
  await anonymous.post("/auth/request-code", { email });
  return server.mailbox.readCode(email);
};

const verifyCode = (email, code) => anonymous.post("/auth/verify", { email, code });

const failVerification = async (email, failureCount) => {
  for (let index = 0; index < failureCount; index += 1) await assert.rejects(verifyCode(email, "wrong"), INVALID_CODE);
};

const inviteCrew = async ({ owner, restaurant }, email) =>
  owner.post("/users", {
    email,
    displayName: "Invitee",
    roleId: await findRoleId(owner, "crew"),
    nodeId: restaurant.id,
  });

describe("a sign-in code", () => {
  test("is six random digits, and the only such number in the subject", async () => {
    const email = createEmail();
    const codes = [await requestCode(email), await requestCode(email), await requestCode(email)];
    assert.deepEqual(server.mailbox.messages.at(-1).subject.match(/\d+/g), [codes[2]]);
    assert.match(codes[2], /^\d{6}$/);
    assert.ok(new Set(codes).size > 1);
  });

  test("works until just before 10 minutes have passed", async () => {
    const email = createEmail();
    const code = await requestCode(email);
    server.clock.advanceTime(10 * MINUTE_MS - 1);
    assert.ok((await verifyCode(email, code)).token);
  });

  test("expires at 10 minutes", async () => {
    const email = createEmail();
    const code = await requestCode(email);
    server.clock.advanceTime(10 * MINUTE_MS);
    await assert.rejects(verifyCode(email, code), INVALID_CODE);
  });

  test("works once, also for simultaneous requests", async () => {
    const email = createEmail();
    const code = await requestCode(email);
    assert.equal(await countFulfilled([1, 2, 3].map(() => verifyCode(email, code))), 1);
  });

  test("works on the fifth try", async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await failVerification(email, 4);
    assert.ok((await verifyCode(email, code)).token);
  });

  test("is refused on the sixth try", async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await failVerification(email, 5);
    await assert.rejects(verifyCode(email, code), INVALID_CODE);
  });

  test("is refused for another email", async () => {
    await assert.rejects(verifyCode(createEmail(), await requestCode(createEmail())), INVALID_CODE);
  });

  test("is stored as a hash that is keyed by APP_SECRET", async (context) => {
    const email = createEmail();
    const code = await requestCode(email);
    const { config } = server.app.services;
    const { appSecret } = config;
    context.after(() => Object.assign(config, { appSecret }));
    config.appSecret = `another-${appSecret}`;
    await assert.rejects(verifyCode(email, code), INVALID_CODE);
  });

  test("is refused for a day after 20 failures across resends", async () => {
    const email = createEmail();
    for (let resendIndex = 0; resendIndex < 5; resendIndex += 1) {
      await requestCode(email);
      await failVerification(email, 4);
    }
    await assert.rejects(verifyCode(email, await requestCode(email)), { status: 429 });
    server.clock.advanceTime(DAY_MS);
    assert.ok((await verifyCode(email, await requestCode(email))).token);
  });

  test("is requested with the same reply for known and unknown emails", async () => {
    const { owner } = await server.createOrganization();
    for (const email of [owner.email, createEmail()]) {
      const { status, body } = await anonymous.sendRequest("POST", "/auth/request-code", {
        body: { email, channel: "sms" },
      });
      assert.deepEqual([status, body], [204, ""]);
    }
  });

  test("ignores the case of the email", async () => {
    const { owner } = await server.createOrganization();
    assert.equal((await server.signIn(owner.email.toUpperCase())).user.id, owner.user.id);
  });

  test("reaches 60 users behind one IP address who each mistype once", async () => {
    for (let index = 0; index < 60; index += 1) {
      const email = createEmail();
      const code = await requestCode(email);
      await failVerification(email, 1);
      assert.ok((await verifyCode(email, code)).token);
    }
  });
});

describe("the SMS channel", () => {
  const createUserWithPhone = async (phone) => {
    const { owner } = await server.createOrganization();
    await owner.patch("/users/me", { phone });
    return owner;
  };
  const requestSmsRecipient = async (email) => {
    await anonymous.post("/auth/request-code", { email, channel: "sms" });
    return server.mailbox.messages.at(-1).to;
  };
  const replaceSmsSender = (context, sms) => {
    server.app.services.sms = sms;
    context.after(() => Object.assign(server.app.services, { sms: server.mailbox }));
  };

  test("sends the code to the user's own number", async () => {
    const owner = await createUserWithPhone("+1 (212) 555-0142");
    await requestSmsRecipient(owner.email);
    assert.equal((await verifyCode(owner.email, server.mailbox.readCode("+12125550142"))).user.id, owner.user.id);
  });

  test("falls back to mail when the server has no SMS sender", async (context) => {
    const { email } = await createUserWithPhone("+12125550143");
    replaceSmsSender(context, undefined);
    assert.deepEqual(await anonymous.get("/auth/options"), { hasSms: false });
    assert.equal(await requestSmsRecipient(email), email);
  });

  test("falls back to mail when the SMS sender fails", async (context) => {
    const { email } = await createUserWithPhone("+12125550144");
    context.mock.method(server.app.log, "error", () => {});
    replaceSmsSender(context, { send: () => Promise.reject(new Error("SMS gateway timeout")) });
    assert.equal(await requestSmsRecipient(email), email);
  });

  test("ignores a number that an administrator submits for another user", async () => {
    const organization = await server.createOrganization();
    const crew = await organization.addUser("crew", undefined, { phone: "+12125550145" });
    await organization.owner.patch(`/users/${crew.user.id}`, { phone: "+12125550145" });
    assert.equal(await requestSmsRecipient(crew.email), crew.email);
  });
});

describe("a token", () => {
  test("has 256 bits and is stored only as a hash", async () => {
    const { token, email } = await server.signIn(createEmail());
    const { rows } = await server.pool.query("SELECT * FROM credentials WHERE email = $1", [email]);
    assert.equal(Buffer.from(token, "base64url").length, 32);
    assert.equal(rows[0].token_hash, hashText(token));
    assert.ok(!JSON.stringify(rows).includes(token));
  });

  test("is not accepted in the URL", async () => {
    const { token } = await server.signIn(createEmail());
    await assert.rejects(anonymous.get("/auth/session", { token, access_token: token }), { status: 401 });
  });

  test("lasts while it is used, and ends after 30 days unused", async () => {
    const { owner } = await server.createOrganization();
    for (const idleDayCount of [29, 29]) {
      server.clock.advanceTime(idleDayCount * DAY_MS);
      await owner.get("/auth/session");
    }
    server.clock.advanceTime(30 * DAY_MS);
    await assert.rejects(owner.get("/auth/session"), { status: 401 });
  });

  test("ends on sign-out, without ending the user's other tokens", async () => {
    const { owner } = await server.createOrganization();
    const otherDevice = await server.signIn(owner.email);
    await owner.post("/auth/sign-out");
    await assert.rejects(owner.get("/auth/session"), { status: 401 });
    assert.equal((await otherDevice.get("/auth/devices")).data.length, 1);
  });

  test("can be revoked from another of the user's devices", async () => {
    const { owner } = await server.createOrganization();
    const lostDevice = await server.signIn(owner.email);
    const { id } = (await owner.get("/auth/devices")).data.find((device) => !device.isCurrent);
    await owner.delete(`/auth/devices/${id}`);
    await assert.rejects(lostDevice.get("/auth/session"), { status: 401 });
  });

  test("cannot be revoked by another user", async () => {
    const organization = await server.createOrganization();
    const [{ id }] = (await organization.owner.get("/auth/devices")).data;
    await assert.rejects((await organization.addUser("manager")).delete(`/auth/devices/${id}`), { status: 404 });
  });
});

describe("an invitation", () => {
  test("lands the user in their unit", async () => {
    const organization = await server.createOrganization();
    const { user, role, scope } = await organization.addUser("crew");
    assert.deepEqual([user.status, role.key, scope.nodeIds], ["active", "crew", [organization.restaurant.id]]);
  });

  test("reaches a newcomer who is already signed in", async () => {
    const newcomer = await server.signIn(createEmail());
    assert.deepEqual([newcomer.user, newcomer.role, newcomer.scope], [null, null, null]);
    const invited = await inviteCrew(await server.createOrganization(), newcomer.email);
    assert.equal((await newcomer.get("/auth/session")).user.id, invited.id);
  });

  test("wins over creating an organization, and the newcomer's token joins it", async () => {
    const newcomer = await server.signIn(createEmail());
    const invited = await inviteCrew(await server.createOrganization(), newcomer.email);
    await assert.rejects(newcomer.post("/organizations", NEW_ORGANIZATION), { status: 409, code: "already_member" });
    assert.equal((await newcomer.get("/nodes")).data[0].id, invited.nodeId);
  });

  test("that was withdrawn does not stop the email from creating an organization", async () => {
    const organization = await server.createOrganization();
    const invited = await inviteCrew(organization, createEmail());
    await organization.owner.post(`/users/${invited.id}/void`, { reason: "Wrong address" });
    const newcomer = await server.signIn(invited.email);
    assert.equal((await newcomer.post("/organizations", NEW_ORGANIZATION)).role.key, "owner");
  });

  test("does not take an active user away from their organization", async () => {
    const { owner } = await server.createOrganization();
    await inviteCrew(await server.createOrganization(), owner.email);
    assert.equal((await server.signIn(owner.email)).user.id, owner.user.id);
  });
});

test("simultaneous requests of one newcomer create one organization", async () => {
  const newcomer = await server.signIn(createEmail());
  assert.equal(await countFulfilled([1, 2].map(() => newcomer.post("/organizations", NEW_ORGANIZATION))), 1);
});
