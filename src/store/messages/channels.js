import { useCallback, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { LIMITS } from "#core/common/limits.js";
import { applyChatFrame, isChatFrame, sortChannels, sumUnreadCounts } from "#core/messages/channelList.js";
import i18n from "#src/locales/i18n.js";
import { defineRequest } from "../requests.js";
import { serverApi, TOPIC_TAG } from "../serverApi.js";
import { usePermission, useSession } from "../session.js";

const SNAPSHOT_KEY = "channels";

// The list is fetched on connecting and when a membership changes. Socket frames keep it current in between.
const channelApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    readChannels: build.query({
      providesTags: [{ type: TOPIC_TAG, id: "channel" }],
      queryFn: async (userId, { extra: { runtime } }, _options, baseQuery) => {
        // The response replaces the cached list, and may predate the frames that arrive during the request.
        const frames = [];
        const collectFrame = (frame) => isChatFrame(frame) && frames.push(frame);
        runtime.frameListeners.add(collectFrame);
        const { data: page, error } = await baseQuery({
          url: "/channels",
          params: { summary: true, limit: LIMITS.pageSize },
        });
        runtime.frameListeners.delete(collectFrame);
        if (error) return { error };

        const channels = frames.reduce((current, frame) => applyChatFrame(current, frame, userId), page.data);
        runtime.saveSnapshot(SNAPSHOT_KEY, { body: channels, requestedAt: Date.now() });
        return { data: channels };
      },
      onCacheEntryAdded: async (userId, { extra: { runtime }, updateCachedData, cacheEntryRemoved }) => {
        const handleFrame = (frame) =>
          isChatFrame(frame) && updateCachedData((channels) => applyChatFrame(channels, frame, userId));
        runtime.frameListeners.add(handleFrame);
        await cacheEntryRemoved;
        runtime.frameListeners.delete(handleFrame);
      },
    }),
  }),
});

const useUserId = () => useSelector((state) => state.session.user?.id);

const useChannelSnapshot = () => useSelector((state) => state.device.snapshots[SNAPSHOT_KEY]?.body);

/** The user's channels in display order, each with a `title`, as a query result. */
export const useChannels = () => {
  const organizationName = useSession().organization.name;
  const { currentData, error: problem, isFetching, refetch } = channelApi.useReadChannelsQuery(useUserId());
  const snapshot = useChannelSnapshot();
  const channels = currentData ?? snapshot;
  const data = useMemo(() => {
    const getTitle = ({ type, name }) => (type === "org" ? organizationName : (name ?? i18n.t("messages.types.group")));
    return channels && sortChannels(channels).map((channel) => ({ ...channel, title: getTitle(channel) }));
  }, [channels, organizationName]);
  return { data, problem, isFetching, refetch };
};

/** The live count of unread messages in channels that are not muted. */
export const useUnreadMessageCount = () =>
  channelApi.useReadChannelsQuery(useUserId(), {
    skip: !usePermission("messages.use"),
    selectFromResult: ({ currentData = [] }) => ({ unreadCount: sumUnreadCounts(currentData) }),
  }).unreadCount;

const usePostReadMark = defineRequest((channelId, seq) => ({
  method: "POST",
  url: `/channels/${channelId}/read`,
  body: { seq },
}));

const useUpdateChannels = () => {
  const dispatch = useDispatch();
  const userId = useUserId();
  return useCallback(
    (update) => dispatch(channelApi.util.updateQueryData("readChannels", userId, update)),
    [dispatch, userId],
  );
};

/** Returns `markRead(channelId, seq)`. If the request fails, the next fetch of the list shows the messages as unread. */
export const useMarkRead = () => {
  const updateChannels = useUpdateChannels();
  const postReadMark = usePostReadMark();
  return useCallback(
    (channelId, readSeq) => {
      updateChannels((channels) => applyChatFrame(channels, { type: "read", channelId, readSeq }));
      postReadMark(channelId, readSeq).catch(() => undefined);
    },
    [updateChannels, postReadMark],
  );
};

const usePostChannel = defineRequest((body) => ({ method: "POST", url: "/channels", body }));

/** Returns `createChannel(values)`. The channel is in the list when it resolves, so that it can be opened at once. */
export const useCreateChannel = () => {
  const updateChannels = useUpdateChannels();
  const postChannel = usePostChannel();
  return async (values) => {
    const channel = await postChannel(values);
    updateChannels((channels) => (channels.some(({ id }) => id === channel.id) ? channels : [...channels, channel]));
    return channel;
  };
};
