import NetInfo from "@react-native-community/netinfo";
import { buildMultipartBody } from "./files.js";
import { createHttpDataAccess } from "./httpDataAccess.js";
import { createSocketChat } from "./socketChat.js";

const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;

/** @returns {import("./interfaces.js").Services} The clients of the server at `baseUrl`. */
export const createNetworkServices = (baseUrl) => {
  // NetInfo's default reachability URL is a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
  });
  const dataAccess = createHttpDataAccess(baseUrl);
  const mediaStorage = {
    uploadFile: async ({ token, id, file, onProgress }) =>
      dataAccess.sendRequest({
        method: "POST",
        url: "/media",
        params: { id },
        body: await buildMultipartBody(file),
        token,
        onProgress,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    resolveUrl: (path) => `${baseUrl}${path}`,
  };
  return { dataAccess, mediaStorage, chat: createSocketChat(baseUrl) };
};
