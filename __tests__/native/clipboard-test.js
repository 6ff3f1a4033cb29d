import { EVENT_EMITTER_METHODS, setUpNativePlatform } from '../../mocks/nativePlatform.js';

test('copies text to the system clipboard', () => {
  const RNCClipboard = { ...EVENT_EMITTER_METHODS, setString: jest.fn() };
  setUpNativePlatform({ os: 'ios', nativeModules: { RNCClipboard } });

  require('../../src/native/clipboard.js').clipboard.copyText('00123456');

  expect(RNCClipboard.setString).toHaveBeenCalledWith('00123456');
});
