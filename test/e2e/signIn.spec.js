import { getVisibleText, signInWithCode } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

test("a wrong code shows an inline error", async ({ page, server }) => {
  await page.goto(server.url);
  await page.getByLabel("Email").fill("wrong-code@example.com");
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Code", { exact: true }).fill("12345");
  await page.getByRole("button", { name: "Sign in" }).click();

  await expect(page.getByRole("alert")).toHaveText("That code is wrong or has expired.");
});

test("an unreachable server shows a banner that retries", async ({ page, context, server }) => {
  await page.goto(server.url);
  await page.getByLabel("Email").fill("retry@example.com");
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("alert")).toContainText("can't reach the server");

  await context.setOffline(false);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("heading", { name: "Enter your code" })).toBeVisible();
});

test("a link opened while signed out is followed after signing in", async ({ page, server, organization }) => {
  await page.goto(`${server.url}/app/inbox`);
  await signInWithCode(page, server, organization.owner.email);

  await expect(getVisibleText(page, "Nothing needs you right now")).toBeVisible();
});
