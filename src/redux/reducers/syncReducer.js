import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isServerReachable: true,
    // Refreshes are numbered so that a slow response never replaces a newer one.
    startedRefreshNumber: 0,
    appliedRefreshNumber: 0,
    // Counters that background tasks and query caches watch.
    refreshRequestCount: 0,
    uploadRequestCount: 0,
    serverChangeCount: 0,
  },
  reducers: {
    reachabilityChanged: (state, { payload: isServerReachable }) => {
      state.isServerReachable = isServerReachable;
    },
    refreshStarted: state => {
      state.startedRefreshNumber += 1;
    },
    refreshApplied: (state, { payload: refreshNumber }) => {
      state.appliedRefreshNumber = refreshNumber;
    },
    uploadRequested: state => {
      state.uploadRequestCount += 1;
    },
    refreshRequested: state => {
      state.refreshRequestCount += 1;
    },
    serverDataChanged: state => {
      state.serverChangeCount += 1;
    },
  },
});

const syncReducer = syncSlice.reducer;
const {
  refreshRequested,
  reachabilityChanged,
  refreshApplied,
  refreshStarted,
  serverDataChanged,
  uploadRequested,
} = syncSlice.actions;

export {
  refreshRequested,
  reachabilityChanged,
  refreshApplied,
  refreshStarted,
  serverDataChanged,
  syncReducer,
  uploadRequested,
};
