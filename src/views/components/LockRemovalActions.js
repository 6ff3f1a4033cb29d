import { useDispatch } from 'react-redux';

import { isInService } from '../../../functions/domain/lockService.js';
import { useConfirmLockReset, useRetireLock } from '../../queries/lockQueries.js';
import { resetLock } from '../../redux/actions/pairingActions.js';
import { useConfirm } from '../hooks/useConfirm.js';
import { useTask } from '../hooks/useTask.js';
import ActionCard from './ActionCard.js';
import ErrorNotice from './ErrorNotice.js';
import MutationStatus from './MutationStatus.js';

const RETIRE_QUESTION = {
  title: 'Retire this lock?',
  message:
    'It leaves every permission and its codes are revoked. Its history stays, and you can reuse it from Add Lock.',
  confirmLabel: 'Retire',
};

const RESET_QUESTION = {
  title: 'Reset this lock?',
  message:
    'Stand next to it. Its log is uploaded, then its keys and codes are erased, and anyone nearby can pair it.',
  confirmLabel: 'Reset',
};

/** `onRemoved` receives the confirmation to show. */
const LockRemovalActions = ({ lock, onRemoved }) => {
  const dispatch = useDispatch();
  const confirmAction = useConfirm();
  const retireLock = useRetireLock();
  const confirmLockReset = useConfirmLockReset();
  const input = { lockId: lock.id };

  const reset = useTask(async () => {
    await dispatch(resetLock(lock.id));
    confirmLockReset.submit(input, () => onRemoved('Lock reset'));
  });

  const handleRetire = () => retireLock.submit(input, () => onRemoved('Lock retired'));

  return (
    <>
      <MutationStatus mutations={[retireLock, confirmLockReset]} isStrip={false} />
      <ErrorNotice error={reset.error} />
      {isInService(lock) && (
        <ActionCard
          label="Retire lock"
          detail="Take it out of use and keep its history"
          icon="archive"
          isDestructive
          isBusy={retireLock.isPending}
          onPress={() => confirmAction(RETIRE_QUESTION, handleRetire)}
        />
      )}
      <ActionCard
        label="Reset lock"
        detail="Erase it so that it can be paired again"
        icon="lock-reset"
        isDestructive
        isBusy={reset.isRunning || confirmLockReset.isPending}
        onPress={() => confirmAction(RESET_QUESTION, reset.run)}
      />
    </>
  );
};

export default LockRemovalActions;
