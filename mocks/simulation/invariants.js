import differenceWith from 'lodash-es/differenceWith.js';
import isEqual from 'lodash-es/isEqual.js';
import partition from 'lodash-es/partition.js';
import pick from 'lodash-es/pick.js';
import sortBy from 'lodash-es/sortBy.js';

import { listHolderIds } from './oracle.js';

const pickFromEach = (entries, fields) => entries.map(entry => pick(entry, fields));

const isLatchSuccess = ({ action, result }) =>
  ['unlock', 'lock'].includes(action) && result === 'success';

const listLatchEvents = events => sortBy(events.filter(isLatchSuccess), 'sequenceNumber');

const expectEventsToMatch = ({ events, transitions }, fields) =>
  expect(pickFromEach(listLatchEvents(events), fields)).toEqual(pickFromEach(transitions, fields));

const LOCK_INVARIANTS = {
  'physical transitions and successful events match one to one': lock =>
    expectEventsToMatch(lock, ['sequenceNumber', 'action']),

  'each event names the person, method and code that caused it': lock =>
    expectEventsToMatch(lock, ['sequenceNumber', 'userId', 'accessMethod', 'codeId']),

  'each unlock has the photo that was taken for it': lock =>
    expectEventsToMatch(lock, ['sequenceNumber', 'photoBase64']),

  "the server's state is the lock's": ({ serverLock, physicalLock }) =>
    expect(serverLock).toMatchObject({
      ...pick(physicalLock, ['state', 'stateSequenceNumber', 'appliedConfigVersion']),
      configVersion: physicalLock.appliedConfigVersion,
    }),

  'the holder follows the last unlock and the handovers after it': ({
    serverLock,
    expectedHolderId,
  }) => expect(serverLock.holderUserId).toBe(expectedHolderId),

  'the responsibility history lists every holder in order': ({ holderPeriods, transitions }) =>
    expect(holderPeriods.map(({ userId }) => userId)).toEqual(transitions.flatMap(listHolderIds)),

  'each accepted transfer came from the holder': ({ transitions }) => {
    for (const transition of transitions) {
      const holderIds = listHolderIds(transition);
      const isFromOtherUser = ({ fromUserId }, index) =>
        fromUserId && fromUserId !== holderIds[index];
      expect(transition.handovers.filter(isFromOtherUser)).toEqual([]);
    }
  },

  'each override names the holder whom it displaced': ({ events, transitions }) => {
    const getDisplacedId = ({ action }, index) =>
      action === 'unlock' && index > 0
        ? (listHolderIds(transitions[index - 1]).at(-1) ?? null)
        : null;
    const counterpartIds = listLatchEvents(events).map(event => event.counterpartUserId);
    expect(counterpartIds).toEqual(transitions.map(getDisplacedId));
  },

  "each phone's state and holder are the server's": ({ phoneLocks, serverLock }) => {
    const expectedFields = pick(serverLock, ['state', 'stateSequenceNumber', 'holderUserId']);
    phoneLocks.forEach(phoneLock => expect(phoneLock).toMatchObject(expectedFields));
  },
};

const PHONE_INVARIANTS = {
  "the queue holds nothing but a removed member's refused attempts": ({
    queueItems,
    removedUserItems,
  }) => {
    const refusedAttempts = removedUserItems.filter(
      ({ stage, payload }) => stage === 'refused' && !payload.record,
    );
    expect(differenceWith(queueItems, refusedAttempts, isEqual)).toEqual([]);
  },

  'every stored photo belongs to a queue item': ({ fileNames, queueItems }) => {
    const isQueued = fileName => queueItems.some(({ payload }) => fileName.includes(payload.id));
    expect(fileNames.filter(fileName => !isQueued(fileName))).toEqual([]);
  },

  'no unexpected error occurred': ({ reportedErrors }) =>
    expect(reportedErrors.filter(({ message }) => !message.includes('No space left'))).toEqual([]),
};

const JOBSITE_INVARIANTS = {
  'each transfer has one request event and one final event': ({ locks, transferIds }) => {
    const transferEvents = locks.flatMap(({ events }) => events).filter(event => event.transferId);
    for (const events of partition(transferEvents, { action: 'transferRequested' })) {
      expect(sortBy(events.map(({ transferId }) => transferId))).toEqual(sortBy(transferIds));
    }
  },

  'every sync badge shows 0': ({ badgeCounts }) =>
    expect(badgeCounts.filter(count => count !== 0)).toEqual([]),
};

const checkEach = (invariants, subject) => {
  for (const [description, checkInvariant] of Object.entries(invariants)) {
    try {
      checkInvariant(subject);
    } catch (error) {
      throw new Error(`Invariant violated: ${description}\n\n${error.message}`);
    }
  }
};

/** Throws an error that names the first invariant that `outcome` violates. */
const checkInvariants = outcome => {
  outcome.locks.forEach(lock => checkEach(LOCK_INVARIANTS, lock));
  outcome.phones.forEach(phone => checkEach(PHONE_INVARIANTS, phone));
  checkEach(JOBSITE_INVARIANTS, outcome);
};

export { checkInvariants };
