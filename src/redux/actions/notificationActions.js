import pickBy from 'lodash-es/pickBy.js';

import { DAY_MS, TRANSFER_TIMEOUT_MS } from '../../../functions/domain/limits.js';
import { refreshRequested, serverDataChanged } from '../reducers/syncReducer.js';
import { selectUser } from '../selectors/sessionSelectors.js';
import { getCurrentTime } from './clockActions.js';

// Long enough to cover a weekend away, short enough that a new phone does not replay old alerts.
const ALERT_LIFETIME_MS = 4 * DAY_MS;
const TRANSFER_OUTCOME_LIFETIME_MS = DAY_MS;

const PREFERENCES_BY_TYPE = {
  transferRequested: 'transfers',
  transferAccepted: 'transfers',
  transferDeclined: 'transfers',
  transferExpired: 'transfers',
  transferCancelled: 'transfers',
  holderReassigned: 'overrides',
  override: 'overrides',
  leftOpen: 'leftOpen',
  lowBattery: 'lockHealth',
  removedHolder: 'security',
  flaggedEvent: 'security',
  keypadLockout: 'security',
};

const getLifetime = ({ isRequest, transferId }) => {
  if (isRequest) {
    return TRANSFER_TIMEOUT_MS;
  }
  return transferId ? TRANSFER_OUTCOME_LIFETIME_MS : ALERT_LIFETIME_MS;
};

/** Refreshes what `notification` concerns. Resolves to the notice to show for it, or null. */
const receiveNotification =
  ({ id, type, title, body, createdAt, orgId, lockId, transferId, eventId }) =>
  async (dispatch, getState, { push }) => {
    const { userId, preferences } = selectUser(getState());
    const isRequest = type === 'transferRequested';
    const requestNoticeId = `transfer-${transferId}`;
    const remainingMs =
      createdAt + getLifetime({ isRequest, transferId }) - dispatch(getCurrentTime());

    dispatch(refreshRequested());
    dispatch(serverDataChanged());
    if (transferId && !isRequest) {
      await push.dismiss(requestNoticeId);
    }
    if (remainingMs <= 0 || preferences.notifications[PREFERENCES_BY_TYPE[type]] === false) {
      return null;
    }
    const data = pickBy({ type, userId, orgId, lockId, transferId, eventId });
    return isRequest
      ? { id: requestNoticeId, title, body, data, category: 'transfer', timeoutMs: remainingMs }
      : { id, title, body, data, category: 'alert' };
  };

export { receiveNotification };
