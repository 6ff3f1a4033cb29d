import { setUpNativePlatform } from '../../mocks/nativePlatform.js';

const KEY = 'q83vEjRWeJCrze8SNFZ4kKvN7xI0VniQq83vEjRWeJA=';

let recordError;
let reportError;

beforeEach(() => {
  recordError = jest.fn();
  setUpNativePlatform({ os: 'android', nativeModules: { CrashReporter: { recordError } } });
  ({ reportError } = require('../../src/native/crashReporter.js').crashReporter);
});

test('records the name, source, message and frames of a Hermes error', () => {
  const error = new TypeError("Cannot read property 'serial' of null");
  error.stack = [
    String(error),
    '    at unlockLock (address at /private/Yardkey.app/main.jsbundle:1:5821934)',
    '    at apply (native)',
  ].join('\n');

  reportError(error, 'unlock');

  expect(recordError).toHaveBeenCalledWith('TypeError in unlock', error.message, [
    { symbol: 'unlockLock', file: 'main.jsbundle:1', line: 5821934 },
  ]);
});

test.each([
  ['an e-mail address', 'crew.lead@example.com'],
  ['a URL-encoded e-mail address', 'ana%40example.com'],
  ['a keypad code', '001234'],
  ['a grouped keypad code', '0012 3456'],
  ['a base64 key', KEY],
  ['a hex key', 'abcdef12abcdef34abcdef56abcdef78'],
  ['a list of bytes', '171,205,239,18,52,86'],
  ['a position', '41.8781, -87.6298'],
  ['a photo', `/9j/4AAQ${'SkZJRgAB'.repeat(250_000)}`],
])('redacts %s', (_description, secret) => {
  reportError(new Error(`Rejected ${secret}`), 'upload');

  const [, message] = recordError.mock.lastCall;
  expect(message).toBe('Rejected [redacted]');
});

test('keeps a long reason code readable', () => {
  reportError(new Error('Failed with "lockAuthenticationFailed"'), 'unlock');

  const [, message] = recordError.mock.lastCall;
  expect(message).toBe('Failed with "lockAuthenticationFailed"');
});

test("sends neither an error's cause nor its other properties", () => {
  const error = Object.assign(new Error('Failed', { cause: new Error(KEY) }), { details: { KEY } });

  reportError(error, 'unlock');

  expect(JSON.stringify(recordError.mock.lastCall)).not.toContain(KEY);
});

test.each(['text', null, undefined, 7])('records the thrown value %s', value => {
  reportError(value, 'render');

  expect(recordError).toHaveBeenCalledWith('NonError in render', String(value), []);
});

test('does not throw when the native module does', () => {
  recordError.mockImplementation(() => {
    throw new Error('Exception in HostFunction');
  });

  expect(() => reportError(new Error('Failed'), 'unlock')).not.toThrow();
});
