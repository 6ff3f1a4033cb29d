import { useServerMutation } from './useServerMutation.js';

const useSaveLock = () => useServerMutation('saveLock', 'snapshot');

const useRetireLock = () => useServerMutation('retireLock', 'snapshot');

// The refresh removes the lock and with it the screen, which must have closed itself by then.
const useConfirmLockReset = () => useServerMutation('confirmLockReset', null);

const useReassignLock = () => useServerMutation('reassignLock', 'snapshot');

export { useConfirmLockReset, useReassignLock, useRetireLock, useSaveLock };
