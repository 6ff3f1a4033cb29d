import { useEffect, useState } from 'react';

import { isOpen } from '../../redux/selectors/lockSelectors.js';
import { LOCK_STATES } from '../text/lockText.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ErrorNotice from './ErrorNotice.js';
import Notice from './Notice.js';

// The button changes meaning when the lock does, so a glove's second tap must not land on it.
const SETTLE_DELAY_MS = 800;

const STEP_LABELS = {
  access: 'Checking access…',
  location: 'Checking location…',
  biometrics: "Confirming it's you…",
  photo: 'Taking a photo…',
  command: 'Unlocking…',
  lock: 'Locking…',
};

const describeRequirements = (lock, access) => {
  if (lock.photoRequired) {
    return access.isGeofenced
      ? 'A photo and your location are needed to unlock'
      : 'A photo is needed to unlock';
  }
  return access.isGeofenced ? 'Your location is needed to unlock' : null;
};

/** The main Unlock or Lock button, with the one message that matters most above it. */
const LockControls = ({ lock, access, blocked, commands, connection }) => {
  const [settledState, setSettledState] = useState(lock.state);
  useEffect(() => {
    const timer = setTimeout(() => setSettledState(lock.state), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lock.state]);

  const command = isOpen(lock)
    ? { label: 'Lock', icon: LOCK_STATES.locked.icon, onPress: commands.requestLock }
    : { label: 'Unlock', icon: LOCK_STATES.unlocked.icon, onPress: commands.requestUnlock };

  const renderMessage = () => {
    if (connection.problemReason) {
      return <ErrorNotice error={{ reason: connection.problemReason }} />;
    }
    if (commands.error || isOpen(lock)) {
      return <ErrorNotice error={commands.error} />;
    }
    if (blocked) {
      return <Notice tone="neutral" {...blocked} />;
    }
    const requirements = describeRequirements(lock, access);
    return (
      requirements && (
        <AppText variant="caption" isCentered>
          {requirements}
        </AppText>
      )
    );
  };

  return (
    <>
      {renderMessage()}
      <Button
        {...command}
        label={STEP_LABELS[commands.step] ?? command.label}
        variant={blocked && !isOpen(lock) ? 'neutral' : 'solid'}
        isMain
        isBusy={commands.step !== null}
        isDisabled={settledState !== lock.state}
      />
    </>
  );
};

export default LockControls;
