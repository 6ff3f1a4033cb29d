import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import pick from 'lodash-es/pick.js';

import { sessionClosed } from './sessionReducer.js';
import { snapshotCleared, snapshotLoaded } from './snapshotReducer.js';

const STATE_FIELDS = [
  'state',
  'stateSequenceNumber',
  'stateChangedAt',
  'holderUserId',
  'holderName',
];

/**
 * The higher `stateSequenceNumber` wins. On a tie the holder of `lock` stays, because only the
 * server knows about transfers.
 */
const mergeObservation = (lock, observation) => {
  if (!observation || observation.stateSequenceNumber < lock.stateSequenceNumber) {
    return lock;
  }
  const hasNewerState =
    observation.stateSequenceNumber > lock.stateSequenceNumber || lock.state === 'unknown';
  const hasNewerReading = hasNewerState || observation.lastSeenAt > lock.lastSeenAt;
  return {
    ...lock,
    ...(hasNewerState && pick(observation, STATE_FIELDS)),
    ...(hasNewerReading && pick(observation, ['battery', 'lastSeenAt'])),
  };
};

const locksSlice = createSlice({
  name: 'locks',
  // Locks by id, in the snapshot's order.
  initialState: {},
  reducers: {
    locksObserved: (state, { payload: observations }) => {
      for (const observation of observations.filter(({ id }) => id in state)) {
        state[observation.id] = mergeObservation(state[observation.id], observation);
      }
    },
    logQueued: (state, { payload: { lockId, nextLogSequenceNumber } }) => {
      if (lockId in state) {
        state[lockId].nextLogSequenceNumber = nextLogSequenceNumber;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(snapshotLoaded, (state, { payload: { locks } }) => {
        const knownLocks = original(state);
        return Object.fromEntries(
          locks.map(lock => [lock.id, mergeObservation(lock, knownLocks[lock.id])]),
        );
      })
      .addMatcher(isAnyOf(sessionClosed, snapshotCleared), () => ({})),
});

const locksReducer = locksSlice.reducer;
const { locksObserved, logQueued } = locksSlice.actions;

export { locksObserved, locksReducer, logQueued };
