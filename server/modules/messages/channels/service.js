import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { updateRow } from "#server/platform/rows.js";
import { createMessagesProblem } from "../problems.js";
import {
  advanceReadSeq,
  deleteOtherMembers,
  findChannel,
  findChannelAccess,
  insertMembers,
  listUserStatuses,
  queryChannelPage,
  sumUnreadCounts,
  updateMuted,
  upsertChannel,
} from "./queries.js";

export const loadChannelAccess = async ({ db, caller }, channelId, { lock = false } = {}) =>
  requireFound(await findChannelAccess(db, { channelId, userId: caller.userId, lock }));

/** Membership alone grants access: neither a role nor a scope does. A closed group has no members. */
export const checkMembership = (channel) => {
  if (!channel.isMember || channel.voidedAt) throw createMessagesProblem("not_channel_member");
  return channel;
};

export const requireMembership = async (context, channelId, options) =>
  checkMembership(await loadChannelAccess(context, channelId, options));

const presentChannel = ({ db, caller }, channelId) => findChannel(db, { channelId, userId: caller.userId });

/** Returns `memberIds` with the caller and without duplicates, after checking that each is an enabled user. */
const resolveMemberIds = async ({ db, caller }, memberIds) => {
  const userIds = [...new Set([caller.userId, ...memberIds])].sort();
  const users = await listUserStatuses(db, userIds);
  if (users.length < userIds.length) throw createProblem("not_found");
  if (users.some((user) => user.status === "disabled")) throw createFieldProblem("memberIds", "member_disabled");
  return userIds;
};

const lockGroup = async (context, channelId) => {
  const { type } = await requireMembership(context, channelId, { lock: true });
  if (type !== "group") throw createMessagesProblem("group_required");
  return requireFound(await presentChannel(context, channelId));
};

const lockManagedGroup = async (context, channelId) => {
  const group = await lockGroup(context, channelId);
  if (!group.canManage) throw createMessagesProblem("not_group_admin");
  return group;
};

export const listChannels = ({ db, caller }, query) => queryChannelPage(db, { ...query, userId: caller.userId });

export const readChannel = async (context, channelId) => {
  await requireMembership(context, channelId);
  return presentChannel(context, channelId);
};

/** Creates a group, or returns the one direct channel between the caller and the other member. */
export const createChannel = async (context, { id, type, name, memberIds }) => {
  const userIds = await resolveMemberIds(context, memberIds);
  if (type === "direct" && userIds.length !== 2) throw createFieldProblem("memberIds", "one_recipient_required");
  const values =
    type === "direct" ? { directKey: userIds.join() } : { name: name || null, adminId: context.caller.userId };
  const { id: channelId } = await upsertChannel(context.db, { ...values, id, type, createdAt: context.now });
  const addedCount = await insertMembers(context.db, { channelId, userIds });
  if (addedCount > 0) context.publishChange("channel", { userIds });
  return presentChannel(context, channelId);
};

/** Makes `userIds` the group's only members. That removes disabled users too, who are not listed in `memberIds`. */
const replaceMembers = async ({ db }, { id: channelId, adminId }, userIds) => {
  await insertMembers(db, { channelId, userIds });
  await deleteOtherMembers(db, { channelId, userIds });
  if (!userIds.includes(adminId)) await updateRow(db, "channels", channelId, { adminId: null });
};

/** Renames a group or replaces its members. The caller always stays a member. */
export const updateGroup = async (context, channelId, { name, memberIds }) => {
  const before = await lockManagedGroup(context, channelId);
  const userIds = memberIds ? await resolveMemberIds(context, memberIds) : before.memberIds;
  await updateRow(context.db, "channels", channelId, { name });
  if (memberIds) await replaceMembers(context, before, userIds);
  context.publishChange("channel", { userIds: [...new Set([...before.memberIds, ...userIds])] });
  return presentChannel(context, channelId);
};

export const leaveGroup = async (context, channelId) => {
  const group = await lockGroup(context, channelId);
  const remainingIds = group.memberIds.filter((userId) => userId !== context.caller.userId);
  await replaceMembers(context, group, remainingIds);
  context.publishChange("channel", { userIds: group.memberIds });
};

export const voidGroup = async (context, channelId, { reason }) => {
  const group = await lockManagedGroup(context, channelId);
  await updateRow(context.db, "channels", channelId, { voidedAt: context.now, voidReason: reason });
  // The audit kind differs from the topic "channel", so that only the members' apps refetch.
  const subject = { kind: "chatGroup", nodeId: context.caller.nodeId, recordId: channelId, label: group.name };
  context.recordChange({ ...subject, action: "void", reason });
  context.publishChange("channel", { userIds: group.memberIds });
  return presentChannel(context, channelId);
};

export const setChannelMuted = async (context, channelId, { muted }) => {
  const { userId } = context.caller;
  await requireMembership(context, channelId);
  await updateMuted(context.db, { channelId, userId, muted });
  context.publishChange("channel", { userIds: [userId] });
  return presentChannel(context, channelId);
};

/** Marks the messages up to `seq` (default: all) as read, and tells the caller's devices without a refetch. */
export const markChannelRead = async (context, channelId, { seq = Infinity }) => {
  const { userId } = context.caller;
  const { lastSeq } = await requireMembership(context, channelId);
  const readMark = requireFound(await advanceReadSeq(context.db, { channelId, userId, seq: Math.min(seq, lastSeq) }));
  context.publishEvent({ type: "channelRead", userIds: [userId], readMark });
  return readMark;
};

/** Counts other people's unread messages in the caller's channels that are not muted. */
export const countUnreadMessages = ({ db, caller }) => sumUnreadCounts(db, caller.userId);
