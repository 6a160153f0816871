import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { format } from "node:util";
import { groupBy } from "#core/common/collections.js";
import { createTokenStorage } from "#src/services/tokenStorage.js";
import { createApiClient } from "../../dev/apiClient.js";
import { renderApp } from "./support/renderApp.jsx";

const { url: serverUrl, session, deviceTokens, paths } = JSON.parse(process.env.DEMO_SERVER);
const pathsByModule = groupBy(paths, (path) => path.split(/[/?]/)[1] || "dashboard");

// The presets replace XMLHttpRequest, so requests go through Node's HTTP client.
const createDemoDataAccess = () => {
  const dataAccess = {
    pendingCount: 0,
    onStatusChange: () => {},
    sendRequest: async ({ method = "GET", url, params, body, token }) => {
      dataAccess.pendingCount += 1;
      const response = await createApiClient(serverUrl, token).sendRequest(method, url, { query: params, body });
      dataAccess.pendingCount -= 1;
      if (response.status < 400) return { data: response.body };
      console.error(`${method} ${url} answered ${response.status}`);
      return { problem: response.body };
    },
  };
  return dataAccess;
};

let messages;
beforeEach(() => {
  messages = [];
  for (const level of ["error", "warn"]) {
    jest.spyOn(console, level).mockImplementation((...parts) => messages.push(format(...parts)));
  }
});

afterEach(() => Promise.all(Object.keys(deviceTokens).map((kind) => createTokenStorage(kind).removeToken())));

/** Lists the native views under `node`, itself included. */
const listViews = (node) => (node?.type ? [node, ...(node.children ?? []).flatMap(listViews)] : []);

const listRenderedViews = () => [screen.toJSON()].flat().flatMap(listViews);

/** On a phone, a string outside a Text component is a crash. Browsers tolerate it. */
const listBareStrings = () =>
  listRenderedViews()
    .filter((view) => !/Text|TSpan/.test(view.type))
    .flatMap((view) => view.children ?? [])
    .filter((child) => typeof child === "string");

const waitUntilLoaded = (dataAccess) =>
  waitFor(() => {
    if (dataAccess.pendingCount > 0) throw new Error(`${dataAccess.pendingCount} requests are pending`);
    if (listRenderedViews().some((view) => view.type === "ActivityIndicator")) throw new Error("A spinner is shown");
  });

/** Charts, the hierarchy and the display render their content only after a layout event. */
const emitLayoutEvents = () =>
  act(async () => {
    const event = { persist: () => {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };
    for (const view of listRenderedViews()) if (view.type === "View") view.props.onLayout?.(event);
  });

const expectCleanRender = (location) =>
  expect({ location, messages, bareStrings: listBareStrings() }).toEqual({ location, messages: [], bareStrings: [] });

test.each([...pathsByModule])("every screen of %s renders the demo's data", async (_module, locations) => {
  const dataAccess = createDemoDataAccess();
  await renderApp({ dataAccess, session, location: locations[0] });

  for (const [index, location] of locations.entries()) {
    if (index > 0) await act(async () => router.replace(location));
    await waitUntilLoaded(dataAccess);
    await emitLayoutEvents();

    expectCleanRender(location);
    expect(listRenderedViews().at(-1).children).toEqual([location.split("?")[0]]);
  }
});

test.each(Object.keys(deviceTokens))("a paired %s starts in its own mode", async (kind) => {
  const dataAccess = createDemoDataAccess();
  await createTokenStorage(kind).writeToken(deviceTokens[kind]);
  await renderApp({ dataAccess });
  await waitFor(async () => {
    await emitLayoutEvents();
    expect(screen.queryAllByText(/Canal Street/).length).toBeGreaterThan(0);
  });

  expectCleanRender(kind);
});
