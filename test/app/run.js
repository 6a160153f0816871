// Runs Jest beside a server with the demo organization, from which everyScreen.test.jsx renders real data.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { DEMO_LOGINS } from "../../dev/demo/settings.js";
import { loadSampleIds } from "../support/sampleRecords.js";
import { listScreenPaths } from "../support/screenPaths.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer({ databaseKind: "demo" });
try {
  const ids = await loadSampleIds(server);
  const owner = await server.signIn(DEMO_LOGINS.owner);
  const manager = await server.signIn(DEMO_LOGINS.manager);
  const deviceTokens = {};
  for (const kind of ["display", "kiosk"]) {
    const { pairCode } = await owner.post("/display-devices", { nodeId: ids.nodes, kind });
    deviceTokens[kind] = (await owner.post(`/${kind}/pair`, { code: pairCode })).token;
  }
  // The manager owns the sample records, and as an Owner reaches every screen.
  await owner.patch(`/users/${manager.user.id}`, { roleId: owner.role.id, nodeId: owner.scope.nodeId });
  const session = { ...(await manager.get("/auth/session")), token: manager.token };

  const jest = spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve("jest/bin/jest"), ...process.argv.slice(2)],
    {
      stdio: "inherit",
      env: {
        ...process.env,
        DEMO_SERVER: JSON.stringify({ url: server.url, session, deviceTokens, paths: listScreenPaths(ids) }),
      },
    },
  );
  const [exitCode] = await once(jest, "exit");
  process.exitCode = exitCode ?? 1;
} finally {
  await server.stop();
}
