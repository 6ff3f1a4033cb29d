import { createSlice } from '@reduxjs/toolkit';
import keyBy from 'lodash-es/keyBy.js';

import { sessionClosed } from './sessionReducer.js';

const initialState = {
  orgId: null,
  organizationName: null,
  role: null,
  // The server's time at the refresh, and its difference from the phone's clock.
  serverTime: 0,
  serverOffsetMs: 0,
  sitesById: {},
  permissions: [],
  credentials: {},
  transfers: [],
  clockState: { latestDeviceTime: 0, isSetBack: false },
};

const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState,
  reducers: {
    // The snapshot's locks go to the locks slice.
    snapshotLoaded: (_state, { payload: { locks, sites, ...fields } }) => ({
      ...fields,
      sitesById: keyBy(sites, 'id'),
    }),
    snapshotCleared: () => initialState,
    clockStateChanged: (state, { payload: clockState }) => {
      state.clockState = clockState;
    },
  },
  extraReducers: builder => builder.addCase(sessionClosed, () => initialState),
});

const snapshotReducer = snapshotSlice.reducer;
const { clockStateChanged, snapshotCleared, snapshotLoaded } = snapshotSlice.actions;

export { clockStateChanged, snapshotCleared, snapshotLoaded, snapshotReducer };
