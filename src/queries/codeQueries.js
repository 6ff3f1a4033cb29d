import { callServer } from '../redux/actions/serverActions.js';
import { useRetryingMutation, useServerMutation } from './useServerMutation.js';
import { useServerQuery } from './useServerQuery.js';

const selectCodes = response => response.codes;

const useCodes = lockId => useServerQuery('listCodes', { lockId }, { select: selectCodes });

/** With `replacedCodeId`, revokes that code first. */
const useCreateCode = () =>
  useRetryingMutation(
    ({ replacedCodeId, ...input }) =>
      async dispatch => {
        if (replacedCodeId) {
          await dispatch(callServer('revokeCode', { codeId: replacedCodeId }));
        }
        return dispatch(callServer('createCode', input));
      },
    'lists',
  );

const useRevokeCode = () => useServerMutation('revokeCode', 'lists');

export { useCodes, useCreateCode, useRevokeCode };
