import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { signClock } from '../../functions/protocol/clock.js';
import { START_TIME, installFakeTimers, setUpPairedLock } from '../../mocks/lockFixture.js';

installFakeTimers();

let lock, lockKey, transport, target, createTarget, createConfig, readLog;

beforeEach(async () => {
  ({ lock, lockKey, transport, target, createTarget, createConfig, readLog } =
    await setUpPairedLock());
});

const signCurrentTime = async () => {
  const { challenge } = await transport.connectToLock(target);
  const serverTimeMs = Date.now();
  return { serverTimeMs, authTag: signClock(lockKey, { challenge, serverTimeMs }) };
};

test('a credential steps a slow clock forward', async () => {
  lock.setClockDrift(-DAY_MS);
  expect((await transport.getStatus(target)).clockMs).toBe(START_TIME);
});

test('a credential does not step a fast clock back', async () => {
  lock.setClockDrift(MINUTE_MS);
  expect((await transport.getStatus(target)).clockMs).toBe(START_TIME + MINUTE_MS);
});

test('an unauthentic credential does not move the clock', async () => {
  const { credential } = createTarget({ issuedAt: START_TIME + DAY_MS });
  await expect(transport.connectToLock({ ...target, credential })).rejects.toThrow();
  expect(lock.getState().clockDriftMs).toBe(0);
});

test('a config steps a slow clock forward', async () => {
  const issuedAt = START_TIME + MINUTE_MS;
  const { status } = await transport.applyConfig(target, createConfig({ issuedAt }));
  expect(status.clockMs).toBe(issuedAt);
});

test("the server's signed time corrects a fast clock", async () => {
  lock.setClockDrift(2 * DAY_MS);
  await transport.setClock(target, await signCurrentTime());
  expect(readLog()).toMatchObject([{ type: 'clockSet', at: START_TIME }]);
});

test('a time that the phone chose is refused', async () => {
  const signedTime = { ...(await signCurrentTime()), serverTimeMs: START_TIME - DAY_MS };
  expect((await transport.setClock(target, signedTime)).result).toBe('notAllowed');
});

test('a time signed for an earlier connection is refused', async () => {
  const signedTime = await signCurrentTime();
  transport.disconnectAll();
  expect((await transport.setClock(target, signedTime)).result).toBe('notAllowed');
});

test('a signed time withheld on an open connection is refused', async () => {
  transport.retainConnection(target);
  const signedTime = await signCurrentTime();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect((await transport.setClock(target, signedTime)).result).toBe('notAllowed');
});
