import { getVisibleText, signInWithCode, waitForOfflineShell } from "../support/browser.js";
import { assignForm, createPhotoBytes } from "../support/forms.js";
import { expect, test } from "./fixtures.js";

const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

const getPendingMarker = (page) => page.getByRole("img", { name: "Waiting to sync" });

/** Reads the only file in the browser's upload queue, as `{ mediaId, bytes }`. */
const readQueuedFile = async (page) => {
  const { key, bytes } = await page.evaluate(async () => {
    const awaitResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await awaitResult(indexedDB.open("keyval-store"))).transaction("keyval").objectStore("keyval");
    const [keys, blobs] = await Promise.all([store.getAllKeys(), store.getAll()].map(awaitResult));
    return { key: keys[0], bytes: [...new Uint8Array(await blobs[0].arrayBuffer())] };
  });
  return { mediaId: key.replace("upload:", ""), bytes: Buffer.from(bytes) };
};

const signOut = async (page, confirmLabel) => {
  await getButton(page, "Menu").click();
  await getButton(page.getByRole("navigation"), "Settings").click();
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), confirmLabel).click();
};

test("the next user of a device neither sees nor sends the previous user's work", async ({
  page,
  server,
  organization,
  openApp,
}) => {
  const [firstUser, secondUser] = [await organization.addUser("crew"), await organization.addUser("crew")];
  await assignForm(organization, { assigneeId: firstUser.user.id });
  await openApp(firstUser, "/");
  await expect(getVisibleText(page, "Line check")).toBeVisible();
  await page.route("**/punches/sync", (route) => route.abort());
  await getButton(page, "Punch In").click();
  await expect(getVisibleText(page, "1 waiting to sync")).toBeVisible();
  await signOut(page, "Sign out anyway");

  await page.unrouteAll();
  // Without a response, the list could only come from the first user's cache.
  await page.route("**/form-*", (route) => route.abort());
  await signInWithCode(page, server, secondUser.user.email);
  await expect(getButton(page, "Punch In")).toBeEnabled();
  await expect(page.getByText(/Line check|waiting to sync/)).toHaveCount(0);
  expect((await organization.owner.get("/punches")).data).toEqual([]);

  await openApp(await server.signIn(firstUser.user.email), "/");
  await expect.poll(async () => (await organization.owner.get("/punches")).data).toMatchObject([{ type: "in" }]);
  expect((await secondUser.get("/time-clock")).lastPunch).toBeNull();
});

test("a punch that full storage refuses shows an error and is not shown as saved", async ({
  page,
  organization: { owner },
  openApp,
}) => {
  await openApp(owner, "/time-clock");
  await expect(getButton(page, "Punch In")).toBeEnabled();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The quota has been exceeded", "QuotaExceededError");
    };
  });
  await getButton(page, "Punch In").click();

  await expect(getVisibleText(page, "Not saved: this device's storage is full")).toBeVisible();
  await expect(getButton(page, "Punch Out")).toBeDisabled();
  await expect(getPendingMarker(page)).toHaveCount(0);
  expect((await owner.get("/punches")).data).toEqual([]);
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("a photo attached offline survives a reload and arrives byte for byte", async ({
    page,
    context,
    organization,
    openApp,
  }) => {
    const fields = [{ key: "shelf", type: "photo", label: "Shelf" }];
    const { id } = await assignForm(organization, { template: { fields } });
    await openApp(organization.owner, `/forms/fill?id=${id}`);
    await getButton(page, "Add photo").click();
    await waitForOfflineShell(page);
    await context.setOffline(true);
    const fileChooser = page.waitForEvent("filechooser");
    await getButton(page, "Choose from photos").click();
    await (await fileChooser).setFiles({ name: "shelf.png", mimeType: "image/png", buffer: await createPhotoBytes() });
    await expect(getPendingMarker(page)).toBeVisible();
    const { mediaId, bytes } = await readQueuedFile(page);

    await page.reload();
    await expect(getPendingMarker(page)).toBeVisible();
    await context.setOffline(false);

    await expect(getPendingMarker(page)).toHaveCount(0);
    const stored = await organization.owner.sendRequest("GET", `/media/${mediaId}`);
    expect(Buffer.from(stored.bytes).toString("hex")).toBe(bytes.toString("hex"));
  });
});
