import { importModuleFiles } from "#server/platform/modules.js";
import { findCompletedSteps } from "./queries.js";

// A module adds its tiles by exporting `dashboardTile = { permission, readTile(context, { nodeId }) }`.
const tiles = (await importModuleFiles("dashboard.js")).map((module) => module.dashboardTile);

export const readFirstSteps = ({ db, scope }) => findCompletedSteps(db, scope.listNodeIds());

/** Merges the fields of every tile that the caller's role may see. */
export const readDashboard = async (context, query) => {
  const { id: nodeId } = context.scope.requireNode(query.nodeId);
  const visibleTiles = tiles.filter(({ permission }) => context.hasPermission(permission));
  return Object.assign({}, ...(await Promise.all(visibleTiles.map(({ readTile }) => readTile(context, { nodeId })))));
};
