import axios from "axios";
import { NETWORK_PROBLEM } from "./interfaces.js";

const DEFAULT_TIMEOUT_MS = 20000;
// A slower exchange is too imprecise for measuring the clock offset.
const MAX_CLOCK_SAMPLE_MS = 2000;

/** @returns {import("./interfaces.js").DataAccess} */
export const createHttpDataAccess = (baseUrl) => {
  const client = axios.create({ baseURL: baseUrl, validateStatus: null });
  const listeners = new Set();
  const emitStatus = (status) => listeners.forEach((listener) => listener(status));

  const sendRequest = async ({ method = "GET", url, params, body, token, idempotencyKey, timeoutMs, onProgress }) => {
    const startedAt = Date.now();
    const response = await client
      .request({
        method,
        url,
        params,
        data: body ?? (method === "GET" ? undefined : {}),
        timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS,
        headers: {
          authorization: token && `Bearer ${token}`,
          "idempotency-key": idempotencyKey,
          // On phones axios would otherwise label a FormData body as URL-encoded.
          ...(body instanceof FormData && { "content-type": "multipart/form-data" }),
        },
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      })
      .catch(() => null);

    // Only the Trivet server sets this header. A captive portal's 200 and a proxy's 502 both lack it.
    const serverTime = response?.headers["trivet-time"];
    if (!serverTime) {
      emitStatus({ isOnline: false });
      return { problem: NETWORK_PROBLEM };
    }
    const isPrecise = Date.now() - startedAt < MAX_CLOCK_SAMPLE_MS;
    emitStatus({ isOnline: true, clockOffsetMs: isPrecise ? Date.parse(serverTime) - startedAt : undefined });
    if (response.status >= 400) return { problem: { ...response.data, status: response.status } };
    return { data: response.data, topics: response.headers["trivet-changed"]?.split(",") ?? [] };
  };

  return { sendRequest, onStatusChange: (listener) => listeners.add(listener) };
};
