import sharp from "sharp";
import { HOUR_MS, MINUTE_MS } from "../../core/common/time.js";
import { buildUpload } from "../../dev/apiClient.js";
import { hireEmployee } from "../server/display/fixtures.js";
import { getVisibleText, selectOption, waitForOfflineShell } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

const createPost = ({ owner, restaurant }, values) =>
  owner.post("/display-posts", { nodeId: restaurant.id, kind: "recognition", ...values });

const submitPairCode = async (page, server, pairCode) => {
  await page.goto(`${server.url}/tv`);
  await page.getByLabel("Pair code").fill(pairCode);
  await page.getByRole("button", { name: "Pair", exact: true }).click();
};

const pairScreen = async (page, server, { owner, restaurant }) => {
  const device = await owner.post("/display-devices", { nodeId: restaurant.id });
  await submitPairCode(page, server, device.pairCode);
  await expect(page.getByText(restaurant.name)).toBeVisible();
  return device;
};

test("the pair code's dialog gives way to the screen that used it", async ({ page, server, organization, openApp }) => {
  await openApp(await organization.addUser("manager"), "/display");
  await page.getByRole("radio", { name: "Screens" }).click();
  await page.getByRole("button", { name: "Pair a screen" }).click();
  const code = await page.getByRole("img", { name: "Pair code" }).textContent();
  await page.request.post(`${server.url}/display/pair`, { data: { code } });

  await expect(page.getByRole("button", { name: "Revoke Screen 1" })).toBeVisible();
});

test("a wrong pair code shows an inline error", async ({ page, server }) => {
  await submitPairCode(page, server, "000000");
  await expect(page.getByRole("alert")).toContainText("wrong, used or expired");
});

test("an award appears on the preview's leaderboard", async ({ page, organization, openApp }) => {
  await hireEmployee(organization.owner, organization.restaurant.id);
  await openApp(organization.owner, "/display");
  await page.getByRole("button", { name: "Give the first award" }).click();
  await selectOption(page, "Person", "Lucía Ortega");
  await page.getByLabel("Points", { exact: true }).fill("25");
  await page.getByLabel("Reason").fill("Covered a shift");
  await page.getByRole("button", { name: "Award", exact: true }).click();

  await expect(page.getByRole("article")).toContainText("Lucía O.1st25points");
});

test("a revoked screen returns to the pair form and forgets its feed", async ({ page, server, organization }) => {
  await page.clock.install();
  const device = await pairScreen(page, server, organization);
  await organization.owner.post(`/display-devices/${device.id}/void`, { reason: "Sold" });
  await page.clock.fastForward(MINUTE_MS);

  await expect(page.getByLabel("Pair code")).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.getItem("display:feed"))).toBeNull();
});

test("display mode in a manager's browser exits to their session", async ({ page, server, organization, openApp }) => {
  await openApp(organization.owner, "/inbox");
  await pairScreen(page, server, organization);
  await page.getByRole("button", { name: "Display options" }).click();
  await page.getByRole("button", { name: "Exit display mode" }).click();

  await expect(page.getByRole("tab", { name: "Messages" })).toBeVisible();
});

test("72 hours with hung requests, a broken image and an expiring post never blank or stop the rotation", async ({
  page,
  server,
  organization,
}) => {
  const { owner, restaurant } = organization;
  const { id: employeeId } = await hireEmployee(owner, restaurant.id);
  await owner.post("/point-entries", { nodeId: restaurant.id, employeeId, points: 10, reason: "Helpful" });
  const { url: imageUrl } = await owner.post("/media", buildUpload("broken.txt", "not an image"));
  await createPost(organization, { text: "The last post", imageUrl, to: new Date(Date.now() + 61 * HOUR_MS) });
  await page.clock.install();
  await pairScreen(page, server, organization);
  await page.route("**/display/feed", () => {});
  await page.clock.pauseAt(Date.now() + 5 * MINUTE_MS);
  await page.getByRole("button", { name: "Leaderboard" }).click();

  // Each jump fires the pending rotation timer once, so the two slides alternate until the post expires.
  for (let hourCount = 6; hourCount <= 72; hourCount += 6) {
    await page.clock.fastForward(6 * HOUR_MS);
    const showsPost = hourCount < 61 && hourCount % 12 === 6;
    await expect(page.getByRole("article").getByText(showsPost ? "The last post" : "Leaders")).toBeVisible();
  }
  await expect(page.getByRole("status")).toContainText("Offline");
  await expect(page.getByRole("button", { name: "Recognition" })).toHaveCount(0);
});

test("a Wi-Fi sign-in page does not replace the feed, and the badge clears afterwards", async ({
  page,
  server,
  organization,
}) => {
  await createPost(organization, { text: "Well done" });
  await page.clock.install();
  await pairScreen(page, server, organization);
  await page.route("**/display/feed", (route) => route.fulfill({ contentType: "text/html", body: "Accept the terms" }));
  await page.clock.fastForward(MINUTE_MS);
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await expect(page.getByRole("article")).toContainText("Well done");

  await page.unrouteAll();
  await page.clock.fastForward(MINUTE_MS);
  await expect(getVisibleText(page, "Offline")).toHaveCount(0);
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("a screen that restarts while the server is unreachable shows the last feed, its photo and the badge", async ({
    page,
    context,
    server,
    organization,
  }) => {
    const photo = await sharp({ create: { width: 40, height: 30, channels: 3, background: "teal" } })
      .jpeg()
      .toBuffer();
    const { url: imageUrl } = await organization.owner.post("/media", buildUpload("photo.jpg", photo));
    await createPost(organization, { text: "Well done", imageUrl });
    await pairScreen(page, server, organization);
    const storedPhoto = page.locator("img[src^='blob:']");
    await storedPhoto.waitFor();
    await waitForOfflineShell(page);

    await context.setOffline(true);
    await page.reload();

    await expect(page.getByRole("article")).toContainText("Well done");
    await expect(page.getByRole("status")).toContainText("Offline");
    await expect(storedPhoto).toHaveJSProperty("naturalWidth", 40);
  });
});
