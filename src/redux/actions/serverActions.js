import { reachabilityChanged } from '../reducers/syncReducer.js';
import { selectOrgId, selectUserId } from '../selectors/sessionSelectors.js';

/** Calls a function as the session's user, in the current organization unless `input` names one. */
const callServer =
  (functionName, input, options) =>
  async (dispatch, getState, { backend }) => {
    try {
      const result = await backend.callFunction(
        functionName,
        { orgId: selectOrgId(getState()), ...input },
        { userId: selectUserId(getState()), ...options },
      );
      dispatch(reachabilityChanged(true));
      return result;
    } catch (error) {
      if (error.reason === 'serverUnreachable') {
        dispatch(reachabilityChanged(false));
      }
      throw error;
    }
  };

export { callServer };
