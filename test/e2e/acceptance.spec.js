import { readFile } from "node:fs/promises";
import { addDays, getBusinessDate } from "#core/common/time.js";
import { getVisibleText, selectOption, signInWithCode, waitForOfflineShell } from "../support/browser.js";
import { expect, test } from "./fixtures.js";
import { enterTransferLine, getButton, getField, logWaste, submitCount, validateTransfer } from "./inventorySteps.js";

const OWNER_EMAIL = "acceptance-owner@example.com";
const CREW_EMAIL = "acceptance-crew@example.com";
const EMPTY_TILE_VALUES = {
  "Labor today": "0.00%",
  "Food cost": "0.00%",
  "Open forms": "0",
  "Overdue maintenance": "0",
  "Unread messages": "0",
  "Next shifts": "0",
};

const openTab = (page, name) => page.getByRole("tab", { name }).click();

const openFromMenu = async (page, name) => {
  await getButton(page, "Menu").click();
  await page.getByRole("navigation").getByRole("button", { name }).click();
};

const switchRestaurant = async (page, name) => {
  await page.getByRole("button", { name: "switch restaurant" }).click();
  await page.getByRole("option", { name }).click();
};

const fillFields = async (page, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
};

const expectTileValue = (page, name, value) =>
  expect(page.getByRole("button", { name }).getByText(value, { exact: true })).toBeVisible();

const postRecognition = async (page, text) => {
  await getButton(page, "Recognize").click();
  await page.getByLabel("What they did").fill(text);
  await getButton(page, "Post").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
};

test.use({ serviceWorkers: "allow" });

test("a lone new Owner passes the twelve acceptance checks", async ({ page, context, browser, server, timezoneId }) => {
  test.slow();

  await test.step("1. A new email creates an organization whose tiles show zeros", async () => {
    await page.goto(server.url);
    await signInWithCode(page, server, OWNER_EMAIL);
    await fillFields(page, {
      "Your name": "Ana Ruiz",
      "Organization name": "Ruiz Group",
      "First restaurant": "Harbor",
    });
    await getButton(page, "Create organization").click();
    for (const [name, value] of Object.entries(EMPTY_TILE_VALUES)) await expectTileValue(page, name, value);
  });

  await test.step("2. A count of 8 against 10 at 2.00 loses 4.00 and leaves 8", async () => {
    await openTab(page, "Inventory");
    await getButton(page, "Add your first item").click();
    await fillFields(page, { Name: "Tomatoes", Unit: "lb", "Unit cost": "2.00", "On hand": "10" });
    await getButton(page, "Save").click();
    await getButton(page, "Count").click();
    await getField(page, "Tomatoes").fill("8");
    await submitCount(page);
    await expect(page.getByRole("img", { name: "Synced" })).toBeVisible();
    await expect(getButton(page, /^Tomatoes/)).toContainText("−$4.00");
    await getButton(page, "Done").click();
    await expect(getButton(page, /^Tomatoes.* 8 lb/)).toContainText("$16.00");
  });

  await test.step("3. Waste of 1 costs 2.00 and leaves 7", async () => {
    await logWaste(page);
    await expect(getButton(page, /^Tomatoes Dropped.*Synced/)).toContainText("$2.00");
    await getButton(page, "Back").click();
    await expect(getButton(page, /^Tomatoes.* 7 lb/)).toContainText("$14.00");
  });

  await test.step("4. A transfer of 9 from a restaurant that holds 7 is blocked", async () => {
    await getButton(page, "Transfer").click();
    await getButton(page, "Add a restaurant").click();
    await getField(page, "Name").fill("Uptown");
    await getButton(page, "Save").click();
    await enterTransferLine(page, "9");
    await getButton(page, "Send transfer").click();
    await expect(getVisibleText(page, "Only 7 lb on hand.")).toBeVisible();
    await expect(getVisibleText(page, "Please check the marked fields.")).toBeVisible();
  });

  await test.step("5. A transfer of 5 validated as 4 is completed with a loss of 1", async () => {
    await getField(page, "Tomatoes").fill("5");
    await getButton(page, "Send transfer").click();
    await expect(getVisibleText(page, "Pending")).toBeVisible();
    await getButton(page, "Switch to Uptown and validate").click();
    await validateTransfer(page, "4");
    await expect(getVisibleText(page, "Completed")).toBeVisible();
    await expect(getVisibleText(page, "Loss 1 lb · $2.00")).toBeVisible();
    await getButton(page, "Back").click();
    await expect(getButton(page, /^Tomatoes.* 4 lb/)).toBeVisible();
    await switchRestaurant(page, "Harbor");
    await expect(getButton(page, /^Tomatoes.* 2 lb/)).toBeVisible();
  });

  await test.step("6. Punch Out is disabled until Punch In", async () => {
    await openTab(page, "Clock");
    await expect(getButton(page, "Punch Out")).toBeDisabled();
    await getButton(page, "Punch In").click();
    await expect(getButton(page, "Punch Out")).toBeEnabled();
    await getButton(page, "Punch Out").click();
    await expect(page.getByRole("img", { name: "Synced" })).toHaveCount(2);
  });

  await test.step("7. A 45-hour week exports as 40 regular and 5 overtime hours", async () => {
    await page.getByRole("button", { name: "Add worked time" }).click();
    await page.getByLabel("Time out").fill("18:00");
    await page.getByLabel("Reason").fill("Paper timesheet");
    for (const weekday of ["Mon", "Tue", "Wed", "Thu", "Fri"]) {
      await page.getByRole("group", { name: "Last week" }).getByRole("checkbox", { name: weekday }).click();
    }
    await getButton(page, "Save 45.00 hours").click();
    await expect(getVisibleText(page, "40.00", { exact: true })).toBeVisible();
    await openTab(page, "Home");
    await openFromMenu(page, "Payroll");
    const [download] = await Promise.all([page.waitForEvent("download"), getButton(page, "Export CSV").click()]);
    expect((await readFile(await download.path(), "utf8")).trim().split("\r\n")).toEqual([
      "Employee,Regular hours,Overtime hours,Rate,Gross",
      "Ana Ruiz,40.00,5.00,,",
    ]);
  });

  await test.step("8. An empty required field blocks a form, and a filled one shows the score", async () => {
    await openFromMenu(page, "Forms");
    await getButton(page, "Create a form").click();
    await getField(page, "Title").fill("Freezer check");
    await getButton(page, "Number").click();
    await fillFields(page, { Question: "Freezer", Maximum: "0" });
    await getButton(page, "Save").click();
    await getButton(page, "Fill in now").click();
    await getButton(page, "Submit").click();
    await expect(getVisibleText(page, "This is required.")).toBeVisible();
    await getField(page, "Freezer").fill("-3");
    await getButton(page, "Submit").click();
    await expect(getVisibleText(page, "100%")).toBeVisible();
  });

  await test.step("9. An asset serviced 100 days ago on a 90-day interval is overdue on the dashboard", async () => {
    await openTab(page, "Home");
    await page.getByRole("button", { name: "Overdue maintenance" }).click();
    await getButton(page, "Add equipment").first().click();
    await getField(page, "Name").fill("Exhaust hood");
    await page.getByLabel("Service every (days)").fill("90");
    await page.getByLabel("Last serviced").fill(addDays(getBusinessDate(new Date(), { timezone: timezoneId }), -100));
    await getButton(page, "Save").click();
    await expect(getVisibleText(page, "Service overdue")).toBeVisible();
    await openTab(page, "Home");
    await expectTileValue(page, "Overdue maintenance", "1");
  });

  await test.step("10. A crew user sees neither the Hierarchy screen nor another restaurant", async () => {
    await page.getByRole("button", { name: "Invite your team" }).click();
    await getButton(page, "Invite").click();
    await fillFields(page, { Name: "Sam Lee", Email: CREW_EMAIL });
    await selectOption(page, "Role", "Crew");
    await getButton(page, "Send invitation").click();
    await expect(getVisibleText(page, /^Crew.* · Harbor$/)).toBeVisible();

    const crewPage = await browser.newPage({ serviceWorkers: "block" });
    await crewPage.goto(`${server.url}/app/hierarchy`);
    await signInWithCode(crewPage, server, CREW_EMAIL);
    await getButton(crewPage, "Menu").click();
    await expect(crewPage.getByRole("navigation").getByRole("button", { name: "Settings" })).toBeVisible();
    await expect(getVisibleText(crewPage, "Harbor").first()).toBeVisible();
    await expect(crewPage.getByText(/Hierarchy|Uptown/)).toHaveCount(0);
    await expect(crewPage.getByLabel("switch restaurant")).toHaveCount(0);
    await crewPage.close();
  });

  await test.step("11. An offline punch survives a reload and syncs with its original time", async () => {
    await openTab(page, "Home");
    await openFromMenu(page, "Time clock");
    await waitForOfflineShell(page);
    await context.setOffline(true);
    const startedAt = Date.now();
    await getButton(page, "Punch In").click();
    await expect(page.getByRole("img", { name: "Waiting to sync" })).toBeVisible();
    const queuedAt = Date.now();
    await page.reload();
    await expect(page.getByRole("img", { name: "Waiting to sync" })).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByRole("img", { name: "Waiting to sync" })).toHaveCount(0);

    // The screen shows minutes only, which cannot tell the time of the tap from the time of the sync.
    const { lastPunch } = await (await server.signIn(OWNER_EMAIL)).get("/time-clock");
    expect(Date.parse(lastPunch.at)).toBeGreaterThanOrEqual(startedAt);
    expect(Date.parse(lastPunch.at)).toBeLessThanOrEqual(queuedAt);
  });

  await test.step("12. A paired display shows its own restaurant's recognition only", async () => {
    await openFromMenu(page, "Display");
    await switchRestaurant(page, "Uptown");
    await postRecognition(page, "A record lunch");
    await switchRestaurant(page, "Harbor");
    await postRecognition(page, "A perfect inspection");
    await page.getByRole("radio", { name: "Screens" }).click();
    await getButton(page, "Pair a screen").click();
    const pairCode = await page.getByRole("img", { name: "Pair code" }).textContent();

    const displayPage = await browser.newPage({ serviceWorkers: "block", viewport: { width: 1280, height: 720 } });
    await displayPage.goto(`${server.url}/tv`);
    await displayPage.getByLabel("Pair code").fill(pairCode);
    await getButton(displayPage, "Pair").click();
    await expect(displayPage.getByRole("article")).toContainText("A perfect inspection");
    // The section tabs appear only when the rotation has a second slide.
    await expect(displayPage.getByRole("button", { name: "Recognition" })).toHaveCount(0);
    await displayPage.close();
  });
});
