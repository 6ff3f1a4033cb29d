import { setUpNativePlatform } from '../../mocks/nativePlatform.js';

let defaultHandler;
let recordError;

beforeEach(() => {
  defaultHandler = jest.fn();
  recordError = jest.fn();
  setUpNativePlatform({ os: 'android', nativeModules: { CrashReporter: { recordError } } });
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  ErrorUtils.setGlobalHandler(defaultHandler);
  require('../../src/native/errorHandlers.js').installErrorHandlers();
});

test('reports an uncaught error', () => {
  ErrorUtils.reportFatalError(new Error('Failed'));

  expect(recordError).toHaveBeenCalledWith('Error in globalHandler', 'Failed', expect.any(Array));
});

test('passes a fatal error on to React Native in redacted form', () => {
  ErrorUtils.reportFatalError(new Error('No invite for ana@example.com'));

  const [error, isFatal] = defaultHandler.mock.lastCall;
  expect({ message: error.message, stack: error.stack, isFatal }).toEqual({
    message: 'No invite for [redacted]',
    stack: expect.not.stringContaining('ana@example.com'),
    isFatal: true,
  });
});

test('reports an unhandled rejection', () => {
  const [{ onUnhandled }] = global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(0, new Error('Failed'));

  expect(recordError).toHaveBeenCalledWith(
    'Error in unhandledRejection',
    'Failed',
    expect.any(Array),
  );
});
