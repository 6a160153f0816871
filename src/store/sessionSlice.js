import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  // "signedOut", "newcomer" (a verified email with no organization) or "member".
  status: "signedOut",
  user: null,
  role: null,
  scope: null,
  organization: null,
  selectedNodeId: null,
  restaurantId: null,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionReceived: (state, { payload: { user, role, scope, organization } }) => {
      Object.assign(state, { status: user ? "member" : "newcomer", user, role, scope, organization });
      // The default is stored too, so that a new or renamed restaurant that sorts first does not take its place.
      const restaurantIds = (scope?.nodes ?? []).filter((node) => node.type === "restaurant").map((node) => node.id);
      if (!restaurantIds.includes(state.restaurantId)) state.restaurantId = restaurantIds[0] ?? null;
    },
    // The user's data stays until sessionCleared, so that screens can unmount without reading null.
    sessionEnded: (state) => {
      state.status = "signedOut";
    },
    sessionCleared: () => initialState,
    nodeSelected: (state, { payload: nodeId }) => {
      state.selectedNodeId = nodeId;
      if (state.scope.nodes.find((node) => node.id === nodeId)?.type === "restaurant") state.restaurantId = nodeId;
    },
  },
});

export const { sessionReceived, sessionEnded, sessionCleared, nodeSelected } = sessionSlice.actions;
