import { createSlice } from "@reduxjs/toolkit";
import { sessionCleared } from "./sessionSlice.js";

const USER_STATE = { outboxEntries: [], drafts: {}, snapshots: {}, activeUpload: null };

/** In-memory state of this device: the connection, the toast, and mirrors of the user's keyed storage. */
export const deviceSlice = createSlice({
  name: "device",
  initialState: { ...USER_STATE, isOnline: true, isSocketOpen: false, toast: null },
  reducers: {
    deviceStateChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
    draftChanged: (state, { payload: { key, value } }) => {
      if (value === undefined) delete state.drafts[key];
      else state.drafts[key] = value;
    },
    snapshotChanged: (state, { payload: { key, value } }) => {
      if (value === undefined) delete state.snapshots[key];
      else state.snapshots[key] = value;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionCleared, (state) => ({ ...state, ...USER_STATE })),
});

export const { deviceStateChanged, draftChanged, snapshotChanged } = deviceSlice.actions;
