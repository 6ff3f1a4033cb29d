import { createSlice } from '@reduxjs/toolkit';

import { sessionClosed } from './sessionReducer.js';

const initialState = { position: null, measuredAt: 0 };

const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionMeasured: (_state, { payload }) => payload,
  },
  extraReducers: builder => builder.addCase(sessionClosed, () => initialState),
});

const positionReducer = positionSlice.reducer;
const { positionMeasured } = positionSlice.actions;

export { positionMeasured, positionReducer };
