import { selectOrgId, selectUserId } from '../selectors/sessionSelectors.js';

/** Calls a function as the session's user, in the current organization unless `input` names one. */
const callServer =
  (functionName, input, options) =>
  (_dispatch, getState, { backend }) =>
    backend.callFunction(
      functionName,
      { orgId: selectOrgId(getState()), ...input },
      { userId: selectUserId(getState()), ...options },
    );

export { callServer };
