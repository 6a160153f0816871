import { waitForOfflineShell } from "../support/browser.js";
import { createWorkplace } from "../support/timekeeping.js";
import { expect, test } from "./fixtures.js";

const PIN = "4826";

test.use({ serviceWorkers: "allow" });

const pairKiosk = async (page, server) => {
  const workplace = await createWorkplace(server);
  const { owner, employee, restaurant } = workplace;
  await owner.put(`/employees/${employee.id}/pin`, { pin: PIN });
  const { pairCode } = await owner.post("/display-devices", { nodeId: restaurant.id, kind: "kiosk" });
  // Browsers omit these on plain HTTP, except on the loopback address that the tests use.
  await page.addInitScript(() => {
    delete Crypto.prototype.subtle;
    delete Crypto.prototype.randomUUID;
  });
  await page.goto(`${server.url}/app/kiosk`);
  await page.getByRole("textbox").fill(pairCode);
  await page.getByRole("textbox").press("Enter");
  await expect(page.getByRole("button", { name: "Ana Ruiz" })).toBeVisible();
  return workplace;
};

const enterPin = async (page, pin) => {
  for (const digit of pin) await page.getByRole("button", { name: digit, exact: true }).click();
};

test("a kiosk refuses a wrong PIN, punches with the right one and then locks", async ({ page, server }) => {
  await page.clock.install();
  const { owner } = await pairKiosk(page, server);
  await page.getByRole("button", { name: "Ana Ruiz" }).click();
  await enterPin(page, "1111");
  await expect(page.getByText("Wrong PIN")).toBeVisible();

  await enterPin(page, PIN);
  await expect(page.getByRole("button", { name: "Punch Out" })).toBeDisabled();
  await page.getByRole("button", { name: "Punch In" }).click();
  await expect
    .poll(() => owner.get("/punches"))
    .toMatchObject({ data: [{ type: "in", source: "kiosk", held: false }] });

  await page.clock.fastForward(6000);
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("offline kiosk punches survive a reload, store no PIN and are checked at sync", async ({
  page,
  context,
  server,
}) => {
  const { owner } = await pairKiosk(page, server);
  await waitForOfflineShell(page);
  await context.setOffline(true);
  for (const [pin, action] of [
    [PIN, "Punch In"],
    ["1111", "Punch Out"],
  ]) {
    await page.getByRole("button", { name: "Ana Ruiz" }).click();
    await enterPin(page, pin);
    await page.getByRole("button", { name: action }).click();
    await expect(page.getByText(/^Punched (in|out)$/)).toBeVisible();
    await page.reload();
  }
  await expect(page.getByText("2 punches are saved on this tablet")).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage).join())).not.toMatch(new RegExp(`[":]${PIN}[",:}]`));

  await context.setOffline(false);
  await expect
    .poll(async () => (await owner.get("/punches")).data.map(({ type, heldReason }) => [type, heldReason]))
    .toEqual([
      ["out", "wrongPin"],
      ["in", null],
    ]);
});
