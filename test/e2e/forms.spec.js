import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { getVisibleText, selectOption, waitForOfflineShell } from "../support/browser.js";
import { assignForm, COOLER_FIELD, createPhotoBytes, submitForm } from "../support/forms.js";
import { capturePrintout } from "../support/printing.js";
import { expect, test } from "./fixtures.js";

const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

const getTextbox = (page, name) => page.getByRole("textbox", { name, exact: true });

const choosePhoto = async (page, buttonName) => {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name: "shelf.png", mimeType: "image/png", buffer: await createPhotoBytes() });
};

const drawSignature = async (page) => {
  await getButton(page, "Sign").click();
  const { x, y } = await page.getByRole("img", { name: "Signature box" }).boundingBox();
  await page.mouse.move(x + 30, y + 120);
  await page.mouse.down();
  await page.mouse.move(x + 110, y + 40, { steps: 4 });
  await page.mouse.move(x + 240, y + 140, { steps: 4 });
  await page.mouse.up();
  await getButton(page, "Use signature").click();
};

test("a negative reading typed with a decimal comma is stored as a number", async ({ page, organization, openApp }) => {
  const { id } = await assignForm(organization);
  await openApp(organization.owner, `/forms/fill?id=${id}`);
  await getTextbox(page, "Cold hold").pressSequentially("-3,5");
  await getButton(page, "Submit").click();

  await expect
    .poll(() => organization.owner.get(`/form-assignments/${id}`))
    .toMatchObject({ answers: { coldHold: "-3.5" } });
});

test("a starter is edited, reordered and assigned as a daily repeat", async ({
  page,
  organization: { owner },
  openApp,
}) => {
  await openApp(owner, "/forms");
  await getButton(page, "Start from a ready-made form").click();
  await page.getByRole("option", { name: "Food safety check (°C)" }).click();
  await getButton(page, "Edit: Hot hold: steam table").click();
  await getTextbox(page, "Minimum").fill("63");
  await getButton(page, "Move up: Hot hold: steam table").click();
  await expect(getTextbox(page, "Maximum")).toHaveValue("");
  await getButton(page, "Save").click();

  await getButton(page, "Assign").click();
  await page.getByRole("radio", { name: "Daily" }).click();
  await page.getByLabel("Due time").fill("14:30");
  await page.getByRole("checkbox", { name: "Test Owner" }).click();
  await getButton(page, "Assign").click();
  await expect(page.getByText("Repeat saved")).toBeVisible();

  const [{ fields }] = (await owner.get("/form-templates")).data;
  expect(fields.slice(0, 2)).toMatchObject([
    { key: "hotHold", min: "63", max: null },
    { key: "coldHold", min: null, max: "5" },
  ]);
  expect((await owner.get("/form-repeats")).data).toMatchObject([{ times: ["14:30"], assigneeIds: [owner.user.id] }]);
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("a cooler check that crew fail offline ends in a resolved repair", async ({
    page,
    context,
    organization,
    openApp,
  }) => {
    const { owner, restaurant, addUser } = organization;
    const fields = [
      { key: "labels", type: "yesNo", label: "Food is labelled", required: true },
      COOLER_FIELD,
      { key: "notes", type: "text", label: "Notes" },
      { key: "shelf", type: "photo", label: "Shelf" },
      { key: "signature", type: "signature", label: "Signature", required: true },
      { key: "cleanliness", type: "rating", label: "Cleanliness", min: 3 },
    ];
    const manager = await addUser("manager");
    const asset = await owner.post("/assets", { nodeId: restaurant.id, name: "Walk-in cooler" });
    const { id } = await assignForm(organization, { template: { fields } });
    await openApp(await addUser("crew"), "/forms");
    await expect(page.getByRole("button", { name: "Line check" })).toBeVisible();
    await waitForOfflineShell(page);

    await test.step("fill in offline, with a restart", async () => {
      await context.setOffline(true);
      await page.getByRole("button", { name: "Line check" }).click();
      await page.getByRole("radio", { name: "Yes" }).click();
      await getTextbox(page, "Cold hold").fill("47");
      await getTextbox(page, "What did you do about it?").fill("Moved the dairy");
      await getTextbox(page, "Notes").fill("Fan is silent");
      await getButton(page, "Add photo").click();
      await choosePhoto(page, "Choose from photos");
      await drawSignature(page);
      await expect(getButton(page, "Remove signature")).toBeVisible();
      await page.reload();
      await page.getByRole("radio", { name: "4 stars" }).click();
      await getButton(page, "Submit").click();
      await expect(getVisibleText(page, "83.33%")).toBeVisible();
    });

    await test.step("report the repair offline, then sync", async () => {
      await getButton(page, "Report repair").click();
      await selectOption(page, "Equipment", "Walk-in cooler");
      await getButton(page, "Send report").click();
      await expect(getVisibleText(page, "Repair: Walk-in cooler")).toBeVisible();
      await context.setOffline(false);
      await expect(page.getByRole("img", { name: "Waiting to sync" })).toHaveCount(0);
    });

    await test.step("resolve it as the manager", async () => {
      await openApp(manager, "/inbox");
      await page.getByRole("button", { name: "reported a repair: Walk-in cooler" }).click();
      await getButton(page, "Assign").click();
      await getTextbox(page, "Outside vendor").fill("Polar Refrigeration");
      await getButton(page.getByRole("dialog"), "Assign").click();
      await getButton(page, "Start work").click();
      await getButton(page, "Resolve").click();
      await getTextbox(page, "Cost").fill("245.50");
      await getButton(page.getByRole("dialog"), "Resolve").click();
      await expect(getVisibleText(page, "It cost $245.50.")).toBeVisible();
    });

    const result = await owner.get(`/form-assignments/${id}`);
    expect(result).toMatchObject({
      answers: { labels: true, coldHold: "47", notes: "Fan is silent", cleanliness: 4 },
      correctiveActions: { coldHold: "Moved the dairy" },
      tickets: [{ fieldKey: "coldHold", status: "resolved" }],
    });
    expect((await owner.get(`/assets/${asset.id}`)).lifetimeSpend).toBe("245.50");
    expect((await owner.get(`${result.answers.shelf}/link`)).contentType).toBe("image/jpeg");
    const signature = await owner.sendRequest("GET", result.answers.signature);
    const [red] = (await sharp(signature.bytes).stats()).channels;
    expect([signature.headers["content-type"], red.min < 100, red.max]).toEqual(["image/png", true, 255]);
  });
});

test("a refused camera leads to the file picker, and a required photo blocks submit until it is uploaded", async ({
  page,
  context,
  organization,
  openApp,
}) => {
  const fields = [{ key: "shelf", type: "photo", label: "Shelf", required: true }];
  const { id } = await assignForm(organization, { template: { fields } });
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
  });
  await openApp(organization.owner, `/forms/fill?id=${id}`);
  await getButton(page, "Add photo").click();
  await context.setOffline(true);
  await getButton(page, "Use the camera").click();
  await choosePhoto(page, "Choose a file");
  await expect(getButton(page, "Submit")).toBeDisabled();

  await context.setOffline(false);
  await getButton(page, "Submit").click();
  await expect(page.getByRole("img", { name: "Synced" })).toBeVisible();
});

test("offline answers become a separate result when a colleague has submitted first", async ({
  page,
  context,
  organization,
  openApp,
}) => {
  const { owner } = organization;
  const assignment = await assignForm(organization);
  await openApp(await organization.addUser("crew"), `/forms/fill?id=${assignment.id}`);
  await getTextbox(page, "Cold hold").fill("39");
  await context.setOffline(true);
  await getButton(page, "Submit").click();
  await submitForm(owner, assignment, { coldHold: 37 });

  await context.setOffline(false);
  await getButton(page, "Open my answers").click();
  await expect(page.getByText("as a separate result")).toBeVisible();
  await getButton(page, "Submit").click();
  const listReadings = async () =>
    (await owner.get("/form-assignments")).data.map(({ answers }) => answers.coldHold).sort();
  await expect.poll(listReadings).toEqual(["37", "39"]);
});

test("the inspection log prints and exports the corrective action", async ({ page, organization, openApp }) => {
  const correctiveActions = { coldHold: "Discarded <b>milk</b>" };
  await submitForm(organization.owner, await assignForm(organization), { coldHold: 45 }, { correctiveActions });
  await openApp(organization.owner, "/forms/log");

  const printout = await capturePrintout(page, "Print");
  await expect(printout.locator("td")).toHaveText([
    "Cold hold",
    "45 °F",
    "41 °F or less",
    "Failed",
    "Discarded <b>milk</b>",
  ]);

  const download = page.waitForEvent("download");
  await getButton(page, "Export CSV").click();
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "Cold hold,45,°F,41 °F or less,Failed,Discarded <b>milk</b>",
  );
});
