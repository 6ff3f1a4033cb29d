import { AccessibilityInfo } from 'react-native';
import { Notifier } from 'react-native-notifier';

import Banner from './components/Banner.js';
import { getErrorMessage } from './text/errorMessages.js';

const BRIEF_DURATION_MS = 1500;
const READING_DURATION_MS = 8000;

const showBanner = ({ title, description, icon, tone, actions, ...options }) => {
  AccessibilityInfo.announceForAccessibility([title, description].join('. '));
  Notifier.showNotification({
    title,
    description,
    Component: Banner,
    componentProps: { icon, tone, actions },
    duration: READING_DURATION_MS,
    ...options,
  });
};

const showSuccessBanner = title =>
  showBanner({
    title,
    icon: 'check',
    tone: 'locked',
    duration: BRIEF_DURATION_MS,
    queueMode: 'immediate',
  });

const showErrorBanner = (title, error) =>
  showBanner({
    title,
    description: getErrorMessage(error),
    icon: 'alert-circle',
    tone: 'error',
    queueMode: 'immediate',
  });

/** Alerts wait their turn, so that one never replaces another. */
const showAlertBanner = content =>
  showBanner({ icon: 'bell', tone: 'accent', queueMode: 'standby', ...content });

/** News of a transfer replaces whatever is showing, which may be the request that it ends. */
const showTransferBanner = content =>
  showBanner({ icon: 'swap-horizontal', tone: 'accent', queueMode: 'immediate', ...content });

const hideBanner = () => Notifier.hideNotification();

export { hideBanner, showAlertBanner, showErrorBanner, showSuccessBanner, showTransferBanner };
