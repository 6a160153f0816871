import { addDays, getBusinessDate, getWeekStart } from "#core/common/time.js";
import { getVisibleText, selectOption, waitForOfflineShell } from "../support/browser.js";
import { buildTimes, createRestaurant } from "../support/schedule/createRestaurant.js";
import { expect, test } from "./fixtures.js";

const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 900 };

/** The restaurant's shortcuts work on next week. */
const setUpRestaurant = (organization) =>
  createRestaurant(organization, addDays(getWeekStart(getBusinessDate(new Date(), organization.restaurant)), 7));

const getButton = (parent, name) => parent.getByRole("button", { name });

const dragOnto = async (page, source, target) => {
  await source.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  // The grid measures its rows in a timer task, which must run before the drop.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 2 });
  await page.mouse.up();
};

test("a manager forecasts, auto-schedules, edits and publishes, and crew see the shift", async ({
  page,
  organization,
  openApp,
}) => {
  const { addUser, addCrew, addEmployee, addSalesWeek } = setUpRestaurant(organization);
  const ana = await addCrew("Ana");
  await addEmployee({ name: "Ben" });
  await addSalesWeek(1);
  await page.setViewportSize(DESKTOP);
  await openApp(await addUser("manager"), "/schedule");

  await getButton(page, "Next week").click();
  await getButton(page, "Forecast").click();
  await expect(page.getByText("Average of 1 week")).toBeVisible();
  await getButton(page, "Override sales").click();
  await page.getByLabel("Expected sales").fill("960");
  await getButton(page, "Save").click();
  await expect(getButton(page, /Hours needed.*16 h/)).toBeVisible();
  await getButton(page, "Back").click();

  await getButton(page, "Auto-schedule").click();
  await expect(page.getByRole("dialog").getByText("16 of 16 h")).toBeVisible();
  await getButton(page, "Review the week").click();
  await getButton(page, /^Ana, Mon/).click();
  await page.getByLabel("End", { exact: true }).fill("20:30");
  await getButton(page, "Save").click();
  await getButton(page, "Publish (8)").click();
  await getButton(page.getByRole("dialog"), "Publish").click();
  await expect(page.getByText("The week is published.")).toBeVisible();

  await page.setViewportSize(PHONE);
  await openApp(ana, "/schedule");
  await expect(getVisibleText(page, "11:00 AM – 8:30 PM", { exact: true })).toBeVisible();
});

test("a dragged shift moves to another person and day, unless it would overlap", async ({
  page,
  organization,
  openApp,
}) => {
  const { owner, week, addEmployee, addShift, readWeek } = setUpRestaurant(organization);
  await addShift(await addEmployee());
  await addShift(await addEmployee({ name: "Ben" }));
  await page.setViewportSize(DESKTOP);
  await openApp(owner, `/schedule?date=${week.weekStart}`);

  await dragOnto(page, getButton(page, /^Ana, Mon/), getButton(page, /^Ben, Mon/));
  await expect(page.getByText("Ben already has a shift at that time")).toBeVisible();
  await dragOnto(page, getButton(page, /^Ana, Mon/), getButton(page, /^Add shift: Ben, Wed/));

  await expect(getButton(page, /^Ben, Wed/)).toBeVisible();
  await expect
    .poll(async () => (await readWeek()).shifts[1])
    .toMatchObject({ employeeName: "Ben", ...buildTimes(addDays(week.weekStart, 2)) });
});

test("on a phone a manager adds an overnight shift and copies it to the next day", async ({
  page,
  organization,
  openApp,
}) => {
  const { owner, week, addEmployee, readWeek } = setUpRestaurant(organization);
  await addEmployee({ availability: [{ weekday: 1, start: "09:00", end: "17:00" }] });
  await page.setViewportSize(PHONE);
  await openApp(owner, `/schedule?date=${week.weekStart}`);

  await getButton(page, "Add shift").first().click();
  await selectOption(page, "Person", "Ana");
  await page.getByLabel("Start", { exact: true }).fill("22:00");
  await page.getByLabel("End", { exact: true }).fill("06:00");
  await expect(page.getByText("Unavailable")).toBeVisible();
  await getButton(page, "Save").click();
  await getButton(page, /^Ana 10:00 PM/).click();
  await getButton(page, "Make a copy").click();
  await getButton(page, "Save").click();

  const expectedShifts = [0, 1].map((dayIndex) => buildTimes(addDays(week.weekStart, dayIndex), "22:00", "06:00"));
  await expect.poll(async () => (await readWeek()).shifts).toMatchObject(expectedShifts);
});

test("a copied week can be undone after a reload", async ({ page, organization, openApp }) => {
  const { owner, week, addShift } = setUpRestaurant(organization);
  await addShift(null, buildTimes(addDays(week.weekStart, -7)));
  await openApp(owner, `/schedule?date=${week.weekStart}`);

  await getButton(page, "Copy last week").click();
  await expect(getButton(page, "Publish (1)")).toBeEnabled();
  await page.reload();
  await getButton(page, "Undo").click();
  await expect(getButton(page, "Publish")).toBeDisabled();
});

test("an offered shift is picked up and approved", async ({ page, organization, openApp }) => {
  const { owner, addCrew, addShift, readWeek } = setUpRestaurant(organization);
  const [ana, ben] = [await addCrew("Ana"), await addCrew("Ben")];
  await addShift(ana.employee, { published: true });

  await openApp(ana, "/schedule");
  await getButton(page, /9:00 AM – 5:00 PM/).click();
  await getButton(page, "Offer this shift").click();
  await expect(page.getByText("Offered", { exact: true })).toBeVisible();

  await openApp(ben, "/schedule");
  await getButton(page, /Offered by Ana/).click();
  await getButton(page, "Pick up this shift").click();
  await expect(page.getByText("Waiting for approval")).toBeVisible();

  await openApp(owner, "/schedule/requests");
  await getButton(page, "Approve: Ben").click();
  await expect.poll(async () => (await readWeek()).shifts[0].employeeName).toBe("Ben");
});

test("time off is requested and approved", async ({ page, organization, openApp }) => {
  const { owner, week, addCrew, readWeek } = setUpRestaurant(organization);
  await openApp(await addCrew("Ana"), "/schedule");
  await getButton(page, "Request time off").click();
  await page.getByLabel("First day").fill(week.weekStart);
  await getButton(page, "Send request").click();
  await expect(page.getByText("Waiting for approval")).toBeVisible();

  await openApp(owner, "/schedule/requests");
  await getButton(page, "Approve: Ana").click();
  await expect
    .poll(async () => (await readWeek()).employees[0].timeOff)
    .toEqual([{ from: week.weekStart, to: week.weekStart }]);
});

test("crew set their own availability", async ({ page, organization, openApp }) => {
  const availability = [1, 2].map((weekday) => ({ weekday, start: "09:00", end: "17:00" }));
  const ana = await setUpRestaurant(organization).addCrew("Ana", { availability });
  await openApp(ana, "/schedule");

  await getButton(page, "Availability").click();
  await page.getByRole("checkbox", { name: "Tuesday" }).click();
  await getButton(page, "Save").click();
  await expect.poll(async () => (await ana.get("/employees/me")).availability).toEqual([availability[0]]);
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("crew see their shifts after an offline restart", async ({ page, context, organization, openApp }) => {
    const { addCrew, addShift } = setUpRestaurant(organization);
    const ana = await addCrew("Ana");
    await addShift(ana.employee, { published: true });
    await openApp(ana, "/schedule");
    await expect(page.getByText("Next shift")).toBeVisible();
    await waitForOfflineShell(page);

    await context.setOffline(true);
    await page.reload();
    await expect(getVisibleText(page, "9:00 AM – 5:00 PM", { exact: true })).toBeVisible();
  });
});
