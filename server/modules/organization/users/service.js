import { requireFound } from "#server/platform/problems.js";
import { findRow, insertRow } from "#server/platform/rows.js";

export const inviteUser = async (context, values) => {
  context.scope.requireNode(values.nodeId);
  const role = requireFound(await findRow(context.db, "roles", values.roleId));
  role.permissions.forEach(context.requirePermission);
  const user = await insertRow(context.db, "users", { ...values, createdAt: context.now });
  context.recordChange({
    kind: "user",
    action: "create",
    nodeId: user.nodeId,
    recordId: user.id,
    label: user.displayName,
    after: user,
  });
  return user;
};
