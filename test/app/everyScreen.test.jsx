import { screen, waitFor } from "@testing-library/react-native";
import { createTokenStorage } from "#src/services/tokenStorage.js";
import { createApiClient } from "../../dev/apiClient.js";
import { renderApp } from "./support/renderApp.jsx";

const { url: serverUrl, session, deviceTokens, paths } = JSON.parse(process.env.DEMO_SERVER);

// The presets replace XMLHttpRequest, so requests go through Node's HTTP client.
const dataAccess = {
  onStatusChange: () => {},
  sendRequest: async ({ method = "GET", url, params, body, token }) => {
    const response = await createApiClient(serverUrl, token).sendRequest(method, url, { query: params, body });
    return response.status < 400 ? { data: response.body } : { problem: response.body };
  },
};

let messages;
beforeEach(() => {
  messages = [];
  // React Navigation's drawer triggers this deprecation warning when it is imported.
  const recordMessage = (...parts) =>
    String(parts[0]).startsWith("InteractionManager") || messages.push(parts.join(" "));
  for (const level of ["error", "warn"]) jest.spyOn(console, level).mockImplementation(recordMessage);
});

/** On a phone, a string outside a Text component is a crash. Browsers tolerate it. */
const listBareStrings = (node, parentType) => {
  if (typeof node === "string") return /Text|TSpan/.test(parentType) ? [] : [node];
  return (node.children ?? []).flatMap((child) => listBareStrings(child, node.type));
};

const expectCleanRender = () => {
  expect(messages).toEqual([]);
  expect([screen.toJSON()].flat().flatMap((node) => listBareStrings(node))).toEqual([]);
};

test.each(paths.map((path) => [path.replace(/[0-9a-f-]{36}/, ":id"), path]))("%s renders", async (_name, location) => {
  await renderApp({ dataAccess, session, location });
  await screen.findAllByRole("heading");
  await waitFor(() => expect(screen.queryAllByLabelText("Loading").length).toBe(0));

  expectCleanRender();
});

test.each(Object.keys(deviceTokens))("a paired %s starts in its own mode", async (kind) => {
  await createTokenStorage(kind).writeToken(deviceTokens[kind]);
  await renderApp({ dataAccess });
  await screen.findAllByText(/Canal Street/);
  await createTokenStorage(kind).removeToken();

  expectCleanRender();
});
