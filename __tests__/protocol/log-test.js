import { randomBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import range from 'lodash-es/range.js';

import { createLockMemory } from '../../dev/simulator/lockMemory.js';
import { ProtocolError } from '../../functions/protocol/errors.js';
import {
  LOG_CAPACITY,
  decryptLogRecord,
  encryptLogRecord,
} from '../../functions/protocol/logRecord.js';
import { alterByte } from '../../mocks/lockClient.js';
import {
  EVENT_ID,
  START_TIME,
  installFakeTimers,
  setUpPairedLock,
} from '../../mocks/lockFixture.js';

const EVENT = { eventId: EVENT_ID };
const FIELDS = { sequenceNumber: 1, type: 'unlock', at: START_TIME, userId: 'ana' };

installFakeTimers();

test("the server reads the record of an unlock with the lock's key", async () => {
  const { transport, target, lockKey } = await setUpPairedLock();

  const { record } = await transport.unlock(target, EVENT);

  expect(decryptLogRecord(lockKey, record)).toEqual({
    ...FIELDS,
    battery: 100,
    eventId: EVENT_ID,
    isOverride: false,
    codeId: null,
    configVersion: null,
  });
});

test("a record forged with a phone's credential key is refused", async () => {
  const { target, lockKey } = await setUpPairedLock();
  const record = encryptLogRecord(base64.decode(target.credentialKey), FIELDS);
  expect(() => decryptLogRecord(lockKey, record)).toThrow(ProtocolError);
});

test('a record with any one byte altered is refused', () => {
  const lockKey = randomBytes(32);
  const bytes = base64.decode(encryptLogRecord(lockKey, FIELDS));
  for (const index of bytes.keys()) {
    const record = base64.encode(alterByte(bytes, index));
    expect(() => decryptLogRecord(lockKey, record)).toThrow(ProtocolError);
  }
});

test('closing by hand is recorded without a user', async () => {
  const { transport, target, lock, readLog } = await setUpPairedLock();
  await transport.unlock(target, EVENT);

  lock.closeByHand();

  expect(readLog()[1]).toMatchObject({ type: 'manualClose', userId: null, eventId: null });
});

test('only access records advance stateSequenceNumber', async () => {
  const { transport, target, createConfig } = await setUpPairedLock();
  await transport.unlock(target, EVENT);

  const { status } = await transport.applyConfig(target, createConfig());

  expect(status).toMatchObject({ stateSequenceNumber: 1, lastSequenceNumber: 2 });
});

test.each([
  [23, [3]],
  [185, range(3, 11)],
])('a page from record 3 at MTU %i holds records %j', async (mtu, expectedNumbers) => {
  const { transport, target, lock } = await setUpPairedLock({ mtu });
  while (lock.getState().lastSequenceNumber < 12) {
    await transport.unlock(target, EVENT);
    lock.closeByHand();
  }

  const { records } = await transport.readLogRecords(target, { fromSequenceNumber: 3 });

  expect(records.map(entry => entry.sequenceNumber)).toEqual(expectedNumbers);
});

test('the page after the last record is empty', async () => {
  const { transport, target } = await setUpPairedLock();
  await transport.unlock(target, EVENT);
  expect((await transport.readLogRecords(target, { fromSequenceNumber: 2 })).records).toEqual([]);
});

test('a full log overwrites its oldest record', () => {
  const memory = createLockMemory({ getNow: () => START_TIME }, { battery: 100, clockDriftMs: 0 });
  memory.setState({ lockKey: randomBytes(32) });

  range(LOG_CAPACITY + 1).forEach(() => memory.appendRecord({ type: 'keypadLockout' }));

  const sequenceNumbers = memory.getState().logEntries.map(entry => entry.sequenceNumber);
  expect(sequenceNumbers).toEqual(range(2, LOG_CAPACITY + 2));
});
