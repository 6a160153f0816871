import { addDays, getBusinessDate } from "#core/common/time.js";
import { getVisibleText } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

test.use({ timezoneId: "Asia/Tokyo" });

test("a weekly event keeps the restaurant's time, and one date can be skipped or changed", async ({
  page,
  organization,
  openApp,
}) => {
  const start = addDays(getBusinessDate(new Date(), organization.restaurant), 2);
  await openApp(organization.owner, "/calendar");
  await page.getByRole("button", { name: "Add an event" }).click();
  await page.getByLabel("Title").fill("Crew meeting");
  await page.getByLabel("Start date").fill(start);
  await page.getByLabel("Start time").fill("15:00");
  await page.getByRole("radio", { name: "Weekly" }).click();
  await page.getByLabel("Until").fill(addDays(start, 14));
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("radio", { name: "Agenda" }).click();
  const occurrences = page.getByRole("button", { name: "Crew meeting 3:00 PM – 4:00 PM" });
  await expect(occurrences).toHaveCount(3);

  await occurrences.nth(1).click();
  await page.getByRole("button", { name: /^Skip/ }).click();
  await expect(page.getByRole("button", { name: "Put back" })).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(occurrences).toHaveCount(2);

  await occurrences.nth(1).click();
  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByRole("option", { name: "Only this date" }).click();
  await page.getByLabel("Start time").fill("17:00");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Crew meeting 5:00 PM – 6:00 PM" })).toBeVisible();
  await expect(occurrences).toHaveCount(1);
});

test("crew tick an organization's task offline, for their own restaurant", async ({
  page,
  context,
  organization,
  openApp,
}) => {
  const { owner, rootId, restaurant, addNode, addUser } = organization;
  await addNode();
  const start = addDays(getBusinessDate(new Date(), restaurant), 1);
  const { id } = await owner.post("/calendar-entries", {
    nodeId: rootId,
    type: "task",
    title: "Clean the hood",
    start,
  });
  await openApp(await addUser("crew"), "/calendar");
  await page.getByRole("radio", { name: "Agenda" }).click();
  const checkbox = page.getByRole("checkbox", { name: "Clean the hood" });
  await expect(checkbox).not.toBeChecked();

  await context.setOffline(true);
  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await expect(getVisibleText(page, "1 waiting to sync")).toBeVisible();
  await context.setOffline(false);

  const listStates = async () => (await owner.get(`/calendar-entries/${id}`)).restaurants.map(({ done }) => done);
  await expect.poll(listStates).toEqual([true, false]);
});
