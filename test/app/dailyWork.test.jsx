import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { PERMISSIONS } from "#core/organization/permissions.js";
import { createMemoryDataAccess } from "./support/memoryDataAccess.js";
import { renderApp } from "./support/renderApp.jsx";

const nodeId = randomUUID();
const itemId = randomUUID();
const restaurant = {
  id: nodeId,
  type: "restaurant",
  name: "Main Street",
  timezone: "America/New_York",
  path: [nodeId],
};
const session = {
  token: "token",
  user: { id: randomUUID(), displayName: "Test Owner", nodeId },
  role: { key: "owner", name: "Owner", permissions: PERMISSIONS },
  scope: { nodeId, nodeIds: [nodeId], nodes: [restaurant] },
  organization: { name: "Test Group", currency: "USD", workweekStartDay: 1 },
};

const createStore = (responses) =>
  createMemoryDataAccess({
    nodeIds: [nodeId],
    records: {
      items: [
        {
          id: itemId,
          nodeId,
          name: "Tomatoes",
          unit: "lb",
          unitCost: "2",
          parLevel: "0",
          onHand: "10",
          value: "20.00",
          storageArea: "Walk-in",
          lastCountAt: "2026-01-05T12:00:00.000Z",
        },
      ],
    },
    responses: {
      "/auth/options": { sms: false },
      "/auth/request-code": "",
      "/auth/verify": { token: "token", user: null },
      "/auth/session": session,
      "/organizations": session,
      "/time-clock": { punches: [] },
      "/insights": { data: [], checks: [] },
      "/dashboard": { laborPct: "0.00", labor: {}, foodCostPct: "0.00", foodCost: {} },
      ...responses,
    },
  });

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

const typeText = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test("a new email creates an organization and sees zeros on the dashboard", async () => {
  let serverSession = { user: null };
  const createOrganization = () => (serverSession = session);
  await renderApp({
    dataAccess: createStore({ "/auth/session": () => serverSession, "/organizations": createOrganization }),
  });
  await typeText("Email", "owner@example.com");
  await pressButton("Send code");
  await typeText("Code", "123456");
  await pressButton("Sign in");
  for (const label of ["Your name", "Organization name", "First restaurant"]) await typeText(label, "Test");
  await pressButton("Create organization");

  expect(await screen.findAllByText("0.00%")).toHaveLength(2);
});

test("a count of 8 against 10 shows a loss of 4.00 and is submitted", async () => {
  const store = createStore();
  await renderApp({ dataAccess: store, session, location: "/inventory/count" });
  await typeText("Tomatoes", "8");
  await pressButton("Review and submit");
  expect(await screen.findAllByText("−$4.00")).not.toHaveLength(0);

  await pressButton("Submit count");

  await waitFor(() =>
    expect(store.listRecords("counts")).toMatchObject([{ status: "submitted", lines: [{ itemId, counted: "8" }] }]),
  );
});

test("waste logged offline shows its cost with the pending badge", async () => {
  const store = createStore();
  await renderApp({ dataAccess: store, session, location: "/inventory/waste" });
  await pressButton(/^Tomatoes/);
  store.isOnline = false;
  await pressButton("+1");
  fireEvent.press(screen.getByRole("radio", { name: "Dropped" }));
  await pressButton("Log waste");

  expect(await screen.findAllByLabelText("Waiting to sync")).not.toHaveLength(0);
  expect(screen.getAllByText("$2.00")).not.toHaveLength(0);
});

test("Punch Out is disabled until the user has punched in", async () => {
  await renderApp({ dataAccess: createStore(), session, location: "/time-clock" });
  expect(await screen.findByRole("button", { name: "Punch Out" })).toBeDisabled();

  await pressButton("Punch In");

  await waitFor(() => expect(screen.getByRole("button", { name: "Punch Out" })).toBeEnabled());
});

test("a screen that fails to render offers a way back", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const store = createStore();
  store.listRecords("suppliers").push({ id: randomUUID(), nodeId, name: { isRenderable: false } });
  await renderApp({ dataAccess: store, session, location: "/inventory/suppliers" });

  await pressButton("Go to the dashboard");

  expect(await screen.findAllByText("0.00%")).toHaveLength(2);
  consoleError.mockRestore();
});
