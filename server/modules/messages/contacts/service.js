import { normalizeSearchText } from "#core/common/collections.js";
import { requireMembership } from "../channels/service.js";
import { requireReadableMessage } from "../history/service.js";
import { countRecipients, queryContactPage, queryMemberPage, queryRecipientPage } from "./queries.js";

/** A user in a sibling branch of the tree is shown by name only. */
const presentContactPage = ({ scope, tree }, page) => {
  const visibleNodeIds = new Set(scope.listInheritedNodeIds());
  const presentContact = ({ id, name, nodeId, roleKey, roleName }) =>
    visibleNodeIds.has(nodeId)
      ? { id, name, roleKey, roleName, nodeName: tree.nodesById.get(nodeId).name }
      : { id, name };
  return { ...page, data: page.data.map(presentContact) };
};

/** Lists the users above and below the caller. A search reaches the whole organization, as its channel does. */
export const listContacts = async (context, { search, ...query }) => {
  const page = await queryContactPage(context.db, {
    ...query,
    userId: context.caller.userId,
    nodeIds: context.scope.listInheritedNodeIds(),
    searchText: normalizeSearchText(search),
  });
  return presentContactPage(context, page);
};

export const listMembers = async (context, channelId, query) => {
  await requireMembership(context, channelId);
  return presentContactPage(context, await queryMemberPage(context.db, { ...query, channelId }));
};

/** Lists who has seen a message, or has not. The sender gets every recipient; other members get those in scope. */
export const listReaders = async (context, messageId, query) => {
  const { db, caller, scope } = context;
  const { message } = await requireReadableMessage(context, messageId);
  const audience = { message, nodeIds: message.from === caller.userId ? undefined : scope.listNodeIds() };
  const page = await queryRecipientPage(db, { ...query, ...audience });
  return { ...presentContactPage(context, page), ...(await countRecipients(db, audience)) };
};
