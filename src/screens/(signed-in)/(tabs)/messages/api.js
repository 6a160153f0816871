import { useChannels } from "#src/store/messages/channels.js";
import { defineVoidRequest } from "#src/store/recordRequests.js";
import { definePagedQuery, defineQuery, defineRequest } from "#src/store/requests.js";

export { useChannels, useCreateChannel, useUnreadMessageCount } from "#src/store/messages/channels.js";

const NEIGHBOR_COUNT = 2;
const NOT_A_MEMBER = { status: 403, code: "not_channel_member" };

/** One channel of the live list, as a query result. */
export const useChannel = (channelId) => {
  const query = useChannels();
  const channel = query.data?.find(({ id }) => id === channelId);
  return { ...query, data: channel, problem: query.problem ?? (query.data && !channel ? NOT_A_MEMBER : undefined) };
};

export const useContacts = definePagedQuery({
  request: (search) => ({ url: "/contacts", params: { search } }),
  topics: ["user"],
});

const MEMBERS_QUERY = {
  request: (channelId) => ({ url: `/channels/${channelId}/members` }),
  topics: ["channel", "user"],
};

export const useMemberPages = definePagedQuery(MEMBERS_QUERY);

export const useAllMembers = defineQuery({ ...MEMBERS_QUERY, allPages: true });

export const useMessageSearch = definePagedQuery({
  request: (search) => ({ url: "/messages", params: { search } }),
  topics: ["channel"],
});

export const useNeighboringMessages = defineQuery({
  request: ({ channelId, seq }) => ({
    url: `/channels/${channelId}/messages`,
    params: { after: Math.max(seq - NEIGHBOR_COUNT - 1, 0), before: seq + NEIGHBOR_COUNT + 1 },
  }),
  topics: ["channel"],
});

export const useUpdateGroup = defineRequest((id, body) => ({ method: "PATCH", url: `/channels/${id}`, body }));

export const useLeaveGroup = defineRequest((id) => ({ method: "POST", url: `/channels/${id}/leave` }));

export const useCloseGroup = defineVoidRequest("/channels");

export const useSetMuted = defineRequest((id, muted) => ({
  method: "POST",
  url: `/channels/${id}/mute`,
  body: { muted },
}));
