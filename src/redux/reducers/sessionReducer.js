import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    isRestored: false,
    // The app's own record of who is signed in. It does not depend on Firebase Auth.
    user: null,
    isAuthReady: false,
    authUserId: null,
  },
  reducers: {
    sessionOpened: (state, { payload }) => ({ ...state, isRestored: true, user: payload.user }),
    sessionClosed: state => ({ ...state, isRestored: true, user: null }),
    userChanged: (state, { payload: user }) => ({ ...state, user }),
    authUserChanged: (state, { payload: authUserId }) => ({
      ...state,
      isAuthReady: true,
      authUserId,
    }),
  },
});

const sessionReducer = sessionSlice.reducer;
const { authUserChanged, sessionClosed, sessionOpened, userChanged } = sessionSlice.actions;

export { authUserChanged, sessionClosed, sessionOpened, sessionReducer, userChanged };
