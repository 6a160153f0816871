import { describeNotice } from "../../src/utils/notices.js";

// setTimeout overflows past 2^31 ms.
const MAX_DELAY_MS = 2 ** 31 - 1;

/**
 * Returns `services` with a NotificationService that raises in-app notices from socket events and from the
 * display refresh. Nothing is delivered while the app is closed.
 */
export const addLocalNotifications = (services) => {
  const handlers = new Set();
  const timersById = new Map();
  const seenIds = new Set();
  let hasSeenFeed = false;

  const raiseOnce = (id, notice) => {
    if (!seenIds.has(id)) handlers.forEach((handler) => handler(notice));
    seenIds.add(id);
  };

  const handleFrame = async (frame, token) => {
    if (frame.type !== "changed" || frame.topic !== "notice") return;
    const { data: page } = await services.dataAccess.sendRequest({ url: "/notices", params: { limit: 1 }, token });
    const notice = page?.data[0];
    if (notice && !notice.readAt) raiseOnce(notice.id, { text: describeNotice(notice), link: notice.link });
  };

  const handleFeed = ({ posts }) => {
    for (const { id, text } of posts) {
      if (hasSeenFeed) raiseOnce(id, { text });
      else seenIds.add(id);
    }
    hasSeenFeed = true;
  };

  return {
    ...services,
    chat: {
      connect: (options) =>
        services.chat.connect({
          ...options,
          onFrame: (frame) => {
            options.onFrame(frame);
            handleFrame(frame, options.token);
          },
        }),
    },
    dataAccess: {
      ...services.dataAccess,
      sendRequest: async (request) => {
        const result = await services.dataAccess.sendRequest(request);
        if (request.url === "/display/feed" && result.data) handleFeed(result.data);
        return result;
      },
    },
    notifications: {
      register: async () => timersById.forEach((timer) => clearTimeout(timer)),
      onReceive: (handler) => {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
      schedule: ({ id, at, ...notice }) => {
        const delayMs = Date.parse(at) - Date.now();
        clearTimeout(timersById.get(id));
        if (delayMs > 0 && delayMs < MAX_DELAY_MS)
          timersById.set(
            id,
            setTimeout(() => raiseOnce(id, notice), delayMs),
          );
      },
    },
  };
};
