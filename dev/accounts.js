import { randomUUID } from "node:crypto";
import { createApiClient } from "./apiClient.js";

const createEmail = (prefix) => `${prefix}-${randomUUID().slice(0, 8)}@example.com`;

/** Signs in through the API. Returns an API client that also has `email`, `user`, `role` and `scope`. */
export const signIn = async ({ url, mailbox }, email) => {
  const anonymous = createApiClient(url);
  await anonymous.post("/auth/request-code", { email });
  const session = await anonymous.post("/auth/verify", { email, code: mailbox.readCode(email) });
  return { ...session, ...createApiClient(url, session.token), email };
};

/** Creates an organization through the API. Returns its Owner's client, its nodes, and functions that extend it. */
export const createOrganization = async (server, { email = createEmail("owner"), ...values } = {}) => {
  const newcomer = await signIn(server, email);
  const defaults = {
    name: "Test Group",
    timezone: "America/New_York",
    restaurantName: "Main Street",
    displayName: "Test Owner",
  };
  const { restaurant, ...session } = await newcomer.post("/organizations", { ...defaults, ...values });
  const owner = { ...newcomer, ...session };
  const rootId = session.scope.nodeId;

  return {
    owner,
    restaurant,
    rootId,
    id: session.organization.id,
    addNode: (node) => owner.post("/nodes", { parentId: rootId, type: "restaurant", name: "Second Street", ...node }),
    /** Invites a user with the built-in role `roleKey` (owner, supervisor, manager or crew), and signs them in. */
    addUser: async (roleKey, nodeId = restaurant.id, user = {}) => {
      const roleId = (await owner.get("/roles")).data.find((role) => role.key === roleKey).id;
      const invited = await owner.post("/users", {
        email: createEmail(roleKey),
        displayName: `Test ${roleKey}`,
        roleId,
        nodeId,
        ...user,
      });
      return signIn(server, invited.email);
    },
  };
};
