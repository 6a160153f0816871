import { readFileSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readFiles } from "#server/modules/imports/reading/readFiles.js";

const RESTAURANT = { timezone: "America/New_York", today: "2027-01-08", isInScope: true };

export const readFixture = (name) => readFileSync(new URL(`../fixtures/imports/${name}`, import.meta.url));

/** Runs the import reader on `contents` (one file, or an array of files) for the restaurant "main", with no server. */
export const readContents = async (kind, contents, { corrections = {}, dayStart = "00:00" } = {}) => {
  const directory = await mkdtemp(join(tmpdir(), "trivet-test-"));
  try {
    const files = [];
    for (const [index, content] of [contents].flat().entries()) {
      const path = join(directory, `${index}.csv`);
      await writeFile(path, content);
      files.push({ name: `${index}.csv`, path, size: content.length });
    }
    const restaurants = [{ ...RESTAURANT, id: "main", name: "Main Street", dayStart }];
    return await readFiles({ kind, files, corrections, restaurants, defaultNodeId: "main", rememberedMappings: [] });
  } finally {
    await rm(directory, { recursive: true });
  }
};
