/*
 * What really happened, recorded without reading the app's state or the database.
 *
 * A transition is one physical change of a lock, with the cause that the simulation set before it:
 * { lockId, sequenceNumber, action, record, userId, accessMethod, codeId, photoBase64, handovers }.
 * A handover is an accepted transfer or a reassignment. It belongs to the latest transition whose
 * record had reached the server, since that is the opening which the server handed over.
 */

const NO_CAUSE = { userId: null, accessMethod: null, codeId: null, photoBase64: null };

/** Each holder during the opening that `transition` began, in order. A closing has none. */
const listHolderIds = ({ action, userId, handovers }) =>
  action === 'unlock' ? [userId, ...handovers.map(({ toUserId }) => toUserId)] : [];

const createOracle = () => {
  const transitions = [];
  const transfersById = new Map();
  const uploadedRecords = new Set();
  const handoverIds = new Set();
  let currentCause = NO_CAUSE;

  const listTransitions = lockId => transitions.filter(transition => transition.lockId === lockId);

  const watchLock = ({ lockId, subscribe, getLogEntries }) =>
    subscribe(({ state, stateSequenceNumber: sequenceNumber }) => {
      if (sequenceNumber > (listTransitions(lockId).at(-1)?.sequenceNumber ?? 0)) {
        const action = state === 'unlocked' ? 'unlock' : 'lock';
        const { record } = getLogEntries().at(-1);
        transitions.push({
          ...currentCause,
          lockId,
          sequenceNumber,
          action,
          record,
          handovers: [],
        });
      }
    });

  const addHandover = (handoverId, { lockId, fromUserId, toUserId }) => {
    if (!handoverIds.has(handoverId)) {
      handoverIds.add(handoverId);
      const opening = listTransitions(lockId).findLast(({ record }) => uploadedRecords.has(record));
      opening.handovers.push({ fromUserId, toUserId });
    }
  };

  /** Takes each call that the server did not refuse, retries included. */
  const recordServerCall = ({ userId, functionName, input }) => {
    if (functionName === 'uploadEvents') {
      input.items.forEach(({ record }) => uploadedRecords.add(record));
    } else if (functionName === 'requestTransfer') {
      transfersById.set(input.transferId, { ...input, fromUserId: userId });
    } else if (functionName === 'answerTransfer' && input.isAccepted) {
      addHandover(input.transferId, transfersById.get(input.transferId));
    } else if (functionName === 'reassignLock') {
      addHandover(input.eventId, { ...input, fromUserId: null });
    }
  };

  const getHolderId = lockId =>
    listTransitions(lockId).slice(-1).flatMap(listHolderIds).at(-1) ?? null;

  return {
    getHolderId,
    listTransitions,
    recordServerCall,
    watchLock,
    listTransfers: () => [...transfersById.values()],
    setCause: cause => {
      currentCause = { ...NO_CAUSE, ...cause };
    },
  };
};

export { createOracle, listHolderIds };
