import { getVisibleText } from "../support/browser.js";
import { createWorkplace } from "../support/timekeeping.js";
import { expect, test } from "./fixtures.js";

test("an employee is added with availability, invited, terminated and rehired", async ({
  page,
  organization,
  openApp,
}) => {
  const clickButton = (name) => page.getByRole("button", { name }).last().click();
  await openApp(organization.owner, "/people");
  await clickButton("Add employee");
  await page.getByLabel("Name", { exact: true }).fill("Ana Ruiz");
  await page.getByLabel("Pay rate").fill("15,5");
  await page.getByLabel("Email").fill(`ana-${organization.id}@example.com`);
  await page.getByRole("switch", { name: "Always available" }).click();
  await page.getByRole("checkbox", { name: "Sunday" }).click();
  await clickButton("Save");

  await clickButton("Ana Ruiz");
  await expect(getVisibleText(page, "Not available")).toBeVisible();
  await clickButton("Invite to the app");
  await clickButton("Send invitation");
  await expect(getVisibleText(page, "Invited, and has not signed in yet")).toBeVisible();

  await clickButton("Terminate");
  await page.getByRole("dialog").getByRole("button", { name: "Terminate" }).click();
  await expect(getVisibleText(page, "Cannot sign in")).toBeVisible();

  await clickButton("Rehire");
  await page.getByRole("dialog").getByRole("button", { name: "Rehire" }).click();
  await expect(getVisibleText(page, "Invited, and has not signed in yet")).toBeVisible();
  expect((await organization.owner.get("/employees")).data).toMatchObject([{ status: "active", payRate: "15.50" }]);
});

test("saving an edit keeps a raise that was given while the form was open", async ({ page, server, openApp }) => {
  const { owner, employee } = await createWorkplace(server);
  await openApp(owner, `/people/edit?id=${employee.id}`);
  await page.getByLabel("Phone").fill("555-0100");
  await owner.patch(`/employees/${employee.id}`, { payRate: 18 });
  await page.getByRole("button", { name: "Save" }).click();

  await expect
    .poll(() => owner.get(`/employees/${employee.id}`))
    .toMatchObject({ phone: "555-0100", payRate: "18.00" });
});
