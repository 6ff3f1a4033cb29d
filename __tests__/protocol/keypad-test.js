import times from 'lodash-es/times.js';

import { MINUTE_MS } from '../../functions/domain/limits.js';
import { EVENT_ID, installFakeTimers, setUpPairedLock } from '../../mocks/lockFixture.js';

const DIGITS = '00123456';

installFakeTimers();

const setUpLockWithCode = async codeFields => {
  const fixture = await setUpPairedLock();
  const { transport, target, createConfig } = fixture;
  await transport.applyConfig(target, createConfig({ codes: [{ digits: DIGITS, ...codeFields }] }));
  transport.disconnectAll();
  return fixture;
};

const enterWrongCodes = (lock, count) => times(count, () => lock.enterCode('999999'));

/** Causes a lockout, waits until it ends, and returns its length in minutes. */
const measureLockout = lock => {
  enterWrongCodes(lock, 5);
  const durationMs = lock.getState().keypadLockedUntil - Date.now();
  jest.advanceTimersByTime(durationMs);
  return durationMs / MINUTE_MS;
};

test('leading zeros are part of a code', async () => {
  const { lock } = await setUpLockWithCode();
  expect(lock.enterCode('123456')).toBe('refused');
  expect(lock.enterCode('00123456')).toBe('opened');
});

test.each([
  ['07:29:59', 'refused'],
  ['07:30:00', 'opened'],
  ['17:29:59', 'opened'],
  ['17:30:00', 'refused'],
])('a code for 07:30 to 17:30, typed at %s with no phone near: %s', async (time, expected) => {
  const parseSiteTime = siteTime => Date.parse(`2027-01-12T${siteTime}-06:00`);
  const { lock } = await setUpLockWithCode({
    startsAt: parseSiteTime('07:30:00'),
    endsAt: parseSiteTime('17:30:00'),
  });

  jest.setSystemTime(parseSiteTime(time));

  expect(lock.enterCode(DIGITS)).toBe(expected);
});

test('a code stops opening once a config without it arrives', async () => {
  const { lock, transport, target, createConfig } = await setUpLockWithCode();
  await transport.applyConfig(target, createConfig({ configVersion: 2 }));
  expect(lock.enterCode(DIGITS)).toBe('refused');
});

test('a code unlock names the code, not the previous user', async () => {
  const { lock, transport, target, readLog } = await setUpLockWithCode({ codeId: 'ben-code' });
  await transport.unlock(target, { eventId: EVENT_ID });
  await transport.lock(target, { eventId: EVENT_ID });

  lock.enterCode(DIGITS);

  expect(readLog().at(-1)).toMatchObject({ type: 'codeUnlock', codeId: 'ben-code', userId: null });
  expect(await transport.getStatus(target)).toMatchObject({ userId: null, userName: null });
});

test('a code does not take over an open lock', async () => {
  const { lock, transport, target, readLog } = await setUpLockWithCode();
  await transport.unlock(target, { eventId: EVENT_ID });

  expect(lock.enterCode(DIGITS)).toBe('refused');
  expect(readLog().at(-1).type).toBe('unlock');
});

test('five wrong codes disable the keypad for a minute', async () => {
  const { lock } = await setUpLockWithCode();
  enterWrongCodes(lock, 5);

  jest.advanceTimersByTime(MINUTE_MS - 1);
  expect(lock.enterCode(DIGITS)).toBe('lockedOut');
  jest.advanceTimersByTime(1);
  expect(lock.enterCode(DIGITS)).toBe('opened');
});

test('a lockout writes one record, however many codes follow', async () => {
  const { lock, readLog } = await setUpLockWithCode();
  enterWrongCodes(lock, 20);
  expect(readLog().map(record => record.type)).toEqual(['configApplied', 'keypadLockout']);
});

test('lockouts double up to an hour', async () => {
  const { lock } = await setUpLockWithCode();
  expect(times(8, () => measureLockout(lock))).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a correct code resets the count of wrong ones', async () => {
  const { lock } = await setUpLockWithCode();
  enterWrongCodes(lock, 4);
  lock.enterCode(DIGITS);
  lock.closeByHand();
  enterWrongCodes(lock, 4);

  expect(lock.enterCode(DIGITS)).toBe('opened');
});

test('a correct code resets the lockout to a minute', async () => {
  const { lock } = await setUpLockWithCode();
  measureLockout(lock);
  lock.enterCode(DIGITS);
  lock.closeByHand();

  expect(measureLockout(lock)).toBe(1);
});

test('a phone can unlock during a lockout', async () => {
  const { lock, transport, target } = await setUpLockWithCode();
  enterWrongCodes(lock, 5);
  expect((await transport.unlock(target, { eventId: EVENT_ID })).result).toBe('ok');
});
