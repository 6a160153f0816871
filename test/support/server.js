import { createOrganization, signIn } from "../../dev/accounts.js";
import { createApiClient } from "../../dev/apiClient.js";
import { addSessionSetting } from "../../dev/databases.js";
import { startDevServer } from "../../dev/server.js";
import { createTestDatabase } from "./databases.js";

/**
 * Starts the real server on a database of its own. `now` stops its clock at that instant. Call `stop` when done.
 * Tests in one file share the server, and each creates its own organization.
 */
export const startTestServer = async ({ now = null, databaseKind, ...options } = {}) => {
  const database = await createTestDatabase(databaseKind);
  // A throwaway database need not wait for the disk on each commit.
  const server = await startDevServer({
    databaseUrl: addSessionSetting(database.url, "synchronous_commit=off"),
    ...options,
  });
  server.clock.setTime(now);
  return {
    ...server,
    createClient: (token) => createApiClient(server.url, token),
    signIn: (email) => signIn(server, email),
    createOrganization: (values) => createOrganization(server, values),
    stop: async () => {
      await server.stop();
      await database.drop();
    },
  };
};
