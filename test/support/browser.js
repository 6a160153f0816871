import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  return executablePath;
};

export const buildLaunchOptions = () => ({ executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] });

/** Signs in through the screens. */
export const signInWithCode = async (page, server, email) => {
  await page.getByLabel("Email").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Code", { exact: true }).waitFor();
  await page.getByLabel("Code", { exact: true }).fill(server.mailbox.readCode(email));
  await page.getByRole("button", { name: "Sign in" }).click();
};

/** Opens the app at `path` as the API client `client`, by storing its session as a completed sign-in would. */
export const openAppAs = async (page, server, client, path = "/") => {
  const session = { ...(await client.get("/auth/session")), status: "member" };
  const root = JSON.stringify({ session: JSON.stringify(session), _persist: '{"version":1,"rehydrated":true}' });
  await page.goto(`${server.url}/app/manifest.json`);
  await page.evaluate((values) => Object.assign(localStorage, values), {
    "token.user": client.token,
    "persist:root": root,
  });
  await page.goto(`${server.url}/app${path}`);
};

/** Chooses `optionName` in the SelectField labelled `label`. */
export const selectOption = async (page, label, optionName) => {
  await page
    .getByRole("button", { name: `${label}:` })
    .last()
    .click();
  const dialog = page.getByRole("dialog", { name: label, exact: true }).filter({ has: page.getByRole("listbox") });
  await page.getByRole("listbox").waitFor();
  if (await dialog.getByLabel("Search").isVisible()) await dialog.getByLabel("Search").fill(optionName);
  await page.getByRole("option", { name: optionName }).first().click();
};

/** Like page.getByText, without the text of inactive screens, which stay mounted and hidden. */
export const getVisibleText = (page, text, options) => page.getByText(text, options).filter({ visible: true });

/**
 * Scrolls the list around `row`, follows `link` at once, and goes back just after the list has reported the end of that
 * scroll. It runs in the page, because Playwright's own steps are too slow to keep that order.
 */
export const visitDuringScroll = async (row, link) =>
  row.evaluate(
    async (rowElement, linkElement) => {
      const wait = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));
      const findBackButton = () =>
        [...document.querySelectorAll("[aria-label=Back]")].find((button) => button.checkVisibility());
      let list = rowElement;
      while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
      list.scrollTop -= 1;
      await new Promise((resolve) => list.addEventListener("scroll", resolve, { once: true }));
      linkElement.click();
      do await wait(100);
      while (list.checkVisibility() || !findBackButton());
      findBackButton().click();
      // A list acts on a scroll event again after 100 ms.
      await wait(300);
    },
    await link.elementHandle(),
  );

/** Opens `path` without reloading the app, as the browser's history buttons do. */
export const navigateInApp = (page, path) =>
  page.evaluate(async (url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, `/app${path}`);

/** Resolves once the screen shows its title and no spinner. */
export const waitForScreen = (page) =>
  page.waitForFunction(() => {
    const isShown = (selector) => [...document.querySelectorAll(selector)].some((element) => element.checkVisibility());
    return isShown("h1") && !isShown("[aria-label=Loading]");
  });

/** Resolves once the service worker controls the page, after which it can reload with no network. */
export const waitForOfflineShell = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
