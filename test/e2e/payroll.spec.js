import { readFile } from "node:fs/promises";
import { addDays, getBusinessDate, getWeekStart } from "#core/common/time.js";
import { getVisibleText } from "../support/browser.js";
import { buildDailySpans, createWorkplace } from "../support/timekeeping.js";
import { expect, test } from "./fixtures.js";

const CSV_HEADER = "Employee,Regular hours,Overtime hours,Rate,Gross";

const getLastMonday = (restaurant) => addDays(getWeekStart(getBusinessDate(new Date(), restaurant)), -7);

const downloadCsvLines = async (page) => {
  const downloading = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export CSV" }).click();
  return (await readFile(await (await downloading).path(), "utf8")).trim().split("\r\n");
};

test("a missing pay rate is entered from the preview and reaches the export", async ({ page, server, openApp }) => {
  const { owner, restaurant, addSpans } = await createWorkplace(server, { payRate: undefined });
  await addSpans(buildDailySpans(getLastMonday(restaurant), [9, 9, 9, 9, 9]));
  await openApp(owner, "/payroll");

  await page.getByRole("button", { name: "No pay rate" }).click();
  await page.getByLabel("Pay rate").fill("15");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(getVisibleText(page, "$712.50").first()).toBeVisible();
  expect(await downloadCsvLines(page)).toEqual([CSV_HEADER, "Ana Ruiz,40.00,5.00,15.00,712.50"]);
});

test("an open punch in the preview leads to the timesheet, where it is closed and then corrected", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, restaurant, addPunch } = await createWorkplace(server);
  await addPunch("in", `${getLastMonday(restaurant)} 09:00`);
  await openApp(owner, "/payroll");
  const savePunch = async (time, reason) => {
    await page.getByLabel("Time", { exact: true }).fill(time);
    await page.getByLabel("Reason").fill(reason);
    await page.getByRole("button", { name: "Save" }).click();
  };

  await page.getByRole("button", { name: "Open over 16 h" }).click();
  await page.getByRole("button", { name: "Add punch out" }).click();
  await savePunch("17:00", "Forgot to punch");
  await expect(getVisibleText(page, "8.00 h", { exact: true })).toBeVisible();

  await page.getByRole("button", { name: "Punched out" }).click();
  await savePunch("17:30", "Stayed to close");
  await expect(getVisibleText(page, "8.50 h", { exact: true })).toBeVisible();
  await expect(getVisibleText(page, /“Stayed to close”\. Before: Punched out, .*5:00 PM/)).toBeVisible();
});

test("a period is closed and reopened from the preview", async ({ page, server, openApp }) => {
  const { owner, restaurant, addSpans } = await createWorkplace(server);
  await addSpans(buildDailySpans(getLastMonday(restaurant), [8]));
  await openApp(owner, "/payroll");

  await page.getByRole("button", { name: "Close period" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Close period" }).click();
  await page.getByRole("button", { name: "Reopen" }).click();
  await page.getByLabel("Reason").fill("Late punch");
  await page.getByRole("dialog").getByRole("button", { name: "Reopen" }).click();
  await expect(page.getByRole("button", { name: "Close period" })).toBeVisible();
});
