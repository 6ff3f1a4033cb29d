import { createSlice } from '@reduxjs/toolkit';

import { sessionClosed, sessionOpened } from './sessionReducer.js';

// The items stay in storage; this slice holds only what the badge and the uploader watch.
const initialState = {
  userId: null,
  nextIndex: 0,
  // Attempts whose Bluetooth command is still running. The uploader stops before them.
  activeIndexes: [],
  waitingCount: 0,
  rejectedCount: 0,
  revision: 0,
};

const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    indexesReserved: (state, { payload: count }) => {
      state.nextIndex += count;
    },
    attemptStarted: (state, { payload: index }) => {
      state.activeIndexes.push(index);
    },
    attemptEnded: (state, { payload: index }) => {
      state.activeIndexes = state.activeIndexes.filter(activeIndex => activeIndex !== index);
    },
    queueChanged: (state, { payload: { userId, before, after } }) => {
      // An upload can finish after its user has signed out.
      if (userId === state.userId) {
        state.waitingCount += after.waitingCount - before.waitingCount;
        state.rejectedCount += after.rejectedCount - before.rejectedCount;
        state.revision += 1;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_state, { payload: { user, queueSummary } }) => ({
        ...initialState,
        ...queueSummary,
        userId: user.userId,
      }))
      .addCase(sessionClosed, () => initialState),
});

const queueReducer = queueSlice.reducer;
const { attemptEnded, attemptStarted, indexesReserved, queueChanged } = queueSlice.actions;

export { attemptEnded, attemptStarted, indexesReserved, queueChanged, queueReducer };
