import { getBusinessDate } from "#core/common/time.js";
import { IMPORT_PERMISSIONS } from "#core/imports/kinds.js";
import { importSchema } from "#core/imports/schemas.js";
import { parseInput } from "#server/platform/input.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { findProgress, listRememberedMappings, upsertProgress } from "./queries.js";
import { receiveFiles } from "./receiveFiles.js";
import { runReadJob } from "./runReadJob.js";

const PROGRESS_STEP = 0.05;
// The rest of the time goes to adding up the rows and to comparing them with the stored data.
const PARSING_SHARE = 0.8;

const saveProgress = ({ db, caller }, progress) => upsertProgress(db, caller.userId, progress);

// The multipart plugin has already parsed a part that was sent as application/json.
const parseMapping = (value) => {
  try {
    return typeof value === "string" ? JSON.parse(value || "{}") : value;
  } catch {
    throw createFieldProblem("mapping", "invalid");
  }
};

const parseFields = (fields) =>
  parseInput(importSchema, {
    kind: fields.get("kind"),
    nodeId: fields.get("nodeId"),
    mapping: parseMapping(fields.get("mapping")),
  });

/** Authorizes the import and loads everything that the worker needs from the database. */
const buildReadJob = async (context, { kind, nodeId, mapping = {} }) => {
  const { db, now, scope, tree } = context;
  context.requirePermission(IMPORT_PERMISSIONS[kind]);
  const node = scope.requireNode(nodeId);
  for (const location of mapping.locations ?? []) if (location.nodeId) scope.requireRestaurant(location.nodeId);

  // Recipes belong to any node, and apply beneath it. Everything else belongs to a restaurant.
  const candidates = kind === "recipes" ? [node] : tree.nodes.filter(({ type }) => type === "restaurant");
  const activeNodes = candidates.filter((candidate) => !candidate.voidedAt);
  const nodesBeneath = activeNodes.filter(({ path }) => path.includes(node.id));
  return {
    kind,
    nodeId: node.id,
    corrections: mapping,
    rememberedMappings: await listRememberedMappings(db, { nodeId: node.id, kind }),
    defaultNodeId: nodesBeneath.length === 1 ? nodesBeneath[0].id : undefined,
    restaurants: activeNodes.map((restaurant) => ({
      ...restaurant,
      today: getBusinessDate(now, restaurant),
      isInScope: scope.hasNode(restaurant.id),
    })),
  };
};

const readWithProgress = (job, runAsCaller) => {
  let savedProgress = 0;
  return runReadJob(job, async (parsedFraction) => {
    const progress = parsedFraction * PARSING_SHARE;
    if (progress < savedProgress + PROGRESS_STEP) return;
    savedProgress = progress;
    await runAsCaller((context) => saveProgress(context, progress));
  });
};

/** Receives and reads the request's files while holding no connection. Returns `{ kind, nodeId, analysis }`. */
export const readUpload = async ({ request, runAsCaller }) => {
  await runAsCaller((context) => saveProgress(context, 0));
  return receiveFiles(request, async ({ fields, files }) => {
    const job = await runAsCaller((context) => buildReadJob(context, parseFields(fields)));
    return { kind: job.kind, nodeId: job.nodeId, analysis: await readWithProgress({ ...job, files }, runAsCaller) };
  });
};

export const readProgress = async ({ db, caller }) => (await findProgress(db, caller.userId)) ?? { progress: 0 };
