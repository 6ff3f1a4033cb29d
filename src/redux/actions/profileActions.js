import merge from 'lodash-es/merge.js';

import { AppError } from '../../errors.js';
import { saveSessionUser } from '../../storage/sessionStorage.js';
import { userChanged } from '../reducers/sessionReducer.js';
import { selectUser } from '../selectors/sessionSelectors.js';

const storeUser =
  user =>
  (dispatch, _getState, { keyValueStore }) => {
    dispatch(userChanged(user));
    return saveSessionUser(keyValueStore, user);
  };

/** Applies `changes` on the phone at once, offline too. `uploadProfile` sends them later. */
const updateProfile = changes => (dispatch, getState) =>
  dispatch(storeUser(merge({}, selectUser(getState()), changes, { hasUnsentProfile: true })));

const uploadProfile =
  () =>
  async (dispatch, getState, { backend }) => {
    const user = selectUser(getState());
    if (!user?.hasUnsentProfile) {
      return;
    }
    const { displayName, preferences } = user;
    await backend.saveProfile(user.userId, { displayName, preferences });
    if (selectUser(getState()) === user) {
      await dispatch(storeUser({ ...user, hasUnsentProfile: false }));
    }
  };

/** Both directions need a confirmation, or whoever picks up the phone could switch it off. */
const setBiometricRequirement =
  isBiometricRequired =>
  async (dispatch, _getState, { biometrics }) => {
    const isAvailable = await biometrics.checkAvailability();
    if (isBiometricRequired && !isAvailable) {
      throw new AppError('biometricsUnavailable');
    }
    if (!isAvailable || (await biometrics.confirmIdentity("Confirm it's you"))) {
      await dispatch(updateProfile({ preferences: { isBiometricRequired } }));
    }
  };

export { setBiometricRequirement, updateProfile, uploadProfile };
