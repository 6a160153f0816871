import { useEffect, useState } from "react";
import { cacheImages } from "../../../services/device/imageCache";
import { useServices } from "#src/services/ServicesContext.js";
import { readCachedFeed, removeCachedFeed, writeCachedFeed } from "./feedCache.js";
import { startFeedPolling } from "./startFeedPolling.js";

const INITIAL_STATE = { feed: undefined, clockOffsetMs: 0, isOffline: false };

/** Returns `getImageSource(post)`, which prefers a copy on the device to the feed's short-lived link. */
const useImageSources = (feed) => {
  const { mediaStorage } = useServices();
  const [cachedUrisById, setCachedUrisById] = useState({});

  useEffect(() => {
    if (!feed) return;
    let isCurrent = true;
    const images = feed.posts
      .filter((post) => post.imageId)
      .map((post) => ({ id: post.imageId, uri: mediaStorage.resolveUrl(post.imageUrl) }));
    cacheImages(images).then((urisById) => isCurrent && setCachedUrisById(urisById));
    return () => {
      isCurrent = false;
    };
  }, [feed, mediaStorage]);

  return ({ imageId, imageUrl }) => ({
    uri: cachedUrisById[imageId] ?? mediaStorage.resolveUrl(imageUrl),
    cacheKey: imageId,
  });
};

/**
 * Keeps the feed of the display `token` current, starting from the copy stored on the device.
 * `clockOffsetMs` is the server's clock minus the device's, because a television's clock is often wrong.
 */
export const useDisplayFeed = (token, onRevoked) => {
  const { dataAccess } = useServices();
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    if (token !== null) return;
    // The next pairing may be with another restaurant.
    setState(INITIAL_STATE);
    removeCachedFeed();
    cacheImages([]);
  }, [token]);

  useEffect(() => {
    if (!token) return;
    let isCurrent = true;
    readCachedFeed().then(
      (cached) => isCurrent && setState((current) => (current.feed ? current : { ...current, ...cached })),
    );
    const stopPolling = startFeedPolling({
      fetchFeed: () => dataAccess.sendRequest({ url: "/display/feed", token }),
      onFeed: (feed) => {
        const clockOffsetMs = Date.parse(feed.generatedAt) - Date.now();
        setState({ feed, clockOffsetMs, isOffline: false });
        writeCachedFeed({ feed, clockOffsetMs });
      },
      onFailure: () => setState((current) => ({ ...current, isOffline: true })),
      onRevoked,
    });
    return () => {
      isCurrent = false;
      stopPolling();
    };
  }, [token, dataAccess, onRevoked]);

  return { ...state, getImageSource: useImageSources(state.feed) };
};
