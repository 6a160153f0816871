import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";
import { addCustomUser, countFulfilled, findRoleId } from "./support.js";

const server = await startTestServer();
after(() => server.stop());

const voidRole = (caller, roleId) => caller.post(`/roles/${roleId}/void`, { reason: "Unused" });

test("a new organization has the four built-in roles, by rank", async () => {
  const { owner } = await server.createOrganization();
  const names = (await owner.get("/roles")).data.map((role) => role.name);
  assert.deepEqual(names, ["Owner", "Area supervisor", "Restaurant manager", "Crew member"]);
});

test("a change of permissions applies to the holder's next request", async () => {
  const { owner, addUser } = await server.createOrganization();
  const crew = await addUser("crew");
  await assert.rejects(crew.get("/sales-days"), { status: 403 });
  await owner.patch(`/roles/${crew.role.id}`, { permissions: ["sales.view"] });
  assert.deepEqual((await crew.get("/sales-days")).data, []);
});

test("a role editor cannot add a permission that they lack to a new role or to their own", async () => {
  const organization = await server.createOrganization();
  const editor = await addCustomUser(organization, ["roles.edit"], organization.rootId);
  const values = { name: "Payroll", permissions: ["roles.edit", "people.pay"] };
  await assert.rejects(editor.post("/roles", values), { status: 403 });
  await assert.rejects(editor.patch(`/roles/${editor.role.id}`, values), { status: 403 });
});

test("a role editor cannot strip a role that outranks them", async () => {
  const organization = await server.createOrganization();
  const editor = await addCustomUser(organization, ["roles.edit"], organization.rootId);
  await assert.rejects(editor.patch(`/roles/${await findRoleId(editor, "manager")}`, { permissions: [] }), {
    status: 403,
  });
});

test("a role editor cannot change a role that is held outside their scope", async () => {
  const organization = await server.createOrganization();
  const editor = await addCustomUser(organization, ["roles.edit", "sales.view"]);
  const outsider = await addCustomUser(organization, ["sales.view"], (await organization.addNode()).id);
  await assert.rejects(editor.patch(`/roles/${outsider.role.id}`, { permissions: [] }), {
    code: "role_used_out_of_scope",
  });
});

test("the Owner role can be renamed", async () => {
  const { owner } = await server.createOrganization();
  assert.equal((await owner.patch(`/roles/${owner.role.id}`, { name: "Partner" })).name, "Partner");
});

test("the Owner role cannot lose a permission, also when another is repeated in its place", async () => {
  const { owner } = await server.createOrganization();
  const permissions = owner.role.permissions.with(0, "sales.view");
  await assert.rejects(owner.patch(`/roles/${owner.role.id}`, { permissions }), { code: "owner_role_fixed" });
});

test("two roles cannot share a name", async () => {
  const { owner } = await server.createOrganization();
  await assert.rejects(owner.post("/roles", { name: "OWNER", permissions: [] }), {
    errors: { name: { code: "role_name_in_use" } },
  });
});

test("a built-in role cannot be voided", async () => {
  const { owner } = await server.createOrganization();
  await assert.rejects(voidRole(owner, await findRoleId(owner, "crew")), { code: "role_built_in" });
});

test("a role cannot be both voided and assigned by simultaneous requests", async () => {
  const { owner, addUser } = await server.createOrganization();
  const { user } = await addUser("crew");
  const role = await owner.post("/roles", { name: "Trainee", permissions: [] });
  assert.equal(
    await countFulfilled([voidRole(owner, role.id), owner.patch(`/users/${user.id}`, { roleId: role.id })]),
    1,
  );
});
