import { useSyncExternalStore } from 'react';
import { AppRegistry } from 'react-native';
import AccountChooser from './AccountChooser.js';
import { createObservableState } from './observableState.js';

/**
 * Wraps the app's root so that the test account chooser can appear above it, as Google's does.
 * Returns a function that opens the chooser and resolves to the account, or to null on cancel.
 */
const installAccountPrompt = () => {
  const promptState = createObservableState({ resolvePrompt: null });

  const closePrompt = account => {
    promptState.getState().resolvePrompt(account);
    promptState.setState({ resolvePrompt: null });
  };

  const AccountPromptHost = ({ children }) => {
    const { resolvePrompt } = useSyncExternalStore(promptState.subscribe, promptState.getState);
    return (
      <>
        {children}
        {resolvePrompt && (
          <AccountChooser onChoose={closePrompt} onCancel={() => closePrompt(null)} />
        )}
      </>
    );
  };
  AppRegistry.setWrapperComponentProvider(() => AccountPromptHost);

  return () => new Promise(resolvePrompt => promptState.setState({ resolvePrompt }));
};

export { installAccountPrompt };
