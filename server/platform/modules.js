import { readdirSync } from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

/** Imports every file named `fileName` under server/modules and server/workflows. */
export const importModuleFiles = (fileName) =>
  Promise.all(
    readdirSync(SERVER_DIRECTORY, { recursive: true })
      .filter((file) => /^(modules|workflows)\b/.test(file) && path.basename(file) === fileName)
      .sort()
      .map((file) => import(pathToFileURL(path.join(SERVER_DIRECTORY, file)))),
  );
