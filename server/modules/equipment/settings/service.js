import { findSettings, upsertSettings } from "./queries.js";

export const readSettings = ({ db }) => findSettings(db);

/** The limit applies to every restaurant, so the caller's scope must be the whole organization. */
export const updateSettings = async (context, values) => {
  const root = context.scope.requireNode(context.tree.nodes[0].id);
  const before = await findSettings(context.db);
  const after = await upsertSettings(context.db, values);
  context.recordChange({
    kind: "equipmentSettings",
    action: "update",
    nodeId: root.id,
    label: root.name,
    before,
    after,
  });
  return after;
};
