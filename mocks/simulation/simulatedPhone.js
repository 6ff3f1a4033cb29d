import { createFakeDevice } from '../../dev/fakes/fakeDevice.js';
import { AppError } from '../../src/errors.js';
import { restoreSession, signIn, signOut } from '../../src/redux/actions/sessionActions.js';
import { refreshSnapshot } from '../../src/redux/actions/snapshotActions.js';
import { selectOrgId, selectUserId } from '../../src/redux/selectors/sessionSelectors.js';
import { startPhoneProcess } from './phoneProcess.js';

/** A phone that `users` share. Its storage and its Firebase sign-in outlive each app process. */
const createSimulatedPhone = ({ users, clock, radio, requestQueue, recordEffect }) => {
  const device = { ...createFakeDevice(), clock };
  const auth = { currentUser: null, authStateReady: async () => {} };
  let [currentUser] = users;
  let appProcess = null;
  let scheduledFault = null;
  let networkFault = null;

  const handleStep = () => {
    if (scheduledFault?.remainingStepCount === 0) {
      const { injectFault } = scheduledFault;
      scheduledFault = null;
      injectFault();
    } else if (scheduledFault) {
      scheduledFault.remainingStepCount -= 1;
    }
  };

  const takeNetworkFault = () => {
    const fault = networkFault;
    networkFault = null;
    if (fault) {
      recordEffect(fault.name);
    }
    return fault ?? {};
  };

  /** Does not wait for `thunk`, which never settles if the process is terminated. */
  const startThunk = thunk => {
    appProcess.store.dispatch(thunk).catch(error => {
      if (error instanceof AppError) {
        recordEffect(`${error.reason}Error`);
      } else {
        device.crashReporter.reportError(error, 'simulation');
      }
    });
  };

  /** Does nothing if the app is running. */
  const launchApp = async () => {
    if (appProcess && !appProcess.isTerminated()) {
      return;
    }
    const hooks = { onStep: handleStep, takeNetworkFault };
    appProcess = startPhoneProcess({ device, auth, users, radio, requestQueue, ...hooks });
    await appProcess.store.dispatch(restoreSession());
  };

  /** A thunk that does whatever `user` still has to do to see their own locks. */
  const switchUser = user => async (dispatch, getState) => {
    currentUser = user;
    device.setState({ account: { email: user.email, displayName: user.userId } });
    if (selectUserId(getState()) !== user.userId) {
      await dispatch(signOut());
      await dispatch(signIn());
    }
    if (!selectOrgId(getState())) {
      await dispatch(refreshSnapshot());
    }
  };

  const openAppAs = async user => {
    await launchApp();
    startThunk(switchUser(user));
    await requestQueue.executeRequests();
  };

  const clearFaults = () => {
    scheduledFault = null;
    networkFault = null;
    device.setState({ isDiskFull: false });
  };

  return {
    users,
    device,
    clearFaults,
    openAppAs,
    startThunk,
    switchUser,
    getUser: () => currentUser,
    getAppState: () => appProcess.store.getState(),
    terminateApp: () => appProcess.terminate(),
    /** Calls `injectFault` after the app has taken `stepCount` more steps. */
    scheduleFault: (stepCount, injectFault) => {
      scheduledFault = { remainingStepCount: stepCount, injectFault };
    },
    setNetworkFault: fault => {
      networkFault = fault;
    },
  };
};

export { createSimulatedPhone };
