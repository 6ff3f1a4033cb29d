import { sortByName } from '../sortByName.js';
import { useServerMutation } from './useServerMutation.js';
import { useServerQuery } from './useServerQuery.js';

// Several screens of one task need the team, which is the largest list that the app downloads.
const STALE_TIME_MS = 60_000;

const selectMembers = ({ members }) =>
  sortByName(members, member => member.displayName ?? member.email);

const selectActiveMembers = response =>
  selectMembers(response).filter(member => member.status === 'active');

/** Active members and pending invites, by name. */
const useMembers = options =>
  useServerQuery(
    'listMembers',
    {},
    { select: selectMembers, staleTime: STALE_TIME_MS, ...options },
  );

const useActiveMembers = options => useMembers({ select: selectActiveMembers, ...options });

const useChangeMemberRole = () => useServerMutation('changeMemberRole', 'lists');

const useRemoveMember = () => useServerMutation('removeMember', 'lists');

const useInviteMembers = () => useServerMutation('inviteMembers', 'lists');

const useResendInvite = () => useServerMutation('resendInvite', 'lists');

const useCancelInvite = () => useServerMutation('cancelInvite', 'lists');

export {
  useActiveMembers,
  useCancelInvite,
  useChangeMemberRole,
  useInviteMembers,
  useMembers,
  useRemoveMember,
  useResendInvite,
};
