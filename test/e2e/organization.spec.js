import { getVisibleText, selectOption, signInWithCode } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

const getCardCenter = async (page, name) => {
  await getButton(page, name).hover({ trial: true });
  const { x, y, width, height } = await getButton(page, name).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Moves one finger along each `[start, end]` pair of `paths`, all at once. */
const swipeFingers = async (page, paths) => {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const getPoints = (fraction) =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  await sendTouches("touchStart", getPoints(0));
  for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) await sendTouches("touchMove", getPoints(fraction));
  await sendTouches("touchEnd", []);
};

test.describe("the hierarchy", () => {
  test.use({ hasTouch: true });

  const MOVE_GESTURES = {
    mouse: async (page, start, end) => {
      await page.mouse.move(start.x, start.y);
      await page.mouse.down();
      await page.mouse.move(end.x, end.y, { steps: 5 });
      await page.mouse.up();
    },
    touch: (page, start, end) => swipeFingers(page, [[start, end]]),
    keyboard: async (page) => {
      await getButton(page, "Main Street, Restaurant").press("Enter");
      await getButton(page, "Move to").press("Enter");
      await page.getByRole("option", { name: "North" }).press("Enter");
    },
  };

  for (const [input, performGesture] of Object.entries(MOVE_GESTURES)) {
    test(`moves a restaurant by ${input}, after showing who gains access`, async ({ page, organization, openApp }) => {
      const area = await organization.addNode({ type: "area", name: "North" });
      await organization.addUser("supervisor", area.id);
      await openApp(organization.owner, "/hierarchy");
      await performGesture(
        page,
        await getCardCenter(page, "Main Street, Restaurant"),
        await getCardCenter(page, "North, Area"),
      );

      await expect(page.getByRole("dialog")).toContainText(/Gain access.*Test supervisor/);
      await getButton(page, "Move").click();
      await expect(page.getByRole("dialog")).toHaveCount(0);
      expect((await organization.owner.get(`/nodes/${organization.restaurant.id}`)).parentId).toBe(area.id);
    });
  }

  test("zooms with a pinch", async ({ page, organization, openApp }) => {
    await openApp(organization.owner, "/hierarchy");
    const { x, y } = await getCardCenter(page, "Main Street, Restaurant");
    await swipeFingers(
      page,
      [-1, 1].map((side) => [
        { x: x + side * 40, y },
        { x: x + side * 120, y },
      ]),
    );
    await expect
      .poll(async () => (await getButton(page, "Main Street, Restaurant").boundingBox()).width)
      .toBeGreaterThan(240);
  });

  test("adds a restaurant from a link", async ({ page, organization, openApp }) => {
    await openApp(organization.owner, "/hierarchy?add=restaurant");
    await page.getByLabel("Name", { exact: true }).fill("Pier 9");
    await page.getByLabel("Labor target").fill("27,5");
    await getButton(page, "Save").click();
    await getButton(page, "Pier 9, Restaurant").click();
    await expect(page.getByRole("dialog")).toContainText("27.50%");
  });
});

test("an Owner builds a role and invites someone to it", async ({ page, server, organization, openApp }) => {
  await openApp(organization.owner, "/hierarchy");
  await getButton(page, "Roles").click();
  await getButton(page, "New role").click();
  await page.getByLabel("Role name").fill("Stock lead");
  await page.getByRole("switch", { name: "Count stock" }).click();
  await getButton(page, "Save").click();
  await expect(getVisibleText(page, /^2 of \d+ permissions/)).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Users").click();
  await getButton(page, "Invite").click();
  await page.getByLabel("Name", { exact: true }).fill("Sam Lee");
  await page.getByLabel("Email").fill("sam.lee@example.com");
  await selectOption(page, "Role", "Stock lead");
  await getButton(page, "Send invitation").click();

  await expect(getVisibleText(page, "Stock lead · Main Street")).toBeVisible();
  expect((await server.signIn("sam.lee@example.com")).role.permissions).toEqual(["inventory.view", "inventory.count"]);
});

test("a newcomer who is invited while creating an organization joins the inviter", async ({
  page,
  server,
  organization,
}) => {
  const { owner, restaurant } = organization;
  await page.goto(server.url);
  await signInWithCode(page, server, "late@example.com");
  await page.getByLabel("Your name").fill("Late");
  await page.getByLabel("Organization name").fill("Own Group");
  await page.getByLabel("First restaurant").fill("Own");
  await owner.post("/users", {
    email: "late@example.com",
    displayName: "Late",
    roleId: owner.role.id,
    nodeId: restaurant.id,
  });
  await page.keyboard.press("Enter");

  await expect(getVisibleText(page, "You were invited to Test Group")).toBeVisible();
  await expect(getButton(page, "Menu")).toBeVisible();
});

test("the audit trail shows a change of settings with its old and new value", async ({
  page,
  organization,
  openApp,
}) => {
  await openApp(organization.owner, "/settings/organization");
  await page.getByLabel("Longest paid break").fill("15");
  await getButton(page, "Save").click();
  await getButton(page, "Menu").click();
  await page.getByRole("navigation").getByRole("button", { name: "Audit trail" }).click();
  await getVisibleText(page, "Test Owner changed the settings of Test Group").click();

  await expect(page.getByRole("dialog")).toContainText(/Longest paid break.*20\s*15/);
});

test.describe("settings", () => {
  test("switch the language, and with it the names of built-in roles", async ({ page, organization, openApp }) => {
    await openApp(organization.owner, "/settings");
    await page.getByRole("button", { name: "Language" }).click();
    await page.getByRole("option", { name: "Español" }).click();
    await expect(getVisibleText(page, "Propietario")).toBeVisible();
  });

  test("download the organization's data", async ({ page, organization, openApp }) => {
    await openApp(organization.owner, "/settings");
    await page.getByRole("button", { name: "Export all data" }).click();
    const [download] = await Promise.all([page.waitForEvent("download"), getButton(page, "Download").click()]);
    expect(download.suggestedFilename()).toMatch(/^trivet-.*\.tar\.gz$/);
    expect(await download.failure()).toBeNull();
  });

  test("warn of unsent work before signing out", async ({ page, context, organization, openApp }) => {
    await openApp(await organization.addUser("crew"), "/time-clock");
    await expect(getButton(page, "Punch In")).toBeEnabled();
    await context.setOffline(true);
    await getButton(page, "Punch In").click();
    await getButton(page, "Menu").click();
    await page.getByRole("navigation").getByRole("button", { name: "Settings" }).click();
    await getButton(page, "Sign out").click();

    await expect(page.getByRole("dialog")).toContainText("1 entry has not reached the server");
    await getButton(page, "Sign out anyway").click();
    await expect(getButton(page, "Send code")).toBeVisible();
  });
});

test("a new restaurant whose name sorts first does not replace the one on screen", async ({
  page,
  organization: { owner, restaurant, addNode },
  openApp,
}) => {
  await openApp(owner, "/inventory");
  await expect(getVisibleText(page, "Stock value")).toBeVisible();
  await addNode({ name: "Airport" });
  await page.getByRole("button", { name: "switch restaurant" }).click();

  await expect(page.getByRole("option", { name: "Airport" })).toBeVisible();
  await expect(page.getByRole("option", { selected: true })).toContainText(restaurant.name);
});
