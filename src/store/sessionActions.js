import { createTokenStorage } from "#src/services/tokenStorage.js";
import { createRuntime } from "./runtime.js";
import { serverApi, TOPIC_TAG } from "./serverApi.js";
import { sessionCleared, sessionEnded, sessionReceived } from "./sessionSlice.js";
import { removeAllSnapshots } from "./snapshots.js";

const tokenStorage = createTokenStorage("user");

const serializeSession = ({ user, role, scope, organization }) => JSON.stringify([user, role, scope, organization]);

const replaceRuntime = (token) => (dispatch, getState, extra) => {
  extra.runtime?.close();
  extra.runtime = createRuntime({
    store: { dispatch, getState },
    services: extra.services,
    token,
    onUnauthorized: () => dispatch(endSession()),
    onAccessChange: () => dispatch(refreshSession()),
  });
  return extra.runtime;
};

const openSession =
  (token, session) =>
  async (dispatch, _getState, { services }) => {
    const runtime = dispatch(replaceRuntime(token));
    if (session.user) {
      await runtime.openUser(session.user.id);
      services.notifications?.register();
    }
    dispatch(sessionReceived(session));
  };

/** Forgets the token and the cached data on disk. The user's outbox and drafts stay for their return. */
const endSession = () => async (dispatch) => {
  dispatch(replaceRuntime(undefined));
  dispatch(sessionEnded());
  await tokenStorage.removeToken();
  await removeAllSnapshots();
};

/** Drops the previous user's data from memory, once their screens have unmounted. */
export const clearSessionData = () => (dispatch, getState) => {
  if (getState().session.status !== "signedOut") return;
  dispatch(sessionCleared());
  dispatch(serverApi.util.resetApiState());
};

/** Re-reads the role and scope. If they changed, every query is refetched under them. */
export const refreshSession = () => async (dispatch, getState, extra) => {
  const { runtime } = extra;
  if (getState().session.status !== "member") return;
  const { data } = await runtime.sendRequest({ url: "/auth/session" });
  if (!data || runtime !== extra.runtime || serializeSession(data) === serializeSession(getState().session)) return;
  dispatch(sessionReceived(data));
  dispatch(serverApi.util.invalidateTags([TOPIC_TAG]));
};

/** Opens the persisted session without waiting for the network. */
export const restoreSession = () => async (dispatch, getState) => {
  const token = await tokenStorage.readToken();
  const { session } = getState();
  if (!token || session.status === "signedOut") {
    await dispatch(endSession());
    dispatch(clearSessionData());
    return;
  }
  await dispatch(openSession(token, session));
  dispatch(refreshSession());
};

/** Adopts the response of /auth/verify, or of /organizations, which has no token and keeps the current one. */
export const startSession = (response) => async (dispatch) => {
  if (response.token) await tokenStorage.writeToken(response.token);
  await dispatch(openSession(await tokenStorage.readToken(), response));
};

export const signOut =
  () =>
  (dispatch, _getState, { runtime }) => {
    runtime.sendRequest({ method: "POST", url: "/auth/sign-out" });
    return dispatch(endSession());
  };
