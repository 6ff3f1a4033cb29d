import { base64 } from '@scure/base';

import { alterByte } from '../../mocks/lockClient.js';
import { installFakeTimers, setUpPairedLock } from '../../mocks/lockFixture.js';

installFakeTimers();

test('a config delivered twice is recorded once', async () => {
  const { transport, target, createConfig, readLog } = await setUpPairedLock();
  const config = createConfig({ configVersion: 3 });

  await transport.applyConfig(target, config);
  await transport.applyConfig(target, config);

  expect(readLog()).toMatchObject([{ type: 'configApplied', configVersion: 3 }]);
});

test('an older config does not restore a removed code', async () => {
  const { transport, target, lock, createConfig } = await setUpPairedLock();
  const olderConfig = createConfig({ configVersion: 1, codes: [{ digits: '123456' }] });
  await transport.applyConfig(target, createConfig({ configVersion: 2 }));

  await transport.applyConfig(target, olderConfig);

  expect(lock.enterCode('123456')).toBe('refused');
});

test('an altered config is refused', async () => {
  const { transport, target, createConfig } = await setUpPairedLock();
  const config = base64.encode(alterByte(base64.decode(createConfig()), 13));

  expect(await transport.applyConfig(target, config)).toMatchObject({
    result: 'notAllowed',
    status: { appliedConfigVersion: 0 },
  });
});
