import { AppError } from '../../errors.js';

const reportUnexpectedError =
  (error, source) =>
  (_dispatch, _getState, { crashReporter }) => {
    if (!(error instanceof AppError)) {
      crashReporter.reportError(error, source);
    }
  };

/** Runs `thunk` for a caller that shows no error. Resolves to whether it succeeded. */
const runInBackground = thunk => async dispatch => {
  try {
    await dispatch(thunk);
    return true;
  } catch (error) {
    dispatch(reportUnexpectedError(error, 'background'));
    return false;
  }
};

export { reportUnexpectedError, runInBackground };
