import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

// A function's first call starts a process in the emulator.
configure({ asyncUtilTimeout: 40_000 });

const SERVER_POLL_INTERVAL_MS = 250;

// Where a dialog or banner repeats something under it, the last match is the one on top.

const findText = async text => (await screen.findAllByText(text)).at(-1);

const pressControl = async (role, name) => {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
};

const pressButton = name => pressControl('button', name);

const openTab = async name => fireEvent.press(await screen.findByLabelText(name));

const enterText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Opens the picker whose label starts with `label` and confirms `value`, in site time. */
const pickDateTime = async (label, value) => {
  await pressButton(new RegExp(`^${label}: `));
  await enterText('Value in site time', value);
  await pressButton('OK');
};

const pullToRefresh = () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh');

const changeAppState = appState =>
  act(() => {
    AppState.currentState = appState;
    AppState.addEventListener.mock.calls.forEach(([, listener], index) => {
      if (AppState.addEventListener.mock.results[index].value.remove.mock.calls.length === 0) {
        listener(appState);
      }
    });
  });

/** Retries `assertion`, which reads from the server. */
const waitForServer = assertion => waitFor(assertion, { interval: SERVER_POLL_INTERVAL_MS });

const waitForSync = () => screen.findByLabelText('Sync: Nothing waiting');

/** Resolves to the notice with `title` once it is in the notification tray of `phone`. */
const waitForNotice = (phone, title) =>
  waitFor(() => {
    const { notices } = phone.getState();
    expect(notices.map(notice => notice.title)).toContain(title);
    return notices.find(notice => notice.title === title);
  });

const openLock = async name => {
  await pressButton(name);
  await screen.findByLabelText('Bluetooth: In range');
};

const unlockCurrentLock = async () => {
  await pressButton('Unlock');
  await screen.findByLabelText('Responsible: You');
};

const lockCurrentLock = async () => {
  await pressButton('Lock');
  await screen.findByLabelText('Responsible: No one');
};

const signOutFromSettings = async () => {
  await openTab('Settings');
  await pressButton('Sign out');
  await findText('Sign out?');
  await pressButton('Sign out');
  await findText('Continue with Google');
};

export {
  changeAppState,
  enterText,
  findText,
  lockCurrentLock,
  openLock,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  pullToRefresh,
  signOutFromSettings,
  unlockCurrentLock,
  waitForNotice,
  waitForServer,
  waitForSync,
};
