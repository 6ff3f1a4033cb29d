import { updateProfile } from '../redux/actions/profileActions.js';
import { callServer } from '../redux/actions/serverActions.js';
import { refreshSnapshot } from '../redux/actions/snapshotActions.js';
import { useRetryingMutation, useServerMutation } from './useServerMutation.js';
import { useServerQuery } from './useServerQuery.js';

/** The user's organizations and pending invites. */
const useAccount = () => useServerQuery('getAccount', {});

const useCreateOrganization = () =>
  useRetryingMutation(
    input => async dispatch => {
      await dispatch(callServer('createOrganization', input));
      await dispatch(refreshSnapshot(input.orgId));
    },
    null,
  );

const useAnswerInvite = () =>
  useRetryingMutation(
    input => async dispatch => {
      await dispatch(callServer('answerInvite', input));
      if (input.isAccepted) {
        await dispatch(refreshSnapshot(input.orgId));
      }
    },
    'lists',
  );

const useLeaveOrganization = () => useServerMutation('leaveOrganization', 'snapshot');

const useSaveProfile = () => useRetryingMutation(updateProfile, null);

export { useAccount, useAnswerInvite, useCreateOrganization, useLeaveOrganization, useSaveProfile };
