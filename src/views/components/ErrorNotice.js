import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSettingsAction } from '../hooks/useSettingsAction.js';
import { getErrorMessage } from '../text/errorMessages.js';
import Notice from './Notice.js';

/** Renders nothing without `error`. A denied system permission gets a button to Settings. */
const ErrorNotice = ({ error, isStrip }) => {
  const action = useSettingsAction(error?.reason);
  const message = error ? getErrorMessage(error) : null;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    message && (
      <Notice
        icon="alert-circle"
        tone="error"
        message={message}
        action={action}
        isStrip={isStrip}
      />
    )
  );
};

export default ErrorNotice;
