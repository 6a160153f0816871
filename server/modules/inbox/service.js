import { NOTICE_KINDS } from "#core/inbox/noticeKinds.js";
import { countUnreadNotices, insertNotices, queryNoticePage, setNoticesRead } from "./queries.js";

const publishNoticeChange = (context, rows) => {
  if (rows.length > 0) context.publishChange("notice", { userIds: rows.map((row) => row.userId) });
};

/**
 * Adds a notice to the inbox of `userIds`, or else of every user at or above `nodeId` who has the kind's permission.
 * The caller and users who muted `kind` are left out. The app renders `notices.<kind>.text` with `params`,
 * and opens the app path `link`.
 */
export const sendNotice = async (context, { kind, params = {}, link, nodeId, recordId, userIds }) => {
  if (!(kind in NOTICE_KINDS)) throw new Error(`Notice kind "${kind}" is not in NOTICE_KINDS`);
  const audience = {
    userIds,
    nodeIds: context.tree.nodesById.get(nodeId)?.path,
    permission: [NOTICE_KINDS[kind]].flat()[0],
    excludedUserId: context.caller.userId,
  };
  const notice = { kind, params, link, nodeId, recordId, createdAt: context.now };
  publishNoticeChange(context, await insertNotices(context.db, notice, audience));
};

/** Marks everyone's `kind` notices about `recordId` as read, once the record needs nobody's attention. */
export const resolveNotices = async (context, { kind, recordId }) =>
  publishNoticeChange(context, await setNoticesRead(context.db, { kind, recordId, now: context.now }));

export const listNotices = async ({ db, caller }, query) => ({
  ...(await queryNoticePage(db, caller.userId, query)),
  unreadCount: await countUnreadNotices(db, caller.userId),
});

/** Marks the caller's notice `id` as read, or all of them when `id` is undefined. */
export const markNoticesRead = async (context, { id }) =>
  publishNoticeChange(
    context,
    await setNoticesRead(context.db, { userId: context.caller.userId, id, now: context.now }),
  );
