import sharp from "sharp";
import { getVisibleText, openAppAs, visitDuringScroll, waitForOfflineShell } from "../support/browser.js";
import { startServerProcess } from "../support/serverProcess.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { createTeam, listTexts, postMessage } from "../server/messages/fixtures.js";
import { expect, test as base } from "./fixtures.js";

const test = base.extend({
  team: async ({ server }, provide) => provide(await createTeam(server)),
  /** The production entry in another process, on the same database. */
  secondServer: async ({ server }, provide) => {
    const smtp = await startSmtpServer();
    const secondServer = await startServerProcess({ databaseUrl: server.databaseUrl, smtp });
    await provide(secondServer);
    await secondServer.stop({ signal: "SIGKILL" });
    await smtp.stop();
  },
});

const getMessage = (page, text) => page.getByRole("log").getByText(text, { exact: true });

const sendText = async (page, text) => {
  await page.getByLabel("Write a message").fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
};

test("two browsers chat through two server processes", async ({ page, browser, openApp, team, secondServer }) => {
  const crewPage = await browser.newPage({ serviceWorkers: "block" });
  const path = `/messages/${team.direct.id}`;
  await Promise.all([openApp(team.manager, path), openAppAs(crewPage, secondServer, team.crew, path)]);

  await sendText(crewPage, "Can I start at five?");
  await expect(getMessage(page, "Can I start at five?")).toBeVisible();
  await sendText(page, "Yes");
  await expect(getMessage(crewPage, "Yes")).toBeVisible();
  await expect(getMessage(page, "Yes")).toHaveCount(1);
  await crewPage.close();
});

test("the tab counts unread messages live, until they are read", async ({ page, openApp, team }) => {
  await postMessage(team.manager, team.direct, "First");
  await openApp(team.crew, "/messages");
  const tab = page.getByRole("tab", { name: "Messages" });
  await expect(tab).toContainText("1");
  await postMessage(team.manager, team.direct, "Second");
  await expect(tab).toContainText("2");

  await page.getByRole("button", { name: "Test manager, 2 unread" }).click();
  await expect(tab).not.toContainText(/\d/);
  await expect.poll(async () => (await team.crew.get("/dashboard")).unreadMessages).toBe(0);
});

test("a crew member creates a group and sends a photo to it", async ({ page, openApp, team }) => {
  await openApp(team.crew, "/messages");
  await page.getByRole("button", { name: "New message" }).first().click();
  await page.getByRole("button", { name: "New group" }).click();
  await page.getByLabel("Group name").fill("Closers");
  await page.getByRole("checkbox", { name: "Test manager" }).click();
  await page.getByRole("button", { name: "Create group" }).click();

  await page.getByRole("button", { name: "Add photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from photos" }).click();
  const buffer = await sharp({ create: { width: 40, height: 30, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  await (await fileChooser).setFiles({ name: "photo.png", mimeType: "image/png", buffer });
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(getMessage(page, "Sent")).toBeVisible();

  const group = (await team.manager.get("/channels")).data.find((channel) => channel.name === "Closers");
  await expect.poll(async () => (await team.manager.sendRequest("GET", group.lastMessage.imageUrl)).status).toBe(200);
});

test("scrolling up loads older messages", async ({ page, openApp, team }) => {
  for (let index = 1; index <= 60; index += 1) await postMessage(team.manager, team.direct, `Message ${index}`);
  await openApp(team.crew, `/messages/${team.direct.id}`);
  await getMessage(page, "Message 60").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getMessage(page, "Message 1")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test("a reader who opens the details during a scroll can still jump to the newest", async ({ page, openApp, team }) => {
  for (let index = 1; index <= 15; index += 1) await postMessage(team.manager, team.direct, `Message ${index}\n\n\n.`);
  await openApp(team.crew, `/messages/${team.direct.id}`);
  const olderMessage = getMessage(page, "Message 3 .");
  await olderMessage.scrollIntoViewIfNeeded();

  await visitDuringScroll(olderMessage, page.getByRole("button", { name: "Details" }));

  await expect(olderMessage).toBeInViewport();
  await expect(page.getByRole("button", { name: "Go to the newest message" })).toBeVisible();
});

test("an arriving message does not move a reader who has scrolled back", async ({ page, openApp, team }) => {
  for (let index = 1; index <= 15; index += 1) await postMessage(team.manager, team.direct, `Message ${index}\n\n\n.`);
  await openApp(team.crew, `/messages/${team.direct.id}`);
  const olderMessage = getMessage(page, "Message 3 .");
  const jumpButton = page.getByRole("button", { name: "Go to the newest message" });
  await olderMessage.scrollIntoViewIfNeeded();
  await expect(jumpButton).toBeVisible();
  const expectedBox = await olderMessage.boundingBox();

  await postMessage(team.manager, team.direct, "Newest");
  await expect(jumpButton).toContainText("1");
  expect(await olderMessage.boundingBox()).toEqual(expectedBox);

  await jumpButton.click();
  await expect(getMessage(page, "Newest")).toBeInViewport();
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("a message written offline is pending across a reload, and both sides catch up", async ({
    page,
    context,
    openApp,
    team,
  }) => {
    await postMessage(team.manager, team.direct, "Before the outage");
    await openApp(team.crew, `/messages/${team.direct.id}`);
    await expect(getMessage(page, "Before the outage")).toBeVisible();
    await waitForOfflineShell(page);

    await context.setOffline(true);
    await page.reload();
    await sendText(page, "Written offline");
    await expect(getVisibleText(page, "Pending")).toBeVisible();
    await page.reload();
    await expect(page.getByRole("log")).toContainText(/Written offline.*Pending.*Before the outage/);

    await postMessage(team.manager, team.direct, "Missed");
    await context.setOffline(false);
    await expect(getMessage(page, "Missed")).toBeVisible();
    await expect(getVisibleText(page, "Pending")).toHaveCount(0);
    expect(await listTexts(team.manager, team.direct)).toEqual(["Before the outage", "Missed", "Written offline"]);
  });
});
