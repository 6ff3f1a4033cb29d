import { hashCode } from '../../functions/protocol/config.js';

const MAX_WRONG_CODES = 5;
const FIRST_LOCKOUT_MS = 60_000;
const MAX_LOCKOUT_MS = 3_600_000;

const findValidCode = (memory, digits) => {
  const { lockKey, codes } = memory.getState();
  const enteredHash = hashCode(lockKey, digits);
  const now = memory.getTime();
  return codes.find(
    ({ codeHash, startsAt, endsAt }) =>
      codeHash === enteredHash && (startsAt ?? 0) <= now && now < (endsAt ?? Infinity),
  );
};

/** Lockouts run on `clock`, so a change of the lock's own time does not shorten one. */
const createKeypad = (memory, clock) => {
  const startLockout = () => {
    const { lockoutCount } = memory.getState();
    const durationMs = Math.min(FIRST_LOCKOUT_MS * 2 ** lockoutCount, MAX_LOCKOUT_MS);
    memory.setState({
      wrongCodeCount: 0,
      lockoutCount: lockoutCount + 1,
      keypadLockedUntil: clock.getNow() + durationMs,
    });
    memory.appendRecord({ type: 'keypadLockout' });
  };

  const countWrongCode = () => {
    const wrongCodeCount = memory.getState().wrongCodeCount + 1;
    if (wrongCodeCount === MAX_WRONG_CODES) {
      startLockout();
    } else {
      memory.setState({ wrongCodeCount });
    }
  };

  const enterCode = digits => {
    const { isPaired, state, keypadLockedUntil } = memory.getState();
    if (keypadLockedUntil !== null && clock.getNow() < keypadLockedUntil) {
      return 'lockedOut';
    }
    if (!isPaired || state === 'unlocked') {
      return 'refused';
    }
    const code = findValidCode(memory, digits);
    if (!code) {
      countWrongCode();
      return 'refused';
    }
    memory.setState({ wrongCodeCount: 0, lockoutCount: 0, keypadLockedUntil: null });
    memory.recordOpening({ type: 'codeUnlock', codeId: code.codeId });
    return 'opened';
  };

  return { enterCode };
};

export { createKeypad };
