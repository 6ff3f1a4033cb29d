import { crashReporter } from './crashReporter.js';
import { redactError } from './errorRedaction.js';

/** Reports uncaught errors and unhandled rejections. It replaces LogBox's rejection tracker. */
const installErrorHandlers = () => {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error, isFatal) => {
    crashReporter.reportError(error, 'globalHandler');
    // React Native rethrows a fatal error natively, and Crashlytics records that message too.
    defaultHandler(redactError(error), isFatal);
  });

  global.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => crashReporter.reportError(error, 'unhandledRejection'),
  });
};

export { installErrorHandlers };
