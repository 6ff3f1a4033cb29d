import { isLatchCommand } from '../../functions/protocol/messages.js';
import { createKeypad } from './keypad.js';
import { executeCommand } from './lockCommands.js';
import { createLockMemory } from './lockMemory.js';
import { createPeripheralConnection } from './peripheralConnection.js';

const INITIAL_HARDWARE_STATE = {
  battery: 100,
  rssi: -60,
  clockDriftMs: 0,
  isInRange: true,
  isConnected: false,
  isLatchMoving: false,
  isResponding: true,
  responseDelayMs: 0,
  dropTiming: null,
  commandCounts: { unlock: 0, lock: 0 },
};

/** The protocol's reference lock, with controls for what happens to a lock in the field. */
const createSimulatedLock = ({ serial, clock }) => {
  const memory = createLockMemory(clock, { serial, ...INITIAL_HARDWARE_STATE });
  const { getState, setState } = memory;
  let latchTimer = null;
  let connection = null;

  const getPublicState = () => {
    const { keyPair, lockKey, confirmationTag, logEntries, codes, ...publicState } = getState();
    return { ...publicState, codeCount: codes.length };
  };

  const dropConnection = () => connection?.close();

  const handleLatchCommand = (command, context, sendResponse) => {
    const { dropTiming, responseDelayMs } = getState();
    const moveLatch = () => {
      sendResponse(executeCommand(memory, command, context));
      setState({ isLatchMoving: false });
    };
    setState({ dropTiming: null, isLatchMoving: dropTiming !== 'before' });
    if (dropTiming) {
      dropConnection();
    }
    if (dropTiming === 'before') {
      return;
    }
    if (responseDelayMs > 0) {
      latchTimer = setTimeout(moveLatch, responseDelayMs);
    } else {
      moveLatch();
    }
  };

  /** Ends the connection and cancels a delayed command, which leaves no timer running. */
  const dispose = () => {
    clearTimeout(latchTimer);
    setState({ isLatchMoving: false });
    dropConnection();
  };

  const handleCommand = (command, context, sendResponse) => {
    const { commandCounts, isResponding } = getState();
    const count = (commandCounts[command.type] ?? 0) + 1;
    setState({ commandCounts: { ...commandCounts, [command.type]: count } });
    if (!isResponding) {
      return;
    }
    if (isLatchCommand(command)) {
      handleLatchCommand(command, context, sendResponse);
      return;
    }
    const response = executeCommand(memory, command, context);
    sendResponse(response);
    if (command.type === 'resetLock' && response.result === 'ok') {
      dispose();
    }
  };

  const isAdvertising = () => {
    const { isInRange, isConnected, isLatchMoving } = getState();
    return isInRange && !isConnected && !isLatchMoving;
  };

  /** Returns the lock's end of a new connection, or null if it is out of range or busy. */
  const acceptConnection = ({ onFrame, onClose }) => {
    if (!isAdvertising()) {
      return null;
    }
    connection = createPeripheralConnection({
      memory,
      onCommand: handleCommand,
      onFrame,
      onClose: () => {
        onClose();
        setState({ isConnected: false });
      },
    });
    setState({ isConnected: true });
    return connection;
  };

  const setInRange = isInRange => {
    setState({ isInRange });
    if (!isInRange) {
      dropConnection();
    }
  };

  const closeByHand = () => {
    if (getState().state === 'unlocked') {
      memory.recordClosing({ type: 'manualClose' });
    }
  };

  return {
    serial,
    getState: getPublicState,
    subscribe: listener => memory.subscribe(() => listener(getPublicState())),
    getLogEntries: () => getState().logEntries,
    isAdvertising,
    acceptConnection,
    dropConnection,
    dispose,
    closeByHand,
    enterCode: createKeypad(memory, clock).enterCode,
    setInRange,
    setRssi: rssi => setState({ rssi }),
    setBattery: battery => setState({ battery }),
    setClockDrift: clockDriftMs => setState({ clockDriftMs }),
    setShackleOpen: isShackleOpen => setState({ isShackleOpen }),
    /** While false, the lock authenticates phones and then ignores their commands. */
    setResponding: isResponding => setState({ isResponding }),
    /** Delays unlock and lock. They still execute if the phone has disconnected by then. */
    setResponseDelay: responseDelayMs => setState({ responseDelayMs }),
    /** Drops the connection 'before' or 'after' the next unlock or lock executes. */
    dropOnNextLatchCommand: dropTiming => setState({ dropTiming }),
  };
};

export { createSimulatedLock };
