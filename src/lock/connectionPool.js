import { openLockConnection } from './lockConnection.js';

/** Holds at most one connection per lock, and shares it between callers with one credential. */
const createConnectionPool = connector => {
  const entriesBySerial = new Map();
  const retentions = new Set();

  const hasRetention = serial => [...retentions].some(retention => retention.serial === serial);

  /** Rethrows `outOfRange`, since a second search would only double the wait. */
  const closeEntry = async entry => {
    try {
      const connection = await entry.pendingConnection;
      await connection.closeAfterQueuedCommands();
    } catch (error) {
      if (error.reason === 'outOfRange') {
        throw error;
      }
    }
  };

  const openConnection = async (target, signal, previousEntry) => {
    if (previousEntry) {
      await closeEntry(previousEntry);
    }
    const { serial } = target;
    const isRetained = () => hasRetention(serial);
    const runHandshake = channel => openLockConnection({ channel, target, isRetained });
    return connector.connect({ serial, signal, runHandshake });
  };

  const addEntry = (target, signal, previousEntry) => {
    const { serial } = target;
    const pendingConnection = openConnection(target, signal, previousEntry);
    const entry = { target, pendingConnection };
    entriesBySerial.set(serial, entry);

    const removeEntry = () => {
      if (entriesBySerial.get(serial) === entry) {
        entriesBySerial.delete(serial);
      }
    };
    pendingConnection.then(connection => connection.signal.subscribe(removeEntry), removeEntry);
    return entry;
  };

  const getConnection = (target, signal) => {
    signal.throwIfClosed();
    const entry = entriesBySerial.get(target.serial);
    const isReusable =
      entry?.target.credential === target.credential &&
      entry.target.credentialKey === target.credentialKey;
    return (isReusable ? entry : addEntry(target, signal, entry)).pendingConnection;
  };

  const retainConnection = ({ serial }) => {
    const retention = { serial };
    retentions.add(retention);
    return () => {
      retentions.delete(retention);
    };
  };

  /** Closes each connection that is not retained, once its commands have finished. */
  const closeIdleConnections = () => {
    const entries = [...entriesBySerial.values()];
    const idleEntries = entries.filter(({ target }) => !hasRetention(target.serial));
    return Promise.allSettled(idleEntries.map(closeEntry));
  };

  const forgetConnections = () => entriesBySerial.clear();

  return { getConnection, retainConnection, closeIdleConnections, forgetConnections };
};

export { createConnectionPool };
