import { getVisibleText, selectOption } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

const FILE = { name: "handbook.txt", mimeType: "text/plain", buffer: Buffer.from("Wash your hands.") };
const CORRUPT_PHOTO = { name: "menu.jpg", mimeType: "image/jpeg", buffer: Buffer.from("ffd8ffe000104a464946", "hex") };

const uploadFile = async (page, file = FILE) => {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Upload", exact: true }).click();
  await (await chooser).setFiles(file);
};

test("a file that is added offline uploads later and then opens", async ({ page, context, organization, openApp }) => {
  await openApp(await organization.addUser("manager"), "/files");
  await expect(page.getByRole("button", { name: "Upload a file" })).toBeVisible();

  await context.setOffline(true);
  await uploadFile(page);
  await expect(page.getByRole("progressbar", { name: "Upload: handbook.txt" })).toBeVisible();
  await context.setOffline(false);

  const opening = context.waitForEvent("request", (request) => request.url().includes("/content?"));
  await page.getByRole("button", { name: /handbook.txt 1 KB/ }).click();
  const response = await fetch((await opening).url());
  expect(await response.text()).toBe("Wash your hands.");
});

test("a link is added, renamed, moved to a new folder and found by search", async ({ page, organization, openApp }) => {
  await openApp(organization.owner, "/files");
  await page.getByRole("button", { name: "New folder" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Training");
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: "Add link" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Course");
  await page.getByLabel("Web address").fill("ftp://example.com");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Enter a web address that starts with")).toBeVisible();
  await page.getByLabel("Web address").fill("example.com/course");
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: "Rename, move or remove Course" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Food handler course");
  await selectOption(page, "Folder", "Training");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Training 1 item" }).click();
  await expect(getVisibleText(page, "Food handler course")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("textbox", { name: "Search all folders" }).fill("handler");
  await expect(getVisibleText(page, "Training · example.com")).toBeVisible();
});

test("discarding a refused upload removes its item", async ({ page, organization, openApp }) => {
  const listItems = async () => (await organization.owner.get("/shared-items")).data;
  await openApp(await organization.addUser("manager"), "/files");
  await uploadFile(page, CORRUPT_PHOTO);
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await expect.poll(listItems).toHaveLength(1);

  await page.getByRole("button", { name: "Review" }).click();
  await page.getByRole("button", { name: "Discard" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();

  await expect.poll(listItems).toEqual([]);
});
