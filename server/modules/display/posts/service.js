import { DEFAULT_POST_DURATION_MS, getPostStatus } from "#core/display/posts.js";
import { attachMedia } from "#server/modules/media/service.js";
import { createCollection } from "#server/platform/collection.js";
import { createFieldProblem, createProblem } from "#server/platform/problems.js";
import { updateRow } from "#server/platform/rows.js";
import { requireActiveEmployee } from "../employees.js";
import { buildPostFilters, insertPosts } from "./queries.js";

const LABEL_LENGTH = 60;

const collection = createCollection({
  table: "display_posts",
  kind: "displayPost",
  orderBy: ["to", "id"],
  descending: true,
  getLabel: (post) => Array.from(post.text).slice(0, LABEL_LENGTH).join(""),
  buildFilters: buildPostFilters,
  presentRecord: ({ now }, post) => ({ ...post, status: getPostStatus(post, now) }),
});

const checkRange = ({ from, to }) => {
  if (new Date(to) <= new Date(from)) throw createFieldProblem("to", "range_reversed");
};

// Dates drop any microseconds, which a page cursor could not hold.
const parseInstant = (instant) => instant && new Date(instant);

const attachImage = (context, { id, imageUrl }) =>
  attachMedia(context, imageUrl ? [imageUrl] : [], { kind: "displayPost", recordId: id });

const createPosts = async (context, values) => {
  const from = parseInstant(values.from) ?? context.now;
  const to = parseInstant(values.to) ?? new Date(from.getTime() + DEFAULT_POST_DURATION_MS);
  checkRange({ from, to });
  if (values.employeeId) await requireActiveEmployee(context, values.employeeId);
  const posts = await insertPosts(context.db, {
    ...values,
    from,
    to,
    createdBy: context.caller.userId,
    createdAt: context.now,
  });
  for (const post of posts) await attachImage(context, post);
  return posts.map((after) => collection.recordChange(context, "create", { after }));
};

const createPost = async (context, values) => {
  const [post] = await createPosts(context, {
    ...values,
    nodeIds: [context.scope.requireRestaurant(values.nodeId).id],
  });
  return post;
};

/** Creates one post in each restaurant at or beneath `nodeIds`. */
export const createPostBatch = async (context, values) => {
  const restaurants = values.nodeIds.flatMap((nodeId) => context.scope.listRestaurants(nodeId));
  const nodeIds = [...new Set(restaurants.filter((restaurant) => !restaurant.voidedAt).map(({ id }) => id))];
  if (nodeIds.length === 0) throw createProblem("restaurant_required");
  return { data: await createPosts(context, { ...values, nodeIds }) };
};

const updatePost = async (context, id, values) => {
  const before = await collection.lockRow(context, id);
  const range = { from: parseInstant(values.from) ?? before.from, to: parseInstant(values.to) ?? before.to };
  checkRange(range);
  if (values.employeeId && values.employeeId !== before.employeeId)
    await requireActiveEmployee(context, values.employeeId);
  const after = await updateRow(context.db, "display_posts", id, { ...values, ...range });
  if (after.imageUrl !== before.imageUrl) await attachImage(context, after);
  return collection.recordChange(context, "update", { before, after });
};

export const postService = { ...collection, createRecord: createPost, updateRecord: updatePost };
