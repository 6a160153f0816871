import { importModuleFiles } from "#server/platform/modules.js";
import { createProblem, Problem, requireFound } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import { listHolders } from "./queries.js";

const holderModules = await importModuleFiles("mediaHolders.js");
const holderReaders = Object.assign({}, ...holderModules.map((module) => module.mediaHolders));

const canReadHolder = async (context, { kind, recordId }) => {
  try {
    await holderReaders[kind](context, recordId);
    return true;
  } catch (error) {
    if (error instanceof Problem) return false;
    throw error;
  }
};

/** Returns the media row if the caller uploaded it or may read a record that holds it. */
export const requireReadableMedia = async (context, id) => {
  const media = requireFound(await findRow(context.db, "media", id));
  if (media.uploadedBy === context.caller.userId) return media;
  for (const holder of await listHolders(context.db, media)) {
    if (await canReadHolder(context, holder)) return media;
  }
  throw createProblem("permission_denied");
};
