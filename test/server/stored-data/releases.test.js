import assert from "node:assert/strict";
import { test } from "node:test";
import { createApiClient } from "../../../dev/apiClient.js";
import { listReleases, readReleaseFile, startReleaseServer } from "../../support/releaseFixtures.js";

/** Drops the object keys that `expected` lacks, because a later release may add fields. */
const pickExpectedKeys = (actual, expected) => {
  if (Array.isArray(actual)) return actual.map((element, index) => pickExpectedKeys(element, expected?.[index]));
  if (!actual || !expected || typeof expected !== "object") return actual;
  return Object.fromEntries(Object.keys(expected).map((key) => [key, pickExpectedKeys(actual[key], expected[key])]));
};

for (const version of listReleases()) {
  test(`the database of release ${version} gives the same records and reports`, async (context) => {
    const { now, token, responses } = readReleaseFile(version, "responses.json");
    const server = await startReleaseServer(version, now);
    context.after(server.stop);

    for (const [path, expected] of Object.entries(responses)) {
      const actual = await createApiClient(server.url, token).get(path);
      assert.deepEqual({ [path]: pickExpectedKeys(actual, expected) }, { [path]: expected });
    }
  });
}
