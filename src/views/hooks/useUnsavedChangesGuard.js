import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm.js';

const DISCARD_QUESTION = {
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Asks `question` before the screen closes. Returns a function that disables the guard. */
const useUnsavedChangesGuard = (hasChanges, question = DISCARD_QUESTION) => {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isDisabledRef.current) {
      leaveScreen();
    } else {
      confirmAction(question, leaveScreen);
    }
  });

  return () => {
    isDisabledRef.current = true;
  };
};

export { useUnsavedChangesGuard };
