import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { locksReducer } from './reducers/locksReducer.js';
import { positionReducer } from './reducers/positionReducer.js';
import { queueReducer } from './reducers/queueReducer.js';
import { sessionReducer } from './reducers/sessionReducer.js';
import { snapshotReducer } from './reducers/snapshotReducer.js';
import { syncReducer } from './reducers/syncReducer.js';

const rootReducer = combineReducers({
  locks: locksReducer,
  position: positionReducer,
  queue: queueReducer,
  session: sessionReducer,
  snapshot: snapshotReducer,
  sync: syncReducer,
});

/** Thunks receive `services`, and the mutexes that serialize their work, as the extra argument. */
const createAppStore = services => {
  const mutexes = {
    accessStorage: new Mutex(),
    eventUpload: new Mutex(),
    photoUpload: new Mutex(),
  };
  return configureStore({
    reducer: rootReducer,
    // The state holds lock credentials.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, mutexes } },
        // Both checks walk every lock on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
};

export { createAppStore };
