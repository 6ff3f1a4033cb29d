const selectUser = state => state.session.user;

const selectUserId = state => state.session.user?.userId ?? null;

/** True when Firebase Auth holds the session's user, so that server calls can be made. */
const selectIsAuthenticated = state =>
  selectUserId(state) !== null && state.session.authUserId === selectUserId(state);

const selectIsSignInNeeded = state => state.session.isAuthReady && !selectIsAuthenticated(state);

const selectOrgId = state => state.snapshot.orgId;

const selectOrganizationName = state => state.snapshot.organizationName;

const selectIsManager = state => state.snapshot.role === 'manager';

const selectIsServerReachable = state => state.sync.isServerReachable;

export {
  selectIsAuthenticated,
  selectIsManager,
  selectIsServerReachable,
  selectIsSignInNeeded,
  selectOrganizationName,
  selectOrgId,
  selectUser,
  selectUserId,
};
