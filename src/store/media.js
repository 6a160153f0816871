import { openBrowserAsync } from "expo-web-browser";
import { getMediaId } from "#core/media/schemas.js";
import { useServices } from "#src/services/ServicesContext.js";
import { defineQuery, defineRequest } from "./requests.js";

const buildLinkRequest = (url) => ({ url: `${url}/link` });

export const useMediaLink = defineQuery({ request: buildLinkRequest, topics: (url) => [`media:${getMediaId(url)}`] });

const useFetchMediaLink = defineRequest(buildLinkRequest);

/** Returns `openMedia(url)`, which opens the upload in the in-app browser through a fresh link. */
export const useOpenMedia = () => {
  const { mediaStorage } = useServices();
  const fetchMediaLink = useFetchMediaLink();
  return async (url) => openBrowserAsync(mediaStorage.resolveUrl((await fetchMediaLink(url)).link));
};
