import { indexBy } from "#core/common/collections.js";
import { listOccurrences } from "#core/forms/repeats.js";
import { insertAssignments } from "../assignments/queries.js";
import { listActiveRestaurants } from "../assignments/service.js";
import { listPermittedUsers } from "../participants/queries.js";
import { lockActiveRepeats, setRepeatsGenerated } from "./queries.js";

const buildRows = (repeat, restaurant, { usersById, now }) => {
  const { id: repeatId, templateId, templateVersion, title, createdBy: assignedBy } = repeat;
  const columns = { repeatId, templateId, templateVersion, title, assignedBy, confidential: false };
  const assigneeIds = repeat.assigneeIds.length > 0 ? repeat.assigneeIds : [null];
  return listOccurrences(repeat, restaurant, now).flatMap(({ key, due }) =>
    assigneeIds.map((assigneeId) => ({
      ...columns,
      nodeId: restaurant.id,
      due,
      occurrenceKey: assigneeId ? `${key} ${assigneeId}` : key,
      // The form of a disabled or transferred assignee goes to anyone at the restaurant, so that it is still done.
      assigneeId: restaurant.path.includes(usersById.get(assigneeId)?.nodeId) ? assigneeId : null,
    })),
  );
};

/** Creates the missing assignments of the locked `repeats` through today. A unique index makes it idempotent. */
export const generateAssignments = async (context, repeats) => {
  if (repeats.length === 0) return;
  const { db, now } = context;
  const userIds = repeats.flatMap((repeat) => repeat.assigneeIds);
  const usersById = indexBy(await listPermittedUsers(db, { permission: "forms.fill", userIds }));
  const rows = repeats.flatMap((repeat) =>
    listActiveRestaurants(context, repeat.nodeId)
      // A restaurant can be moved out from under the template's node.
      .filter((restaurant) => restaurant.path.includes(repeat.templateNodeId))
      .flatMap((restaurant) => buildRows(repeat, restaurant, { usersById, now })),
  );
  const assignments = await insertAssignments(db, rows);
  const repeatIds = repeats.map((repeat) => repeat.id);
  await setRepeatsGenerated(db, repeatIds, now);
  for (const nodeId of new Set(assignments.map((assignment) => assignment.nodeId))) {
    context.publishChange("formAssignment", { nodeId });
  }
};

export const generateDueAssignments = async (context) =>
  generateAssignments(context, await lockActiveRepeats(context.db));
