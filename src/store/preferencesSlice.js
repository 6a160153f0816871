import { createSlice } from "@reduxjs/toolkit";

/** Persisted device settings that outlive a sign-out. `clockOffsetMs` is server time minus device time. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { language: null, clockOffsetMs: 0 },
  reducers: {
    preferencesChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
